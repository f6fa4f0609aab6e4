import { MAX_ITEM_NAME_LENGTH } from '../../../../../src/domain/limits';
import { QUANTITY_UNIT } from '../amounts/numerals';
import { getHeight, getMainBox } from '../rows/lines';
import { hasKind, type ReceiptRow } from '../rows/receiptRow';
import { cleanName, countLetters } from '../text';

/** A column that holds only a stock code, such as `GTG02`. */
const CODE_CELL = /^[A-Z]{1,4}[- ]?\d[\d.]+[A-Z]{0,3}$/;
const UNIT_OR_SIGN = new RegExp(
  String.raw`(?<!\p{L})(?:${QUANTITY_UNIT}|(?:x|rp|rm)(?![a-z]))`,
  'giu',
);
/** A barcode, a leading code such as `SR` or `(T02)`, or the `x` of an unread quantity. */
const NON_NAME_TEXT =
  /[+A-Z]?\d{6,}-?|^\s*(?:[SZ]RL? |\([A-Z]{1,3}\d{1,3}\)|[xX×] )/g;
/** A menu or tax code before the name: `B1`, `A12.`, `130`, `#` or a single letter. */
const LEADING_CODE =
  /^(?:[A-Z]{1,3}\d{1,3}[. ]|\d{2,5}(?= |\p{L}{3})|\p{L}?#|\p{L} )\s*(?=.*\p{L}{2})/u;
/** Modifiers start with a bullet, a count or an instruction; wrapped names do not. */
const MODIFIER_START =
  /^(?:[-*+>:#•.]|\d+\s?\p{L}{3}|(?:no|add|extra|less)\b|ไม่|เพิ่ม|หวาน)/iu;
/** In text heights. A modifier is indented by at least a character. */
const MAX_WRAP_INDENT = 0.4;

/** Returns the columns of `text` that hold words, joined by spaces. */
function extractWords(text: string): string {
  return text
    .replace(NON_NAME_TEXT, '')
    .split(/[\t\n]/)
    .map(cell => cell.trim())
    .filter(hasWord)
    .join(' ');
}

function hasWord(cell: string): boolean {
  return (
    countLetters(cell.replace(UNIT_OR_SIGN, '')) > 1 && !CODE_CELL.test(cell)
  );
}

/** Cleans a receipt's item names. A leading code is removed only where most items have one. */
export function cleanItemNames(texts: string[]): string[] {
  const names = texts.map(text =>
    cleanName(
      extractWords(text) || (countLetters(text) > 0 ? text : ''),
      MAX_ITEM_NAME_LENGTH,
    ),
  );
  const codeCount = names.filter(name => LEADING_CODE.test(name)).length;
  const hasCodeColumn = codeCount > 1 && codeCount >= 0.75 * names.length;
  return hasCodeColumn
    ? names.map(name => name.replace(LEADING_CODE, ''))
    : names;
}

/** True for a row of numbers, units and codes. */
export function isNameless(row: ReceiptRow): boolean {
  return extractWords(row.description) === '';
}

export function isNameRow(row: ReceiptRow): boolean {
  const isColumnHeading = hasKind(row, 'heading') && row.text.includes('\t');
  return (
    hasKind(row, 'name', 'breakdown') && !isNameless(row) && !isColumnHeading
  );
}

/** Returns the printed width of the row's name in characters. Thai marks take no width. */
export function getNameLength(row: ReceiptRow): number {
  return extractWords(row.description).replace(/\p{M}/gu, '').length;
}

/** True when `row` is aligned under the name in `rowAbove`, where its first word did not fit. */
export function isWrappedName(
  rowAbove: ReceiptRow,
  row: ReceiptRow,
  wrapLength: number,
): boolean {
  if (
    !isNameRow(row) ||
    !isNameRow(rowAbove) ||
    MODIFIER_START.test(row.text)
  ) {
    return false;
  }
  const [boxAbove, box] = [rowAbove, row].map(
    line =>
      line.boxes.find(({ text }) => countLetters(text) > 1) ?? getMainBox(line),
  );
  const height = getHeight(boxAbove);
  const hasLowerCase = ({ description }: ReceiptRow): boolean =>
    /[a-z]{2}/.test(description);
  return (
    box.left - boxAbove.left < MAX_WRAP_INDENT * height &&
    box.top - boxAbove.bottom < height / 2 &&
    hasLowerCase(row) === hasLowerCase(rowAbove) &&
    getNameLength(rowAbove) + 1 + row.description.split(' ')[0].length >
      wrapLength
  );
}
