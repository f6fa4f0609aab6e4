import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useToast } from '../../components/toast/ToastProvider';
import { useAsyncAction } from '../../components/useAsyncAction';
import type { PlanId } from '../../domain/entitlement';
import type { StackNavigation } from '../../navigation/routes';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import {
  type PurchaseOutcome,
  purchasePlan,
  refreshEntitlement,
  restorePurchase,
} from '../../store/premium/premiumThunks';
import { selectIsSignedIn } from '../../store/session/sessionSlice';
import type { AppThunk } from '../../store/thunk';

export interface PurchaseControls {
  /** The outcome of the last purchase or restore. */
  outcome: PurchaseOutcome | null;
  isSignedIn: boolean;
  isBusy: boolean;
  startPurchase(plan: PlanId): void;
  startRestore(): void;
  /** Looks for a purchase that was `pending` or `unverified`. */
  checkPurchase(): void;
}

/** A signed-out user is sent to Sign in, and returns to choose again. */
export function usePurchase(): PurchaseControls {
  const { t } = useTranslation('premium');
  const { showToast } = useToast();
  const navigation = useNavigation<StackNavigation>();
  const dispatch = useAppDispatch();
  const isSignedIn = useAppSelector(selectIsSignedIn);
  const [outcome, setOutcome] = useState<PurchaseOutcome | null>(null);

  const request = useAsyncAction(
    async (thunk: AppThunk<Promise<PurchaseOutcome>>) => {
      setOutcome(null);
      if (isSignedIn) {
        setOutcome(await dispatch(thunk));
      } else {
        navigation.navigate('SignIn', { reason: 'premium' });
      }
    },
  );
  const check = useAsyncAction(async () => {
    const nextOutcome = (await dispatch(refreshEntitlement())) ?? outcome;
    setOutcome(nextOutcome);
    if (nextOutcome === outcome) {
      showToast({ message: t('notConfirmed') });
    }
  });

  return {
    outcome,
    isSignedIn,
    isBusy: request.isPending || check.isPending,
    startPurchase: plan => request.run(purchasePlan(plan)),
    startRestore: () => request.run(restorePurchase()),
    checkPurchase: check.run,
  };
}
