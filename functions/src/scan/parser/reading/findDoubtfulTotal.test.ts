import { parseText } from '../testing/parseText';

function isFlagged(summary: string) {
  const { items } = parseText(`Omelette  60.00\nIced tea  35.00\n${summary}`);
  return items.some(item => item.needsReview);
}

test.each([
  ['a service charge below it', 'Total     95.00\nGratuity  17.10'],
  ['rounding below it', 'VAT        6.65\nTotal    101.65\nRounding   0.35'],
  [
    'a discount below a label that subtotals also have',
    'ยอดรวม    95.00\nส่วนลด      5.00',
  ],
  [
    'another paid amount below a label that subtotals also have',
    'ยอดรวม    95.00\nเงินสด    100.00\nเงินทอน    10.00',
  ],
  [
    'a tax that the payment adds to it',
    'Net       95.00\nTax        7.60\nCash     110.00\nChange     7.40',
  ],
  ['an unsigned discount that exceeds it', 'Discount  90.00\nTotal      5.00'],
])('flags a total with %s', (_, summary) => {
  expect(isFlagged(summary)).toBe(true);
});

test.each([
  [
    'a payment that confirms it',
    'Total     95.00\nGratuity  17.10\nVisa      95.00',
  ],
  ['included tax below it', 'Total     95.00\nVAT        6.21'],
  [
    'a voucher that pays a part of it',
    'Total     95.00\nVoucher   20.00\nCash      75.00',
  ],
  [
    'its discount restated below it',
    'Discount   5.00\nยอดรวม    90.00\nDiscount   5.00',
  ],
  ['a signed discount that exceeds it', 'Discount -90.00\nTotal      5.00'],
])('does not flag a total with %s', (_, summary) => {
  expect(isFlagged(summary)).toBe(false);
});
