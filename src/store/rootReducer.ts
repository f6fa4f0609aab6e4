import { combineReducers } from '@reduxjs/toolkit';
import { accountValuesSlice } from './accountValues/accountValuesSlice';
import { deviceSlice } from './device/deviceSlice';
import { editorSlice } from './editor/editorSlice';
import { notificationsSlice } from './notifications/notificationsSlice';
import { recordsReducer } from './records/recordsReducer';
import { scanSlice } from './scan/scanSlice';
import { sessionSlice } from './session/sessionSlice';
import { syncSlice } from './sync/syncSlice';

export const rootReducer = combineReducers({
  accountValues: accountValuesSlice.reducer,
  device: deviceSlice.reducer,
  editor: editorSlice.reducer,
  notifications: notificationsSlice.reducer,
  records: recordsReducer,
  scan: scanSlice.reducer,
  session: sessionSlice.reducer,
  sync: syncSlice.reducer,
});

export type RootState = ReturnType<typeof rootReducer>;
