import fc from 'fast-check';
import { buildBill } from '../../../tests/support/recordFactories';
import { computeBalances } from '../../domain/balances';
import { compareByRecency } from '../../domain/recency';
import { selectBalances } from '../people/balanceSelectors';
import { createFriendHistorySelector } from '../people/historySelectors';
import { recordsStored } from '../records/recordsReducer';
import { listActiveRecords } from '../records/recordTables';
import { rootReducer } from '../rootReducer';
import {
  selectBillCountsByPerson,
  selectBillCurrencies,
  selectBills,
} from './billSelectors';

const billFields = fc.record({
  id: fc.constantFrom('1', '2', '3', '4', '5', '6'),
  date: fc.constantFrom('2026-12-31', '2027-01-01', '2027-01-02'),
  currency: fc.constantFrom('EUR', 'JPY'),
  personIds: fc.constantFrom(['me', 'a'], ['me', 'a', 'b']),
  payerPersonId: fc.constantFrom('me', 'a'),
  deleted: fc.boolean(),
});

/** Each run starts from an empty state with the same selectors, as a change of account does. */
function checkEachCommit(check) {
  let createdAt = 0;
  fc.assert(
    fc.property(fc.array(fc.array(billFields, { maxLength: 3 })), commits => {
      let state;
      for (const edits of commits) {
        const entries = edits.map(fields => ({
          collection: 'bills',
          record: buildBill({ ...fields, createdAt: createdAt++ }),
        }));
        state = rootReducer(state, recordsStored(entries));
        check(state, listActiveRecords(state.records.bills));
      }
    }),
    { seed: 20270108 },
  );
}

describe('after any saves and deletions', () => {
  test('the bills equal a full sort', () => {
    checkEachCommit((state, bills) => {
      expect(selectBills(state)).toEqual(bills.sort(compareByRecency));
    });
  });

  test('the balances equal a full computation', () => {
    checkEachCommit((state, bills) => {
      expect(selectBalances(state)).toEqual(computeBalances(bills, []));
    });
  });

  test('the currencies are those that have a bill', () => {
    checkEachCommit((state, bills) => {
      expect(new Set(selectBillCurrencies(state))).toEqual(
        new Set(bills.map(bill => bill.currency)),
      );
    });
  });

  test("a friend's bill count equals a full count", () => {
    checkEachCommit((state, bills) => {
      expect(selectBillCountsByPerson(state).get('b') ?? 0).toBe(
        bills.filter(bill => bill.personIds.includes('b')).length,
      );
    });
  });

  test("a friend's open history equals a newly opened one", () => {
    const selectHistory = createFriendHistorySelector('b');
    checkEachCommit(state => {
      expect(selectHistory(state)).toEqual(
        createFriendHistorySelector('b')(state),
      );
    });
  });
});
