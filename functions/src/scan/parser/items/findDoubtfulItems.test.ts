import { parseText } from '../testing/parseText';

function listFlaggedNames(text: string) {
  return parseText(text)
    .items.filter(item => item.needsReview)
    .map(item => item.name);
}

test('flags nothing when the sums agree', () => {
  expect(
    listFlaggedNames('Ramen  189.00\nGyoza   72.00\nTotal  261.00'),
  ).toEqual([]);
});

test('flags nothing when the subtotal confirms the items and only a charge is wrong', () => {
  expect(
    listFlaggedNames(`
    Ramen      189.00
    Gyoza       72.00
    Subtotal   261.00
    VAT         13.27
    Total      279.27`),
  ).toEqual([]);
});

test('flags only the item in which one misread digit explains the difference', () => {
  expect(
    listFlaggedNames('Ramen  189.00\nGyoza   72.00\nTotal  267.00'),
  ).toEqual(['Gyoza']);
});

test('spares an item that quantity × unit price confirms', () => {
  expect(
    listFlaggedNames(`
    Ramen  2 x 90.00   180.00
    Gyoza               72.00
    Total              499.50`),
  ).toEqual(['Gyoza']);
});

test('flags every item when no total is printed', () => {
  expect(listFlaggedNames('05/01/2027\nRamen  189.00\nGyoza   72.00')).toEqual([
    'Ramen',
    'Gyoza',
  ]);
});

test('flags a line total that was taken from quantity × unit price', () => {
  expect(
    parseText('Ramen  2 x 90.00  130.00\nTotal             180.00').items,
  ).toMatchObject([{ lineTotal: 18000, needsReview: true }]);
});

test('flags the item above a row that was left out to balance the bill', () => {
  expect(
    listFlaggedNames(`
    Ramen    189.00
    Gyoza     72.00
    Mochi     40.00
    Sake     150.00
    Total    411.00`),
  ).toEqual(['Gyoza']);
});

test('flags the items whose prices were moved a line', () => {
  expect(
    listFlaggedNames(`
             189.00
    Ramen     72.00
    Gyoza    261.00
    Total`),
  ).toEqual(['Ramen', 'Gyoza']);
});

test('flags the last item when the sum that confirms it was moved a line', () => {
  expect(
    listFlaggedNames(`
    Ramen    189.00
    Gyoza     72.00
    Subtotal
    VAT      261.00
    Total     18.27
             279.27`),
  ).toEqual(['Gyoza']);
});

test('flags an item without a name', () => {
  expect(
    listFlaggedNames('Ramen  189.00\n        72.00\nTotal  261.00'),
  ).toEqual(['']);
});

test('flags a lone item whose duplicate was taken for the subtotal', () => {
  expect(
    listFlaggedNames(
      'Ramen     189.00\nRamen     189.00\nSubtotal  189.00\nTotal     189.00',
    ),
  ).toEqual(['Ramen']);
});
