/** Receipts of kinds that are rare in public data sets. */
import { sumAmounts } from '../../../src/domain/money';
import { RULE, type ReceiptLine } from './renderReceipt';

const GROCERIES = [
  'Jasmine rice',
  'Fish sauce',
  'Coconut milk',
  'Eggs',
  'Tofu',
];

function formatPrice(amount: number): string {
  return (amount / 100).toFixed(2);
}

export function createLongReceipt(itemCount: number): {
  lines: ReceiptLine[];
  lineTotals: number[];
} {
  // Repeatable prices from 10.00 to 299.75 that vary in length and digits.
  const lineTotals = Array.from(
    { length: itemCount },
    (_, index) => 1000 + ((index * 3725) % 29000),
  );
  const itemLines = lineTotals.map((lineTotal, index): ReceiptLine => [
    GROCERIES[index % GROCERIES.length],
    formatPrice(lineTotal),
  ]);
  return {
    lines: [
      'CORNER MARKET',
      RULE,
      ...itemLines,
      RULE,
      ['TOTAL', formatPrice(sumAmounts(lineTotals))],
    ],
    lineTotals,
  };
}

export const WEIGHTED_LINES: ReceiptLine[] = [
  'FRESH MARKET',
  RULE,
  ['Mango', ''],
  ['  1.250 kg @ 80.00', '100.00'],
  ['Pork belly', ''],
  ['  0.456 kg @ 250.00', '114.00'],
  RULE,
  ['TOTAL', '214.00'],
];

export const YEN_LINES: ReceiptLine[] = [
  'RAMEN KOBO',
  'Shibuya, Tokyo',
  RULE,
  ['2 Shoyu ramen', '¥1,960'],
  ['1 Gyoza', '¥450'],
  RULE,
  ['TOTAL', '¥2,410'],
];

export const DELIVERY_LINES: ReceiptLine[] = [
  ['Noodle House', ''],
  ['Order summary', ''],
  ['2x  ก๋วยเตี๋ยวต้มยำ', '฿180'],
  ['1x  Iced lemon tea', '฿45'],
  '',
  ['Subtotal', '฿225'],
  ['Delivery fee', '฿15'],
  ['Discount', '-฿30'],
  ['Total', '฿210'],
];

/** Side by side, several of these make a page of fine print. */
export const FINE_PRINT_LINES: ReceiptLine[] = Array(100).fill(
  'the quick brown fox jumps over a dog',
);
