import fc from 'fast-check';
import type { RecordEntry } from '../../src/domain/records/collections';
import { DEFAULT_ACCOUNT_VALUES } from '../../src/store/accountValues/accountValues';
import { recordsStored } from '../../src/store/records/recordsReducer';
import { rootReducer, type RootState } from '../../src/store/rootReducer';
import { accountLoaded } from '../../src/store/session/accountLoaded';

/** Stores random commits of `entry`. Calls `check` after each one, and after a restart that follows the last. */
export function checkEachCommit(
  entry: fc.Arbitrary<RecordEntry>,
  check: (state: RootState) => void,
): void {
  fc.assert(
    fc.property(fc.array(fc.array(entry)), commits => {
      let state = rootReducer(undefined, recordsStored([]));
      for (const entries of commits) {
        state = rootReducer(state, recordsStored(entries));
        check(state);
      }
      const account = {
        ownerId: state.session.ownerId,
        records: state.records,
        values: DEFAULT_ACCOUNT_VALUES,
        draft: null,
      };
      check(rootReducer(undefined, accountLoaded(account)));
    }),
    { seed: 20270108 },
  );
}
