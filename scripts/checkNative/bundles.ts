import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { assertNoDevSources } from './devSources';
import { runCommand, runReactNative } from './runCommand';

const MAX_BYTECODE_MEGABYTES = 7;

const HERMESC_PATH = `node_modules/hermes-compiler/hermesc/${process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin'}/hermesc`;

/** Uses the options of a release build, in which Hermes replaces the minifier. Returns the bundle's sources. */
function writeBundle(
  platform: string,
  entryFile: string,
  bundlePath: string,
): string[] {
  const sourceMapPath = `${bundlePath}.map`;
  runReactNative([
    'bundle',
    `--platform=${platform}`,
    `--entry-file=${entryFile}`,
    '--dev=false',
    '--minify=false',
    '--max-workers=2',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
  ]);
  return JSON.parse(readFileSync(sourceMapPath, 'utf8')).sources;
}

export function checkReleaseBundle(
  platform: 'android' | 'ios',
  outputDirectory: string,
): void {
  const bundlePath = path.join(outputDirectory, `${platform}.js`);
  const sources = writeBundle(platform, 'index.js', bundlePath);
  assertNoDevSources(platform, sources);

  const bytecodePath = path.join(outputDirectory, `${platform}.hbc`);
  runCommand(HERMESC_PATH, [
    '-O',
    '-w',
    '-emit-binary',
    '-output-source-map',
    `-out=${bytecodePath}`,
    bundlePath,
  ]);
  const megabytes = statSync(bytecodePath).size / 1e6;
  console.log(
    `${platform}: ${megabytes.toFixed(2)} MB of Hermes bytecode; ${sources.length} modules, none from dev/`,
  );
  if (megabytes >= MAX_BYTECODE_MEGABYTES) {
    throw new Error(
      `The ${platform} bytecode must be under ${MAX_BYTECODE_MEGABYTES} MB`,
    );
  }
}

/** No test imports the debug entry point, so this is what detects a broken import in it. */
export function checkDebugEntryPoint(outputDirectory: string): void {
  const sources = writeBundle(
    'android',
    'dev/phone.js',
    path.join(outputDirectory, 'debug.js'),
  );
  console.log(`dev/phone.js: ${sources.length} modules`);
}

export function checkFunctionsBundle(outputDirectory: string): void {
  const metafilePath = path.join(outputDirectory, 'functions.json');
  runCommand('npm', [
    'run',
    'bundle',
    '--workspace=functions',
    '--',
    'src/index.ts',
    `--outdir=${outputDirectory}`,
    `--metafile=${metafilePath}`,
  ]);
  const { inputs } = JSON.parse(readFileSync(metafilePath, 'utf8'));
  const sources = Object.keys(inputs).map(input =>
    path.join('functions', input),
  );
  assertNoDevSources('functions', sources);
  console.log(`functions: ${sources.length} modules, none from dev/`);
}
