import { type Collection, COLLECTIONS } from '../../domain/records/collections';
import type { AppThunk } from '../thunk';
import { mergeCloudEntries } from './mergeCloudEntries';
import { assertScopeCurrent, commitInScope, type SyncScope } from './syncScope';
import { restoreCounted } from './syncSlice';

/** Pulled first, so that a bill never appears before the names that it displays. */
const REFERENCED_COLLECTIONS: Collection[] = [
  'profiles',
  'people',
  'categories',
];
const OTHER_COLLECTIONS = COLLECTIONS.filter(
  collection => !REFERENCED_COLLECTIONS.includes(collection),
);

/** Stores every document that the server has received since the last pull. */
export function pullChanges(scope: SyncScope): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const isRestore = !getState().accountValues.hasRestored;
    await Promise.all([
      dispatch(pullCollections(scope, REFERENCED_COLLECTIONS)),
      isRestore && dispatch(countRestoreTotal(scope)),
    ]);
    await dispatch(pullCollections(scope, OTHER_COLLECTIONS));
    if (isRestore) {
      const values = { hasRestored: true, preferenceOverrides: {} };
      await dispatch(commitInScope(scope, () => ({ values })));
    }
  };
}

function countRestoreTotal(scope: SyncScope): AppThunk<Promise<void>> {
  return async (dispatch, getState, { database }) => {
    const [billCount, expenseCount] = await Promise.all([
      database.countRecords(scope.ownerId, 'bills'),
      database.countRecords(scope.ownerId, 'expenses'),
    ]);
    assertScopeCurrent(getState(), scope);
    dispatch(restoreCounted(billCount + expenseCount));
  };
}

function pullCollections(
  scope: SyncScope,
  collections: Collection[],
): AppThunk<Promise<void>> {
  return async dispatch => {
    const pulls = collections.map(collection =>
      dispatch(pullCollection(scope, collection)),
    );
    // A failure is reported only after every pull has ended, so that a retry overlaps none.
    await Promise.allSettled(pulls);
    await Promise.all(pulls);
  };
}

/** Each page is stored in one write with its cursor, so an interrupted pull resumes without a gap. */
function pullCollection(
  scope: SyncScope,
  collection: Collection,
): AppThunk<Promise<void>> {
  return async (dispatch, getState, { database }) => {
    const usedCursors = new Set<string | null>();
    let hasNextPage = true;
    while (hasNextPage) {
      assertScopeCurrent(getState(), scope);
      const cursor = getState().accountValues.pullCursors[collection] ?? null;
      const page = await database.pullRecords(
        scope.ownerId,
        collection,
        cursor,
      );
      if (page.cursor === cursor && page.entries.length === 0) {
        return;
      }
      await dispatch(
        commitInScope(scope, state => {
          const { entries, values } = mergeCloudEntries(state, page.entries);
          const pullCursors = {
            ...state.accountValues.pullCursors,
            [collection]: page.cursor,
          };
          return { entries, values: { ...values, pullCursors } };
        }),
      );
      // A cursor can rewind. A second rewind to one position is left to the next sync, so that this loop ends.
      usedCursors.add(cursor);
      hasNextPage = page.hasNextPage && !usedCursors.has(page.cursor);
    }
  };
}
