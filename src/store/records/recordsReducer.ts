import { createAction, type UnknownAction } from '@reduxjs/toolkit';
import type { Collection, RecordEntry } from '../../domain/records/collections';
import { accountLoaded } from '../session/accountLoaded';
import type { RecordTables } from './recordTables';

export const recordsStored = createAction<RecordEntry[]>('records/stored');

const EMPTY_TABLES: RecordTables = {
  profiles: new Map(),
  people: new Map(),
  categories: new Map(),
  bills: new Map(),
  expenses: new Map(),
  budgets: new Map(),
  repayments: new Map(),
};

/** A plain reducer, because Immer's traversal of thousands of bills takes longer than a frame. */
export function recordsReducer(
  tables: RecordTables = EMPTY_TABLES,
  action: UnknownAction,
): RecordTables {
  if (accountLoaded.match(action)) {
    return action.payload.records;
  }
  return recordsStored.match(action)
    ? upsertEntries(tables, action.payload)
    : tables;
}

/** Copies only the tables that change, so that selectors over the others stay memoized. */
function upsertEntries(
  tables: RecordTables,
  entries: RecordEntry[],
): RecordTables {
  const changedTables = new Map<
    Collection,
    Map<string, RecordEntry['record']>
  >();
  for (const { collection, record } of entries) {
    const table =
      changedTables.get(collection) ??
      new Map<string, RecordEntry['record']>(tables[collection]);
    changedTables.set(collection, table.set(record.id, record));
  }
  return { ...tables, ...Object.fromEntries(changedTables) };
}
