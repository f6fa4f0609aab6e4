import {
  buildBill,
  buildItem,
  buildRepayment,
} from '../../tests/support/recordFactories';
import { computeBalanceTotals, updateBalances } from './balances';
import { createAdditions } from './recordChanges';

function computeBalances(records) {
  return updateBalances(new Map(), createAdditions(records));
}

function buildEqualBill(total, fields = {}) {
  return buildBill({
    items: [buildItem(total)],
    personIds: ['me', 'a'],
    ...fields,
  });
}

test('a balance is the sum of the rounded shares', () => {
  const balances = computeBalances([buildEqualBill(401), buildEqualBill(401)]);
  expect(balances.get('a')).toEqual([{ currency: 'THB', amount: 400 }]);
});

test('a bill that a friend paid counts only my own share', () => {
  const bill = buildEqualBill(9000, {
    personIds: ['me', 'a', 'b'],
    payerPersonId: 'a',
  });
  expect([...computeBalances([bill])]).toEqual([
    ['a', [{ currency: 'THB', amount: -3000 }]],
  ]);
});

test('a zero share creates no balance', () => {
  expect(computeBalances([buildEqualBill(1)]).size).toBe(0);
});

test('currencies have separate balances', () => {
  const bills = [
    buildEqualBill(1000, { currency: 'USD' }),
    buildEqualBill(15000),
  ];
  expect(computeBalances(bills).get('a')).toEqual([
    { currency: 'THB', amount: 7500 },
    { currency: 'USD', amount: 500 },
  ]);
});

test.each([
  ['toMe', 7500, undefined],
  ['toMe', 10000, [{ currency: 'THB', amount: -2500 }]],
  ['fromMe', 500, [{ currency: 'THB', amount: 8000 }]],
])(
  'a repayment %s of %i changes a balance of 7500',
  (direction, amount, expected) => {
    const repayment = buildRepayment({ personId: 'a', direction, amount });
    expect(
      computeBalances([buildEqualBill(15000), repayment]).get('a'),
    ).toEqual(expected);
  },
);

test('totals do not offset one friend against another', () => {
  const bills = [
    buildEqualBill(1000),
    buildEqualBill(400, { personIds: ['me', 'b'], payerPersonId: 'b' }),
  ];
  expect(computeBalanceTotals(computeBalances(bills))).toEqual([
    { currency: 'THB', owedToMe: 500, owedByMe: 200 },
  ]);
});
