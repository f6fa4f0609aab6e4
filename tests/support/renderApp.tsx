import {
  act,
  configure,
  renderAsync,
  screen,
  waitFor,
} from '@testing-library/react-native';
import { applyDeviceSetup } from '../../dev/deviceSetup';
import { createEmulatorServices } from '../../dev/emulatorServices';
import { createCameraStandIn } from '../../dev/standIns/camera';
import { DatePicker } from '../../dev/standIns/DatePicker';
import type { StandInSettings } from '../../dev/standIns/settings';
import { App } from '../../src/App';
import { createI18n } from '../../src/i18n/createI18n';
import type { Services } from '../../src/services/Services';
import { createTestDevice, type TestDeviceOptions } from './testDevice';

// The first call of a function waits for the emulator to start its worker.
configure({ asyncUtilTimeout: 30_000 });

// Real timers and real responses update the app at any time, which `act` cannot wrap.
beforeEach(() => {
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
});

async function launchApp(services: Services) {
  const hide = jest.fn(async () => {});
  await renderAsync(<App services={{ ...services, splashScreen: { hide } }} />);
  await waitFor(() => expect(hide).toHaveBeenCalled());
}

/**
 * Renders the real app and waits for its first screen. Firebase is the real
 * client on the emulators, under a login that no other test uses.
 */
export async function renderApp(options: TestDeviceOptions = {}) {
  const standIns = createTestDevice(options, settings => ({
    ...createEmulatorServices(),
    camera: createCameraStandIn(settings),
    DatePicker,
  }));
  const ownerId = await applyDeviceSetup(standIns, options);
  await launchApp(standIns.services);

  return {
    ...standIns,
    ownerId,
    t: createI18n(standIns.settings.get().language).t,
    async changeSettings(changes: Partial<StandInSettings>) {
      await act(async () => standIns.settings.set(changes));
    },
    /** Starts the app again on the same storage and Auth session. */
    async restart() {
      await screen.unmountAsync();
      await launchApp(standIns.services);
    },
  };
}
