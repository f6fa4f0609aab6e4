import { selectUnfinishedDraft } from '../editor/editorSelectors';
import { writeDraft } from '../editor/writeDraft';
import { writeActiveOwnerId } from '../persistence/activeOwner';
import {
  attemptPendingRemoval,
  completePendingRemoval,
  type PendingRemoval,
} from '../persistence/pendingRemoval';
import { readAccount, type StoredAccount } from '../persistence/readAccount';
import type { AccountChanges } from '../persistence/writeAccount';
import { recordsReducer, recordsStored } from '../records/recordsReducer';
import type { AppThunk } from '../thunk';
import { accountLoaded } from './accountLoaded';

/** The name of the mutex that is held while the active account or Auth's user changes. */
export const SESSION_MUTEX = 'session';

interface SwitchPlan {
  /** Applied to the account that becomes active. */
  changes: AccountChanges;
  removal: PendingRemoval | null;
}

/** Makes `ownerId` the active account. A process that is killed restarts either before the switch or after it. */
export function switchAccount(
  ownerId: string,
  planSwitch: (target: StoredAccount) => Promise<SwitchPlan>,
): AppThunk<Promise<void>> {
  return async (dispatch, getState, { storage, storageMutex }) => {
    if (getState().editor.hasWriteFailed) {
      await dispatch(writeDraft());
    }
    await storageMutex.runExclusive(async () => {
      await completePendingRemoval(storage);
      const target = await dispatch(getAccount(ownerId));
      const { changes, removal } = await planSwitch(target);
      await writeActiveOwnerId(storage, ownerId, changes, removal);
      dispatch(accountLoaded(applyChanges(target, changes)));
      await attemptPendingRemoval(storage);
    });
  };
}

/** Returns the active account from the state, and any other from storage. */
export function getAccount(ownerId: string): AppThunk<Promise<StoredAccount>> {
  return async (_, getState, { storage }) => {
    const state = getState();
    const { accountValues: values, records, session } = state;
    return session.status === 'ready' && session.ownerId === ownerId
      ? { ownerId, records, values, draft: selectUnfinishedDraft(state) }
      : readAccount(storage, ownerId);
  };
}

export function applyChanges(
  account: StoredAccount,
  { entries = [], values, draft = account.draft }: AccountChanges,
): StoredAccount {
  return {
    ownerId: account.ownerId,
    records: recordsReducer(account.records, recordsStored(entries)),
    values: { ...account.values, ...values },
    draft,
  };
}
