import { normalizeSearchText } from './textSearch';

test.each([
  ['letter case and spaces', ' Baan  SUAN ', 'baan suan'],
  ['Latin accents', 'Café', 'cafe'],
  ['two sara e typed for sara ae', 'เเกง', 'แกง'],
  ['a decomposed sara am', 'น\u0e4d\u0e49า', 'น้ำ'],
])('normalizeSearchText ignores %s', (_, first, second) => {
  expect(normalizeSearchText(first)).toBe(normalizeSearchText(second));
});

test('normalizeSearchText distinguishes Thai tone marks', () => {
  expect(normalizeSearchText('ข้าว')).not.toBe(normalizeSearchText('ขาว'));
});
