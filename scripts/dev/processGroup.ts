import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';

const STOP_SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP'];

export interface ProcessGroup {
  /** Resolves when the program has exited. */
  exited: Promise<unknown>;
  /** Resolves at the first output line that includes `text`. Rejects if the program exits first. */
  waitForOutput(text: string): Promise<void>;
  /** Interrupts the group, at most once, and waits for the program to exit. */
  stop(): Promise<void>;
}

export interface ProcessOptions {
  environment?: Record<string, string>;
  /** Hides the standard output, except in the error of `waitForOutput`. */
  isQuiet?: boolean;
}

export function onStopSignal(listener: () => void): void {
  STOP_SIGNALS.forEach(signal => process.on(signal, listener));
}

/**
 * Runs `program` in a process group of its own, which stops with this process.
 * In a shared group, Ctrl-C arrives from both the terminal and the parent, and a
 * second interrupt makes the Firebase CLI exit without exporting its data.
 */
export function startProcessGroup(
  program: string,
  args: string[],
  { environment, isQuiet }: ProcessOptions = {},
): ProcessGroup {
  const child = spawn(program, args, {
    detached: true,
    env: { ...process.env, ...environment },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(child, 'close');
  const lines = createInterface({ input: child.stdout });
  if (!isQuiet) {
    lines.on('line', line => console.log(line));
  }

  function waitForOutput(text: string): Promise<void> {
    return new Promise((resolve, reject) => {
      const hiddenLines: string[] = [];
      lines.on('line', function checkLine(line) {
        if (line.includes(text)) {
          lines.off('line', checkLine);
          resolve();
        } else if (isQuiet) {
          hiddenLines.push(line);
        }
      });
      exited.then(
        () =>
          reject(
            new Error(
              [...hiddenLines, `${program} exited before it was ready.`].join(
                '\n',
              ),
            ),
          ),
        reject,
      );
    });
  }

  let isStopping = false;
  async function stop(): Promise<void> {
    const isRunning = child.exitCode === null && child.signalCode === null;
    if (isRunning && !isStopping && child.pid !== undefined) {
      isStopping = true;
      process.kill(-child.pid, 'SIGINT');
    }
    await exited;
  }

  onStopSignal(stop);
  process.on('exit', stop);
  return { exited, waitForOutput, stop };
}
