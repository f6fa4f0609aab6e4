/** `npm run screenshots -- [feature[/scenario]…] [--language en] [--theme dark] [--size 320]` */
import { mkdirSync, rmSync } from 'node:fs';
import path from 'node:path';
import type { Browser } from 'playwright-core';
import { runWithPreview } from '../dev/preview';
import { runMain } from '../dev/runMain';
import { launchChromium } from './browser';
import { writeContactSheets } from './contactSheets';
import { loadScenarios } from './loadScenarios';
import { type Options, parseOptions } from './options';
import { runScenario } from './runScenario';
import type { Scenario } from './scenario';
import type { Screenshot } from './variants';

const MAX_ERROR_LENGTH = 1200;

/** Replaces the contents of `screenshots/<feature>`. */
async function captureFeature(
  browser: Browser,
  feature: string,
  scenarios: Scenario[],
  options: Options,
): Promise<void> {
  const outputDirectory = path.join('screenshots', feature);
  rmSync(outputDirectory, { recursive: true, force: true });
  mkdirSync(outputDirectory, { recursive: true });

  const screenshots: Screenshot[] = [];
  for (const scenario of scenarios) {
    for (const language of options.languages) {
      const result = await runScenario(browser, scenario, {
        ...options,
        language,
        outputDirectory,
      });
      screenshots.push(...result.screenshots);
      for (const error of new Set(result.errors)) {
        console.error(
          `FAIL ${feature}/${scenario.name} (${language}): ${error.slice(0, MAX_ERROR_LENGTH)}`,
        );
        process.exitCode = 1;
      }
    }
  }
  await writeContactSheets(screenshots, outputDirectory);
}

runMain(async () => {
  const options = parseOptions();
  const scenariosByFeature = loadScenarios(options.filters);
  await runWithPreview(async () => {
    const browser = await launchChromium();
    try {
      for (const [feature, scenarios] of scenariosByFeature) {
        await captureFeature(browser, feature, scenarios, options);
      }
    } finally {
      await browser.close();
    }
  });
});
