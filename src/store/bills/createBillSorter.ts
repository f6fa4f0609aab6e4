import { compareByRecency, mergeByRecency } from '../../domain/recency';
import type { Bill } from '../../domain/records/bill';
import type { RecordTable } from '../records/recordTables';

/**
 * Returns a function that lists a table's active bills, newest first. It sorts
 * only the bills that changed since its last call and merges them into the
 * rest, so that a save costs linear time.
 */
export function createBillSorter(): (table: RecordTable<'bills'>) => Bill[] {
  let previousBills: Bill[] = [];
  let sortedBills: Bill[] = [];
  return table => {
    // A save leaves every other record at its index, so comparing by index finds the changes.
    const bills = Array.from(table.values());
    const staleBills = new Set(
      previousBills.filter((bill, index) => bill !== bills[index]),
    );
    const newBills = bills.filter(
      (bill, index) => bill !== previousBills[index] && !bill.deleted,
    );
    previousBills = bills;
    sortedBills = mergeByRecency(
      sortedBills.filter(bill => !staleBills.has(bill)),
      newBills.sort(compareByRecency),
    );
    return sortedBills;
  };
}
