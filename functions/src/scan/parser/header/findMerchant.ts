import { MAX_MERCHANT_LENGTH } from '../../../../../src/domain/limits';
import { getHeight, getLastBox, getMainBox } from '../rows/lines';
import { hasKind, type ReceiptRow } from '../rows/receiptRow';
import { cleanName, foldText } from '../text';
import {
  hasNameMarker,
  isPlausibleName,
  isStreetAddress,
  LEGAL_NAME,
  NAME_CONTINUATION,
} from './headerText';
import { completeName, correctName, listBrands } from './mentions';
import {
  extractTradingName,
  removeLocality,
  trimToBrand,
} from './merchantName';
import {
  type Candidate,
  type PageContext,
  scoreCandidate,
} from './scoreCandidate';

const MAX_HEADER_ROW_COUNT = 18;
/** In median text heights. A logo can stack the words of a name. */
const MIN_LOGO_HEIGHT = 1.5;
const SINGLE_WORD = /^[A-Za-z'-]+$/;
/** Below this confidence a name probably has a wrong letter. */
const MIN_SPELLING_CONFIDENCE = 0.9;

/** Finds the merchant's name in the rows above `firstItemIndex`, or else in a farewell or a web address. */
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
  const context = {
    rows,
    addressRows: findAddressRows(headerRows),
    medianHeight: Math.max(heights[Math.floor(heights.length / 2)], 1),
  };
  const brands = listBrands(rows.map(({ text }) => text));
  const nameRows = headerRows.filter(row => mayHoldName(row, context));
  const best = nameRows
    .map((row, position) => {
      const otherNames = nameRows
        .filter(
          other => other.index > row.index && !LEGAL_NAME.test(other.text),
        )
        .map(({ text }) => text);
      const candidate = createCandidate(
        row,
        [...brands, ...otherNames],
        context,
      );
      return {
        ...candidate,
        score: scoreCandidate(candidate, position, context),
      };
    })
    .sort((first, second) => second.score - first.score)
    .at(0);
  const name = best ? getFullName(best, context) : (brands.at(0) ?? '');
  return cleanName(name, MAX_MERCHANT_LENGTH) || null;
}

/** The row below the first street address is usually the town. */
function findAddressRows(headerRows: ReceiptRow[]): ReceiptRow[] {
  const streetIndex = headerRows.find(row => isStreetAddress(row.text))?.index;
  return headerRows.filter(
    row =>
      isStreetAddress(row.text) ||
      (row.index - 1 === streetIndex && !hasNameMarker(row.text)),
  );
}

function mayHoldName(
  row: ReceiptRow,
  { rows, addressRows }: PageContext,
): boolean {
  // A name at the very top may consist of label words, as `The Food Stop` does.
  const isTitle =
    row.index === 0 &&
    !/\d\d|[:\t]/.test(row.text) &&
    hasKind(row, 'note', 'breakdown', 'blank');
  return (
    !addressRows.includes(row) &&
    !isInRightMargin(row, rows) &&
    (hasKind(row, 'name') || hasNameMarker(row.text) || isTitle) &&
    !NAME_CONTINUATION.test(row.text) &&
    isPlausibleName(extractTradingName(row.text))
  );
}

/** A name is centred or starts at the left, so text that starts in the last quarter is something else. */
function isInRightMargin(row: ReceiptRow, rows: ReceiptRow[]): boolean {
  const left = Math.min(...rows.map(({ boxes }) => boxes[0].left));
  const right = Math.max(...rows.map(other => getLastBox(other).right));
  return row.boxes[0].left > right - (right - left) / 4;
}

function createCandidate(
  row: ReceiptRow,
  brands: string[],
  { rows, addressRows }: PageContext,
): Candidate {
  const otherTexts = rows
    .filter(other => other !== row)
    .map(({ text }) => text);
  const name = correctName(
    completeName(trimToBrand(extractTradingName(row.text), brands), brands),
    otherTexts,
    getMainBox(row).confidence < MIN_SPELLING_CONFIDENCE,
  );
  const foldedName = foldText(name);
  const isTown = addressRows.some(({ text }) => foldText(text) === foldedName);
  const isMentioned = rows.some(
    other =>
      other !== row &&
      !addressRows.includes(other) &&
      foldText(other.text).includes(foldedName),
  );
  return { row, name, isRepeated: isMentioned && !isTown };
}

/** Adds the line that continues the name, or removes a branch that the address repeats. */
function getFullName(
  { row, name }: Candidate,
  { rows, addressRows, medianHeight }: PageContext,
): string {
  const rowBelow = rows.at(row.index + 1);
  const isLogoLine = (line: ReceiptRow): boolean =>
    getHeight(getMainBox(line)) >= MIN_LOGO_HEIGHT * medianHeight &&
    SINGLE_WORD.test(line.text) &&
    isPlausibleName(line.text);
  const isTrimmed = name.length < extractTradingName(row.text).length;
  if (
    rowBelow &&
    !isTrimmed &&
    (NAME_CONTINUATION.test(rowBelow.text) || [row, rowBelow].every(isLogoLine))
  ) {
    return `${name} ${rowBelow.text}`;
  }
  const streets = addressRows.map(({ text }) => text).filter(isStreetAddress);
  return removeLocality(name, streets.join(' '));
}
