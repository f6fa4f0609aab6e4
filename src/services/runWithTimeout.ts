import { ServiceError } from './ServiceError';

/** Rejects with `timeout` unless `operation` settles within `timeoutMs`. It does not cancel `operation`. */
export async function runWithTimeout<T>(
  operation: () => Promise<T>,
  timeoutMs: number,
): Promise<T> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const timeout = new Promise<never>((_resolve, reject) => {
    timer = setTimeout(() => {
      reject(new ServiceError('timeout', `No response in ${timeoutMs} ms`));
    }, timeoutMs);
  });
  try {
    return await Promise.race([operation(), timeout]);
  } finally {
    clearTimeout(timer);
  }
}
