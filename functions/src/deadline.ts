import { HttpsError } from 'firebase-functions/https';

/** After `timeoutMs`, rejects with `deadline-exceeded` and aborts the task's signal. */
export async function runWithDeadline<T>(
  timeoutMs: number,
  runTask: (signal: AbortSignal) => Promise<T>,
): Promise<T> {
  const controller = new AbortController();
  let timer: ReturnType<typeof setTimeout> | undefined;
  const deadline = new Promise<never>((_resolve, reject) => {
    timer = setTimeout(() => {
      reject(
        new HttpsError('deadline-exceeded', `No result in ${timeoutMs} ms`),
      );
      controller.abort();
    }, timeoutMs);
  });
  try {
    return await Promise.race([runTask(controller.signal), deadline]);
  } finally {
    clearTimeout(timer);
  }
}
