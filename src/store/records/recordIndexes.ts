import {
  type BalancesByPerson,
  getBalanceChanges,
  type HistoryRecord,
  isRepayment,
  updateBalances,
} from '../../domain/balances';
import { getMonth } from '../../domain/dates';
import { type DatedRecord, groupByDate } from '../../domain/recency';
import {
  createAdditions,
  type RecordChange,
  type RecordCounts,
  type RecordGroups,
  updateCounts,
  updateGroups,
} from '../../domain/recordChanges';
import type { Bill } from '../../domain/records/bill';
import type {
  RecordByCollection,
  RecordEntry,
} from '../../domain/records/collections';
import { ME_PERSON_ID } from '../../domain/records/person';
import {
  type SpendingByCurrency,
  updateSpending,
} from '../../domain/spending/monthSpending';
import { listActiveRecords, type RecordTables } from './recordTables';

/**
 * What selectors need from the tables that grow without limit. The indexes are
 * built when an account loads and updated by each commit, so no tap scans a table.
 */
export interface RecordIndexes {
  billsByMonth: RecordGroups<Bill>;
  billsByFriend: RecordGroups<Bill>;
  billCountsByCurrency: RecordCounts;
  /** The bills and repayments that change each friend's balance. */
  historyByFriend: RecordGroups<HistoryRecord>;
  balancesByFriend: BalancesByPerson;
  spendingByCurrency: SpendingByCurrency;
  expenseCountsByCategory: RecordCounts;
}

export const EMPTY_INDEXES: RecordIndexes = {
  billsByMonth: new Map(),
  billsByFriend: new Map(),
  billCountsByCurrency: new Map(),
  historyByFriend: new Map(),
  balancesByFriend: new Map(),
  spendingByCurrency: new Map(),
  expenseCountsByCategory: new Map(),
};

/** Returns the changes to the records of `collection` that are not deleted. */
type ListChanges = <C extends 'bills' | 'expenses' | 'repayments'>(
  collection: C,
) => RecordChange<RecordByCollection[C]>[];

export function createIndexes(tables: RecordTables): RecordIndexes {
  return applyChanges(EMPTY_INDEXES, collection =>
    createAdditions(listActiveRecords(tables[collection])),
  );
}

/** Storing `entries` turned `previousTables`, which `indexes` describes, into `tables`. */
export function updateIndexes(
  indexes: RecordIndexes,
  previousTables: RecordTables,
  tables: RecordTables,
  entries: RecordEntry[],
): RecordIndexes {
  return applyChanges(indexes, collection => {
    const ids = entries
      .filter(entry => entry.collection === collection)
      .map(entry => entry.record.id);
    return Array.from(new Set(ids)).flatMap(id => [
      ...listChange(previousTables[collection].get(id), -1),
      ...listChange(tables[collection].get(id), 1),
    ]);
  });
}

function listChange<T extends { deleted: boolean }>(
  record: T | undefined,
  sign: 1 | -1,
): RecordChange<T>[] {
  return record === undefined || record.deleted ? [] : [{ record, sign }];
}

function applyChanges(
  indexes: RecordIndexes,
  listChanges: ListChanges,
): RecordIndexes {
  const expenses = sortChanges(listChanges('expenses'));
  const history = sortChanges<HistoryRecord>([
    ...listChanges('bills'),
    ...listChanges('repayments'),
  ]);
  const bills = history.filter(
    (change): change is RecordChange<Bill> => !isRepayment(change.record),
  );
  return {
    billsByMonth: updateGroups(indexes.billsByMonth, bills, bill => [
      getMonth(bill.date),
    ]),
    billsByFriend: updateGroups(indexes.billsByFriend, bills, bill =>
      bill.personIds.filter(personId => personId !== ME_PERSON_ID),
    ),
    billCountsByCurrency: updateCounts(
      indexes.billCountsByCurrency,
      bills,
      bill => [bill.currency],
    ),
    historyByFriend: updateGroups(indexes.historyByFriend, history, record =>
      getBalanceChanges(record).map(change => change.personId),
    ),
    balancesByFriend: updateBalances(indexes.balancesByFriend, history),
    spendingByCurrency: updateSpending(indexes.spendingByCurrency, expenses),
    expenseCountsByCategory: updateCounts(
      indexes.expenseCountsByCategory,
      expenses,
      expense => [expense.categoryId],
    ),
  };
}

function sortChanges<T extends DatedRecord>(
  changes: RecordChange<T>[],
): RecordChange<T>[] {
  return groupByDate(changes, change => change.record).flat();
}
