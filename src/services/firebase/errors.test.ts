import { FirebaseError } from 'firebase/app';
import { AuthErrorCodes } from 'firebase/auth';
import { toServiceError } from './errors';

test.each([
  [AuthErrorCodes.NETWORK_REQUEST_FAILED, 'unavailable'],
  [AuthErrorCodes.TOO_MANY_ATTEMPTS_TRY_LATER, 'rateLimit'],
  [AuthErrorCodes.CREDENTIAL_TOO_OLD_LOGIN_AGAIN, 'unauthenticated'],
  [AuthErrorCodes.TOKEN_EXPIRED, 'unauthenticated'],
  [AuthErrorCodes.NEED_CONFIRMATION, 'denied'],
  [AuthErrorCodes.USER_DISABLED, 'denied'],
  [AuthErrorCodes.INVALID_API_KEY, 'unknown'],
])('maps %s to %s', (firebaseCode, expected) => {
  expect(toServiceError(new FirebaseError(firebaseCode, '')).code).toBe(
    expected,
  );
});

test('keeps the message of an unexpected error', () => {
  expect(toServiceError(new TypeError('Broken'))).toMatchObject({
    code: 'unknown',
    message: 'TypeError: Broken',
  });
});
