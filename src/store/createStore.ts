import {
  configureStore,
  createListenerMiddleware,
  type Store,
  weakMapMemoize,
} from '@reduxjs/toolkit';
import { Mutex } from 'async-mutex';
import type { Services } from '../services/Services';
import { deviceChanged } from './device/deviceSlice';
import {
  listenForDraftChanges,
  listenForReleasedPhotos,
} from './editor/editorListeners';
import { listenForBudgetAlerts } from './notifications/budgetAlerts';
import { listenForSummaryChanges } from './notifications/monthlySummary';
import { listenForBillPhotoChanges } from './photos/photoListeners';
import { listenForEntitlementTriggers } from './premium/premiumListeners';
import { rootReducer, type RootState } from './rootReducer';
import { listenForScans } from './scan/scanBackup';
import { listenForSyncTriggers } from './sync/syncScheduler';
import type { AppDispatch, StoreDependencies } from './thunk';

export type AppStore = Store<RootState> & { dispatch: AppDispatch };

export function createStore(services: Services): AppStore {
  const dependencies: StoreDependencies = {
    ...services,
    storageMutex: new Mutex(),
    getMutex: weakMapMemoize((_name: string) => new Mutex()),
  };
  const { middleware, startListening } = createListenerMiddleware<
    RootState,
    AppDispatch,
    StoreDependencies
  >({ extra: dependencies });
  listenForDraftChanges(startListening);
  listenForReleasedPhotos(startListening);
  listenForBillPhotoChanges(startListening);
  listenForScans(startListening);
  listenForSyncTriggers(startListening);
  listenForEntitlementTriggers(startListening);
  listenForBudgetAlerts(startListening);
  listenForSummaryChanges(startListening);

  const store = configureStore({
    reducer: rootReducer,
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: dependencies },
        // Both checks traverse every record on every action, and the record tables are Maps.
        immutableCheck: false,
        serializableCheck: false,
      }).prepend(middleware),
  });
  store.dispatch(
    deviceChanged({
      now: services.clock.now(),
      language: services.locale.getLanguage(),
      currency: services.locale.getCurrency(),
    }),
  );
  return store;
}
