import { runWithTimeout } from '../runWithTimeout';
import { toServiceError } from './errors';

export const REQUEST_TIMEOUT_MS = 30_000;
/** For a photo or a page of records on a slow mobile connection. */
export const TRANSFER_TIMEOUT_MS = 60_000;

/** Runs an SDK call that settles within `timeoutMs` and rejects only with a `ServiceError`. */
export async function runRequest<T>(
  sendRequest: () => Promise<T>,
  timeoutMs = REQUEST_TIMEOUT_MS,
): Promise<T> {
  try {
    return await runWithTimeout(sendRequest, timeoutMs);
  } catch (error) {
    throw toServiceError(error);
  }
}
