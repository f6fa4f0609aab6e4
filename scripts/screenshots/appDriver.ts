import type { Locator, Page } from 'playwright-core';
import type { Language } from '../../src/domain/language';
import { createI18n } from '../../src/i18n/createI18n';
import type { AppDriver } from './scenario';

type Role = Parameters<Page['getByRole']>[0];

const CONTROL_ROLES: Role[] = [
  'button',
  'tab',
  'radio',
  'checkbox',
  'switch',
  'link',
  'menuitem',
];
const FIELD_ROLES: Role[] = ['textbox', 'searchbox'];

/** Waits until the DOM stops changing. An endless animation ends the wait at `timeoutMs`. */
export async function waitForIdle(page: Page): Promise<void> {
  await page.evaluate(
    async ({ idleMs, timeoutMs }) => {
      const deadline = performance.now() + timeoutMs;
      let hasChanged = true;
      const observer = new MutationObserver(() => {
        hasChanged = true;
      });
      observer.observe(document.body, {
        attributes: true,
        characterData: true,
        childList: true,
        subtree: true,
      });
      while (hasChanged && performance.now() < deadline) {
        hasChanged = false;
        await new Promise(requestAnimationFrame);
        await new Promise(resolve => setTimeout(resolve, idleMs));
        await new Promise(requestAnimationFrame);
      }
      observer.disconnect();
    },
    { idleMs: 100, timeoutMs: 2000 },
  );
}

/** Returns the first match in the topmost modal or, without one, in the page. */
async function findByName(
  page: Page,
  roles: Role[],
  name: string,
): Promise<Locator> {
  await waitForIdle(page);
  const scope = page.locator('body, [aria-modal="true"]').last();
  const [exactMatches, partialMatches] = [true, false].map(exact =>
    roles
      .map(role => scope.getByRole(role, { name, exact }))
      .reduce((union, locator) => union.or(locator)),
  );
  await partialMatches.first().waitFor();
  return (
    (await exactMatches.count()) > 0 ? exactMatches : partialMatches
  ).first();
}

export function findControl(page: Page, name: string): Promise<Locator> {
  return findByName(page, CONTROL_ROLES, name);
}

export function createAppDriver(page: Page, language: Language): AppDriver {
  return {
    page,
    language,
    t: createI18n(language).t,
    press: async name => (await findControl(page, name)).click(),
    fill: async (label, text) =>
      (await findByName(page, FIELD_ROLES, label)).fill(text),
    waitForText: text =>
      page.getByText(text).filter({ visible: true }).first().waitFor(),
    async scrollBy(distance) {
      await waitForIdle(page);
      await page.locator('body').hover();
      await page.mouse.wheel(0, distance);
    },
    changeSettings: changes =>
      page.evaluate(`standIns.settings.set(${JSON.stringify(changes)})`),
  };
}
