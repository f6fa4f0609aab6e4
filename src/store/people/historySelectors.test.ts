import {
  buildBill,
  buildItem,
  buildRepayment,
} from '../../../tests/support/recordFactories';
import { getHistoryAmount } from '../../domain/balances';
import { recordsStored } from '../records/recordsReducer';
import { rootReducer } from '../rootReducer';
import { selectFriendHistory } from './historySelectors';

function listHistory(bills, repayments) {
  const entries = [
    ...bills.map(record => ({ collection: 'bills', record })),
    ...repayments.map(record => ({ collection: 'repayments', record })),
  ];
  return selectFriendHistory(
    rootReducer(undefined, recordsStored(entries)),
    'a',
  );
}

function listAmounts(bills, repayments = []) {
  return listHistory(bills, repayments).map(record =>
    getHistoryAmount(record, 'a'),
  );
}

const personIds = ['me', 'a', 'b'];

test('a bill that the friend paid subtracts my share', () => {
  expect(listAmounts([buildBill({ personIds, payerPersonId: 'a' })])).toEqual([
    -3333,
  ]);
});

test('a debt between two friends is not a row', () => {
  expect(listAmounts([buildBill({ personIds, payerPersonId: 'b' })])).toEqual(
    [],
  );
});

test('a zero share is not a row', () => {
  expect(
    listAmounts([buildBill({ personIds, items: [buildItem(1)] })]),
  ).toEqual([]);
});

test("another friend's repayment is not a row", () => {
  expect(listAmounts([], [buildRepayment({ personId: 'b' })])).toEqual([]);
});

test('bills and repayments are interleaved, newest first', () => {
  const bills = ['2027-01-04', '2027-01-02'].map(date =>
    buildBill({ personIds, date }),
  );
  const repayments = ['2027-01-01', '2027-01-05', '2027-01-03'].map(date =>
    buildRepayment({ personId: 'a', date }),
  );
  const days = listHistory(bills, repayments).map(({ date }) => date.slice(-2));
  expect(days).toEqual(['05', '04', '03', '02', '01']);
});
