import { BUILT_IN_CATEGORIES } from './categories';
import { parseCategoryName } from './categoryName';

test('cleans the spacing of a new name', () => {
  expect(parseCategoryName('  Pet   food ', BUILT_IN_CATEGORIES)).toEqual({
    ok: true,
    name: 'Pet food',
  });
});

test.each([
  ['   ', 'empty'],
  ['a'.repeat(41), 'tooLong'],
  [' FOOD ', 'duplicate'],
  ['อาหาร', 'duplicate'],
])('rejects %j as %s', (text, reason) => {
  expect(parseCategoryName(text, BUILT_IN_CATEGORIES)).toMatchObject({
    ok: false,
    reason,
  });
});
