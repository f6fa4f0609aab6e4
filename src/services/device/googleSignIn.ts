import {
  GoogleSignin,
  statusCodes,
} from '@react-native-google-signin/google-signin';
import type { Config } from '../../config';
import type { IdentityCredential } from '../auth';
import { ServiceError, type ServiceErrorCode } from '../ServiceError';
import { convertNativeError } from './nativeError';

const CODE_BY_NATIVE_CODE: Record<string, ServiceErrorCode> = {
  [statusCodes.PLAY_SERVICES_NOT_AVAILABLE]: 'unavailable',
  '7': 'unavailable', // CommonStatusCodes.NETWORK_ERROR
  '15': 'unavailable', // CommonStatusCodes.TIMEOUT
  '-1001': 'unavailable', // NSURLErrorTimedOut
  '-1005': 'unavailable', // NSURLErrorNetworkConnectionLost
  '-1009': 'unavailable', // NSURLErrorNotConnectedToInternet
};

export async function requestGoogleCredential(
  config: Config['google'],
): Promise<IdentityCredential> {
  try {
    GoogleSignin.configure(config);
    await GoogleSignin.hasPlayServices();
    const response = await GoogleSignin.signIn();
    if (response.type === 'cancelled') {
      throw new ServiceError('cancelled', 'Google sign-in was cancelled');
    }
    // Firebase holds the session. With one of its own, Android would skip the
    // account chooser at the next sign-in or reauthentication.
    await GoogleSignin.signOut();
    if (!response.data.idToken) {
      throw new ServiceError('denied', 'Google returned no ID token');
    }
    return { provider: 'google', idToken: response.data.idToken };
  } catch (error) {
    throw convertNativeError(error, 'denied', CODE_BY_NATIVE_CODE);
  }
}
