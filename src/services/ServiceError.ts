export type ServiceErrorCode =
  /** The user closed a system dialog. */
  | 'cancelled'
  /** The request or its response was lost, or the server or store is down. */
  | 'unavailable'
  | 'timeout'
  | 'unauthenticated'
  /** The security rules, the server or the identity provider refused the caller. */
  | 'denied'
  /** The server refused the request's content. */
  | 'invalidRequest'
  /** The file is not an image that can be decoded, or it is too large. */
  | 'invalidImage'
  | 'notFound'
  | 'rateLimit'
  | 'scanQuota'
  | 'photoQuota'
  /** The purchase is bound to another account. */
  | 'purchaseConflict'
  | 'unknown';

/** A failure of a service, with a code that does not depend on its vendor. */
export class ServiceError extends Error {
  readonly code: ServiceErrorCode;

  constructor(code: ServiceErrorCode, message: string) {
    super(message);
    this.name = 'ServiceError';
    this.code = code;
  }
}

export function getErrorCode(error: unknown): ServiceErrorCode {
  return error instanceof ServiceError ? error.code : 'unknown';
}
