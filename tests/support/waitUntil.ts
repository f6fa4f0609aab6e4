import { setTimeout as sleep } from 'node:timers/promises';

const POLL_INTERVAL_MS = 5;

/** Polls `predicate` in real time, also while Jest's fake timers are installed. */
export async function waitUntil(
  predicate: () => boolean | Promise<boolean>,
  timeoutMs = 20_000,
): Promise<void> {
  for (let elapsedMs = 0; !(await predicate()); elapsedMs += POLL_INTERVAL_MS) {
    if (elapsedMs >= timeoutMs) {
      throw new Error(
        `predicate was still false after ${timeoutMs} ms: ${predicate}`,
      );
    }
    await sleep(POLL_INTERVAL_MS);
  }
}
