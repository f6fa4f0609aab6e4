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

  test('is not taken for a discount when its label is unread', () => {
    expect(
      parseAmounts(`
      Larb      60.00
      Rice      47.00
      Xqz      107.00
      Wvk 7%     7.00
      Jjy      100.00`),
    ).toEqual({ items: [6000, 4700], includedTax: 700, total: 10700 });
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
