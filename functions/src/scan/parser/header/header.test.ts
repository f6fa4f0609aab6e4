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
    ['2026/11/3', 'JPY', '2026-11-03'],
    ['26/11/03', 'JPY', '2026-11-03'],
  ])('reads %s in %s as %s', (text, currency, date) => {
    expect(parseText(text, currency).date).toBe(date);
  });

  test.each([
    '31/02/2026',
    '15/06/2031',
    'Tel 02-123-4567',
    'Valid until 05/01/2027',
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
  ])('of %j with default %s is %s', (text, defaultCurrency, currency) => {
    expect(parseText(text, defaultCurrency).currency).toBe(currency);
  });
});

describe('merchant', () => {
  test.each([
    ['Blue Heron\n12 River Road', 'Blue Heron'],
    ['Queue 42\nTAX INVOICE (ABB)\nBlue Heron', 'Blue Heron'],
    ['Welcome to Blue Heron', 'Blue Heron'],
    ['Blue Heron #0412', 'Blue Heron'],
    ['Blue Heron - Riverside Mall', 'Blue Heron'],
    ['Blue Heron (Thailand) Co., Ltd.', 'Blue Heron'],
    ['Blue Heron สาขา อารีย์', 'Blue Heron'],
    ['Blue Heron\nBar & Grill', 'Blue Heron Bar & Grill'],
    ['Blue Heron Dover\n12 Mill Road, Dover', 'Blue Heron'],
    ['BLUE   HERON', 'BLUE HERON'],
    ['BLUE HERON RIVER CITY BRANCH', 'BLUE HERON'],
    ['ครัวคุณยาย\nสาขาอารีย์', 'ครัวคุณยาย'],
    ['ERON\nwww.heron.com', 'heron'],
    ['บริษัท ครัวคุณยาย จำกัด', 'ครัวคุณยาย'],
    ['ใบเสร็จรับเงิน\nร้านป้าแดง\nโทร 021234567', 'ร้านป้าแดง'],
    ['12 River Road\nTel 021234567', null],
  ])('in %j is %s', (header, merchant) => {
    expect(parseText(`${header}\nSoup  80.00\nTotal  80.00`).merchant).toBe(
      merchant,
    );
  });
});
