import { parseAmounts, parseText } from '../testing/parseText';

function parseNames(text: string) {
  return parseText(text).items.map(item => item.name);
}

test.each([
  ['before the name', '3 Spring roll  75.00'],
  ['joined to the name', '3Spring roll  75.00'],
  ['with a multiplication sign', '3 x Spring roll  75.00'],
  ['after the name', 'Spring roll x3  75.00'],
  ['in its own column', 'Spring roll  3  75.00'],
  ['before the unit price', 'Spring roll  3  25.00  75.00'],
  ['after the unit price', 'Spring roll  25.00  3  75.00'],
  ['with decimals', 'Spring roll  3.00  25.00  75.00'],
  ['inline', 'Spring roll (3 @25.00)  75.00'],
  ['dropped, beside a unit price', 'Spring roll  @25.00  75.00'],
  ['on the row above', '3 x 25.00\nSpring roll      75.00'],
  ['on the row below', 'Spring roll      75.00\n3 @ 25.00'],
  ['beside the price, below the name', 'Spring roll\n3 x 25.00      75.00'],
  ['beside the price, above the name', '3 x 25.00      75.00\nSpring roll'],
  ['beside a barcode', 'Spring roll\n8850001234567  3  75.00'],
  ['with a unit', 'Spring roll\n3 PCS x 25.00  75.00'],
])('reads a quantity %s', (_, rows) => {
  expect(parseText(`${rows}\nTotal            75.00`).items).toMatchObject([
    {
      name: 'Spring roll',
      quantity: 3,
      unitPrice: 2500,
      lineTotal: 7500,
      needsReview: false,
    },
  ]);
});

test.each([
  'Mango\n0.456 kg x 129.00/kg  58.82',
  'Mango               58.82\n0.456 kg @ 129.00/kg',
  'Mango  0,456  129.00  58.82',
  'Mango\n0.456 กก. x 129.00  58.82',
])('reads the weighted item %j', rows => {
  expect(parseText(`${rows}\nTotal               58.82`).items).toMatchObject([
    { name: 'Mango', quantity: 0.456, unitPrice: 12900, lineTotal: 5882 },
  ]);
});

test.each([
  '100 Plus',
  '1/2 Chicken',
  'Water 600 ml',
  'Lager 1.50',
  'Lunch Box 3',
  'Beef Tips',
  'Chang',
  'Promo Set B',
  'Gift card',
  'Cashew chicken',
  'Total Greek Yogurt',
  'ยำรวมมิตร',
  'ปลาทอดน้ำปลา',
  'Juice 100%',
])('keeps %s as an item name', name => {
  expect(parseNames(`Satay  80.00\n${name}  45.00\nTotal  125.00`)).toEqual([
    'Satay',
    name,
  ]);
});

test.each([
  ['CHOC0LATE', 'CHOCOLATE'],
  ['Vanil1a', 'Vanilla'],
  ['**Lemonade**', 'Lemonade'],
  ['(D12) Lemonade', 'Lemonade'],
  ['น\u0e49\u0e4d\u0e32แข็ง', 'น้ำแข็ง'],
])('cleans the name %s', (printed, name) => {
  expect(parseNames(`${printed}  20.00\nTotal  20.00`)).toEqual([name]);
});

test('joins a name that wraps below its price', () => {
  expect(
    parseNames(`
    Grilled pork neck    120.00
    with sticky rice
    and papaya salad
    Soda                  20.00
    Total                140.00`),
  ).toEqual(['Grilled pork neck with sticky rice and papaya salad', 'Soda']);
});

test('joins a name that wraps above its price', () => {
  expect(
    parseNames(`
    1 Soda                20.00
    1 Grilled river
      prawns             420.00
    Total                440.00`),
  ).toEqual(['Soda', 'Grilled river prawns']);
});

test('leaves modifiers and zero-price rows out', () => {
  expect(
    parseNames(`
    Iced latte        70.00
      Half sweet
    - Oat milk         0.00
    Total             70.00`),
  ).toEqual(['Iced latte']);
});

test('does not take line numbers for quantities', () => {
  const { items } = parseText(
    '1. Tea  12.00\n2. Bun  12.00\n3. Egg  12.00\n4. Jam  12.00\nTotal  48.00',
  );
  expect(items.map(item => `${item.quantity} ${item.name}`)).toEqual([
    '1 Tea',
    '1 Bun',
    '1 Egg',
    '1 Jam',
  ]);
});

test.each([
  ['extra', '95.00', [6000, 1500, 2000]],
  ['already in its parent', '80.00', [6000, 2000]],
])('reads a priced modifier that is %s', (_, total, items) => {
  expect(
    parseAmounts(`
    Noodle soup      60.00
      + Wonton       15.00
    Cola             20.00
    Total            ${total}`),
  ).toMatchObject({ items });
});

test('takes a set menu rather than its priced parts', () => {
  expect(
    parseNames(`
    1 Lunch set      150.00
        Chicken      110.00
        Cola          40.00
    Total            150.00`),
  ).toEqual(['Lunch set']);
});

test('bounds all rows of an item, as fractions of the page', () => {
  const { items } = parseText(
    'Noodle Bar\nDumplings\n2 x 4.00        8.00\nTotal           8.00',
  );
  expect(items[0].boundingBox).toEqual({
    x: 0,
    y: 0.25,
    width: 1,
    height: expect.closeTo(0.45),
  });
});
