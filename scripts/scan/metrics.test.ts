import type { ScannedReceipt } from '../../src/domain/scan';
import { computeMetrics, computeNoItemsMetric } from './metrics';
import type { ReceiptLabel } from './receiptLabel';

function createItem(name: string, lineTotal: number, needsReview = false) {
  const boundingBox = { x: 0, y: 0, width: 1, height: 1 };
  return {
    name,
    quantity: 1,
    unitPrice: lineTotal,
    lineTotal,
    needsReview,
    boundingBox,
  };
}

const SOUP = createItem('Soup', 500);
const RICE = createItem('ข้าว', 200);
const RECEIPT: ScannedReceipt = {
  merchant: 'Blue Heron',
  date: '2027-01-08',
  currency: 'THB',
  items: [SOUP, RICE],
  tax: 0,
  includedTax: 0,
  serviceCharge: 70,
  discount: 0,
  roundingAdjustment: 0,
  total: 770,
  photoRotation: 0,
};

function scoreResult(
  result: Partial<ScannedReceipt>,
  label: Partial<ReceiptLabel> = {},
) {
  const metrics = computeMetrics([
    {
      label: { ...RECEIPT, ...label },
      result: { ...RECEIPT, ...result },
      inferredCurrency: 'THB',
    },
  ]);
  return Object.fromEntries(metrics.map(({ name, value }) => [name, value]));
}

test('ignores the order of items', () => {
  expect(scoreResult({ items: [RICE, SOUP] })).toMatchObject({
    Exact: 1,
    'Item F1': 1,
  });
});

test('matches a repeated line total only once', () => {
  expect(scoreResult({ items: [SOUP, SOUP, RICE] })).toMatchObject({
    Exact: 0,
    'Item F1': 0.8,
  });
});

test.each([
  ['balances', { tax: 70, serviceCharge: 0 }, 1],
  ['is one minor unit off', { serviceCharge: 71 }, 1],
  ['has no total', { total: null }, 1],
  ['is two minor units off', { serviceCharge: 72 }, 0],
  ['flags a row', { items: [createItem('Soup', 700, true)] }, 0],
])(
  'scores the silent error of a wrong result that %s',
  (_, result, expected) => {
    expect(scoreResult(result)['Silent error']).toBe(expected);
  },
);

test('scores a name by its edit distance, ignoring case and spaces', () => {
  const items = [createItem('SO AP', 500), RICE];
  expect(scoreResult({ items })['Names, Latin']).toBe(0.75);
});

test('scores the name of a missed item as 0', () => {
  expect(scoreResult({ items: [SOUP] })['Names, Thai']).toBe(0);
});

test('does not score a redacted header', () => {
  expect(scoreResult({}, { tags: ['redacted-header'] })).toMatchObject({
    Date: null,
    Merchant: null,
    Currency: null,
  });
});

test('scores the share of results without items', () => {
  expect(computeNoItemsMetric([RECEIPT, { ...RECEIPT, items: [] }]).value).toBe(
    0.5,
  );
});
