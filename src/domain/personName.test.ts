import { buildPerson } from '../../tests/support/recordFactories';
import { parsePersonName } from './personName';

test('cleans the spacing of a name', () => {
  expect(parsePersonName('  Khun   Golf ', [])).toEqual({
    ok: true,
    name: 'Khun Golf',
  });
});

test('accepts 40 characters', () => {
  expect(parsePersonName('ก'.repeat(40), []).ok).toBe(true);
});

test.each([
  [' \u200b ', 'empty'],
  ['ก'.repeat(41), 'tooLong'],
])('rejects %j as %s', (text, reason) => {
  expect(parsePersonName(text, [])).toEqual({ ok: false, reason });
});

test.each([
  ['Ploy', ' pLOY '],
  ['แนน', 'เเนน'],
])('returns the friend %s for %j', (name, text) => {
  const friend = buildPerson({ name });
  expect(parsePersonName(text, [friend])).toEqual({
    ok: false,
    reason: 'duplicate',
    friend,
  });
});
