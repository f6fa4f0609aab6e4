import fc from 'fast-check';
import { checkEachCommit } from '../../../tests/support/checkEachCommit';
import {
  buildBill,
  buildExpense,
  buildRepayment,
} from '../../../tests/support/recordFactories';
import { getHistoryAmount } from '../../domain/balances';
import { sumAmounts } from '../../domain/money';
import { compareByRecency } from '../../domain/recency';
import { rootReducer } from '../rootReducer';
import { recordsStored } from './recordsReducer';
import { listActiveRecords } from './recordTables';

const CATEGORY_IDS = ['food', 'other'];
const CURRENCIES = ['EUR', 'JPY'];
const FRIEND_IDS = ['a', 'b'];
const MONTHS = ['2026-12', '2027-01'];

/** Each field has few values, so that edits, ties and emptied groups are frequent. */
function createEntryArbitrary(collection, buildRecord, fieldArbitraries) {
  return fc
    .record({
      id: fc.nat(5).map(index => `${collection}-${index}`),
      date: fc.constantFrom('2026-12-31', '2027-01-01', '2027-01-02'),
      createdAt: fc.nat(1),
      currency: fc.constantFrom(...CURRENCIES),
      deleted: fc.constantFrom(false, false, true),
      ...fieldArbitraries,
    })
    .map(fields => ({ collection, record: buildRecord(fields) }));
}

const entryArbitrary = fc.oneof(
  createEntryArbitrary('bills', buildBill, {
    personIds: fc.constantFrom(['me', 'a'], ['me', 'a', 'b']),
    payerPersonId: fc.constantFrom('me', 'a'),
  }),
  createEntryArbitrary('expenses', buildExpense, {
    amount: fc.nat(3),
    categoryId: fc.constantFrom(...CATEGORY_IDS),
  }),
  createEntryArbitrary('repayments', buildRepayment, {
    amount: fc.constantFrom(1, 5000),
    personId: fc.constantFrom(...FRIEND_IDS),
    direction: fc.constantFrom('toMe', 'fromMe'),
  }),
);

function listSorted(...tables) {
  return tables.flatMap(listActiveRecords).sort(compareByRecency);
}

/** Maps each of `keys` that has a matching record to `summarize` of its records. */
function groupRecords(records, keys, isMatch, summarize = group => group) {
  return new Map(
    keys.flatMap(key => {
      const group = records.filter(record => isMatch(record, key));
      return group.length > 0 ? [[key, summarize(group)]] : [];
    }),
  );
}

const hasCurrency = (record, currency) => record.currency === currency;
const isInMonth = (record, month) => record.date.startsWith(month);
const countRecords = group => group.length;

function computeBalances(records, personId) {
  return CURRENCIES.map(currency => ({
    currency,
    amount: sumAmounts(
      records
        .filter(record => hasCurrency(record, currency))
        .map(record => getHistoryAmount(record, personId)),
    ),
  })).filter(({ amount }) => amount !== 0);
}

const FULL_COMPUTATIONS = {
  billsByMonth: ({ bills }) =>
    groupRecords(listSorted(bills), MONTHS, isInMonth),

  billsByFriend: ({ bills }) =>
    groupRecords(listSorted(bills), FRIEND_IDS, (bill, personId) =>
      bill.personIds.includes(personId),
    ),

  billCountsByCurrency: ({ bills }) =>
    groupRecords(listSorted(bills), CURRENCIES, hasCurrency, countRecords),

  historyByFriend: ({ bills, repayments }) =>
    groupRecords(
      listSorted(bills, repayments),
      FRIEND_IDS,
      (record, personId) => getHistoryAmount(record, personId) !== 0,
    ),

  balancesByFriend: ({ bills, repayments }) =>
    new Map(
      FRIEND_IDS.map(personId => [
        personId,
        computeBalances(listSorted(bills, repayments), personId),
      ]).filter(([, balances]) => balances.length > 0),
    ),

  spendingByCurrency: tables =>
    groupRecords(listSorted(tables.expenses), CURRENCIES, hasCurrency, group =>
      groupRecords(group, MONTHS, isInMonth, expenses => ({
        total: sumAmounts(expenses.map(({ amount }) => amount)),
        expenses,
      })),
    ),

  expenseCountsByCategory: ({ expenses }) =>
    groupRecords(
      listSorted(expenses),
      CATEGORY_IDS,
      (expense, categoryId) => expense.categoryId === categoryId,
      countRecords,
    ),
};

test.each(Object.entries(FULL_COMPUTATIONS))(
  '%s equals a full computation after any commits',
  (name, computeIndex) => {
    checkEachCommit(entryArbitrary, ({ indexes, records }) => {
      expect(indexes[name]).toEqual(computeIndex(records));
    });
  },
);

test('a bill that names a friend twice is in that friend’s group once', () => {
  const record = buildBill({ personIds: ['me', 'a', 'a'] });
  const { indexes } = rootReducer(
    undefined,
    recordsStored([{ collection: 'bills', record }]),
  );
  expect(indexes.billsByFriend.get('a')).toEqual([record]);
});
