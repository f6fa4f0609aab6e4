import { formatPercent } from './formatPercent';

test.each([
  [1, '<1%'],
  [455, '46%'],
  [999, '>99%'],
  [1000, '100%'],
])('%d of 1000 is %s', (part, expected) => {
  expect(formatPercent(part, 1000)).toBe(expected);
});
