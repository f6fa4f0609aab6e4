/** The local side of sign-in, sign-out and account deletion. Callers hold `SESSION_MUTEX`. */
import { SIGNED_OUT_OWNER_ID } from '../../domain/records/collections';
import type { AuthUser } from '../../services/auth';
import type { AccountValues } from '../accountValues/accountValues';
import { listDeletedOwnerIds } from '../persistence/listDeletedOwnerIds';
import {
  type PendingRemoval,
  planRemovalAfterCopy,
} from '../persistence/pendingRemoval';
import type { StoredAccount } from '../persistence/readAccount';
import type { AccountChanges } from '../persistence/writeAccount';
import { listPhotoKeys } from '../photos/photoKeys';
import { listActiveRecords } from '../records/recordTables';
import type { AppThunk } from '../thunk';
import { planMove } from './planMove';
import { planFirstProfile, planLanguageTransfer } from './planProfile';
import { getAccount, switchAccount } from './switchAccount';

/** Activates `user`'s account, and moves the signed-out records into it unless they need consent. */
export function activateUserAccount(user: AuthUser): AppThunk<Promise<void>> {
  return (dispatch, getState, { storage }) =>
    dispatch(
      switchAccount(user.uid, async target => {
        const source = await dispatch(getAccount(SIGNED_OUT_OWNER_ID));
        const keptRecordsQuestion = createKeptRecordsQuestion(source);
        const changes = {
          entries: planFirstProfile(getState(), source, target, user),
          values: {
            keptRecordsQuestion,
            providerUserIds: user.providerUserIds,
          },
        };
        return keptRecordsQuestion === null
          ? {
              changes: combineChanges(planMove(source, target), changes),
              removal: await planRemovalAfterCopy(storage, source),
            }
          : { changes, removal: null };
      }),
    );
}

/** Activates the signed-out namespace in the current interface language. */
export function activateSignedOutAccount(
  removal: PendingRemoval | null,
): AppThunk<Promise<void>> {
  return (dispatch, getState) =>
    dispatch(
      switchAccount(SIGNED_OUT_OWNER_ID, async target => ({
        changes: { entries: planLanguageTransfer(getState(), target) },
        removal,
      })),
    );
}

/** Moves one namespace into another, which becomes active and also receives `values`. */
export function moveAccount(
  sourceOwnerId: string,
  targetOwnerId: string,
  values: Partial<AccountValues>,
): AppThunk<Promise<void>> {
  return (dispatch, _, { storage }) =>
    dispatch(
      switchAccount(targetOwnerId, async target => {
        const source = await dispatch(getAccount(sourceOwnerId));
        return {
          changes: combineChanges(planMove(source, target), { values }),
          removal: await planRemovalAfterCopy(storage, source),
        };
      }),
    );
}

/** Signs out of the active account, which no longer exists, and keeps or wipes its local data. */
export function closeDeletedAccount({
  keepLocalData,
}: {
  keepLocalData: boolean;
}): AppThunk<Promise<void>> {
  return async (dispatch, getState, { auth, photoStore }) => {
    const { ownerId } = getState().session;
    if (keepLocalData) {
      await dispatch(keepRecords(ownerId));
    } else {
      // Files go first: only the records hold their keys.
      for (const key of listPhotoKeys(await dispatch(getAccount(ownerId)))) {
        await photoStore.remove(key);
      }
      await dispatch(activateSignedOutAccount({ ownerId, retainedKeys: [] }));
    }
    await auth.signOut();
  };
}

/**
 * Keeps the records of `user`'s deleted accounts. Auth reports a deletion on
 * another phone like any expired token, so only the next sign-in reveals it.
 */
export function recoverDeletedAccounts(
  user: AuthUser,
): AppThunk<Promise<void>> {
  return async (dispatch, _, { storage }) => {
    for (const ownerId of await listDeletedOwnerIds(storage, user)) {
      await dispatch(keepRecords(ownerId));
    }
  };
}

function keepRecords(ownerId: string): AppThunk<Promise<void>> {
  return moveAccount(ownerId, SIGNED_OUT_OWNER_ID, { hasKeptRecords: true });
}

function createKeptRecordsQuestion({
  records,
  values,
}: StoredAccount): AccountValues['keptRecordsQuestion'] {
  const needsConsent =
    values.hasKeptRecords &&
    Object.values(records).some(
      table =>
        table !== records.profiles &&
        listActiveRecords<{ deleted: boolean }>(table).length > 0,
    );
  return needsConsent
    ? { billCount: listActiveRecords(records.bills).length }
    : null;
}

function combineChanges(
  first: AccountChanges,
  second: AccountChanges,
): AccountChanges {
  return {
    ...first,
    ...second,
    entries: [...(first.entries ?? []), ...(second.entries ?? [])],
    values: { ...first.values, ...second.values },
  };
}
