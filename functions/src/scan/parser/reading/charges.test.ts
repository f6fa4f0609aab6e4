import { parseAmounts } from '../testing/parseText';

describe('tax', () => {
  test('is added when the total contains it, whatever the label claims', () => {
    expect(
      parseAmounts(`
      Green curry        200.00
      VAT included 7%     14.00
      Total              214.00`),
    ).toEqual({ items: [20000], tax: 1400, total: 21400 });
  });

  test('is included when the items alone make the total', () => {
    expect(
      parseAmounts(`
      ข้าวมันไก่          107.00
      ยอดก่อนภาษี        100.00
      ภาษีมูลค่าเพิ่ม 7%      7.00
      ยอดสุทธิ           107.00`),
    ).toEqual({ items: [10700], includedTax: 700, total: 10700 });
  });

  test('is included when the subtotal is net of it', () => {
    expect(
      parseAmounts(`
      Fish pie      8.00
      Cider         4.00
      Subtotal     10.00
      VAT 20%       2.00
      Total        12.00`),
    ).toEqual({ items: [800, 400], includedTax: 200, total: 1200 });
  });

  test('is taken from a tax table that has a total of its own', () => {
    expect(
      parseAmounts(`
      Schnitzel                11,90
      Summe                    11,90
      MwSt      Brutto  Netto  Steuer
      19%        11,90  10,00   1,90
      Summe      11,90  10,00   1,90`),
    ).toEqual({ items: [1190], includedTax: 190, total: 1190 });
  });

  test('sums several rows and skips the row that restates them', () => {
    expect(
      parseAmounts(`
      Brisket       40.00
      State tax      2.40
      City tax       0.80
      Total tax      3.20
      Total         43.20`),
    ).toEqual({ items: [4000], tax: 320, total: 4320 });
  });

  test('sums two equal rows', () => {
    expect(
      parseAmounts(`
      Thali         400.00
      CGST 2.5%      10.00
      SGST 2.5%      10.00
      Total         420.00`),
    ).toEqual({ items: [40000], tax: 2000, total: 42000 });
  });

  test('is added from below the total', () => {
    expect(
      parseAmounts(`
      Laksa        10.00
      Total        10.60
      Cash         20.00
      Change        9.40
      GST 6%        0.60`),
    ).toEqual({ items: [1000], tax: 60, total: 1060 });
  });
});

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

  test('is not invented when no row prints it', () => {
    expect(
      parseAmounts(`
      Crab curry    345.00
      VAT 7%         24.15
      Total         369.00`),
    ).toEqual({ items: [34500], tax: 2415, total: 36900 });
  });
});
