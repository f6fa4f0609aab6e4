/**
 * `npm run dev`: the emulators, Metro for phones and the browser preview.
 * With `--lan`, a physical iPhone on the same network can reach the first two.
 */
import { parseArgs } from 'node:util';
import {
  EMULATOR_PORTS,
  EMULATORS_READY_TEXT,
  startEmulators,
  watchFunctions,
} from './emulators';
import { checkPrerequisites } from './prerequisites';
import { buildPreviewBundles, DEV_READY_TEXT, PREVIEW_PORT } from './preview';
import { onStopSignal, startProcessGroup } from './processGroup';
import { runMain } from './runMain';

const PHONE_METRO_PORT = 8081;
const DATA_DIRECTORY = '.emulator-data';

runMain(async () => {
  const isOnLan = parseArgs({ options: { lan: { type: 'boolean' } } }).values
    .lan;
  await checkPrerequisites({
    ...EMULATOR_PORTS,
    'Metro for phones': PHONE_METRO_PORT,
    'browser preview': PREVIEW_PORT,
  });

  const emulators = startEmulators({ dataDirectory: DATA_DIRECTORY, isOnLan });
  const servers = [
    emulators,
    watchFunctions(),
    startProcessGroup('react-native', [
      'start',
      '--no-interactive',
      `--host=${isOnLan ? '0.0.0.0' : '127.0.0.1'}`,
      `--port=${PHONE_METRO_PORT}`,
    ]),
    startProcessGroup('metro', [
      'serve',
      '--config=dev/preview/metro.config.js',
      '--host=127.0.0.1',
      `--port=${PREVIEW_PORT}`,
    ]),
  ];

  async function announceWhenReady(): Promise<void> {
    await Promise.all([
      emulators.waitForOutput(EMULATORS_READY_TEXT),
      buildPreviewBundles(),
    ]);
    console.log(`\n${DEV_READY_TEXT}`);
    console.log(
      'For a phone, run "npm run android" or "npm run ios" in another terminal.',
    );
    console.log(
      `Ctrl-C stops everything and saves the emulators' data in ${DATA_DIRECTORY}.\n`,
    );
  }

  async function failWhenServerExits(): Promise<never> {
    await Promise.race(servers.map(server => server.exited));
    throw new Error('A development server exited. Its output is above.');
  }

  try {
    await Promise.race([
      new Promise<void>(onStopSignal),
      Promise.all([announceWhenReady(), failWhenServerExits()]),
    ]);
  } finally {
    await Promise.all(servers.map(server => server.stop()));
  }
});
