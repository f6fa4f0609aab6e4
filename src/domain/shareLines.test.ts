import fc from 'fast-check';
import { buildBill, buildItem } from '../../tests/support/recordFactories';
import { sumAmounts } from './money';
import { computeShareLines } from './shareLines';

const personIds = ['me', 'a', 'b', 'c'];

function buildItemBill(fields) {
  return buildBill({ splitMode: 'item', personIds, ...fields });
}

function listLines(fields, personId) {
  return computeShareLines(buildItemBill(fields), personId).map(
    ({ kind, amount }) => [kind, amount],
  );
}

test('charges are one line after the items', () => {
  const items = [buildItem(6000, ['a']), buildItem(4000, ['a', 'b'])];
  expect(listLines({ items, tax: 1000 }, 'a')).toEqual([
    ['item', 6000],
    ['item', 2000],
    ['charges', 800],
  ]);
});

test('a discount is a negative line', () => {
  const items = [buildItem(10000, ['me', 'a'])];
  expect(listLines({ items, discount: 1000 }, 'a')).toEqual([
    ['item', 5000],
    ['charges', -500],
  ]);
});

test('thirds of several items need no extra line', () => {
  const items = [100, 100, 100].map(lineTotal =>
    buildItem(lineTotal, ['me', 'a', 'b']),
  );
  expect(listLines({ items }, 'a')).toEqual([
    ['item', 34],
    ['item', 33],
    ['item', 33],
  ]);
});

test('a leftover unit never raises the price of a whole item', () => {
  const items = [buildItem(18000, ['me']), buildItem(10000, ['a', 'b', 'c'])];
  expect(listLines({ items }, 'me')).toEqual([
    ['item', 18000],
    ['rounding', 1],
  ]);
});

test('included tax is not a line', () => {
  const items = [buildItem(10700, ['a'])];
  expect(listLines({ items, includedTax: 700 }, 'a')).toEqual([
    ['item', 10700],
  ]);
});

test('an equal split ignores assignments', () => {
  const items = [buildItem(10000, ['me'])];
  expect(listLines({ items, splitMode: 'equal' }, 'a')).toEqual([
    ['equal', 2500],
  ]);
});

describe('for any bill', () => {
  // Small amounts make rounding as large as the charges.
  const amounts = fc.oneof(fc.nat(9), fc.nat(1e10));
  const assignments = fc.uniqueArray(
    fc.record({
      personId: fc.constantFrom(...personIds),
      weight: fc.integer({ min: 1, max: 99 }),
    }),
    { minLength: 1, selector: ({ personId }) => personId },
  );
  const fields = {
    items: fc.array(fc.record({ lineTotal: amounts, assignments }), {
      minLength: 1,
      maxLength: 30,
    }),
    payerPersonId: fc.constantFrom(...personIds),
  };
  const billsWithoutCharges = fc.record(fields).map(buildItemBill);
  const billsWithCharges = fc
    .record({
      ...fields,
      tax: amounts,
      serviceCharge: amounts,
      discount: amounts,
      roundingAdjustment: fc.integer({ min: -9, max: 9 }),
    })
    .map(buildItemBill);
  const allBills = fc.oneof(billsWithoutCharges, billsWithCharges);

  function checkEachShare(bills, check) {
    const validBills = bills.filter(
      bill => bill.subtotal > 0 && bill.total > 0,
    );
    fc.assert(
      fc.property(validBills, bill => {
        for (const share of bill.shares) {
          check(computeShareLines(bill, share.personId), share, bill);
        }
      }),
      { seed: 20270108, numRuns: 500 },
    );
  }

  test('the lines sum exactly to the share', () => {
    checkEachShare(allBills, (lines, share) => {
      expect(sumAmounts(lines.map(line => line.amount))).toBe(share.amount);
    });
  });

  test('an item line is within one minor unit of exact', () => {
    checkEachShare(allBills, (lines, _share, { items }) => {
      const errors = lines
        .filter(line => line.kind === 'item')
        .map(({ amount, itemIndex, weight, weightSum }) =>
          Math.abs(amount - (items[itemIndex].lineTotal * weight) / weightSum),
        );
      expect(Math.max(0, ...errors)).toBeLessThan(1);
    });
  });

  test('a bill without charges has no charges line', () => {
    checkEachShare(billsWithoutCharges, lines => {
      expect(lines.map(line => line.kind)).not.toContain('charges');
    });
  });

  test('a rounding line is one minor unit', () => {
    checkEachShare(allBills, lines => {
      expect(
        lines.filter(line => line.kind === 'rounding' && line.amount !== 1),
      ).toEqual([]);
    });
  });
});
