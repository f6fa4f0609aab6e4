import fc from 'fast-check';
import {
  buildDraft,
  buildDraftItem,
} from '../../../tests/support/recordFactories';
import { getCurrencyExponent } from '../currency';
import { formatPlainAmount } from '../money';
import { changeCurrency } from './changeCurrency';
import { evaluateDraft } from './evaluateDraft';

function buildSingleItemDraft(lineTotalText, currency) {
  return buildDraft({ currency, items: [buildDraftItem(lineTotalText)] });
}

test('every amount keeps its numeral', () => {
  const draft = buildDraft({
    items: [buildDraftItem('100.00', { unitPriceText: '100.00' })],
    discount: { unit: 'amount', text: '20.00' },
    tax: { unit: 'percent', text: '7.5' },
    roundingText: '1.00',
    printedTotalText: '1,200.00',
  });
  expect(changeCurrency(draft, 'JPY')).toMatchObject({
    items: [{ unitPriceText: '100', lineTotalText: '100' }],
    discount: { text: '20' },
    tax: { text: '7.5' },
    roundingText: '1',
    printedTotalText: '1200',
  });
});

test.each([
  ['100.50', 'THB', 'JPY'],
  ['1.234', 'KWD', 'VND'],
  ['1.200', 'KWD', 'VND'],
])('%s %s has too many decimals for %s', (text, source, target) => {
  const { items } = evaluateDraft(
    changeCurrency(buildSingleItemDraft(text, source), target),
  );
  expect(items[0].errors.lineTotal).toBe('tooManyDecimals');
});

test('changing back restores a flagged amount', () => {
  const draft = changeCurrency(buildSingleItemDraft('1.234', 'KWD'), 'VND');
  expect(changeCurrency(draft, 'KWD').items[0].lineTotalText).toBe('1.234');
});

test('a unit price that does not fit is derived from the line total', () => {
  const draft = buildDraft({
    items: [
      buildDraftItem('100.00', { quantityText: '3', unitPriceText: '33.33' }),
    ],
  });
  expect(changeCurrency(draft, 'JPY').items[0]).toMatchObject({
    unitPriceText: '33',
    lineTotalText: '100',
  });
});

test('after any changes of currency, an amount has its original value or an error', () => {
  const currencies = fc.array(
    fc.constantFrom('THB', 'JPY', 'KWD', 'VND', 'IDR'),
  );
  fc.assert(
    fc.property(
      fc.integer({ min: 1, max: 2000 }),
      fc.constantFrom(1, 10, 100, 1000),
      currencies,
      (digits, scale, targets) => {
        const original = buildSingleItemDraft(
          formatPlainAmount(digits * scale, 'KWD'),
          'KWD',
        );
        const draft = targets.reduce(changeCurrency, original);
        const { subtotal, error } = evaluateDraft(draft);
        const expected =
          (digits * scale) / 10 ** (3 - getCurrencyExponent(draft.currency));
        expect(error ?? subtotal).toBe(
          Number.isInteger(expected) ? expected : 'invalidField',
        );
      },
    ),
  );
});
