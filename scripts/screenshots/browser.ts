import { type Browser, chromium, type Page } from 'playwright-core';
import which from 'which';
import { PENDING_SETUP_KEY, SETTINGS_KEY } from '../../dev/preview/storageKeys';
import { createUniqueLogin } from '../../dev/standIns/testLogins';
import { PREVIEW_URL } from '../dev/preview';
import { DISPLAY_NAMES, type ScenarioSetup } from './scenario';
import { type Variant, VIEWPORTS } from './variants';

const CHROMIUM_PROGRAMS = ['chromium', 'chromium-browser', 'google-chrome'];
const ACTION_TIMEOUT_MS = 30_000;
const START_TIMEOUT_MS = 120_000;

/** Chromium logs every 4xx response, also an emulator's refusal that the app handles. */
const REFUSED_REQUEST = /^Failed to load resource: .* status of 4\d\d/;

export function launchChromium(): Promise<Browser> {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    CHROMIUM_PROGRAMS.map(program =>
      which.sync(program, { nothrow: true }),
    ).find(Boolean);
  if (!executablePath) {
    throw new Error(
      'Chromium is not on PATH. Install it, or set CHROMIUM_PATH to Chromium or Chrome.',
    );
  }
  return chromium.launch({
    executablePath,
    args: ['--disable-gpu', '--disable-quic'],
  });
}

/** Returns a blank page with storage and a test login of its own. */
export function createPhonePage(
  browser: Browser,
  { language, theme, size }: Variant,
  { settings, ...deviceSetup }: ScenarioSetup,
): Promise<Page> {
  const login = createUniqueLogin(DISPLAY_NAMES[language]);
  const localStorage = [
    {
      name: SETTINGS_KEY,
      value: JSON.stringify({ language, login, ...settings }),
    },
    { name: PENDING_SETUP_KEY, value: JSON.stringify(deviceSetup) },
  ];
  return browser.newPage({
    colorScheme: theme,
    deviceScaleFactor: 2,
    reducedMotion: 'reduce',
    storageState: {
      cookies: [],
      origins: [{ origin: PREVIEW_URL, localStorage }],
    },
    viewport: VIEWPORTS[size],
  });
}

/** Returns an array that receives the page's console errors and uncaught exceptions. */
export function collectErrors(page: Page): string[] {
  const errors: string[] = [];
  page.on('pageerror', error => errors.push(error.stack ?? error.message));
  page.on('console', message => {
    const isEmulatorRefusal =
      REFUSED_REQUEST.test(message.text()) &&
      !message.location().url.startsWith(PREVIEW_URL);
    if (message.type() === 'error' && !isEmulatorRefusal) {
      errors.push(message.text());
    }
  });
  return errors;
}

/** Loads the app and waits until it hides its splash screen. Rejects if it throws first. */
export async function loadApp(page: Page): Promise<void> {
  page.setDefaultTimeout(START_TIMEOUT_MS);
  await Promise.race([
    new Promise((_resolve, reject) => page.once('pageerror', reject)),
    page
      .goto(`${PREVIEW_URL}/phone.html`)
      .then(() => page.locator('#splash').waitFor({ state: 'detached' })),
  ]);
  page.setDefaultTimeout(ACTION_TIMEOUT_MS);
}
