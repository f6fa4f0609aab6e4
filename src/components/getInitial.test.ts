import { getInitial } from './getInitial';

test.each([
  [' ploy', 'P'],
  ['พลอย', 'พ'],
  ['เบน', 'บ'],
  ['เเนน', 'น'],
  ['น้ำ', 'น'],
  ['🐱 Cat', '🐱'],
  ['', ''],
])('the initial of "%s" is "%s"', (name, expected) => {
  expect(getInitial(name)).toBe(expected);
});
