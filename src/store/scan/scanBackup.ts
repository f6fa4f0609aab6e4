/** An open scan's photo is also in a file, so that it survives if the app is killed. */
import { toLocalDate } from '../../domain/dates';
import { createEmptyDraft } from '../../domain/draft/createDraft';
import { selectIsForeground } from '../device/deviceSlice';
import type { StoredAccount } from '../persistence/readAccount';
import { writeAccount } from '../persistence/writeAccount';
import { getScanBackupKey } from '../photos/photoKeys';
import { storePhoto } from '../photos/photoThunks';
import { selectSelectedCurrency } from '../preferences/preferenceSelectors';
import type { RootState } from '../rootReducer';
import { applyChanges } from '../session/switchAccount';
import type { AppThunk, StartListening } from '../thunk';
import { scanClosed, scanStarted, selectActiveScan } from './scanSlice';

/** Writes the backup while the first request runs, and removes it once the scan is closed. */
export function listenForScans(startListening: StartListening): void {
  startListening({
    actionCreator: scanStarted,
    effect: async (
      { payload },
      { extra, getOriginalState, getState, take },
    ) => {
      const isRetry = selectActiveScan(getOriginalState()) !== null;
      if (isRetry) {
        return;
      }
      const { getMutex, photoStore, storageMutex } = extra;
      const key = getScanBackupKey(getState().session.ownerId);
      const closing = take(scanClosed.match);
      await getMutex(`photo/${key}`)
        .runExclusive(async () => {
          await photoStore.put(key, payload.imageBase64);
          const [, , stateBeforeClosing] = await closing;
          if (!isScanInterrupted(stateBeforeClosing)) {
            // A draft that took the photo must be stored first.
            await storageMutex.waitForUnlock();
            await photoStore.remove(key);
          }
        })
        .catch(error => console.warn('The scan backup failed', error));
    },
  });
}

/** Android unmounts the screens of a background app before it ends the process, which also closes the scan. */
function isScanInterrupted(state: RootState): boolean {
  return (
    !selectIsForeground(state) &&
    selectActiveScan(state)?.status !== 'succeeded'
  );
}

/**
 * Returns `account` with a deferred draft for the photo of its interrupted scan,
 * if it has one. After a failure, the backup remains for the next start-up.
 */
export function recoverScanPhoto(
  account: StoredAccount,
): AppThunk<Promise<StoredAccount>> {
  return async (dispatch, getState, { clock, photoStore, storage }) => {
    const { ownerId, records, values: accountValues } = account;
    const imageBase64 = await photoStore.read(getScanBackupKey(ownerId));
    if (imageBase64 === null) {
      return account;
    }
    const draft = createEmptyDraft(
      toLocalDate(clock.now()),
      selectSelectedCurrency({ ...getState(), accountValues, records }),
    );
    const photoKey = await dispatch(storePhoto(imageBase64));
    const values = {
      deferredDrafts: [{ ...draft, photoKey }, ...accountValues.deferredDrafts],
    };
    await writeAccount(storage, ownerId, { values });
    await photoStore.remove(getScanBackupKey(ownerId));
    return applyChanges(account, { values });
  };
}
