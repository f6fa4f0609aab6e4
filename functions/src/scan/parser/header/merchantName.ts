/** Tells a merchant's name from the other text in a receipt's header. */
import { MAX_MERCHANT_LENGTH } from '../../../../../src/domain/limits';
import { cleanName, countLetters, foldText } from '../text';

const DOCUMENT_TITLE =
  /rece?[io]+pt|inv[o0]ice|\btax|\b(?:vat|gst|pos|reg|bill|check|copy)\b|duplicate|reprint|rechnung|beleg|ใบเสร็จ|ใบก[ำา]กับ|ใบแจ้ง|ภาษี/i;
const ORDER_DETAIL =
  /\b(?:table|date|number|dine ?in|take ?(?:out|away)|pick ?up)\b|^store|order|guest|cashier|server|delivery|shipping|\d:\d\d|\d[-/]\d+[-/]\d|ส[ำา]นักงานใหญ่|โต๊ะ|คิว|พนักงาน|วันที่|เลข|รหัส|รายการ|จัดส่ง/i;
/** Greetings, advertisements and other sentences. */
const MESSAGE =
  /welcome|information|thank|survey|feedback|chance to|\b(?:your?|our|we|is|was|to)\b|^\(|ขอบคุณ|ต้อนรับ/i;
const STREET_ADDRESS =
  /^\d\d[\d\s,/-]*\p{L}.*[ .,].*\p{L}{2}|\p{L}[,. -]*\d{5}\b|\b(?:street|road|rd|ave|avenue|blvd|hwy|suite|floor|level|units?|lot|jalan|jln|soi)\b|\bno[.: ]+\d|ถนน|ซอย|แขวง|ตำบล|อำเภอ|ชั้น|ที่อยู่/iu;
const CONTACT_DETAIL =
  /\d{5}|\d{3}[-. ]\d{4}|www\.|\.com|@\w+\.|\b(?:tel|phone|fax)\b|โทร/i;

/** What surrounds a trading name. Each is removed, in this order. */
const NAME_AFFIXES = [
  // A greeting: `Welcome to Noodle Bar`.
  /^.*?(?:welcome ?to|thank ?you ?for ?(?:visiting|choosing|(?:dining|shopping) ?(?:at|with))|ยินดีต้อนรับสู่)/i,
  // A line that only names a branch, or the branch after a two-word name.
  /^สาขา[ :]*[ก-๎].*|(?<=^\S+ \S+) .+ branch$/i,
  // A leading or trailing legal form, or a labelled branch.
  /^(?:สาขา|(?:ชื่อ)?[บม]ริ[ษมย]ั[ทต]|บจก\.?|หจก\.?)/,
  /(?<=.{3})(?:สาขา|จ[ำา]กัด|\((?:thai|ประเ..ไทย|branch)|\bco\.?,? ?ltd).*/i,
  // A store or registration number.
  /(?:#\s?\d+|\(#?\d[\w-]*\)|(?<=\p{L}) \d{3,})$/u,
  // A branch after a dash, or in Thai after a Latin name.
  /(?<=\w \w{3,}) ?- ?\p{L}{4,} \p{L}.*| - \p{L}.*/u,
  /(?<=[A-Za-z]{3}) [ก-๎].*/,
  // The operating company before a comma: `Siam Retail, Quick Mart`.
  /^[A-Z][A-Z\d ]{1,11}, ?(?!INC|LLC|LTD)(?=.*[a-z]{4})/,
];

/** Returns the trading name in a line, without its branch, store number or legal form. */
export function extractTradingName(text: string): string {
  // Widely spaced words are one name, but a date or an order number beside it is not.
  const [firstCell = text, ...otherCells] = text
    .split('\t')
    .filter(cell => countLetters(cell) >= 3);
  const words = [
    firstCell,
    ...otherCells.filter(
      cell => /^[\p{L}' ]{4}[^:]*$/u.test(cell) && isPlausibleName(cell),
    ),
  ];
  const name = NAME_AFFIXES.reduce(
    (rest, affix) => rest.replace(affix, '').trim(),
    words.join(' '),
  );
  return cleanName(name.replace(/'? s\b/, `'s`), MAX_MERCHANT_LENGTH);
}

export function isStreetAddress(text: string): boolean {
  return (
    STREET_ADDRESS.test(text) &&
    !DOCUMENT_TITLE.test(text) &&
    !ORDER_DETAIL.test(text) &&
    !/สาขา|branch/i.test(text)
  );
}

export function isPlausibleName(name: string): boolean {
  return (
    countLetters(name) >= 3 &&
    ![DOCUMENT_TITLE, ORDER_DETAIL, MESSAGE, CONTACT_DETAIL].some(pattern =>
      pattern.test(name),
    )
  );
}

/** OCR often reads only part of a logo. Returns the word in `texts` that completes `name`, if any. */
export function completeName(name: string, texts: string[]): string {
  const fragment = foldText(name);
  const words = texts.flatMap(text => text.match(/[A-Za-z']+/g) ?? []);
  const completions = words.filter(
    word => foldText(word).includes(fragment) && word.length <= name.length + 3,
  );
  return completions.some(word => foldText(word) === fragment)
    ? name
    : (completions[0] ?? name);
}

/** Removes a branch that `address` repeats: `Blue Heron Dover` at `1 Mill Lane, Dover`. */
export function removeLocality(name: string, address: string): string {
  const words = name.split(' ');
  const localityIndex = words.findIndex(
    (word, index) =>
      index >= 2 &&
      countLetters(word) >= 4 &&
      foldText(address).includes(foldText(word)),
  );
  return localityIndex < 0 ? name : words.slice(0, localityIndex).join(' ');
}
