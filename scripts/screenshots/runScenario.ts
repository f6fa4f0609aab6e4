import path from 'node:path';
import type { Browser } from 'playwright-core';
import { toLocalDate } from '../../src/domain/dates';
import type { Language } from '../../src/domain/language';
import { createAppDriver, waitForIdle } from './appDriver';
import { collectErrors, createPhonePage, loadApp } from './browser';
import type { Options } from './options';
import type { Scenario } from './scenario';
import {
  formatVariant,
  type Screenshot,
  type Variant,
  VIEWPORTS,
} from './variants';

interface RunOptions extends Pick<Options, 'themes' | 'sizes'> {
  language: Language;
  outputDirectory: string;
}

interface ScenarioResult {
  screenshots: Screenshot[];
  errors: string[];
}

/** Runs `scenario` once, and takes every theme and size of a capture from the same page state. */
export async function runScenario(
  browser: Browser,
  scenario: Scenario,
  { language, themes, sizes, outputDirectory }: RunOptions,
): Promise<ScenarioResult> {
  const variants = sizes.flatMap(size =>
    themes.map(theme => ({ language, theme, size })),
  );
  const setup =
    typeof scenario.setup === 'function'
      ? scenario.setup({ language, today: toLocalDate(Date.now()) })
      : scenario.setup;
  const page = await createPhonePage(browser, variants[0], setup ?? {});
  const errors = collectErrors(page);
  const screenshots: Screenshot[] = [];

  async function applyVariant({ theme, size }: Variant): Promise<void> {
    await page.emulateMedia({ colorScheme: theme });
    // The app misses a change of colour scheme in the same frame as a resize.
    await page.evaluate('new Promise(requestAnimationFrame)');
    await page.setViewportSize(VIEWPORTS[size]);
    await waitForIdle(page);
  }

  async function capture(name: string): Promise<void> {
    for (const variant of variants) {
      const imagePath = path.join(
        outputDirectory,
        `${name}.${formatVariant(variant)}.png`,
      );
      await applyVariant(variant);
      await page.screenshot({ path: imagePath, animations: 'disabled' });
      screenshots.push({ ...variant, name, path: imagePath });
    }
    await applyVariant(variants[0]);
  }

  try {
    await loadApp(page);
    await scenario.run({ ...createAppDriver(page, language), capture });
  } catch (error) {
    const imagePath = path.join(
      outputDirectory,
      `failure.${scenario.name}.${language}.png`,
    );
    errors.push(`The screen at the failure is ${imagePath}\n${error}`);
    await page.screenshot({ path: imagePath });
  } finally {
    await page.close();
  }
  return { screenshots, errors };
}
