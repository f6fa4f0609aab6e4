import { randomUUID } from 'node:crypto';
import { createEmulatorServices } from '../../../dev/emulatorServices';

/** An unsigned credential of a new identity, which only the Auth emulator accepts. */
export function buildCredential(provider = 'google', claims = {}) {
  return {
    provider,
    idToken: JSON.stringify({ sub: randomUUID(), ...claims }),
  };
}

/** Returns the app's Firebase services with a session of their own, and its uid. */
export async function signInPhone(credential = buildCredential()) {
  const services = createEmulatorServices();
  const { uid } = await services.auth.signIn(credential);
  return { ...services, uid };
}
