import fc from 'fast-check';
import { MAX_ITEM_COUNT } from '../../../../src/domain/limits';
import { formatAmount, sumAmounts } from '../../../../src/domain/money';
import {
  createPage,
  parseAmounts,
  parsePage,
  parseText,
} from './testing/parseText';

function createLongReceipt(itemCount: number) {
  const amounts = Array.from(
    { length: itemCount },
    (_, index) => 1000 + ((index * 3725) % 20000),
  );
  const formatRow = (label: string, amount: number) =>
    label + formatAmount(amount, 'THB').padStart(14);
  const rows = [
    ...amounts.map(amount => formatRow('Snack', amount)),
    formatRow('Total', sumAmounts(amounts)),
  ];
  return { amounts, text: rows.join('\n') };
}

test('reads a whole Thai restaurant bill', () => {
  expect(
    parseText(
      `
    ครัวริมคลอง
    โต๊ะ 4    8 ม.ค. 2570 19:05
    2 ผัดไทยกุ้งสด        240.00
    1 ต้มข่าไก่           160.00
    รวม                400.00
    ค่าบริการ 10%         40.00
    ภาษี 7%              30.80
    รวมทั้งสิ้น            470.80
    เงินสด              500.00
    เงินทอน              29.20`,
      'USD',
    ),
  ).toMatchObject({
    merchant: 'ครัวริมคลอง',
    date: '2027-01-08',
    currency: 'THB',
    items: [
      {
        name: 'ผัดไทยกุ้งสด',
        quantity: 2,
        unitPrice: 12000,
        lineTotal: 24000,
        needsReview: false,
      },
      {
        name: 'ต้มข่าไก่',
        quantity: 1,
        unitPrice: 16000,
        lineTotal: 16000,
        needsReview: false,
      },
    ],
    serviceCharge: 4000,
    tax: 3080,
    total: 47080,
  });
});

describe('a delivery screenshot', () => {
  const expected = {
    items: [9900, 5000],
    serviceCharge: 1500,
    discount: 3000,
    total: 13400,
  };

  test('skips struck-through prices below the real ones', () => {
    expect(
      parseAmounts(`
      1x  Chicken rice        ฿99
          Large              ฿129
      2x  Thai tea            ฿50
                              ฿70
      Subtotal               ฿149
      Delivery fee            ฿15
      SAVE30                 -฿30
      Total                  ฿134`),
    ).toEqual(expected);
  });

  test.each([
    ['before', '฿129 ฿99', '฿25 ฿15'],
    ['after', '฿99 ฿129', '฿15 ฿25'],
  ])(
    'skips struck-through prices %s the real ones',
    (_, itemPrices, feePrices) => {
      expect(
        parseAmounts(`
      1  ข้าวมันไก่      ${itemPrices}
      2  ชาไทย             ฿50
      ค่าอาหาร             ฿149
      ค่าจัดส่ง           ${feePrices}
      โค้ดส่วนลด            -฿30
      ทั้งหมด               ฿134`),
      ).toEqual(expected);
    },
  );
});

test.each([40, 100])('reads %i items', itemCount => {
  const { amounts, text } = createLongReceipt(itemCount);
  expect(parseAmounts(text)).toEqual({
    items: amounts,
    total: sumAmounts(amounts),
  });
});

test('keeps the printed total when items exceed the limit, so that the mismatch shows', () => {
  const { amounts, text } = createLongReceipt(MAX_ITEM_COUNT + 5);
  expect(parseAmounts(text)).toEqual({
    items: amounts.slice(0, MAX_ITEM_COUNT),
    total: sumAmounts(amounts),
  });
});

test.each([
  ['an empty page', ''],
  ['a menu', 'Lunch menu\nFried rice  60.00\nNoodle soup  55.00'],
  ['a nutrition label', 'Calories  230\nTotal Fat 8g  10%\nSodium  160mg'],
  ['a card slip', '05/01/2027\nVISA  450.00\nTotal  450.00'],
  ['a card slip with a tip', 'Amount  20.00\nTip  4.00\nTotal  24.00'],
  [
    'a Thai transfer slip',
    'โอนเงินสำเร็จ\n8 ม.ค. 70 12:30 น.\nนาย สมชาย ใจดี\nxxx-x-x1234-x\nจำนวน:\n500.00 บาท\nค่าธรรมเนียม:\n0.00 บาท',
  ],
  [
    'an English transfer slip',
    'Transfer successful\n8 Jan 2027\nTo  Somchai\nAmount  500.00 THB\nFee  10.00 THB',
  ],
])('finds no items in %s', (_, text) => {
  expect(parseText(text).items).toEqual([]);
});

test('reports the rotation of the page', () => {
  expect(
    parsePage({ ...createPage('Total  9.00'), rotation: 270 }).photoRotation,
  ).toBe(270);
});

test('returns a valid receipt for any text', () => {
  const token = fc.oneof(
    fc.constantFrom(
      'Total',
      'VAT 7%',
      'ส่วนลด',
      'Rounding',
      'Tea',
      'x',
      '@',
      '-',
      '0',
      '0.001',
      '99999999.99',
      '31/12/69',
    ),
    fc.stringMatching(/^\d{1,14}([.,]\d{1,3})?$/),
    fc.string({ unit: 'binary', maxLength: 100 }),
  );
  const line = fc
    .array(token, { maxLength: 5 })
    .map(tokens => tokens.join('  '));
  fc.assert(
    fc.property(
      fc.array(line, { maxLength: 20 }),
      fc.constantFrom('THB', 'JPY', 'KWD'),
      (lines, currency) => {
        expect(() => parseText(lines.join('\n'), currency)).not.toThrow();
      },
    ),
  );
});
