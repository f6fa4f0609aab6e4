import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Text } from '../../components/Text';
import type { Plan } from '../../services/billing';
import { SPACING } from '../../theme/metrics';

interface PurchaseActionProps {
  plan: Plan;
  isSignedIn: boolean;
  isLoading: boolean;
  onPress(): void;
}

/** The button that buys `plan`, above what it will cost. */
export function PurchaseAction({
  plan: { id, displayPrice, trial },
  isSignedIn,
  ...buttonProps
}: PurchaseActionProps): ReactNode {
  const { t } = useTranslation('premium');
  const price = t(`plans.${id}.price`, { price: displayPrice });
  const purchaseLabel = trial
    ? t(`startTrial.${trial.unit}`, { length: trial.count })
    : t('subscribe');
  return (
    <View style={styles.action}>
      <Button
        {...buttonProps}
        label={isSignedIn ? purchaseLabel : t('signInToSubscribe')}
      />
      <Text variant="caption" color="onSurfaceVariant" align="center">
        {t(trial && isSignedIn ? 'trialRenewalTerms' : 'renewalTerms', {
          price,
        })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ action: { gap: SPACING.sm } });
