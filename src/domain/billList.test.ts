import { buildBill } from '../../tests/support/recordFactories';
import { listBillRows } from './billList';

const bills = [
  buildBill({ merchant: 'Baan Suan Kitchen' }),
  buildBill({ merchant: 'กาแฟบ้านสวน' }),
  buildBill({ merchant: 'Café Amazon' }),
  buildBill({ merchant: '7-Eleven' }),
  buildBill({ merchant: "McDonald's", currency: 'USD' }),
];

function findMerchants(query, currency = null) {
  const months = [{ month: '2027-01', bills }];
  const [, ...matches] = listBillRows(months, { query, currency }, Infinity);
  return matches.map(bill => bill.merchant);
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

describe('bills of two months', () => {
  const [first, second, third] = bills;
  const months = [
    { month: '2027-01', bills: [first, second] },
    { month: '2026-01', bills: [third] },
  ];

  function listRows(query, minRowCount = Infinity) {
    return listBillRows(months, { query, currency: null }, minRowCount);
  }

  test('each month has one heading', () => {
    expect(listRows('')).toEqual(['2027-01', first, second, '2026-01', third]);
  });

  test('a month without a match has no heading', () => {
    expect(listRows('amazon')).toEqual(['2026-01', third]);
  });

  test('the list ends with the month that reaches the row count', () => {
    expect(listRows('', 2)).toEqual(['2027-01', first, second]);
  });
});
