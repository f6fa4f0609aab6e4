import { spawnSync } from 'node:child_process';

/** Returns the command's standard output. If it fails, throws an error with all of its output. */
export function runCommand(command: string, args: string[]): string {
  const { error, status, stdout, stderr } = spawnSync(command, args, {
    encoding: 'utf8',
  });
  if (status !== 0) {
    throw new Error(
      `${command} ${args.join(' ')} failed:\n${error?.message ?? stdout + stderr}`,
    );
  }
  return stdout;
}

export function runReactNative(args: string[]): string {
  return runCommand('npx', ['--no', '--', 'react-native', ...args]);
}
