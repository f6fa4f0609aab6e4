import {
  buildDraft,
  buildDraftItem,
} from '../../../tests/support/recordFactories';
import { computeMismatch } from '../billTotals';
import { evaluateDraft } from './evaluateDraft';

function evaluateSingleItem(lineTotalText, fields = {}) {
  return evaluateDraft(
    buildDraft({ items: [buildDraftItem(lineTotalText)], ...fields }),
  );
}

test('percentages apply to the running total: discount, service charge, tax', () => {
  const result = evaluateSingleItem('1250', {
    discount: { unit: 'percent', text: '20' },
    serviceCharge: { unit: 'percent', text: '10%' },
    tax: { unit: 'percent', text: '7' },
  });
  expect(result).toMatchObject({
    discount: { amount: 25000 },
    serviceCharge: { amount: 10000 },
    tax: { amount: 7700 },
    total: 117700,
  });
});

test('a percentage rounds half up', () => {
  expect(
    evaluateSingleItem('0.50', { tax: { unit: 'percent', text: '7' } }).tax
      .amount,
  ).toBe(4);
});

test('an included 7% is 7/107 of the total and is not added', () => {
  const result = evaluateSingleItem('535', {
    tax: { unit: 'percent', text: '7' },
    isTaxIncluded: true,
  });
  expect(result).toMatchObject({ tax: { amount: 3500 }, total: 53500 });
});

test('a negative rounding adjustment lowers the total', () => {
  expect(
    evaluateSingleItem('100.25', {
      roundingText: '0.25',
      isRoundingNegative: true,
    }).total,
  ).toBe(10000);
});

test.each([
  ['100', {}, null],
  ['0', {}, 'noAmount'],
  ['1.234', {}, 'invalidField'],
  ['100', { merchant: 'x'.repeat(81) }, 'invalidField'],
  ['100', { tax: { unit: 'percent', text: '101' } }, 'invalidField'],
  ['100', { discount: { unit: 'amount', text: '100' } }, 'totalNotPositive'],
  ['10000000000', { tax: { unit: 'amount', text: '1' } }, 'totalTooLarge'],
])(
  'an item of %s with %j has the error %s',
  (lineTotalText, fields, expected) => {
    expect(evaluateSingleItem(lineTotalText, fields).error).toBe(expected);
  },
);

test.each([
  ['524.36', 2],
  ['524.35', 0],
  ['524.32', -2],
])(
  'a total of %s mismatches a printed 524.34 by %i',
  (lineTotalText, expected) => {
    const { total, printedTotal } = evaluateSingleItem(lineTotalText, {
      printedTotalText: '524.34',
    });
    expect(computeMismatch(total, printedTotal.amount)).toBe(expected);
  },
);
