import fc from 'fast-check';
import { MAX_AMOUNT } from './limits';
import {
  formatAmount,
  formatMoney,
  formatPlainAmount,
  formatShortMoney,
  parseAmount,
} from './money';

describe('parseAmount', () => {
  test.each([
    ['15,38', 'THB', 1538],
    ['1,659.84', 'THB', 165984],
    ['1.659,84', 'THB', 165984],
    ['1 659,84', 'EUR', 165984],
    ['1\u202f659,84\u00a0€', 'EUR', 165984],
    ["1'659.84", 'CHF', 165984],
    ['1, 680.00', 'THB', 168000],
    ['1,200', 'THB', 120000],
    ['1,23,456', 'INR', 12345600],
    ['๑๒๐', 'THB', 12000],
    ['１２０', 'JPY', 120],
    ['2,', 'THB', 200],
    ['2,55', 'THB', 255],
    ['.5', 'THB', 50],
    ['0,500', 'THB', 50],
    ['฿ 120', 'THB', 12000],
    ['120 บาท', 'THB', 12000],
    ['120.-', 'THB', 12000],
    ['thb 120', 'THB', 12000],
    ['1.234', 'JOD', 1234],
    ['100.00', 'JPY', 100],
    ['Rp 25.000', 'IDR', 2500000],
    ['Rp. 25.000', 'IDR', 2500000],
    ['RM. 5', 'MYR', 500],
    ['$.50', 'USD', 50],
    ['25,000', 'IDR', 2500000],
    ['25,000,000', 'IDR', 2500000000],
    ['999,999,999', 'VND', 999999999],
  ])('reads %j in %s as %i', (text, currency, amount) => {
    expect(parseAmount(text, currency)).toEqual({ ok: true, amount });
  });

  test.each([
    [' ', 'THB', 'empty'],
    ['abc', 'THB', 'invalid'],
    ['1e3', 'THB', 'invalid'],
    ['.', 'THB', 'invalid'],
    ['-5', 'THB', 'negative'],
    ['(5.00)', 'THB', 'negative'],
    ['1.234', 'THB', 'tooManyDecimals'],
    ['100.5', 'JPY', 'tooManyDecimals'],
    ['1.200', 'THB', 'ambiguous'],
    ['1,234', 'JOD', 'ambiguous'],
    ['1.2.3', 'THB', 'ambiguous'],
    ['12 50', 'THB', 'ambiguous'],
    ['1,234,56', 'THB', 'ambiguous'],
    ['9'.repeat(20), 'THB', 'tooLarge'],
  ])('refuses %j in %s as %s', (text, currency, reason) => {
    expect(parseAmount(text, currency)).toEqual({ ok: false, reason });
  });

  test.each([formatMoney, formatAmount, formatPlainAmount])(
    'reads back the output of %p',
    format => {
      const currencies = fc.constantFrom(
        'THB',
        'JPY',
        'KWD',
        'IDR',
        'VND',
        'CHF',
      );
      fc.assert(
        fc.property(
          fc.integer({ min: 0, max: MAX_AMOUNT }),
          fc.nat(11),
          currencies,
          (value, scale, currency) => {
            const amount = Math.floor(value / 10 ** scale);
            expect(parseAmount(format(amount, currency), currency)).toEqual({
              ok: true,
              amount,
            });
          },
        ),
        { seed: 1, numRuns: 1000 },
      );
    },
  );
});

describe('formatMoney', () => {
  test.each([
    [117700, 'THB', '฿1,177.00'],
    [-5, 'USD', '−$0.05'],
    [4380, 'JPY', '¥4,380'],
    [3334, 'KWD', 'KWD\u00a03.334'],
  ])('writes %i %s as %s', (amount, currency, expected) => {
    expect(formatMoney(amount, currency)).toBe(expected);
  });
});

describe('formatShortMoney', () => {
  test.each([
    [1500000, '฿15,000'],
    [1500050, '฿15,000.50'],
  ])('writes %i as %s', (amount, expected) => {
    expect(formatShortMoney(amount, 'THB')).toBe(expected);
  });
});
