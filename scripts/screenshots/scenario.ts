import type { TFunction } from 'i18next';
import type { Page } from 'playwright-core';
import type { DeviceSetup } from '../../dev/deviceSetup';
import type { StandInSettings } from '../../dev/standIns/settings';
import type { Language } from '../../src/domain/language';
import type { en } from '../../src/i18n/locales/en';

/** The test login's name in each language. */
export const DISPLAY_NAMES = { en: 'Mali', th: 'มะลิ' };

export interface ScenarioSetup extends DeviceSetup {
  settings?: Partial<StandInSettings>;
}

/** The app in a browser page, and the actions of its user. */
export interface AppDriver {
  page: Page;
  language: Language;
  /** Keys outside `common` take their namespace: `t('bills:title')`. */
  t: TFunction<['common', ...(keyof typeof en)[]]>;
  /** Presses the control whose accessible name is `name` or, failing that, includes it. */
  press(name: string): Promise<void>;
  /** Replaces the text of the field whose label is `label` or, failing that, includes it. */
  fill(label: string, text: string): Promise<void>;
  waitForText(text: string): Promise<void>;
  /** Scrolls whatever is in the middle of the screen down by `distance` points. */
  scrollBy(distance: number): Promise<void>;
  changeSettings(changes: Partial<StandInSettings>): Promise<void>;
}

export interface Scenario {
  name: string;
  /** By default the phone is empty and signed out. */
  setup?:
    | ScenarioSetup
    | ((context: { language: Language; today: string }) => ScenarioSetup);
  /** `capture` saves the current screen in each theme and size. Its `name` must be unique in the file. */
  run(
    context: AppDriver & { capture(name: string): Promise<void> },
  ): Promise<void>;
}
