import { parseWeight } from './weight';

test.each([
  ['1', 1],
  ['99', 99],
  ['๑๒', 12],
])('parses %j as %d', (text, expected) => {
  expect(parseWeight(text)).toBe(expected);
});

test.each(['', '0', '100', '1.5', '-2', 'two'])('rejects %j', text => {
  expect(parseWeight(text)).toBeNull();
});
