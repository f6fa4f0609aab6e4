import { compareByRecency, mergeByRecency } from '../../domain/recency';
import type { Bill } from '../../domain/records/bill';
import { listActiveRecords, type RecordTable } from '../records/recordTables';

/**
 * Returns a function that lists a table's active bills, newest first. It sorts
 * only the bills that changed since its last call and merges them into the
 * rest, so that a save costs linear time.
 */
export function createBillSorter(): (table: RecordTable<'bills'>) => Bill[] {
  let previousTable: RecordTable<'bills'> = new Map();
  let sortedBills: Bill[] = [];
  return table => {
    const unchangedBills = sortedBills.filter(
      bill => table.get(bill.id) === bill,
    );
    const changedBills = listActiveRecords(table)
      .filter(bill => previousTable.get(bill.id) !== bill)
      .sort(compareByRecency);
    previousTable = table;
    sortedBills = mergeByRecency(unchangedBills, changedBills);
    return sortedBills;
  };
}
