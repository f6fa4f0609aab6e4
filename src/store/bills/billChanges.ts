/** Updates of derived data, for `createIncrementalSelector`. */
import { compareByRecency, mergeByRecency } from '../../domain/recency';
import type { Bill } from '../../domain/records/bill';
import type { ListChanges } from '../records/createIncrementalSelector';

/** Updates a newest-first list of the bills that satisfy `isIncluded`. */
export function updateSortedBills(
  bills: Bill[],
  { added, removed }: ListChanges<Bill>,
  isIncluded: (bill: Bill) => boolean,
): Bill[] {
  const removedBills = new Set(removed);
  return mergeByRecency(
    bills.filter(bill => !removedBills.has(bill)),
    added.filter(isIncluded).sort(compareByRecency),
  );
}

/** Updates the number of bills under each key. A key without bills is absent. */
export function updateBillCounts(
  counts: ReadonlyMap<string, number>,
  { added, removed }: ListChanges<Bill>,
  getKeys: (bill: Bill) => string[],
): Map<string, number> {
  const nextCounts = new Map(counts);
  function addToCounts(bill: Bill, delta: number): void {
    for (const key of getKeys(bill)) {
      nextCounts.set(key, (nextCounts.get(key) ?? 0) + delta);
    }
  }
  added.forEach(bill => addToCounts(bill, 1));
  removed.forEach(bill => addToCounts(bill, -1));
  return new Map(Array.from(nextCounts).filter(([, count]) => count > 0));
}
