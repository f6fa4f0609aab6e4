import { CURRENCIES } from '../../domain/currency';
import { searchCurrencies } from './searchCurrencies';

function searchCodes(query, usedCodes = []) {
  return searchCurrencies(query, usedCodes).map(({ code }) => code);
}

test('an empty query lists every currency', () => {
  expect(searchCodes('')).toHaveLength(CURRENCIES.length);
});

test('used currencies come first, in their order', () => {
  expect(searchCodes('', ['THB', 'JPY']).slice(0, 3)).toEqual([
    'THB',
    'JPY',
    'USD',
  ]);
});

test.each(['jpy', ' Yen ', 'japan', 'ญี่ปุ่น'])('"%s" finds the yen', query => {
  expect(searchCodes(query)).toEqual(['JPY']);
});

test('an exact code comes before names that contain it', () => {
  expect(searchCodes('mad', ['MGA'])).toEqual(['MAD', 'MGA']);
});
