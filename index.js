/** The entry point of release builds. Debug builds load dev/phone.js. */
// Hermes lacks `crypto.getRandomValues`, which `uuid` needs.
import 'react-native-get-random-values';
import { getReactNativePersistence } from 'firebase/auth';
import { AppRegistry } from 'react-native';
import { name as appName } from './app.json';
import { App } from './src/App';
import { loadConfig } from './src/config';
import { createBilling } from './src/services/device/billing';
import { createDeviceServices } from './src/services/device/createDeviceServices';
import { createIdentity } from './src/services/device/identity';
import { keychainStorage } from './src/services/device/keychainStorage';
import NativeBilling from './src/services/device/specs/NativeBilling';
import { createFirebaseClients } from './src/services/firebase/clients';
import { createFirebaseServices } from './src/services/firebase/createFirebaseServices';

const config = loadConfig();

const firebaseClients = createFirebaseClients({
  options: config.firebase,
  persistence: getReactNativePersistence(keychainStorage),
});

/** @type {import('./src/services/Services').Services} */
const services = {
  ...createDeviceServices(config.links),
  ...createFirebaseServices(firebaseClients),
  billing: createBilling(NativeBilling, config.productIds),
  identity: createIdentity(config),
};

function Root() {
  return <App services={services} />;
}

AppRegistry.registerComponent(appName, () => Root);
