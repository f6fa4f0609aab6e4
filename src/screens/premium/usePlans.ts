import { useEffect, useState } from 'react';
import type { Plan } from '../../services/billing';
import { useServices } from '../../services/ServicesContext';
import { selectIsOnline } from '../../store/device/deviceSlice';
import { useAppSelector } from '../../store/hooks';

export type PlansStatus = 'loading' | 'ready' | 'offline' | 'storeUnreachable';

interface PlansState {
  status: PlansStatus;
  /** The longest period first. Empty unless `status` is `ready`. */
  plans: Plan[];
}

/** Loads the store's plans, and again on reconnection. */
export function usePlans(): PlansState & { reloadPlans(): void } {
  const { billing } = useServices();
  const isOnline = useAppSelector(selectIsOnline);
  const [attemptIndex, setAttemptIndex] = useState(0);
  const [state, setState] = useState<PlansState>({
    status: 'loading',
    plans: [],
  });

  useEffect(() => {
    let isCurrent = true;
    function storeResult(status: PlansStatus, plans: Plan[] = []): void {
      if (isCurrent) {
        setState({ status, plans: sortAnnualFirst(plans) });
      }
    }
    storeResult(isOnline ? 'loading' : 'offline');
    if (isOnline) {
      billing.getPlans().then(
        plans => storeResult('ready', plans),
        () => storeResult('storeUnreachable'),
      );
    }
    return () => {
      isCurrent = false;
    };
  }, [attemptIndex, billing, isOnline]);

  return { ...state, reloadPlans: () => setAttemptIndex(attemptIndex + 1) };
}

function sortAnnualFirst(plans: Plan[]): Plan[] {
  return ['annual', 'monthly'].flatMap(id =>
    plans.filter(plan => plan.id === id),
  );
}
