import {
  buildDraft,
  buildDraftItem,
} from '../../../tests/support/recordFactories';
import { MAX_ITEM_COUNT } from '../limits';
import { evaluateItem } from './evaluateItem';
import {
  findNextItem,
  finishItemEdit,
  removeItem,
  setLineTotal,
  setQuantity,
  setUnitPrice,
  upsertItem,
} from './itemEdits';

const padThai = buildDraftItem('240.00', {
  quantityText: '2',
  unitPriceText: '120.00',
});

test('a quantity recomputes the line total, rounding half up', () => {
  const item = buildDraftItem('0.99', { unitPriceText: '0.99' });
  expect(setQuantity(item, '0,5', 'THB').lineTotalText).toBe('0.50');
});

test('a unit price recomputes the line total', () => {
  expect(setUnitPrice(padThai, '99.5', 'THB').lineTotalText).toBe('199.00');
});

test('a line total recomputes the unit price and stays as typed', () => {
  expect(
    setLineTotal({ ...padThai, quantityText: '3' }, '100', 'THB'),
  ).toMatchObject({ unitPriceText: '33.33', lineTotalText: '100' });
});

test('an incomplete quantity leaves both amounts unchanged', () => {
  expect(setQuantity(padThai, '', 'THB')).toEqual({
    ...padThai,
    quantityText: '',
  });
});

test('a line total typed before the quantity survives that quantity', () => {
  const item = setLineTotal(setQuantity(padThai, '', 'THB'), '90', 'THB');
  expect(setQuantity(item, '3', 'THB')).toMatchObject({
    unitPriceText: '30.00',
    lineTotalText: '90',
  });
});

test('clearing the unit price leaves no stale line total', () => {
  expect(setUnitPrice(padThai, '', 'THB').lineTotalText).toBe('');
});

test('a product above the maximum amount is an error', () => {
  const item = setUnitPrice(
    { ...padThai, quantityText: '99999' },
    '9999999999',
    'THB',
  );
  expect(evaluateItem(item, 'THB').errors.lineTotal).toBe('tooLarge');
});

test('a removed item can be restored at its index', () => {
  const draft = buildDraft({
    items: [buildDraftItem('1'), padThai, buildDraftItem('2')],
  });
  expect(upsertItem(removeItem(draft, padThai.id), padThai, 1)).toEqual(draft);
});

test('an item past the limit is refused', () => {
  const items = Array.from({ length: MAX_ITEM_COUNT }, () =>
    buildDraftItem('1'),
  );
  expect(upsertItem(buildDraft({ items }), padThai).items).toEqual(items);
});

test('finishing an empty item removes it', () => {
  const item = buildDraftItem('');
  expect(finishItemEdit(buildDraft({ items: [item] }), item.id).items).toEqual(
    [],
  );
});

test('finishing an item clears needsReview', () => {
  const draft = buildDraft({ items: [{ ...padThai, needsReview: true }] });
  expect(finishItemEdit(draft, padThai.id).items).toEqual([padThai]);
});

describe('findNextItem', () => {
  const items = [true, false, false, true].map(needsReview =>
    buildDraftItem('1', { needsReview }),
  );
  const draft = buildDraft({ items });

  test('skips from one unreviewed item to another', () => {
    expect(findNextItem(draft, items[0])).toBe(items[3]);
  });

  test('follows the list order from a reviewed item', () => {
    expect(findNextItem(draft, items[1])).toBe(items[2]);
  });

  test('finds nothing after an item that is not in the draft yet', () => {
    expect(findNextItem(draft, padThai)).toBeUndefined();
  });
});
