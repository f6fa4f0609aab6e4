import fc from 'fast-check';
import { buildItem } from '../../tests/support/recordFactories';
import { computeSubtotal, computeTotal } from './billTotals';
import { sumAmounts } from './money';
import { computeShares, sumWeights } from './split';

function computeAmounts(fields) {
  const bill = {
    tax: 0,
    serviceCharge: 0,
    discount: 0,
    roundingAdjustment: 0,
    splitMode: 'item',
    personIds: ['me', 'a', 'b'],
    payerPersonId: 'me',
    ...fields,
  };
  return computeShares(bill).map(share => share.amount);
}

describe('an equal split', () => {
  test.each([
    [10000, 'me', [3334, 3333, 3333]],
    [10001, 'b', [3334, 3333, 3334]],
    [1000, 'me', [334, 333, 333]],
    [1, 'me', [1, 0, 0]],
  ])(
    'of %i gives the leftover units out from payer %s',
    (total, payerPersonId, expected) => {
      expect(
        computeAmounts({
          splitMode: 'equal',
          items: [buildItem(total)],
          payerPersonId,
        }),
      ).toEqual(expected);
    },
  );
});

describe('a split by item', () => {
  test('allocates tax in proportion to items', () => {
    const items = [buildItem(6000, ['a']), buildItem(4000, ['a', 'b'])];
    expect(computeAmounts({ items, tax: 1000 })).toEqual([0, 8800, 2200]);
  });

  test('is exact where floating point floors one unit too low', () => {
    const items = [buildItem(7000, ['me']), buildItem(3000, ['a'])];
    expect(computeAmounts({ items, tax: 700, payerPersonId: 'a' })).toEqual([
      7490, 3210, 0,
    ]);
  });

  test('allocates a service charge and the tax on it', () => {
    const items = [buildItem(60000, ['me']), buildItem(40000, ['a'])];
    expect(computeAmounts({ items, serviceCharge: 10000, tax: 7700 })).toEqual([
      70620, 47080, 0,
    ]);
  });

  test('allocates a discount and a rounding adjustment', () => {
    const items = [buildItem(7500, ['me']), buildItem(2500, ['a'])];
    expect(
      computeAmounts({ items, discount: 1000, roundingAdjustment: -40 }),
    ).toEqual([6720, 2240, 0]);
  });

  test('rounds once, not once an item', () => {
    const items = Array.from({ length: 30 }, () =>
      buildItem(100, ['me', 'a', 'b']),
    );
    expect(computeAmounts({ items })).toEqual([1000, 1000, 1000]);
  });

  test('gives no leftover unit to a payer who had nothing', () => {
    const items = [buildItem(10000, ['a', 'b', 'c'])];
    expect(computeAmounts({ items, personIds: ['me', 'a', 'b', 'c'] })).toEqual(
      [0, 3334, 3333, 3333],
    );
  });

  test('divides an item by weight', () => {
    const assignments = [
      { personId: 'me', weight: 1 },
      { personId: 'a', weight: 2 },
    ];
    expect(
      computeAmounts({ items: [{ lineTotal: 9000, assignments }] }),
    ).toEqual([3000, 6000, 0]);
  });

  test('distributes no leftover while an item is unassigned', () => {
    const items = [buildItem(10000, ['me', 'a', 'b']), buildItem(10000)];
    expect(computeAmounts({ items, tax: 2000 })).toEqual([3666, 3666, 3666]);
  });
});

describe('any fully assigned bill', () => {
  const personIds = ['me', 'a', 'b', 'c', 'd', 'e', 'f'];
  const assignment = fc.record({
    personId: fc.constantFrom(...personIds),
    weight: fc.integer({ min: 1, max: 99 }),
  });
  const item = fc.record({
    lineTotal: fc.nat(1e9),
    assignments: fc.uniqueArray(assignment, {
      minLength: 1,
      selector: ({ personId }) => personId,
    }),
  });
  const bills = fc
    .record({
      items: fc.array(item, { minLength: 1, maxLength: 40 }),
      tax: fc.nat(1e8),
      serviceCharge: fc.nat(1e8),
      discount: fc.nat(1e8),
      roundingAdjustment: fc.integer({ min: -99, max: 99 }),
      splitMode: fc.constantFrom('item', 'equal'),
      personIds: fc.constant(personIds),
      payerPersonId: fc.constantFrom(...personIds),
    })
    .filter(bill => computeSubtotal(bill.items) > 0 && computeTotal(bill) > 0);

  function computeExactShare(bill, personId) {
    if (bill.splitMode === 'equal') {
      return computeTotal(bill) / personIds.length;
    }
    const portions = bill.items.map(({ lineTotal, assignments }) => {
      const weight =
        assignments.find(entry => entry.personId === personId)?.weight ?? 0;
      return (lineTotal * weight) / sumWeights(assignments);
    });
    return (
      (computeTotal(bill) * sumAmounts(portions)) / computeSubtotal(bill.items)
    );
  }

  test('has shares that sum to its total', () => {
    fc.assert(
      fc.property(bills, bill => {
        expect(sumAmounts(computeAmounts(bill))).toBe(computeTotal(bill));
      }),
      { seed: 1, numRuns: 1000 },
    );
  });

  test('has each share within one minor unit of exact', () => {
    const floatTolerance = 1e-4;
    fc.assert(
      fc.property(bills, bill => {
        for (const { personId, amount } of computeShares(bill)) {
          expect(
            Math.abs(amount - computeExactShare(bill, personId)),
          ).toBeLessThan(1 + floatTolerance);
        }
      }),
      { seed: 2, numRuns: 1000 },
    );
  });
});
