import { execFileSync } from 'node:child_process';
import { writeFileSync } from 'node:fs';
import { EMULATOR_PROJECT_ID } from '../../dev/emulatorServices';
import firebaseDevConfig from '../../firebase.dev.json';
import { type ProcessGroup, startProcessGroup } from './processGroup';

const { auth, firestore, functions } = firebaseDevConfig.emulators;

export const EMULATOR_PORTS = {
  'Auth emulator': auth.port,
  'Firestore emulator': firestore.port,
  'Functions emulator': functions.port,
};

export const EMULATORS_READY_TEXT = 'All emulators ready';

const BUILD_ARGUMENTS = [
  'run',
  '--silent',
  '--workspace=functions',
  'build:dev',
];

/** Under a light load, the JVM's optimising compiler and concurrent collector cost more than they save. */
const JVM_OPTIONS = '-XX:TieredStopAtLevel=1 -XX:+UseSerialGC';

interface EmulatorOptions {
  /** The directory that data is imported from and, on exit, exported to. */
  dataDirectory?: string;
  /** Listens on every network interface instead of 127.0.0.1. */
  isOnLan?: boolean;
  isQuiet?: boolean;
}

/** The CLI reads hosts only from a configuration file, which must be in the project's root. */
function writeLanConfig(): string {
  const configPath = '.firebase.lan.json';
  writeFileSync(
    configPath,
    JSON.stringify(firebaseDevConfig, (key, value) =>
      key === 'host' ? '0.0.0.0' : value,
    ),
  );
  return configPath;
}

/** Builds the functions' development entry point and starts the emulators. */
export function startEmulators({
  dataDirectory,
  isOnLan,
  isQuiet,
}: EmulatorOptions): ProcessGroup {
  execFileSync('npm', BUILD_ARGUMENTS, { stdio: 'inherit' });
  const args = [
    'emulators:start',
    `--config=${isOnLan ? writeLanConfig() : 'firebase.dev.json'}`,
    `--project=${EMULATOR_PROJECT_ID}`,
    '--only=auth,firestore,functions',
    ...(dataDirectory ? [`--import=${dataDirectory}`, '--export-on-exit'] : []),
  ];
  return startProcessGroup('firebase', args, {
    isQuiet,
    environment: {
      // Keeps the Admin SDK from waiting for a Google Cloud metadata server.
      METADATA_SERVER_DETECTION: 'none',
      // In seconds. The default of 10 is too short while Metro is bundling.
      FUNCTIONS_DISCOVERY_TIMEOUT: '60',
      JAVA_TOOL_OPTIONS: `${JVM_OPTIONS} ${process.env.JAVA_TOOL_OPTIONS ?? ''}`,
    },
  });
}

export function watchFunctions(): ProcessGroup {
  return startProcessGroup('npm', [
    ...BUILD_ARGUMENTS,
    '--',
    '--watch=forever',
  ]);
}
