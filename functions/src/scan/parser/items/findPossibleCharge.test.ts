import { parseText } from '../testing/parseText';

function isLastItemFlagged(lastRows: string) {
  const text = `Green curry    140.00\nSticky rice     60.00\n${lastRows}`;
  return parseText(text).items[2].needsReview;
}

test.each([
  ['the words of a charge', 'Delivery zone B  50.00\nTotal          250.00'],
  [
    'a whole percentage of rounder prices',
    'Kitchen fund     8.00\nTotal          208.00',
  ],
])('flags a last item with %s', (_, lastRows) => {
  expect(isLastItemFlagged(lastRows)).toBe(true);
});

test.each([
  [
    'a price as round as the others',
    'Iced water      10.00\nTotal          210.00',
  ],
  ['a quantity', '1 Beef tips     50.00\nTotal          250.00'],
  [
    'a subtotal below it',
    'Beef tips       50.00\nSubtotal       250.00\nTotal          250.00',
  ],
])('does not flag a last item with %s', (_, lastRows) => {
  expect(isLastItemFlagged(lastRows)).toBe(false);
});
