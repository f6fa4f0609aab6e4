import { createPage, parsePage, parseText } from '../testing/parseText';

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
    ['Blue Heron#2041-0 Phone 312-555-0100', 'Blue Heron'],
    ['Blue Heron (Old Town)', 'Blue Heron'],
    ['Blue Heron Central Pinklao', 'Blue Heron'],
    ['88 Noodle House', '88 Noodle House'],
    ['Mill Street Cafe\n44 Mill Street', 'Mill Street Cafe'],
    ["Bill's Diner", "Bill's Diner"],
    ['K&Q', 'K&Q'],
    ['Blue Heron อารีย์ซอย 4 (00931)', 'Blue Heron'],
    ['Blue Heronท่าพระ', 'Blue Heron'],
    ['Heron\nBlue Heron', 'Blue Heron'],
    ['ข้าวซอยแม่คำ', 'ข้าวซอยแม่คำ'],
    ['BUY ONE GET ONE FREE\nBlue Heron', 'Blue Heron'],
    ['Flame Roasted\nHeron Holdings\nHeron Riverside', 'Heron'],
  ])('in %j is %s', (header, merchant) => {
    expect(parseText(`${header}\nSoup  80.00\nTotal  80.00`).merchant).toBe(
      merchant,
    );
  });

  test.each([
    ['Heron Riverside', 'www.heron.co.th', 'Heron'],
    ['Heron Seafood Kitchen', 'www.heron.com', 'Heron Seafood Kitchen'],
    ['Table 4', 'Thanks for visiting Blue Heron!', 'Blue Heron'],
    ['Heron', 'www.blue-heron.com', 'blue Heron'],
    ['Table 4', 'Powered by tillmaker.com', null],
  ])('in %j above %j is %s', (header, footer, merchant) => {
    expect(
      parseText(`${header}\nSoup  80.00\nTotal  80.00\n${footer}`).merchant,
    ).toBe(merchant);
  });

  test('is not the name above the first price', () => {
    const text = 'ข้าวซอยแม่คำ\nข้าวซอย\n2 x 70.00  140.00\nTotal      140.00';
    expect(parseText(text).merchant).toBe('ข้าวซอยแม่คำ');
  });

  test('takes the spelling of an illegible logo from plain text', () => {
    const page = createPage(
      'HEKON\nSoup  80.00\nTotal  80.00\nFollow HERON online',
    );
    page.rows[0].boxes[0].confidence = 0.7;
    expect(parsePage(page).merchant).toBe('HERON');
  });
});
