import {
  buildBillEntries,
  buildProfileEntry,
} from '../../tests/support/recordFactories';
import { DISPLAY_NAMES, type Scenario, type ScenarioSetup } from './scenario';

/** A signed-in account with a display name and one bill, both unsynced. */
export function createAccountSetup(
  setup: ScenarioSetup = {},
): Scenario['setup'] {
  return ({ language }) => ({
    isSignedIn: true,
    records: [
      buildProfileEntry({ displayName: DISPLAY_NAMES[language], language }),
      ...buildBillEntries(),
    ],
    ...setup,
  });
}
