import { parseAmounts, parseText } from '../testing/parseText';

const ITEMS = `
      Omelette      60.00
      Iced tea      35.00`;

test.each([
  ['payment and change', 'Total  95.00\nCash  100.00\nChange  5.00'],
  ['a settled balance', 'Total  95.00\nVisa  95.00\nBalance due  0.00'],
  ['a gift card balance', 'Total  95.00\nGift card  95.00\nBalance  405.00'],
  ['a card balance without a payment row', 'Total  95.00\nNew balance  405.00'],
  ['a misread repeat of it', 'Total  95.00\nBalance due  96.00'],
  ['an item count', 'Total  95.00\nTotal items  2'],
  ['a savings summary', 'Total  95.00\nTotal savings  40.00'],
  ['a second currency', 'Total  95.00\nTotal CNY  19.00'],
  ['a payment printed above it', 'QR code  95.00\nTotal  95.00'],
  ['its label on the line above', 'Total due\n95.00'],
  ['only the payment labelled', 'Cash  95.00'],
  [
    'a misread total that the payment corrects',
    'Subtotal  95.00\nTotal  96.00\nVisa  95.00',
  ],
  ['a misread subtotal', 'Subtotal  85.00\nTotal  95.00'],
  ['the only ฿ read as 8', 'Total  895.00'],
  ['category subtotals', 'Food  60.00\nBeverage  35.00\nTotal  95.00'],
])('finds the total with %s', (_, summary) => {
  expect(parseAmounts(`${ITEMS}\n${summary}`)).toEqual({
    items: [6000, 3500],
    total: 9500,
  });
});

test('does not take the subtotal for an unread total', () => {
  expect(
    parseText(`${ITEMS}\nSubtotal  95.00\nVAT  6.65\nTotal`).total,
  ).toBeNull();
});

test('does not take a total before added tax for an unread grand total', () => {
  expect(
    parseText(`${ITEMS}\nTotal  95.00\nVAT 7%  6.65\nGrand total`).total,
  ).toBeNull();
});

test('does not move the subtotal down to balance a bill whose tax is unread', () => {
  expect(
    parseText(`${ITEMS}\n  No ice\nSubtotal  95.00\nTotal  101.65\nThank you`)
      .total,
  ).toBe(10165);
});

test('does not take the cash for an unread total', () => {
  expect(
    parseText(`${ITEMS}\nTotal\nCash  100.00\nChange  5.00`).total,
  ).toBeNull();
});

test('does not move the cash up to an unread total that it does not balance', () => {
  const summary = `
      Subtotal      95.00
      VAT            6.65
      Total
      Cash         120.00
      Change        18.35`;
  expect(parseText(ITEMS + summary).total).toBeNull();
});

test('does not take a tax base that is labelled as net for the total', () => {
  const summary = `
      Subtotal      95.00
      Birthday      35.00
      Total         60.00
      Net           56.07
      VAT            3.93`;
  expect(parseText(ITEMS + summary).total).toBe(6000);
});

test('recognises a tax base by an unlabelled row of the tax and the total', () => {
  const summary = `
      Total         95.00
      6.21 VT       95.00
      Net           88.79`;
  expect(parseText(ITEMS + summary).total).toBe(9500);
});

test('does not move the total away to balance a bill whose discount is unread', () => {
  const summary = `
      ยอดรวม        95.00
      ส่วนลดข้าวกล่อง
      ส่วนลดนมสด       7.00
      ยอดสุทธิ        72.00
      ขอบคุณ`;
  expect(parseText(ITEMS + summary).total).toBe(7200);
});

test('keeps a misread tax rather than bending it to the total', () => {
  expect(
    parseAmounts(`${ITEMS}\nSubtotal  95.00\nVAT 7%  8.65\nTotal  101.65`),
  ).toEqual({ items: [6000, 3500], tax: 865, total: 10165 });
});

test('reads a total of zero after a full discount', () => {
  expect(
    parseAmounts(`${ITEMS}\nSubtotal  95.00\nVoucher  -95.00\nTotal  0.00`),
  ).toEqual({ items: [6000, 3500], discount: 9500, total: 0 });
});

test('skips the subtotal of each seat', () => {
  expect(
    parseAmounts(`
      Burger            9.00
      Fries             3.00
      Seat 1 total     12.00
      Salad             8.00
      Seat 2 total      8.00
      Subtotal         20.00
      Tax               1.60
      Total            21.60`),
  ).toEqual({ items: [900, 300, 800], tax: 160, total: 2160 });
});

test('reads a bill that taxes each seat separately', () => {
  expect(
    parseAmounts(`
      Pho        12.00
      Subtotal   12.00
      Tax         0.96
      Total      12.96
      Tea         3.00
      Subtotal    3.00
      Tax         0.24
      Total       3.24
      Total due  16.20`),
  ).toEqual({ items: [1200, 300], tax: 120, total: 1620 });
});

test('finds a total that is printed above the items', () => {
  expect(parseAmounts(`      Total         95.00${ITEMS}`)).toEqual({
    items: [6000, 3500],
    total: 9500,
  });
});

describe('a damaged summary', () => {
  const expected = {
    items: [60000, 40000],
    serviceCharge: 10000,
    tax: 7700,
    total: 117700,
  };

  test.each([
    ['misspelt labels', ['Sub Tota1', 'Servlce Chrge', 'UAT', 'Grand T0taI']],
    ['misspelt Thai labels', ['ฮอตรวม', 'ต่าบริกาว', 'ภาษีมูลด่าเพิ่ม', 'รวมทั้งสิ้ม']],
    ['unread labels', ['Xqz', 'Wvk', 'Jjy', 'Qqk']],
  ])('is read with %s', (_, labels) => {
    expect(
      parseAmounts(`
      Steamed fish        600.00
      Tom yum             400.00
      ${labels[0]}      1,000.00
      ${labels[1]}        100.00
      ${labels[2]}         77.00
      ${labels[3]}      1,177.00`),
    ).toEqual(expected);
  });

  test('is read with its prices one line low', () => {
    expect(
      parseAmounts(`
      Steamed fish      600.00
      Tom yum           400.00
      Subtotal
      Service         1,000.00
      VAT               100.00
      Total              77.00
                      1,177.00`),
    ).toEqual(expected);
  });

  test('is read with every price one line high', () => {
    expect(
      parseAmounts(`
                        600.00
      Steamed fish      400.00
      Tom yum         1,000.00
      Subtotal          100.00
      Service            77.00
      VAT             1,177.00
      Total`),
    ).toEqual(expected);
  });
});

test('reads a short unread label above the total as US sales tax', () => {
  expect(
    parseAmounts(
      'Burrito  9.00\nHorchata  3.00\nTmX1  1.14\nTotal  13.14',
      'USD',
    ),
  ).toEqual({ items: [900, 300], tax: 114, total: 1314 });
});
