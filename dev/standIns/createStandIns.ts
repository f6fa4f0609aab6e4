import type { FirebaseServices, Services } from '../../src/services/Services';
import { createBillingStandIn } from './billing';
import { injectFaults } from './faults';
import { createIdentityStandIn } from './identity';
import { createMemoryStorage } from './memoryStorage';
import { createNotificationsStandIn } from './notifications';
import { createOutputs, type Outputs } from './outputs';
import { createPhotoStoreStandIn } from './photoStore';
import type { Settings } from './settings';
import { createSystemStandIns } from './system';

/** The services that depend on the runtime, and any that replace a stand-in. */
export type RuntimeServices = FirebaseServices &
  Pick<Services, 'camera' | 'DatePicker' | 'photoEncoder'> &
  Partial<Services>;

/** Methods that replace those of the service with the same name. */
export type ServiceOverrides = {
  [Name in Exclude<keyof Services, 'DatePicker'>]?: Partial<Services[Name]>;
};

export interface StandIns {
  services: Services;
  settings: Settings;
  outputs: Outputs;
}

/** Completes `runtimeServices` with stand-ins that `settings` controls. */
export function createStandIns(
  settings: Settings,
  runtimeServices: RuntimeServices,
  overrides: ServiceOverrides = {},
): StandIns {
  const outputs = createOutputs();
  const services: Services = {
    ...createSystemStandIns(settings, outputs),
    billing: createBillingStandIn(settings),
    identity: createIdentityStandIn(settings),
    notifications: createNotificationsStandIn(settings, outputs),
    photoStore: createPhotoStoreStandIn(),
    storage: createMemoryStorage(),
    ...runtimeServices,
  };
  for (const [name, methods] of Object.entries(overrides)) {
    Object.assign(services[name as keyof ServiceOverrides], methods);
  }
  return {
    services: injectFaults(services, settings, outputs),
    settings,
    outputs,
  };
}
