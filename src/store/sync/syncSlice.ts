import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { ServiceErrorCode } from '../../services/ServiceError';
import { accountLoaded } from '../session/accountLoaded';

/** Tasks run independently, so that a long restore or photo upload delays no other. */
export type SyncTask = 'photos' | 'records' | 'serverValues';

interface TaskState {
  isRunning: boolean;
  /** The number of runs that have started. */
  runCount: number;
  /** The result of the last run, or null for success. */
  errorCode: ServiceErrorCode | null;
  consecutiveFailureCount: number;
}

interface SyncProgress {
  /** Increases to cancel all work in flight. */
  generation: number;
  tasks: Record<SyncTask, TaskState>;
  /** The number of bills and expenses in the cloud, counted for a restore. */
  restoreTotal: number | null;
}

const IDLE_TASK: TaskState = {
  isRunning: false,
  runCount: 0,
  errorCode: null,
  consecutiveFailureCount: 0,
};

const initialState: SyncProgress = {
  generation: 0,
  tasks: { photos: IDLE_TASK, records: IDLE_TASK, serverValues: IDLE_TASK },
  restoreTotal: null,
};

export const syncSlice = createSlice({
  name: 'sync',
  initialState,
  reducers: {
    restoreCounted(state, action: PayloadAction<number>): void {
      state.restoreTotal = action.payload;
    },
    syncCancelled: startNextGeneration,
    taskStarted(state, { payload: task }: PayloadAction<SyncTask>): void {
      state.tasks[task].isRunning = true;
      state.tasks[task].runCount += 1;
    },
    taskSettled(
      state,
      action: PayloadAction<{
        task: SyncTask;
        errorCode: ServiceErrorCode | null;
      }>,
    ): void {
      const { errorCode } = action.payload;
      const task = state.tasks[action.payload.task];
      task.isRunning = false;
      task.errorCode = errorCode;
      task.consecutiveFailureCount =
        errorCode === null ? 0 : task.consecutiveFailureCount + 1;
    },
  },
  extraReducers: builder => builder.addCase(accountLoaded, startNextGeneration),
});

function startNextGeneration({ generation }: SyncProgress): SyncProgress {
  return { ...initialState, generation: generation + 1 };
}

export const { restoreCounted, syncCancelled, taskSettled, taskStarted } =
  syncSlice.actions;
