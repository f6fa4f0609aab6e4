import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Amount } from '../../../components/Amount';
import { Badge } from '../../../components/Badge';
import { Row } from '../../../components/layout/Row';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import type { DraftItem } from '../../../domain/draft/billDraft';
import { evaluateItem } from '../../../domain/draft/evaluateItem';
import { createStyleHook } from '../../../theme/createStyleHook';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../../theme/metrics';
import { useItemNameFormatter } from '../../shared/useItemNameFormatter';
import { useSplitLayout } from '../useSplitLayout';
import { AssignmentSummary } from './AssignmentSummary';

const VERTICAL_PADDING = 10;
const PORTIONS_WIDTH_IN_AVATARS = 3;

interface ItemCardProps {
  item: DraftItem;
  index: number;
  currency: string;
  personCount: number;
  isSelected: boolean;
  onSelect(index: number): void;
  onOpenPortions(): void;
}

export const ItemCard = memo(function ItemCardContent({
  item,
  index,
  currency,
  personCount,
  isSelected,
  onSelect,
  onOpenPortions,
}: ItemCardProps): ReactNode {
  const { t } = useTranslation('split');
  const styles = useStyles();
  const { isNarrow } = useSplitLayout();
  const formatItemName = useItemNameFormatter();
  const name = formatItemName(item, index);
  const evaluated = evaluateItem(item, currency);
  const isUnassigned = item.assignments.length === 0;
  const hasPortions = isSelected && item.assignments.length > 1;
  const maxAvatarCount = isNarrow ? 6 : 8;
  const portionsBadge = (
    <Badge label={t('portions.title')} icon={SlidersHorizontal} />
  );
  return (
    <View style={styles.frame}>
      <Touchable
        aria-selected={isSelected}
        onPress={() => onSelect(index)}
        style={[styles.card, isUnassigned && styles.unassignedCard]}
      >
        {(isSelected || isUnassigned) && (
          <View
            style={[
              styles.border,
              isSelected ? styles.selectedBorder : styles.unassignedBorder,
            ]}
          />
        )}
        <Row align="flex-start" gap="md">
          <Text variant="bodyStrong" numberOfLines={2} style={styles.name}>
            {evaluated.quantity === 1 ? name : `${evaluated.quantity}× ${name}`}
          </Text>
          <View style={styles.amount}>
            <Amount
              amount={evaluated.lineTotal}
              currency={currency}
              hasSymbol={false}
            />
          </View>
        </Row>
        <Row style={styles.summary}>
          <AssignmentSummary
            item={evaluated}
            currency={currency}
            personCount={personCount}
            maxAvatarCount={
              hasPortions
                ? maxAvatarCount - PORTIONS_WIDTH_IN_AVATARS
                : maxAvatarCount
            }
          />
          {/* Reserves the button's width. Screen readers cannot reach a button inside another. */}
          {hasPortions && (
            <View aria-hidden style={styles.placeholder}>
              {portionsBadge}
            </View>
          )}
        </Row>
      </Touchable>
      {hasPortions && (
        <Touchable onPress={onOpenPortions} style={styles.portions}>
          {portionsBadge}
        </Touchable>
      )}
    </View>
  );
});

const useStyles = createStyleHook(({ colors }) => ({
  frame: { marginTop: SPACING.sm },
  card: {
    gap: 2,
    paddingHorizontal: SPACING.lg,
    paddingVertical: VERTICAL_PADDING,
    borderRadius: RADIUS.card,
    backgroundColor: colors.surface,
  },
  unassignedCard: { backgroundColor: colors.warningContainer },
  // An overlay, so that a change of its width does not move the content.
  border: { position: 'absolute', inset: 0, borderRadius: RADIUS.card },
  selectedBorder: {
    borderWidth: 2,
    borderStyle: 'solid',
    borderColor: colors.primary,
  },
  unassignedBorder: {
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.warningFill,
  },
  name: { flex: 1 },
  amount: { maxWidth: '50%' },
  summary: { minHeight: 26 },
  placeholder: { opacity: 0 },
  portions: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingRight: SPACING.lg,
    paddingVertical: VERTICAL_PADDING + 1,
  },
}));
