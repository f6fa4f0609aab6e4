import {
  getErrorCode,
  ServiceError,
  type ServiceErrorCode,
} from '../../services/ServiceError';
import type { AppThunk } from '../thunk';
import { isScopeCurrent, type SyncScope } from './syncScope';
import { type SyncTask, taskSettled, taskStarted } from './syncSlice';

/**
 * Runs `work` after any current run of `task`, and records its result. Requests
 * that arrive during one run share the next. Returns the error code, or null for success.
 */
export function runTask(
  scope: SyncScope,
  task: SyncTask,
  work: (scope: SyncScope) => AppThunk<Promise<void>>,
): AppThunk<Promise<ServiceErrorCode | null>> {
  return (dispatch, getState, { getMutex }) => {
    const { runCount } = getState().sync.tasks[task];
    // Each generation has its own mutex, so a stalled request never delays the next account.
    return getMutex(`${task}/${scope.generation}`).runExclusive(async () => {
      if (!isScopeCurrent(getState(), scope)) {
        return 'cancelled';
      }
      const latestRun = getState().sync.tasks[task];
      if (latestRun.runCount > runCount) {
        return latestRun.errorCode;
      }
      dispatch(taskStarted(task));
      const errorCode = await dispatch(work(scope)).then(
        () => null,
        reportFailure,
      );
      if (!isScopeCurrent(getState(), scope)) {
        return 'cancelled';
      }
      dispatch(taskSettled({ task, errorCode }));
      return errorCode;
    });
  };
}

function reportFailure(error: unknown): ServiceErrorCode {
  if (!(error instanceof ServiceError)) {
    console.warn('A sync task failed with an unexpected error', error);
  }
  return getErrorCode(error);
}
