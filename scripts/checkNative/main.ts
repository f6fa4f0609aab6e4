/** `npm run check:native`: the steps of a release build that need neither Xcode nor the Android SDK. */
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { runMain } from '../dev/runMain';
import {
  checkDebugEntryPoint,
  checkFunctionsBundle,
  checkReleaseBundle,
} from './bundles';
import { checkCodegen } from './codegen';
import { checkAutolinking, checkFontLinking } from './linking';

runMain(async () => {
  const outputDirectory = await mkdtemp(path.join(tmpdir(), 'salueng-native-'));
  try {
    checkAutolinking();
    checkFontLinking();
    checkCodegen(outputDirectory);
    checkFunctionsBundle(outputDirectory);
    checkReleaseBundle('ios', outputDirectory);
    checkReleaseBundle('android', outputDirectory);
    checkDebugEntryPoint(outputDirectory);
  } finally {
    await rm(outputDirectory, { recursive: true });
  }
});
