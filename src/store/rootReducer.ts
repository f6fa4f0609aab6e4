import { combineReducers, type UnknownAction } from '@reduxjs/toolkit';
import { accountValuesSlice } from './accountValues/accountValuesSlice';
import { deviceSlice } from './device/deviceSlice';
import { editorSlice } from './editor/editorSlice';
import { notificationsSlice } from './notifications/notificationsSlice';
import {
  createIndexes,
  EMPTY_INDEXES,
  type RecordIndexes,
  updateIndexes,
} from './records/recordIndexes';
import { recordsReducer, recordsStored } from './records/recordsReducer';
import { EMPTY_TABLES } from './records/recordTables';
import { scanSlice } from './scan/scanSlice';
import { accountLoaded } from './session/accountLoaded';
import { sessionSlice } from './session/sessionSlice';
import { pushQueueReducer } from './sync/pushQueue';
import { syncSlice } from './sync/syncSlice';

const slicesReducer = combineReducers({
  accountValues: accountValuesSlice.reducer,
  device: deviceSlice.reducer,
  editor: editorSlice.reducer,
  indexes: (indexes: RecordIndexes = EMPTY_INDEXES) => indexes,
  notifications: notificationsSlice.reducer,
  pushQueue: pushQueueReducer,
  records: recordsReducer,
  scan: scanSlice.reducer,
  session: sessionSlice.reducer,
  sync: syncSlice.reducer,
});

export type RootState = ReturnType<typeof slicesReducer>;

/** Maintains `indexes`, for which a slice reducer would lack the records that a commit replaces. */
export function rootReducer(
  previousState: RootState | undefined,
  action: UnknownAction,
): RootState {
  const state = slicesReducer(previousState, action);
  if (accountLoaded.match(action)) {
    return { ...state, indexes: createIndexes(state.records) };
  }
  if (recordsStored.match(action)) {
    const indexes = updateIndexes(
      state.indexes,
      previousState?.records ?? EMPTY_TABLES,
      state.records,
      action.payload,
    );
    return { ...state, indexes };
  }
  return state;
}
