/** The entry point of debug builds: the real phone and the emulators, with test logins and purchases. */
import 'react-native-get-random-values';
import { getReactNativePersistence } from 'firebase/auth';
import { AppRegistry, DevSettings, NativeModules } from 'react-native';
import { name as appName } from '../app.json';
import { App } from '../src/App';
import { createDeviceServices } from '../src/services/device/createDeviceServices';
import { keychainStorage } from '../src/services/device/keychainStorage';
import { createEmulatorServices } from './emulatorServices';
import { createBillingStandIn } from './standIns/billing';
import { createIdentityStandIn } from './standIns/identity';
import { BILLING_OUTCOMES, createSettings } from './standIns/settings';
import { TEST_LOGINS } from './standIns/testLogins';

const settings = createSettings();

for (const login of TEST_LOGINS) {
  DevSettings.addMenuItem(`Next sign-in: ${login.displayName}`, () =>
    settings.set({ login }),
  );
}
for (const billingOutcome of BILLING_OUTCOMES) {
  DevSettings.addMenuItem(`Next purchase: ${billingOutcome}`, () =>
    settings.set({ billingOutcome }),
  );
}

/** @type {import('../src/services/Services').Services} */
const services = {
  ...createDeviceServices({
    terms: 'https://example.com/terms',
    privacy: 'https://example.com/privacy',
  }),
  ...createEmulatorServices({
    // The emulators run on the computer that serves this bundle.
    host: new URL(NativeModules.SourceCode.getConstants().scriptURL).hostname,
    persistence: getReactNativePersistence(keychainStorage),
  }),
  billing: createBillingStandIn(settings),
  identity: createIdentityStandIn(settings),
};

function Root() {
  return <App services={services} />;
}

AppRegistry.registerComponent(appName, () => Root);
