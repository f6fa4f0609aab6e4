import type { Identity } from '../../src/services/auth';
import { ServiceError } from '../../src/services/ServiceError';
import type { Settings } from './settings';

const ERROR_CODE_BY_OUTCOME = {
  cancel: 'cancelled',
  refuse: 'denied',
  unreachable: 'unavailable',
} as const;

/** Signs in as `settings.login`, with an unsigned token that only the Auth emulator accepts. */
export function createIdentityStandIn(settings: Settings): Identity {
  return {
    async requestCredential(provider) {
      const { isOnline, login, signInOutcome } = settings.get();
      const outcome = isOnline ? signInOutcome : 'unreachable';
      if (outcome !== 'succeed') {
        throw new ServiceError(
          ERROR_CODE_BY_OUTCOME[outcome],
          `The sign-in outcome is "${outcome}"`,
        );
      }
      const idToken = JSON.stringify({
        sub: login.id,
        name: login.displayName,
        email: login.email,
        email_verified: true,
      });
      return provider === 'apple'
        ? {
            provider,
            idToken,
            authorizationCode: `code-${login.id}`,
            displayName: login.displayName,
          }
        : { provider, idToken };
    },
  };
}
