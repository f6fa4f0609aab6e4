import {
  buildBillEntries,
  buildProfileEntry,
} from '../../tests/support/recordFactories';
import { DISPLAY_NAMES, type Scenario, type ScenarioSetup } from './scenario';

/**
 * Fails the first request of every sync task. An automatic retry then ends at
 * once, so a capture of the failure cannot catch the retry instead.
 */
export const SYNC_FAULTS = {
  'database.getDeletionTime': { code: 'unavailable' },
  'database.getEntitlement': { code: 'unavailable' },
} as const;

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
