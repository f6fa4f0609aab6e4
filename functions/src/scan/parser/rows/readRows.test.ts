import { parseAmounts } from '../testing/parseText';

test('reads two labelled amounts on one line', () => {
  expect(
    parseAmounts(
      `
    Poutine                  10.00
    GST:  0.50      PST:      0.70
    Total                    11.20`,
      'CAD',
    ),
  ).toEqual({ items: [1000], tax: 120, total: 1120 });
});

test('gives a lone price the total label below it', () => {
  expect(
    parseAmounts(`
    Honey toast        214.00
    Total before VAT   200.00
    VAT 7%              14.00
                       214.00
    Grand Total`),
  ).toEqual({ items: [21400], includedTax: 1400, total: 21400 });
});

test('multiplies a price by the quantity that follows it', () => {
  expect(
    parseAmounts(`
    USB cable
    ฿129.00        Qty: 2
    Total         ฿258.00`),
  ).toEqual({ items: [25800], total: 25800 });
});

test('reads a leading 8 as ฿ when every amount has one', () => {
  expect(
    parseAmounts(`
    Noodles       850.00
    Iced tea      820.00
    Total         870.00`),
  ).toEqual({ items: [5000, 2000], total: 7000 });
});

test.each(['Total (VAT incl.)', 'Total (2Qt)', 'Total Bat'])(
  'takes %s for the total, not the tax',
  label => {
    expect(parseAmounts(`Soup  80.00\nRice  15.00\n${label}  95.00`)).toEqual({
      items: [8000, 1500],
      total: 9500,
    });
  },
);

test('takes a discount on a fee for a discount, even when no sum balances', () => {
  expect(
    parseAmounts(`
    Phone case              100.00
    Subtotal                120.00
    Shipping fee             38.00
    Shipping fee discount   -38.00
    Total                   125.00`),
  ).toMatchObject({ serviceCharge: 3800, discount: 3800 });
});

test("ignores the battery level in a screenshot's status bar", () => {
  expect(
    parseAmounts(`
    12:41          4G  25
    Chicken rice      130
    Total             155`),
  ).toEqual({ items: [13000], total: 15500 });
});
