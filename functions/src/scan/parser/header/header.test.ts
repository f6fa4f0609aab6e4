import { parseText } from '../testing/parseText';

describe('date', () => {
  test.each([
    ['8 ม.ค. 2570', 'THB', '2027-01-08'],
    ['08/01/70', 'THB', '2027-01-08'],
    ['08/01/27', 'THB', '2027-01-08'],
    ['29/02/2567', 'THB', '2024-02-29'],
    ['วันที่ ๑๕ มีนาคม พ.ศ. ๒๕๖๙', 'THB', '2026-03-15'],
    ['3 มี.ค. 69 12:30', 'THB', '2026-03-03'],
    ['3 มิ.ย. 69', 'THB', '2026-06-03'],
    ['3 เม.ย. 69', 'THB', '2026-04-03'],
    ['2569-11-03', 'THB', '2026-11-03'],
    ['03/11/2026', 'THB', '2026-11-03'],
    ['03/11/2026', 'USD', '2026-03-11'],
    ['25/11/2026', 'USD', '2026-11-25'],
    ['01/05/2027', 'THB', '2027-01-05'],
    ['03/11/202619:45', 'THB', '2026-11-03'],
    ['03/11/6919:45', 'THB', '2026-11-03'],
    ['3.11.26', 'EUR', '2026-11-03'],
    ['3. Okt 2026', 'EUR', '2026-10-03'],
    ['03-Nov-26', 'GBP', '2026-11-03'],
    ['November 3rd, 2026', 'USD', '2026-11-03'],
    ["#12 Nov03'26 7:45PM", 'USD', '2026-11-03'],
    ['NovO3 26 7:45PM', 'USD', '2026-11-03'],
    ['Nov03126 7:45PM', 'USD', '2026-11-03'],
    ['03NOV726', 'THB', '2026-11-03'],
    ['03 Nov 17 9:45', 'GBP', '2017-11-03'],
    ['03 Nov 179:45', 'GBP', '2017-11-03'],
    ['2026/11/3', 'JPY', '2026-11-03'],
    ['26/11/03', 'JPY', '2026-11-03'],
    ['2026 11 3 ( ) 8:15', 'JPY', '2026-11-03'],
    ['Express lane 03/11/2026', 'THB', '2026-11-03'],
    ['03/11/2026 - 19.45.10', 'THB', '2026-11-03'],
  ])('reads %s in %s as %s', (text, currency, date) => {
    expect(parseText(text, currency).date).toBe(date);
  });

  test.each([
    '31/02/2026',
    '15/06/2031',
    'Tel 02-123-4567',
    'Valid until 05/01/2027',
    'Due date 05/01/2027',
    '28/05/26 - 24/06/26',
    '1 ธ.ค. - 5 ม.ค. 70',
    'Tax ID 0-10-5-545-01234-5',
  ])('finds none in %s', text => {
    expect(parseText(text).date).toBeNull();
  });

  test('prefers the date that has a time', () => {
    expect(parseText('Opened 01/06/2020\n05/01/2027 18:30').date).toBe(
      '2027-01-05',
    );
  });
});

describe('currency', () => {
  test.each([
    ['Portland, OR 97201', 'THB', 'USD'],
    ['Total  $9.00', 'THB', 'USD'],
    ['Total  $9.00', 'SGD', 'SGD'],
    ['Halifax NS B3H 1A1\nTotal  $9.00', 'USD', 'CAD'],
    ['(902) 555-0142\nTotal  $9.00', 'CAD', 'CAD'],
    ['Total  £9.00', 'THB', 'GBP'],
    ['MwSt 19%  1,44', 'THB', 'EUR'],
    ['Total  RM9.00', 'THB', 'MYR'],
    ['Total  Rp9.000', 'THB', 'IDR'],
    ['Total  ¥900', 'THB', 'JPY'],
    ['Total  ¥9.00', 'CNY', 'CNY'],
    ['ขอบคุณที่ใช้บริการ\nTotal  $90.00', 'THB', 'THB'],
    ['ขอบคุณที่ใช้บริการ', 'USD', 'THB'],
    ['Bangkok Kitchen\nAustin, TX 78701\nTotal  $9.00', 'THB', 'USD'],
    ['Total  9.00', 'NOK', 'NOK'],
    ['Soda  2.49\nTax  0.21\nTotal  2.70', 'THB', 'USD'],
    ['Soda  2.49\nTax  0.21\nTotal  2.70', 'MYR', 'MYR'],
    ['Soup  350.00\nTax  24.50\nTotal  374.50', 'THB', 'THB'],
  ])('of %j with default %s is %s', (text, defaultCurrency, currency) => {
    expect(parseText(text, defaultCurrency).currency).toBe(currency);
  });
});
