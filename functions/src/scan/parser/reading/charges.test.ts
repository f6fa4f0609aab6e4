import { parseAmounts } from '../testing/parseText';

describe('service charge', () => {
  test('can sit on prices that include VAT', () => {
    expect(
      parseAmounts(`
      Hot pot               1,070.00
      Service charge 10%      107.00
      Total                 1,177.00
      VAT 7%                   77.00`),
    ).toEqual({
      items: [107000],
      serviceCharge: 10700,
      includedTax: 7700,
      total: 117700,
    });
  });

  test('takes a gratuity between two totals', () => {
    expect(
      parseAmounts(`
      Ribs             50.00
      Tax               4.00
      Total            54.00
      Gratuity 18%      9.00
      Total            63.00`),
    ).toEqual({ items: [5000], tax: 400, serviceCharge: 900, total: 6300 });
  });

  test.each([
    ['on one row', '18% Tip 9.00  Total  63.00'],
    [
      'without a heading',
      '15% Gratuity  7.50\n18% Gratuity  9.00\n20% Gratuity  10.00',
    ],
    ['on two rows', 'Suggested tip\n18%  9.00\nTotal  63.00'],
  ])('leaves out a suggested tip %s', (_, suggestion) => {
    expect(
      parseAmounts(`Ribs  50.00\nTax  4.00\nTotal  54.00\n${suggestion}`),
    ).toEqual({ items: [5000], tax: 400, total: 5400 });
  });
});

describe('discount', () => {
  test.each(['-20.00', '20.00-', '(20.00)', '-฿20.00', '฿-20.00', '- 20.00'])(
    'is marked by %s',
    amount => {
      expect(
        parseAmounts(`
      Waffle       120.00
      Happy hour   ${amount}
      Total        100.00`),
      ).toEqual({ items: [12000], discount: 2000, total: 10000 });
    },
  );

  test('sums unsigned rows between the subtotal and the total', () => {
    expect(
      parseAmounts(`
      1  นมจืด          30.00
      1  แซนด์วิช        45.00
         ยอดรวม        75.00
      1  ส่วนลดนมจืด      3.00
      1  ส่วนลดแซนด์วิช    5.00
      1  แลกแสตมป์       2.00
      ยอดสุทธิ 2 ชิ้น      65.00`),
    ).toEqual({ items: [3000, 4500], discount: 1000, total: 6500 });
  });

  test('is found by arithmetic when its label and that of the total are unread', () => {
    expect(
      parseAmounts(`
      นมจืด        30.00
      แซนด์วิช      45.00
      ยอดรวม      75.00
      ฉฉฉฉ         3.00
      ญญญญ        72.00
      ฬฬฬฬ        72.00`),
    ).toEqual({ items: [3000, 4500], discount: 300, total: 7200 });
  });

  test('leaves out a saving that the price already reflects', () => {
    expect(
      parseAmounts(`
      Shampoo        89.00
      Discount       10.00
      Soap           25.00
      Total         114.00`),
    ).toEqual({ items: [8900, 2500], total: 11400 });
  });

  test('leaves out a voucher that pays part of the total', () => {
    expect(
      parseAmounts(`
      Rice cooker    900.00
      Total          900.00
      Voucher        100.00
      Cash           800.00`),
    ).toEqual({ items: [90000], total: 90000 });
  });
});

describe('rounding', () => {
  test.each([
    ['-0.02', '10.60', -2],
    ['0.03', '10.65', 3],
    ['0.02', '10.60', -2],
  ])('of %s to %s is %i', (printed, total, roundingAdjustment) => {
    expect(
      parseAmounts(`Mee goreng  10.62\nRounding  ${printed}\nTotal  ${total}`),
    ).toMatchObject({ roundingAdjustment });
  });

  test('applies when only the cash shows the rounded total', () => {
    expect(
      parseAmounts('Laksa  21.92\nTotal  21.92\nRounding  0.02-\nCash  21.90'),
    ).toEqual({ items: [2192], roundingAdjustment: -2, total: 2190 });
  });

  test('is a tiny negative amount whose label is unread', () => {
    expect(
      parseAmounts('Laksa  21.92\nSubtotal  21.92\nXqz  -0.02\nTotal  21.90'),
    ).toEqual({ items: [2192], roundingAdjustment: -2, total: 2190 });
  });

  test('is a discount of the satang', () => {
    expect(
      parseAmounts(`
      Salmon         212.40
      Subtotal       212.40
      Satang disc     -0.15
      Total          212.25`),
    ).toEqual({ items: [21240], roundingAdjustment: -15, total: 21225 });
  });

  test('is not invented when no row prints it', () => {
    expect(
      parseAmounts(`
      Crab curry    345.00
      VAT 7%         24.15
      Total         369.00`),
    ).toEqual({ items: [34500], tax: 2415, total: 36900 });
  });
});
