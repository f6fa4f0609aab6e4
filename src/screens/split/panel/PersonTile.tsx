import Check from 'lucide-react-native/icons/check';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Amount } from '../../../components/Amount';
import { Avatar } from '../../../components/Avatar';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { formatMoney } from '../../../domain/money';
import type { Share } from '../../../domain/records/bill';
import { createStyleHook } from '../../../theme/createStyleHook';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../../theme/metrics';
import { usePersonResolver } from '../../shared/usePersonResolver';
import { useSplitLayout } from '../useSplitLayout';

export type TileOrientation = 'vertical' | 'horizontal';

interface PersonTileProps extends Share {
  currency: string;
  /** The person's weight in the selected item, or 0 if they are not assigned to it. */
  weight: number;
  isWeightVisible: boolean;
  orientation: TileOrientation;
  onToggle(personId: string): void;
}

/** Assigns the selected item to a person, and displays their live total. */
export const PersonTile = memo(function PersonTileContent({
  personId,
  amount,
  currency,
  weight,
  isWeightVisible,
  orientation,
  onToggle,
}: PersonTileProps): ReactNode {
  const { t } = useTranslation('split');
  const styles = useStyles();
  const { isNarrow } = useSplitLayout();
  const person = usePersonResolver()(personId);
  const isAssigned = weight > 0;
  const isVertical = orientation === 'vertical';
  const horizontalAvatarSize = isNarrow ? 22 : 30;
  const label = `${person.name}, ${formatMoney(amount, currency)}`;
  return (
    <Touchable
      role="checkbox"
      aria-checked={isAssigned}
      aria-label={
        isAssigned && isWeightVisible
          ? `${label}, ${t('portions.count', { count: weight })}`
          : label
      }
      onPress={() => onToggle(personId)}
      style={[styles.tile, styles[orientation], isAssigned && styles.assigned]}
    >
      <Avatar person={person} size={isVertical ? 36 : horizontalAvatarSize} />
      <View style={isVertical ? styles.verticalText : styles.horizontalText}>
        <Text variant="captionStrong" numberOfLines={1}>
          {person.name}
        </Text>
        <Amount
          amount={amount}
          currency={currency}
          size="small"
          hasSymbol={false}
        />
      </View>
      {isAssigned && (
        <View style={[styles.badge, isWeightVisible && styles.weightBadge]}>
          {isWeightVisible ? (
            <Text
              variant="smallStrong"
              color="onPrimary"
              maxFontSizeMultiplier={1.2}
            >
              {`×${weight}`}
            </Text>
          ) : (
            <Icon icon={Check} size={12} color="onPrimary" />
          )}
        </View>
      )}
    </Touchable>
  );
});

const useStyles = createStyleHook(({ colors }) => ({
  tile: {
    flexGrow: 1,
    minHeight: MIN_TOUCH_SIZE + SPACING.xs,
    alignItems: 'center',
    borderWidth: 2,
    borderColor: colors.background,
    borderRadius: RADIUS.banner,
    backgroundColor: colors.background,
  },
  vertical: {
    justifyContent: 'space-between',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.xs,
    paddingTop: 6,
    paddingBottom: SPACING.xs,
  },
  horizontal: {
    flexDirection: 'row',
    gap: 6,
    paddingLeft: 6,
    paddingRight: SPACING.xs,
  },
  assigned: {
    borderColor: colors.primary,
    backgroundColor: colors.primaryContainer,
  },
  verticalText: { alignSelf: 'stretch', alignItems: 'center' },
  horizontalText: { flex: 1, alignItems: 'flex-start' },
  badge: {
    position: 'absolute',
    top: -9,
    right: -7,
    minWidth: 22,
    minHeight: 22,
    alignItems: 'center',
    justifyContent: 'center',
    // Separates the badge from an avatar of the same colour on a narrow tile.
    borderWidth: 2,
    borderColor: colors.surface,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.primary,
  },
  weightBadge: { paddingHorizontal: 6 },
}));
