import type { UnknownAction } from '@reduxjs/toolkit';
import { Map as ImmutableMap } from 'immutable';
import {
  type Collection,
  COLLECTIONS,
  type RecordEntry,
  SIGNED_OUT_OWNER_ID,
} from '../../domain/records/collections';
import { recordsStored } from '../records/recordsReducer';
import type { RecordTables } from '../records/recordTables';
import { accountLoaded } from '../session/accountLoaded';

/** Entries that are pushed atomically: a bill with its expense, or one other record. */
export type PushGroup = RecordEntry[];

/** The records that the server has not confirmed, by collection and id. A bill's expense is under its bill. */
type PushQueue = Record<Collection, ImmutableMap<string, PushGroup>>;

const EMPTY_QUEUE = Object.fromEntries(
  COLLECTIONS.map(collection => [collection, ImmutableMap()]),
) as PushQueue;

export function pushQueueReducer(
  queue: PushQueue = EMPTY_QUEUE,
  action: UnknownAction,
): PushQueue {
  if (accountLoaded.match(action)) {
    return updateQueue(EMPTY_QUEUE, listPendingEntries(action.payload.records));
  }
  return recordsStored.match(action)
    ? updateQueue(queue, action.payload)
    : queue;
}

export function countPushGroups(queue: PushQueue): number {
  return Object.values(queue).reduce((count, { size }) => count + size, 0);
}

/** In the order of `COLLECTIONS`, so that a friend is pushed before the bills that name it. */
export function* iteratePushGroups(queue: PushQueue): Generator<PushGroup> {
  for (const collection of COLLECTIONS) {
    yield* queue[collection].values();
  }
}

/** A signed-out record is never pushed: a sign-in copies it into the account. */
function isPending({ ownerId, syncState }: RecordEntry['record']): boolean {
  return syncState !== 'synced' && ownerId !== SIGNED_OUT_OWNER_ID;
}

function listPendingEntries(tables: RecordTables): RecordEntry[] {
  const entries: RecordEntry[] = [];
  for (const collection of COLLECTIONS) {
    tables[collection].forEach(record => {
      if (isPending(record)) {
        entries.push({ collection, record } as RecordEntry);
      }
    });
  }
  return entries;
}

function updateQueue(queue: PushQueue, entries: RecordEntry[]): PushQueue {
  const nextQueue = { ...queue };
  for (const entry of entries) {
    const { collection, id } = getGroupKey(entry);
    const groups = nextQueue[collection];
    const group = (groups.get(id) ?? []).filter(
      ({ record }) => record.id !== entry.record.id,
    );
    if (isPending(entry.record)) {
      group.push(entry);
    }
    nextQueue[collection] =
      group.length > 0 ? groups.set(id, group) : groups.delete(id);
  }
  return nextQueue;
}

function getGroupKey({ collection, record }: RecordEntry): {
  collection: Collection;
  id: string;
} {
  return collection === 'expenses' && record.billId !== null
    ? { collection: 'bills', id: record.billId }
    : { collection, id: record.id };
}
