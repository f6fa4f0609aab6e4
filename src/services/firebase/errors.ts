import * as v from 'valibot';
import { ServiceError, type ServiceErrorCode } from '../ServiceError';

/** Firestore reports a bare gRPC status; a callable prefixes it with `functions/`. */
const CODE_BY_FIREBASE_CODE: Partial<Record<string, ServiceErrorCode>> = {
  'deadline-exceeded': 'timeout',
  'invalid-argument': 'invalidRequest',
  'permission-denied': 'denied',
  // Any HTTP 429. The app's own quotas are identified by `details.reason`.
  'resource-exhausted': 'rateLimit',
  unauthenticated: 'unauthenticated',
  aborted: 'unavailable',
  cancelled: 'unavailable',
  unavailable: 'unavailable',
  // A dropped connection is `internal` for a callable and `unknown` for Firestore.
  internal: 'unavailable',
  unknown: 'unavailable',
  // An HTTP 404 from a proxy, or a function that is not deployed.
  'not-found': 'unavailable',

  'auth/internal-error': 'unavailable',
  'auth/network-request-failed': 'unavailable',
  'auth/timeout': 'timeout',
  'auth/quota-exceeded': 'rateLimit',
  'auth/too-many-requests': 'rateLimit',
  'auth/invalid-user-token': 'unauthenticated',
  'auth/requires-recent-login': 'unauthenticated',
  'auth/user-not-found': 'unauthenticated',
  'auth/user-token-expired': 'unauthenticated',
  'auth/account-exists-with-different-credential': 'denied',
  'auth/invalid-credential': 'denied',
  'auth/missing-or-invalid-nonce': 'denied',
  'auth/operation-not-allowed': 'denied',
  'auth/user-disabled': 'denied',
  'auth/user-mismatch': 'denied',
};

const firebaseErrorSchema = v.object({ code: v.string() });

/** A callable's refusal whose cause is more specific than its status. */
const refusalSchema = v.object({
  details: v.object({
    reason: v.picklist([
      'invalidImage',
      'notFound',
      'photoQuota',
      'purchaseConflict',
      'scanQuota',
    ]),
  }),
});

function classifyError(error: unknown): ServiceErrorCode {
  if (v.is(refusalSchema, error)) {
    return error.details.reason;
  }
  if (v.is(firebaseErrorSchema, error)) {
    const firebaseCode = error.code.replace(/^functions\//, '');
    return CODE_BY_FIREBASE_CODE[firebaseCode] ?? 'unknown';
  }
  return 'unknown';
}

export function toServiceError(error: unknown): ServiceError {
  return error instanceof ServiceError
    ? error
    : new ServiceError(classifyError(error), String(error));
}
