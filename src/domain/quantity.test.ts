import { computeLineTotal, computeUnitPrice, parseQuantity } from './quantity';

test.each([
  ['2', 2],
  ['0,455', 0.455],
  ['๑.๕', 1.5],
])('parseQuantity reads %s', (text, quantity) => {
  expect(parseQuantity(text)).toEqual({ ok: true, quantity });
});

test('parseQuantity refuses zero', () => {
  expect(parseQuantity('0')).toEqual({ ok: false, reason: 'zero' });
});

test('computeLineTotal rounds half up', () => {
  expect(computeLineTotal(100, 1.005)).toBe(101);
});

test('computeUnitPrice rounds half up', () => {
  expect(computeUnitPrice(101, 2)).toBe(51);
});
