/** `npm test`: runs Jest, with this script's arguments, against new emulators. */
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import {
  EMULATOR_PORTS,
  EMULATORS_READY_TEXT,
  startEmulators,
} from './dev/emulators';
import { checkPrerequisites } from './dev/prerequisites';
import { onStopSignal } from './dev/processGroup';
import { runMain } from './dev/runMain';

/** In MiB. Babel and React allocate many short-lived objects, and the default is 16. */
const HEAP_OPTION = '--max-semi-space-size=64';

runMain(async () => {
  await checkPrerequisites(EMULATOR_PORTS);
  console.log('Starting the Firebase emulators…');
  const emulators = startEmulators({ isQuiet: true });
  try {
    await emulators.waitForOutput(EMULATORS_READY_TEXT);
    const jest = spawn('jest', process.argv.slice(2), {
      stdio: 'inherit',
      env: {
        ...process.env,
        NODE_OPTIONS: `${HEAP_OPTION} ${process.env.NODE_OPTIONS ?? ''}`,
      },
    });
    onStopSignal(() => jest.kill());
    const [exitCode] = await once(jest, 'exit');
    process.exitCode = exitCode ?? 1;
  } finally {
    await emulators.stop();
  }
});
