import { findWholePercent } from './chargeEdits';

test.each([
  { amount: 10000, baseAmount: 100000, isIncluded: false, expected: 10 },
  { amount: 3500, baseAmount: 53500, isIncluded: true, expected: 7 },
  { amount: 3500, baseAmount: 53500, isIncluded: false, expected: null },
  { amount: 864, baseAmount: 12355, isIncluded: false, expected: 7 },
  { amount: 865, baseAmount: 12355, isIncluded: false, expected: 7 },
  { amount: 888, baseAmount: 10000, isIncluded: false, expected: null },
  { amount: 0, baseAmount: 10000, isIncluded: false, expected: null },
  { amount: 700, baseAmount: 0, isIncluded: false, expected: null },
])(
  'the whole percentage of $amount in $baseAmount (included: $isIncluded) is $expected',
  ({ amount, baseAmount, isIncluded, expected }) => {
    expect(
      findWholePercent(
        { amount, baseAmount, rate: null, error: null },
        isIncluded,
      ),
    ).toBe(expected);
  },
);
