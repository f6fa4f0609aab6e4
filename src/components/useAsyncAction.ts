import { useRef, useState } from 'react';

export interface AsyncAction<Args extends unknown[]> {
  /** Starts the action unless it is running. Never rejects: a failure sets `error`. */
  run(...args: Args): Promise<void>;
  isPending: boolean;
  /** The last run's failure, which the caller must display. */
  error: Error | null;
  clearError(): void;
}

/** Tracks an asynchronous action, and runs it once when it is pressed twice in one tick. */
export function useAsyncAction<Args extends unknown[]>(
  action: (...args: Args) => unknown,
): AsyncAction<Args> {
  const isRunning = useRef(false);
  const [isPending, setIsPending] = useState(false);
  const [error, setError] = useState<Error | null>(null);

  async function run(...args: Args): Promise<void> {
    if (isRunning.current) {
      return;
    }
    isRunning.current = true;
    setIsPending(true);
    setError(null);
    try {
      await action(...args);
    } catch (cause) {
      setError(cause instanceof Error ? cause : new Error(String(cause)));
    } finally {
      isRunning.current = false;
      setIsPending(false);
    }
  }

  return { run, isPending, error, clearError: () => setError(null) };
}
