import { createAction, type UnknownAction } from '@reduxjs/toolkit';
import type { Collection, RecordEntry } from '../../domain/records/collections';
import { accountLoaded } from '../session/accountLoaded';
import {
  EMPTY_TABLES,
  type RecordTable,
  type RecordTables,
} from './recordTables';

export const recordsStored = createAction<RecordEntry[]>('records/stored');

/** A plain reducer, because the tables are immutable without Immer. */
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

function upsertEntries(
  tables: RecordTables,
  entries: RecordEntry[],
): RecordTables {
  const nextTables: Record<Collection, RecordTable<Collection>> = { ...tables };
  for (const { collection, record } of entries) {
    nextTables[collection] = nextTables[collection].set(record.id, record);
  }
  return nextTables as RecordTables;
}
