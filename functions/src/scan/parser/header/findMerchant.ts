import { MAX_MERCHANT_LENGTH } from '../../../../../src/domain/limits';
import { getHeight, getMainBox } from '../rows/lines';
import { hasKind, type ReceiptRow } from '../rows/receiptRows';
import { cleanName, countLetters, foldText } from '../text';

const MAX_HEADER_ROW_COUNT = 14;

const GREETING =
  /^.*?(?:welcome ?to|thank ?you ?for ?(?:visiting|choosing|(?:dining|shopping) ?(?:at|with))|ยินดีต้อนรับสู่)/i;
/** Document titles, order details and courtesies. */
const NOT_A_NAME =
  /rece?[io]+pt|inv[o0]ice|\btax|\b(?:vat|gst|pos|reg|bill|check|table|copy|date|number|dine ?in|take ?(?:out|away))\b|order|guest|cashier|server|duplicate|reprint|welcome|thank|survey|feedback|rechnung|ใบเสร็จ|ใบก[ำา]กับ|ใบแจ้ง|ภาษี|โต๊ะ|คิว|พนักงาน|วันที่|เลข|รายการ|ขอบคุณ|ต้อนรับ|\d:\d\d/i;
/** Streets, postcodes, phone numbers and web addresses. */
const CONTACT_DETAIL =
  /^\d{2,}[\s,/-]*\p{L}{2}.*\p{L}{2}|\d{5}|\d{3}[-. ]\d{4}|www\.|\.com|@\w+\.|\b(?:tel|phone|fax|street|road|rd|ave|avenue|blvd|hwy|suite|floor|level|unit|lot|jalan|jln|soi)\b|\bno[.: ]+\d|ถนน|ซอย|แขวง|ตำบล|อำเภอ|ชั้น|โทร|ที่อยู่/iu;
const BUSINESS_WORD =
  /restaurant|restoran|ristorante|caf[eé]|coffee|grill|kitchen|bistro|diner|\bbar\b|\bpub\b|pizz|burger|sushi|bakery|hotel|\bstore\b|market|\bmart\b|sdn\.? ?bhd|ร้าน|สาขา/i;
/** What surrounds a trading name: a branch, a store number or a legal form. */
const NAME_AFFIXES = [
  /^(?:สาขา|บริษัท|บจก\.?|หจก\.?)/,
  /(?<=.{3})(?:สาขา|จ[ำา]กัด|\((?:thailand|ประเทศไทย)\)|\bco\.?,? ?ltd).*/i,
  /\(?(?:#\s?\d+|\(\d[\w-]*\)|(?<=\p{L}) \d{3,})\)?$/u,
];

const SCORES = {
  /** For each earlier candidate. */
  position: -1,
  /** For each multiple of the header's median text height, up to double. */
  height: 1.5,
  /** For each unit of OCR confidence: logos are read with low confidence. */
  confidence: 10,
  businessWord: 1.5,
  /** The name recurs on the receipt, as in a web address or a farewell. */
  repetition: 1.5,
  aboveAddress: 1,
  belowAddress: -2,
};

/** Finds the merchant's name among the rows above `firstItemIndex`. */
export function findMerchant(
  rows: ReceiptRow[],
  firstItemIndex: number,
): string | null {
  const headerRows = rows.slice(
    0,
    Math.min(firstItemIndex, MAX_HEADER_ROW_COUNT),
  );
  const heights = rows
    .map(row => getHeight(getMainBox(row)))
    .sort((first, second) => first - second);
  const medianHeight = Math.max(heights[Math.floor(heights.length / 2)], 1);
  const foldedTexts = rows.map(row => foldText(row.text));
  const namedRows = headerRows.map(row => ({ row, name: extractName(row) }));
  const addressIndex =
    namedRows.find(
      ({ name }) => CONTACT_DETAIL.test(name) && !NOT_A_NAME.test(name),
    )?.row.index ?? Infinity;

  const candidates = namedRows
    .filter(
      ({ row, name }) =>
        hasKind(row, 'name') &&
        countLetters(name) >= 3 &&
        !NOT_A_NAME.test(name) &&
        !CONTACT_DETAIL.test(name),
    )
    .map(({ row, name }, position) => {
      const box = getMainBox(row);
      const foldedName = foldText(name);
      const isRepeated = foldedTexts.some(
        (text, index) => index !== row.index && text.includes(foldedName),
      );
      const score =
        SCORES.position * position +
        SCORES.height * Math.min(getHeight(box) / medianHeight, 2) +
        SCORES.confidence * box.confidence +
        SCORES.businessWord * Number(BUSINESS_WORD.test(row.text)) +
        SCORES.repetition * Number(isRepeated) +
        SCORES.aboveAddress * Number(row.index === addressIndex - 1) +
        SCORES.belowAddress * Number(row.index > addressIndex);
      return { name, score };
    });
  return (
    candidates.sort((first, second) => second.score - first.score)[0]?.name ??
    null
  );
}

function extractName(row: ReceiptRow): string {
  const cell =
    row.text.split('\t').find(text => countLetters(text) >= 3) ?? row.text;
  const name = NAME_AFFIXES.reduce(
    (text, affix) => text.replace(affix, '').trim(),
    cell.replace(GREETING, ''),
  );
  return cleanName(name, MAX_MERCHANT_LENGTH);
}
