import { createAction } from '@reduxjs/toolkit';
import { selectIsForeground } from '../device/deviceSlice';
import { recordsEdited } from '../records/saveRecords';
import type { RootState } from '../rootReducer';
import type { AppThunk, StartListening } from '../thunk';
import { selectCanSync } from './syncSelectors';
import { syncCancelled, taskSettled, taskStarted } from './syncSlice';
import { syncNow, syncRecords } from './syncThunks';

/** Lets the screen transition that follows a save finish first. */
const EDIT_DELAY_MS = 500;
const MIN_RETRY_DELAY_MS = 2_000;
const MAX_RETRY_DELAY_MS = 5 * 60_000;

type Timer = ReturnType<typeof setTimeout> | undefined;

const schedulerToggled = createAction<boolean>('sync/schedulerToggled');

/** Enables automatic sync. Returns the function that cancels its timers and all work in flight. */
export function startSync(): AppThunk<() => void> {
  return dispatch => {
    dispatch(schedulerToggled(true));
    return () => {
      dispatch(schedulerToggled(false));
      dispatch(syncCancelled());
    };
  };
}

export function listenForSyncTriggers(startListening: StartListening): void {
  let isEnabled = false;
  let editTimer: Timer;
  let retryTimer: Timer;

  startListening({
    actionCreator: schedulerToggled,
    effect: action => {
      isEnabled = action.payload;
      clearTimeout(editTimer);
      clearTimeout(retryTimer);
    },
  });
  startListening({
    predicate: (_, state, previousState) =>
      isEnabled && isSyncDue(state, previousState),
    effect: async (_, { dispatch }) => {
      await dispatch(syncNow());
    },
  });
  startListening({
    predicate: (action, state) =>
      isEnabled && recordsEdited.match(action) && selectCanSync(state),
    effect: (_, { dispatch }) => {
      clearTimeout(editTimer);
      editTimer = setTimeout(() => dispatch(syncRecords()), EDIT_DELAY_MS);
    },
  });
  // A run that starts before the timer fires already includes the edit.
  startListening({
    predicate: action =>
      taskStarted.match(action) && action.payload === 'records',
    effect: () => clearTimeout(editTimer),
  });
  startListening({
    predicate: action => isEnabled && taskSettled.match(action),
    effect: (_, { dispatch, getState }) => {
      clearTimeout(retryTimer);
      const delayMs = selectRetryDelay(getState());
      if (delayMs !== null) {
        retryTimer = setTimeout(() => dispatch(syncNow()), delayMs);
      }
    },
  });
}

/** True at start-up, sign-in, reconnection and a return to the foreground. */
function isSyncDue(state: RootState, previousState: RootState): boolean {
  return (
    selectCanSync(state) &&
    (!selectCanSync(previousState) ||
      state.sync.generation !== previousState.sync.generation ||
      (selectIsForeground(state) && !selectIsForeground(previousState)))
  );
}

/** Exponential backoff in milliseconds, or null if no failure can pass with time. */
function selectRetryDelay({ sync }: RootState): number | null {
  const failureCount = Math.max(
    ...Object.values(sync.tasks).map(task =>
      task.errorCode === 'photoQuota' ? 0 : task.consecutiveFailureCount,
    ),
  );
  return failureCount === 0
    ? null
    : Math.min(
        MIN_RETRY_DELAY_MS * 2 ** (failureCount - 1),
        MAX_RETRY_DELAY_MS,
      );
}
