import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import type { Plan } from '../../services/billing';
import { OutcomeBanner } from './OutcomeBanner';
import { PurchaseAction } from './PurchaseAction';
import type { PlansStatus } from './usePlans';
import type { PurchaseControls } from './usePurchase';

interface OfferFooterProps {
  /** Undefined unless `plansStatus` is `ready`. */
  plan: Plan | undefined;
  plansStatus: PlansStatus;
  purchase: PurchaseControls;
  onReloadPlans(): void;
}

/** The last outcome, and the one action that fits it. */
export function OfferFooter({
  plan,
  plansStatus,
  purchase,
  onReloadPlans,
}: OfferFooterProps): ReactNode {
  const { t } = useTranslation(['premium', 'common']);
  const { outcome, isBusy } = purchase;

  function renderAction(): ReactNode {
    if (outcome === 'pending' || outcome === 'unverified') {
      return (
        <Button
          label={t('checkAgain')}
          icon={RotateCw}
          isLoading={isBusy}
          onPress={purchase.checkPurchase}
        />
      );
    }
    if (plan === undefined) {
      const canRetry = plansStatus === 'storeUnreachable';
      return (
        <Button
          label={t(canRetry ? 'common:actions.tryAgain' : 'subscribe')}
          isDisabled={!canRetry}
          isLoading={isBusy}
          onPress={onReloadPlans}
        />
      );
    }
    return (
      <PurchaseAction
        plan={plan}
        isSignedIn={purchase.isSignedIn}
        isLoading={isBusy}
        onPress={() => purchase.startPurchase(plan.id)}
      />
    );
  }

  return (
    <>
      {outcome !== null && outcome !== 'active' && (
        <OutcomeBanner outcome={outcome} />
      )}
      {renderAction()}
    </>
  );
}
