import { distance } from 'fastest-levenshtein';
import { MAX_MERCHANT_LENGTH } from '../../../../../src/domain/limits';
import { getHeight, getLastBox, getMainBox } from '../rows/lines';
import { hasKind, type ReceiptRow } from '../rows/receiptRow';
import { cleanName, foldText } from '../text';
import {
  completeName,
  extractTradingName,
  isPlausibleName,
  isStreetAddress,
  removeLocality,
} from './merchantName';

interface Candidate {
  row: ReceiptRow;
  name: string;
}

/** What a candidate is compared with. */
interface PageContext {
  rows: ReceiptRow[];
  addressRows: ReceiptRow[];
  medianHeight: number;
}

const MAX_HEADER_ROW_COUNT = 14;
const BUSINESS_WORDS = String.raw`restaurants?|restoran|ristorante|caf[eé]|coffee|grille?|kitchen|bistro|diner|cuisine|pizz(?:a|eria)|burgers?|sushi|bakery|steakhouse|tavern|hotel|market|sdn\.? ?bhd|\b(?:bar|pub|club|deli|store|mart)\b|ร้าน|สาขา`;
const BUSINESS_WORD = new RegExp(BUSINESS_WORDS, 'i');
/** A line that cannot stand alone, and so ends the name above it: `of Windsor`, `Bar & Grill`. */
const NAME_CONTINUATION = new RegExp(
  String.raw`^(?:(?:of|and|&) .*|(?:[\s&]*(?:and|${BUSINESS_WORDS}))+\.?)$`,
  'i',
);

const LEGAL_NAME = /\bco\.?,? ?ltd|limited|บริษัท|จ[ำา]กัด|หจก/i;

/** In median text heights. A logo can stack the words of a name. */
const MIN_LOGO_HEIGHT = 1.5;
const SINGLE_WORD = /^[A-Za-z']+$/;

const SCORES = {
  /** For each candidate above this one. */
  position: -1.25,
  /** For each multiple of the page's median text height, up to double. */
  height: 1.5,
  /** For each unit of OCR confidence: logos and stains are read with low confidence. */
  confidence: 10,
  businessWord: 1,
  /** The name recurs on the receipt, as in a web address or a farewell. */
  repetition: 1.5,
  /** The name spells out a logo of several lines above it. */
  logoTranscript: 5,
  aboveAddress: 0.75,
  belowAddress: -2,
  /** The operating company, which the customer rarely knows. */
  legalName: -1,
  /** Up to four characters that appear only once: often part of a logo. */
  shortName: -1,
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
  const addressRows = findAddressRows(headerRows);
  const heights = rows
    .map(row => getHeight(getMainBox(row)))
    .sort((first, second) => first - second);
  const context = {
    rows,
    addressRows,
    medianHeight: Math.max(heights[Math.floor(heights.length / 2)], 1),
  };
  const best = headerRows
    .filter(
      row =>
        !addressRows.includes(row) &&
        !isInRightMargin(row, rows) &&
        hasKind(row, 'name') &&
        !NAME_CONTINUATION.test(row.text),
    )
    .map(row => ({ row, name: extractTradingName(row.text) }))
    .filter(({ name }) => isPlausibleName(name))
    .map((candidate, position) => ({
      ...candidate,
      score: scoreCandidate(candidate, context) + SCORES.position * position,
    }))
    .sort((first, second) => second.score - first.score)
    .at(0);
  return best ? getFullName(best, context) : null;
}

/** The row below the first street address is usually the town. */
function findAddressRows(headerRows: ReceiptRow[]): ReceiptRow[] {
  const streetIndex = headerRows.find(row => isStreetAddress(row.text))?.index;
  return headerRows.filter(
    row =>
      isStreetAddress(row.text) ||
      (row.index - 1 === streetIndex && !BUSINESS_WORD.test(row.text)),
  );
}

/** A name is centred or starts at the left, so text that starts in the last quarter is something else. */
function isInRightMargin(row: ReceiptRow, rows: ReceiptRow[]): boolean {
  const left = Math.min(...rows.map(({ boxes }) => boxes[0].left));
  const right = Math.max(...rows.map(other => getLastBox(other).right));
  return row.boxes[0].left > right - (right - left) / 4;
}

function scoreCandidate(
  { row, name }: Candidate,
  { rows, addressRows, medianHeight }: PageContext,
): number {
  const box = getMainBox(row);
  const foldedName = foldText(name);
  const addressIndex = addressRows.at(0)?.index ?? Infinity;
  const isTown = addressRows.some(({ text }) => foldText(text) === foldedName);
  const isRepeated =
    !isTown &&
    rows.some(
      other =>
        other !== row &&
        !addressRows.includes(other) &&
        foldText(other.text).includes(foldedName),
    );
  return (
    SCORES.height * Math.min(getHeight(box) / medianHeight, 2) +
    SCORES.confidence * box.confidence +
    SCORES.businessWord * Number(BUSINESS_WORD.test(row.text)) +
    SCORES.repetition * Number(isRepeated) +
    SCORES.logoTranscript *
      Number(spellsOutLogo(foldedName, rows.slice(0, row.index))) +
    SCORES.legalName * Number(LEGAL_NAME.test(row.text)) +
    SCORES.shortName * Number(foldedName.length <= 4 && !isRepeated) +
    SCORES.aboveAddress * Number(row.index === addressIndex - 1) +
    SCORES.belowAddress * Number(row.index > addressIndex)
  );
}

/** True when `foldedName` starts with roughly the text of two consecutive rows above it. */
function spellsOutLogo(foldedName: string, rowsAbove: ReceiptRow[]): boolean {
  const texts = rowsAbove.map(row => foldText(getMainBox(row).text));
  return texts.slice(1).some((text, index) => {
    const logo = texts[index] + text;
    const maxErrorCount = Math.min(text.length, texts[index].length) / 2;
    return distance(logo, foldedName.slice(0, logo.length)) <= maxErrorCount;
  });
}

function getFullName(
  { row, name }: Candidate,
  { rows, addressRows, medianHeight }: PageContext,
): string {
  const rowBelow = rows.at(row.index + 1);
  const isLogoLine = (line: ReceiptRow): boolean =>
    getHeight(getMainBox(line)) >= MIN_LOGO_HEIGHT * medianHeight &&
    SINGLE_WORD.test(line.text) &&
    isPlausibleName(line.text);
  if (
    rowBelow &&
    (NAME_CONTINUATION.test(rowBelow.text) || [row, rowBelow].every(isLogoLine))
  ) {
    return cleanName(`${name} ${rowBelow.text}`, MAX_MERCHANT_LENGTH);
  }
  const address = addressRows
    .map(({ text }) => text)
    .filter(isStreetAddress)
    .join(' ');
  const otherTexts = rows
    .filter(other => other !== row)
    .map(({ text }) => text);
  return (
    cleanName(
      completeName(removeLocality(name, address), otherTexts),
      MAX_MERCHANT_LENGTH,
    ) || name
  );
}
