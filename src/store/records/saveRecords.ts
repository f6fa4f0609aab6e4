import { createAction } from '@reduxjs/toolkit';
import * as v from 'valibot';
import {
  type Collection,
  RECORD_SCHEMAS,
  type RecordByCollection,
  type RecordEntry,
} from '../../domain/records/collections';
import type { RecordContent } from '../../domain/records/fields';
import type { AccountValues } from '../accountValues/accountValues';
import { commitChanges } from '../persistence/commitChanges';
import type { RootState } from '../rootReducer';
import type { AppThunk } from '../thunk';
import type { RecordTables } from './recordTables';

export type RecordEdit = {
  [C in Collection]: {
    collection: C;
    content: RecordContent<RecordByCollection[C]>;
  };
}[Collection];

interface ComputedEdits {
  edits: RecordEdit[];
  /** Stored in the same write. */
  values?: Partial<AccountValues>;
}

/** Follows each stored edit of the user's. A sync pull never dispatches it. */
export const recordsEdited = createAction<{
  edits: RecordEdit[];
  previousRecords: RecordTables;
}>('records/edited');

/**
 * Stores the user's `edits` atomically, as unsynced records with one shared
 * `updatedAt`. Rejects, and changes nothing, if a record is invalid or the write fails.
 */
export function saveRecords(edits: RecordEdit[]): AppThunk<Promise<void>> {
  return saveComputedEdits(() => ({ edits }));
}

/** Like `saveRecords`, for edits that depend on the state: `computeEdits` runs after every earlier save. */
export function saveComputedEdits(
  computeEdits: (state: RootState) => ComputedEdits,
): AppThunk<Promise<void>> {
  return async (dispatch, getState, { clock }) => {
    const { ownerId } = getState().session;
    let edits: RecordEdit[] = [];
    let previousRecords = getState().records;
    const isCommitted = await dispatch(
      commitChanges(ownerId, state => {
        const computed = computeEdits(state);
        edits = computed.edits;
        previousRecords = state.records;
        return {
          entries: createEntries(state, edits, clock.now()),
          values: computed.values,
        };
      }),
    );
    if (!isCommitted) {
      throw new Error(
        `The active account changed from ownerId "${ownerId}" before the save`,
      );
    }
    dispatch(recordsEdited({ edits, previousRecords }));
  };
}

function createEntries(
  { records, session }: RootState,
  edits: RecordEdit[],
  now: number,
): RecordEntry[] {
  // An edit must outrank the version that it replaces, even if this phone's clock is behind.
  const updatedAt = edits.reduce(
    (latest, { collection, content }) =>
      Math.max(
        latest,
        (records[collection].get(content.id)?.updatedAt ?? 0) + 1,
      ),
    now,
  );
  const metadata = { ownerId: session.ownerId, updatedAt, syncState: 'local' };
  return edits.map(
    ({ collection, content }) =>
      ({
        collection,
        record: v.parse(RECORD_SCHEMAS[collection], {
          ...content,
          ...metadata,
        }),
      }) as RecordEntry,
  );
}
