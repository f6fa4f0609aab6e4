import Store from 'lucide-react-native/icons/store';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Card } from '../../components/Card';
import { Header } from '../../components/layout/Header';
import { Screen } from '../../components/layout/Screen';
import { ScreenScroll } from '../../components/layout/ScreenScroll';
import { Skeleton } from '../../components/Skeleton';
import { StatusMessage } from '../../components/StatusMessage';
import { TextButton } from '../../components/TextButton';
import type { PlanId } from '../../domain/entitlement';
import type { PremiumReason } from '../../navigation/routes';
import { SPACING } from '../../theme/metrics';
import { useScanFlow } from '../shared/useScanFlow';
import { BenefitList } from './BenefitList';
import { computeAnnualSaving } from './computeAnnualSaving';
import { LegalNotice } from './LegalNotice';
import { OfferFooter } from './OfferFooter';
import { PLAN_OPTION_HEIGHT, PlanOption } from './PlanOption';
import { ReasonHeadline } from './ReasonHeadline';
import { usePlans } from './usePlans';
import { usePurchase } from './usePurchase';

/** Below this window height the benefits follow the plans, so that prices are in view. */
const COMPACT_WINDOW_HEIGHT = 760;

interface PremiumOfferProps {
  reason: PremiumReason | undefined;
  onClose(): void;
}

export function PremiumOffer({
  reason,
  onClose,
}: PremiumOfferProps): ReactNode {
  const { t } = useTranslation('premium');
  const { enterManually } = useScanFlow();
  const { status, plans, reloadPlans } = usePlans();
  const purchase = usePurchase();
  const isCompact = useWindowDimensions().height < COMPACT_WINDOW_HEIGHT;
  const [selectedId, setSelectedId] = useState<PlanId>();
  const selectedPlan = plans.find(({ id }) => id === selectedId) ?? plans.at(0);

  return (
    <Screen
      footer={
        <>
          <OfferFooter
            plan={selectedPlan}
            plansStatus={status}
            purchase={purchase}
            onReloadPlans={reloadPlans}
          />
          {reason === 'scans' && (
            <View style={styles.manualEntry}>
              <TextButton label={t('enterManually')} onPress={enterManually} />
            </View>
          )}
        </>
      }
    >
      <Header
        onClose={onClose}
        trailing={
          <TextButton
            label={t('restore')}
            isDisabled={purchase.isBusy || status === 'offline'}
            onPress={purchase.startRestore}
          />
        }
      />
      <ScreenScroll>
        <ReasonHeadline reason={reason} />
        {!isCompact && <BenefitList />}
        {status === 'loading' && (
          <>
            <Skeleton height={PLAN_OPTION_HEIGHT} />
            <Skeleton height={PLAN_OPTION_HEIGHT} />
          </>
        )}
        {(status === 'offline' || status === 'storeUnreachable') && (
          <Card>
            <StatusMessage
              icon={status === 'offline' ? WifiOff : Store}
              tone="warning"
              title={t(`${status}.title`)}
              message={t(`${status}.message`)}
            />
          </Card>
        )}
        {plans.map(plan => (
          <PlanOption
            key={plan.id}
            plan={plan}
            savingPercent={
              plan.id === 'annual' ? computeAnnualSaving(plans) : 0
            }
            isSelected={plan === selectedPlan}
            isDisabled={purchase.isBusy}
            onPress={() => setSelectedId(plan.id)}
          />
        ))}
        {isCompact && <BenefitList />}
        <LegalNotice />
      </ScreenScroll>
    </Screen>
  );
}

const styles = StyleSheet.create({ manualEntry: { marginTop: -SPACING.sm } });
