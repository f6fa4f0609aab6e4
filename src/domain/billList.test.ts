import { buildBill } from '../../tests/support/recordFactories';
import { filterBills, insertMonthHeadings } from './billList';

const bills = [
  buildBill({ merchant: 'Baan Suan Kitchen' }),
  buildBill({ merchant: 'กาแฟบ้านสวน' }),
  buildBill({ merchant: 'Café Amazon' }),
  buildBill({ merchant: '7-Eleven' }),
  buildBill({ merchant: "McDonald's", currency: 'USD' }),
];

function findMerchants(query, currency = null) {
  return filterBills(bills, { query, currency }).map(bill => bill.merchant);
}

test.each([
  ['  SUAN ', 'Baan Suan Kitchen'],
  ['kitchen baan', 'Baan Suan Kitchen'],
  ['บ้าน', 'กาแฟบ้านสวน'],
  ['กาเเฟ', 'กาแฟบ้านสวน'],
  ['cafe', 'Café Amazon'],
  ['7eleven', '7-Eleven'],
  ['mcdonald’s', "McDonald's"],
])('the query "%s" finds %s', (query, merchant) => {
  expect(findMerchants(query)).toEqual([merchant]);
});

test('a query is text, not a pattern', () => {
  expect(findMerchants('(.*')).toEqual([]);
});

test('a blank query matches every bill', () => {
  expect(findMerchants(' ')).toHaveLength(bills.length);
});

test('the currency narrows a query', () => {
  expect(findMerchants('a', 'USD')).toEqual(["McDonald's"]);
});

test('each month has one heading', () => {
  const [first, second, third] = ['2027-01-08', '2027-01-01', '2026-01-31'].map(
    date => buildBill({ date }),
  );
  expect(insertMonthHeadings([first, second, third])).toEqual([
    '2027-01',
    first,
    second,
    '2026-01',
    third,
  ]);
});
