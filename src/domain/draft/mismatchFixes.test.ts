import fc from 'fast-check';
import {
  buildDraft,
  buildDraftItem,
} from '../../../tests/support/recordFactories';
import { MAX_ITEM_COUNT } from '../limits';
import { formatPlainAmount } from '../money';
import type { DraftCharge } from './billDraft';
import { evaluateDraft } from './evaluateDraft';
import { listMismatchFixes } from './mismatchFixes';

const PERCENT_CHARGES = {
  serviceCharge: { unit: 'percent', text: '10' },
  tax: { unit: 'percent', text: '7' },
};

function listFixes(lineTotalTexts, printedTotalText, fields = {}) {
  const items = lineTotalTexts.map(text => buildDraftItem(text));
  return listMismatchFixes(
    buildDraft({ items, printedTotalText, ...fields }),
    'Other items',
  );
}

test('a total below the receipt offers an item', () => {
  expect(listFixes(['100'], '150')).toMatchObject([
    { kind: 'item', amount: 5000 },
  ]);
});

test('a total above the receipt offers to increase the discount', () => {
  expect(
    listFixes(['200'], '150', { discount: { unit: 'amount', text: '20' } }),
  ).toMatchObject([
    { kind: 'discount', amount: -3000, draft: { discount: { text: '50.00' } } },
  ]);
});

test('a small difference offers rounding first', () => {
  expect(listFixes(['100.25'], '100')).toMatchObject([
    {
      kind: 'rounding',
      draft: { roundingText: '0.25', isRoundingNegative: true },
    },
    { kind: 'discount' },
  ]);
});

test('an added item is net of the percentages, which stay percentages', () => {
  expect(listFixes(['900'], '1177', PERCENT_CHARGES)).toMatchObject([
    { kind: 'item', amount: 10000, draft: PERCENT_CHARGES },
  ]);
});

test('without items, one item covers the printed total net of the charges', () => {
  const fixes = listFixes([], '1177', {
    discount: { unit: 'amount', text: '20' },
    serviceCharge: { unit: 'amount', text: '100' },
    tax: { unit: 'amount', text: '77' },
  });
  expect(fixes).toMatchObject([{ kind: 'item', amount: 102000 }]);
});

test('no item is offered at the item limit', () => {
  expect(listFixes(Array(MAX_ITEM_COUNT).fill('1'), '300')).toEqual([]);
});

test('no item is offered under a discount of 100%', () => {
  expect(
    listFixes([], '300', { discount: { unit: 'percent', text: '100' } }),
  ).toEqual([]);
});

test('nothing is offered without a printed total', () => {
  expect(listFixes(['100'], '')).toEqual([]);
});

test('every fix gives exactly the printed total, whatever the charges', () => {
  const amountText = fc
    .integer({ min: 1000, max: 500_000 })
    .map(amount => formatPlainAmount(amount, 'THB'));
  const charge = fc.record<DraftCharge>({
    unit: fc.constantFrom('amount', 'percent'),
    text: fc.constantFrom('', '3.33', '7', '9.99'),
  });
  const draftFields = fc.record({
    items: amountText.map(text => [buildDraftItem(text)]),
    printedTotalText: amountText,
    discount: charge,
    serviceCharge: charge,
    tax: charge,
    isTaxIncluded: fc.boolean(),
    roundingText: fc.constantFrom('', '0.25'),
    isRoundingNegative: fc.boolean(),
  });
  fc.assert(
    fc.property(draftFields, fields => {
      const draft = buildDraft(fields);
      const { total, printedTotal } = evaluateDraft(draft);
      fc.pre(total !== printedTotal.amount);
      const totals = listMismatchFixes(draft, '').map(
        fix => evaluateDraft(fix.draft).total,
      );
      expect(new Set(totals)).toEqual(new Set([printedTotal.amount]));
    }),
    { numRuns: 300 },
  );
});
