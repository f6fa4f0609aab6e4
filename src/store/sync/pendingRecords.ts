import { weakMapMemoize } from '@reduxjs/toolkit';
import {
  COLLECTIONS,
  type RecordEntry,
} from '../../domain/records/collections';
import type { RecordTables } from '../records/recordTables';

type AnyRecord = RecordEntry['record'];

/** Entries that are pushed atomically: a bill with its expense, or one other record. */
export type PushGroup = RecordEntry[];

/** Returns the records of `table` that the server has not confirmed. */
export const listPendingRecords = weakMapMemoize(
  (table: ReadonlyMap<string, AnyRecord>): AnyRecord[] =>
    Array.from(table.values()).filter(record => record.syncState !== 'synced'),
);

/** A bill and its expense count as one. */
export function countPendingChanges(tables: RecordTables): number {
  return COLLECTIONS.reduce(
    (count, collection) => count + countTableChanges(tables[collection]),
    0,
  );
}

const countTableChanges = weakMapMemoize(
  (table: ReadonlyMap<string, AnyRecord>): number =>
    listPendingRecords(table).filter(
      record => !('billId' in record) || record.billId === null,
    ).length,
);

/** In the order of `COLLECTIONS`, so that a friend is pushed before the bills that name it. */
export function listPushGroups(tables: RecordTables): PushGroup[] {
  const groups = new Map<string, PushGroup>();
  for (const collection of COLLECTIONS) {
    for (const record of listPendingRecords(tables[collection])) {
      const entry = { collection, record } as RecordEntry;
      const key = getGroupKey(entry);
      groups.set(key, [...(groups.get(key) ?? []), entry]);
    }
  }
  return Array.from(groups.values());
}

function getGroupKey({ collection, record }: RecordEntry): string {
  return collection === 'expenses' && record.billId !== null
    ? `bills/${record.billId}`
    : `${collection}/${record.id}`;
}
