import { createPage, parseAmounts, parsePage } from '../testing/parseText';

test.each([
  ['1,659.84', 'THB', 165984],
  ['1.659,84', 'EUR', 165984],
  ['1 659,84 €', 'EUR', 165984],
  ["1'659.80", 'CHF', 165980],
  ['1,23,456.00', 'INR', 12345600],
  ['฿120', 'THB', 12000],
  ['120.-', 'THB', 12000],
  ['120 บาท', 'THB', 12000],
  ['๑๒๐.๕๐', 'THB', 12050],
  ['.75', 'USD', 75],
  ['. 75', 'USD', 75],
  ['$68.5', 'HKD', 6850],
  ['Rp25.000', 'IDR', 2500000],
  ['25,000', 'IDR', 2500000],
  ['25.000,00', 'IDR', 2500000],
  ['1.250.000đ', 'VND', 1250000],
  ['￥１，２００', 'JPY', 1200],
  ['1.250', 'KWD', 1250],
])('reads %s in %s', (printed, currency, amount) => {
  expect(
    parseAmounts(`Lunch  ${printed}\nTotal  ${printed}`, currency),
  ).toEqual({ items: [amount], total: amount });
});

test.each([
  ['a tax code', '1,240.00 SR'],
  ['a tax code with a digit', '1,240.00T1'],
  ['a tax code read as a digit', '1,240.000'],
  ['letters for zeros', '1,24O.0ON'],
  ['a letter for the first digit', 'l,240.00'],
  ['a space after the comma', '1, 240.00'],
  ['a space after the point', '1,240. 00'],
  ['a space inside the digits', '12 40.00'],
  ['double-width digits', '1 2 4 0 . 0 0'],
  ['a point for the comma', '1.240.00'],
  ['a colon for the point', '1240:00'],
  ['no point', '124000'],
  ['฿ read as B', 'B1,240.00'],
  ['฿ read as 8', '81,240.00'],
  ['a pen mark like a minus sign', '1,240.00-'],
  ['dot leaders', '......1,240.00'],
])('reads a price with %s', (_, printed) => {
  expect(
    parseAmounts(`
    Lobster   ${printed}
    Water       ฿15.00
    Total    ฿1,255.00`),
  ).toEqual({ items: [124000, 1500], total: 125500 });
});

test('reads every ฿ of a receipt as a symbol when OCR gave 8', () => {
  expect(parseAmounts('Toast  845.00\nCocoa  860.00\nTotal  8105.00')).toEqual({
    items: [4500, 6000],
    total: 10500,
  });
});

test('reads whole prices above a summary with decimals', () => {
  expect(
    parseAmounts(`
    Table             12
    Larb              90
    Sticky rice       20
    Subtotal      110.00
    VAT 7%          7.70
    Total         117.70`),
  ).toEqual({ items: [9000, 2000], tax: 770, total: 11770 });
});

test('ignores text to the right of the price column', () => {
  expect(
    parseAmounts(`
    Socks     190.00      Tel 0212
    Scarf     590.00
    Bag         2.00
    Total     782.00`),
  ).toEqual({ items: [19000, 59000, 200], total: 78200 });
});

test('takes the runner-up reading of a digit when the total confirms it', () => {
  const page = createPage('Milk   63.00\nBread  29.00\nTotal  97.00');
  page.rows[0].boxes[1].alternatives = ['65.00', '68.00'];
  expect(parsePage(page).items[0]).toMatchObject({
    lineTotal: 6800,
    needsReview: true,
  });
});

test('reads line totals before a column of zero discounts', () => {
  expect(
    parseAmounts(`
    Roti   2   4.50   9.00   0.00
    Teh    1   3.00   3.00   0.00
    Total                   12.00`),
  ).toEqual({ items: [900, 300], total: 1200 });
});

test('prefers the runner-up reading of a charge to that of the total', () => {
  const page = createPage('Lunch  52.00\nTax     4.60\nTotal  56.68');
  page.rows[1].boxes[1].alternatives = ['4.68'];
  page.rows[2].boxes[1].alternatives = ['56.60'];
  expect(parsePage(page)).toMatchObject({ tax: 468, total: 5668 });
});

describe('whole yen', () => {
  test('are read beside English labels', () => {
    expect(
      parseAmounts(`
      Ramen         ¥980
      Gyoza         ¥450
      Subtotal    ¥1,430
      Tax 10%       ¥143
      Total       ¥1,573`),
    ).toEqual({ items: [980, 450], tax: 143, total: 1573 });
  });

  test.each([
    [
      'added',
      '10%    ¥143\n     ¥1,573\n     ¥2,000\n       ¥427',
      { tax: 143, total: 1573 },
    ],
    [
      'included',
      '     ¥1,430\n(10%  ¥130)\n     ¥2,000\n       ¥570',
      { includedTax: 130, total: 1430 },
    ],
  ])(
    'are read by arithmetic alone where OCR skipped the Japanese, with tax %s',
    (_, summary, expected) => {
      expect(
        parseAmounts(`       ¥980\n       ¥450\n     ¥1,430\n${summary}`),
      ).toEqual({ items: [980, 450], ...expected });
    },
  );
});
