import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '../../components/Badge';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/layout/Row';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import type { Plan } from '../../services/billing';
import { createStyleHook } from '../../theme/createStyleHook';
import { RADIUS, SPACING } from '../../theme/metrics';

export const PLAN_OPTION_HEIGHT = 68;

interface PlanOptionProps {
  plan: Plan;
  savingPercent: number;
  isSelected: boolean;
  isDisabled: boolean;
  onPress(): void;
}

export function PlanOption({
  plan: { id, displayPrice, trial },
  savingPercent,
  isSelected,
  isDisabled,
  onPress,
}: PlanOptionProps): ReactNode {
  const { t } = useTranslation('premium');
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={onPress}
    >
      <Row gap="md" style={[styles.option, isSelected && styles.selected]}>
        <Icon
          icon={isSelected ? CircleCheck : Circle}
          size={24}
          color={isSelected ? 'primary' : 'onSurfaceVariant'}
        />
        <View style={styles.titles}>
          <Row canWrap>
            <Text variant="bodyStrong">{t(`plans.${id}.name`)}</Text>
            {savingPercent > 0 && (
              <Badge
                tone="positive"
                label={t('saving', { percent: savingPercent })}
              />
            )}
          </Row>
          <Text variant="caption" color="onSurfaceVariant">
            {trial
              ? t(`trial.${trial.unit}`, { count: trial.count })
              : t('trial.none')}
          </Text>
        </View>
        <View style={styles.price}>
          <Text variant="amountMedium" align="right">
            {displayPrice}
          </Text>
          <Text variant="caption" color="onSurfaceVariant" align="right">
            {t(`plans.${id}.period`)}
          </Text>
        </View>
      </Row>
    </Touchable>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  option: {
    minHeight: PLAN_OPTION_HEIGHT,
    paddingHorizontal: 14,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.card,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primary },
  titles: { flex: 1 },
  price: { maxWidth: '50%' },
}));
