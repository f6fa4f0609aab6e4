import {
  getBalanceAmount,
  getRepaymentBalanceChange,
} from '../../domain/balances';
import type { Repayment } from '../../domain/records/repayment';
import { selectBalances } from '../people/balanceSelectors';
import type { RootState } from '../rootReducer';

/** Returns a friend's balance in `currency` as if no repayment with `id` were stored. */
export function selectBalanceWithoutRepayment(
  state: RootState,
  { id, personId, currency }: Pick<Repayment, 'id' | 'personId' | 'currency'>,
): number {
  const balance = getBalanceAmount(
    selectBalances(state).get(personId) ?? [],
    currency,
  );
  const stored = state.records.repayments.get(id);
  return stored?.currency === currency && !stored.deleted
    ? balance - getRepaymentBalanceChange(stored).amount
    : balance;
}
