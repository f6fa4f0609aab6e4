import type { Language } from '../../src/domain/language';
import type { RecordEntry } from '../../src/domain/records/collections';
import {
  buildBillEntries,
  buildProfileEntry,
} from '../../tests/support/recordFactories';
import type { Scenario, ScenarioSetup } from './scenario';

export const DISPLAY_NAMES = { en: 'Mali', th: 'มะลิ' };

function listAccountRecords(language: Language): RecordEntry[] {
  return [
    buildProfileEntry({ displayName: DISPLAY_NAMES[language], language }),
    ...buildBillEntries(),
  ];
}

/** A signed-in account with a display name and one bill, both unsynced. */
export function createAccountSetup(
  setup: ScenarioSetup = {},
): Scenario['setup'] {
  return ({ language }) => ({
    isSignedIn: true,
    records: listAccountRecords(language),
    ...setup,
  });
}
