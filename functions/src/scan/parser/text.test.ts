import { cleanName } from './text';

test.each([
  ['ๆ ข้าวผัด', 'ข้าวผัด'],
  ['เผ็ด ๆ', 'เผ็ด ๆ'],
])('a repetition mark stays only after a word: %s', (text, expected) => {
  expect(cleanName(text, 80)).toBe(expected);
});
