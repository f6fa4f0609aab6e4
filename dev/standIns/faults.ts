import { ServiceError } from '../../src/services/ServiceError';
import type { Services } from '../../src/services/Services';
import { appendOutput, type Outputs } from './outputs';
import type { AsyncServiceName, CallName, Settings } from './settings';

/** Every Firebase call but sign-out, which only clears the local session. */
function needsNetwork(callName: CallName): boolean {
  return (
    /^(auth|database|functions)\./.test(callName) && callName !== 'auth.signOut'
  );
}

async function applyFault(
  settings: Settings,
  callName: CallName,
): Promise<void> {
  const { code, delayMs } = settings.get().faults[callName] ?? {};
  if (delayMs !== undefined) {
    await new Promise<void>(resolve => setTimeout(resolve, delayMs));
  }
  if (code !== undefined) {
    throw new ServiceError(code, `Injected "${code}" into ${callName}`);
  }
  if (!settings.get().isOnline && needsNetwork(callName)) {
    throw new ServiceError(
      'unavailable',
      `${callName} was called while isOnline is false`,
    );
  }
}

/** Wraps `services` so that each asynchronous call is recorded, and obeys `faults` and `isOnline`. */
export function injectFaults(
  services: Services,
  settings: Settings,
  outputs: Outputs,
): Services {
  function wrapService<Name extends AsyncServiceName>(
    serviceName: Name,
  ): Services[Name] {
    const service = services[serviceName];
    const wrappedMethods = Object.entries(service)
      .filter(([methodName]) => methodName !== 'subscribe')
      .map(([methodName, method]) => [
        methodName,
        async (...args: unknown[]) => {
          const callName = `${serviceName}.${methodName}` as CallName;
          appendOutput(outputs, 'calls', callName);
          await applyFault(settings, callName);
          return method.apply(service, args);
        },
      ]);
    return { ...service, ...Object.fromEntries(wrappedMethods) };
  }
  return {
    ...services,
    auth: wrapService('auth'),
    billing: wrapService('billing'),
    database: wrapService('database'),
    functions: wrapService('functions'),
    identity: wrapService('identity'),
    links: wrapService('links'),
    photoEncoder: wrapService('photoEncoder'),
    photoPicker: wrapService('photoPicker'),
    photoStore: wrapService('photoStore'),
    sharing: wrapService('sharing'),
    storage: wrapService('storage'),
  };
}
