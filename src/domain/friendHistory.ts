import { getBillBalanceChanges, getRepaymentBalanceChange } from './balances';
import type { Bill } from './records/bill';
import type { Repayment } from './records/repayment';

export type HistoryRecord = Bill | Repayment;

export function isRepayment(record: HistoryRecord): record is Repayment {
  return 'direction' in record;
}

/** Returns what `record` adds to one friend's balance. */
export function getHistoryAmount(
  record: HistoryRecord,
  personId: string,
): number {
  const changes = isRepayment(record)
    ? [getRepaymentBalanceChange(record)]
    : getBillBalanceChanges(record);
  return changes.find(change => change.personId === personId)?.amount ?? 0;
}
