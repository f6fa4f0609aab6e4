import { applyDeviceSetup } from '../../dev/deviceSetup';
import type { StandIns } from '../../dev/standIns/createStandIns';
import { createPermissionStandIn } from '../../dev/standIns/permission';
import { type AppStore, createStore } from '../../src/store/createStore';
import { startApp } from '../../src/store/startApp';
import { createLocalFirebase } from './localFirebase';
import { createTestDevice, type TestDeviceOptions } from './testDevice';
import { waitUntil } from './waitUntil';

export interface TestStore extends StandIns {
  store: AppStore;
  /** The account that was active when the store first started. */
  ownerId: string;
  /** Stops this store, and starts another on the same storage and Auth session. */
  restart(): Promise<TestStore>;
}

const stopFunctions = new Set<() => void>();

function stopApp(stop: () => void): void {
  stopFunctions.delete(stop);
  stop();
}

afterEach(() => stopFunctions.forEach(stopApp));

async function startStore(
  standIns: StandIns,
  ownerId: string,
): Promise<TestStore> {
  const store = createStore(standIns.services);
  const stop = store.dispatch(startApp());
  stopFunctions.add(stop);
  await waitUntil(() => store.getState().session.status !== 'loading');
  return {
    ...standIns,
    store,
    ownerId,
    restart() {
      stopApp(stop);
      return startStore(standIns, ownerId);
    },
  };
}

/** Starts the real store without React or the emulators. It stops after the test. */
export async function createTestStore(
  options: TestDeviceOptions = {},
): Promise<TestStore> {
  const standIns = createTestDevice(options, settings => ({
    ...createLocalFirebase(),
    camera: {
      permission: createPermissionStandIn(settings, 'cameraPermission'),
      Preview: () => null,
    },
    DatePicker: () => null,
  }));
  return startStore(standIns, await applyDeviceSetup(standIns, options));
}
