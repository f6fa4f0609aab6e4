import {
  appleAuth,
  appleAuthAndroid,
} from '@invertase/react-native-apple-authentication';
import { Platform } from 'react-native';
import type { Config } from '../../config';
import type { IdentityCredential } from '../auth';
import { ServiceError } from '../ServiceError';
import { convertNativeError, parseNativeError } from './nativeError';

/** On both platforms, the library generates the nonce, sends its hash and returns it raw. */
interface AppleResponse {
  idToken?: string | null;
  rawNonce?: string;
  authorizationCode?: string | null;
  nameParts: (string | null | undefined)[];
}

async function signInOnIos(): Promise<AppleResponse> {
  try {
    const response = await appleAuth.performRequest({
      requestedOperation: appleAuth.Operation.LOGIN,
      requestedScopes: [appleAuth.Scope.FULL_NAME, appleAuth.Scope.EMAIL],
    });
    return {
      idToken: response.identityToken,
      rawNonce: response.nonce,
      authorizationCode: response.authorizationCode,
      nameParts: [response.fullName?.givenName, response.fullName?.familyName],
    };
  } catch (error) {
    throw convertNativeError(error, 'denied', {
      [appleAuth.Error.CANCELED]: 'cancelled',
    });
  }
}

async function signInOnAndroid(
  config: Config['apple'],
): Promise<AppleResponse> {
  appleAuthAndroid.configure({
    clientId: config.servicesId,
    redirectUri: config.redirectUrl,
  });
  try {
    const response = await appleAuthAndroid.signIn();
    const name = response.user?.name;
    return {
      idToken: response.id_token,
      rawNonce: response.nonce,
      authorizationCode: response.code,
      nameParts: [name?.firstName, name?.lastName],
    };
  } catch (error) {
    // The library reports a cancellation in the message, not in the code.
    const { message } = parseNativeError(error);
    const isCancelled = message === appleAuthAndroid.Error.SIGNIN_CANCELLED;
    throw new ServiceError(isCancelled ? 'cancelled' : 'denied', message);
  }
}

export async function requestAppleCredential(
  config: Config['apple'],
): Promise<IdentityCredential> {
  const { idToken, rawNonce, authorizationCode, nameParts } =
    Platform.OS === 'ios' ? await signInOnIos() : await signInOnAndroid(config);
  if (!idToken) {
    throw new ServiceError('denied', 'Apple returned no ID token');
  }
  return {
    provider: 'apple',
    idToken,
    rawNonce,
    authorizationCode: authorizationCode || undefined,
    displayName: nameParts.filter(Boolean).join(' ') || undefined,
  };
}
