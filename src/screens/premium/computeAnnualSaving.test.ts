import { computeAnnualSaving } from './computeAnnualSaving';

test.each([
  [499, 59, 29],
  [600, 100, 50],
  [708, 59, 0],
  [800, 59, 0],
])(
  '%d a year against %d a month saves %d percent',
  (annual, monthly, expected) => {
    expect(
      computeAnnualSaving([
        { id: 'annual', priceMicros: annual * 1e6 },
        { id: 'monthly', priceMicros: monthly * 1e6 },
      ]),
    ).toBe(expected);
  },
);

test('claims no saving when the store offers one plan', () => {
  expect(computeAnnualSaving([{ id: 'annual', priceMicros: 499e6 }])).toBe(0);
});
