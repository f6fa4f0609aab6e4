import { getBillBalanceChanges, getRepaymentBalanceChange } from './balances';
import { compareByRecency, mergeByRecency } from './recency';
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

/** Returns the records that make up one friend's balances. `bills` and the result are newest first. */
export function listFriendHistory(
  bills: readonly Bill[],
  repayments: readonly Repayment[],
  personId: string,
): HistoryRecord[] {
  function changesBalance(record: HistoryRecord): boolean {
    return getHistoryAmount(record, personId) !== 0;
  }
  return mergeByRecency(
    bills.filter(changesBalance),
    repayments.filter(changesBalance).sort(compareByRecency),
  );
}
