import type { Config } from '../../config';
import type { Identity } from '../auth';
import { requestAppleCredential } from './appleSignIn';
import { requestGoogleCredential } from './googleSignIn';

export function createIdentity(
  config: Pick<Config, 'apple' | 'google'>,
): Identity {
  return {
    requestCredential: provider =>
      provider === 'apple'
        ? requestAppleCredential(config.apple)
        : requestGoogleCredential(config.google),
  };
}
