import { distance } from 'fastest-levenshtein';
import { getHeight, getMainBox } from '../rows/lines';
import type { ReceiptRow } from '../rows/receiptRow';
import { foldText } from '../text';
import { hasNameMarker, LEGAL_NAME } from './headerText';

export interface Candidate {
  row: ReceiptRow;
  name: string;
  /** True when the name recurs on the receipt, as in a web address or a farewell. */
  isRepeated: boolean;
}

/** What a candidate is compared with. */
export interface PageContext {
  rows: ReceiptRow[];
  addressRows: ReceiptRow[];
  medianHeight: number;
}

/** Plain print is read with at least this confidence; logos and stains are read with less. */
const PLAIN_TEXT_CONFIDENCE = 0.97;

const SCORES = {
  /** For each candidate above this one. */
  position: -1.25,
  /** For each multiple of the page's median text height, up to double. */
  height: 1.5,
  /** For each unit of OCR confidence below that of plain print. */
  illegibility: -10,
  /** A business word or a greeting marks the line as a name. */
  nameMarker: 1,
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

/** Scores how likely a candidate is the merchant. `position` counts the candidates above it. */
export function scoreCandidate(
  { row, name, isRepeated }: Candidate,
  position: number,
  { rows, addressRows, medianHeight }: PageContext,
): number {
  const box = getMainBox(row);
  const foldedName = foldText(name);
  const addressIndex = addressRows.at(0)?.index ?? Infinity;
  const illegibility = Math.max(PLAIN_TEXT_CONFIDENCE - box.confidence, 0);
  return (
    SCORES.position * position +
    SCORES.height * Math.min(getHeight(box) / medianHeight, 2) +
    SCORES.illegibility * illegibility +
    SCORES.nameMarker * Number(hasNameMarker(row.text)) +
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
