import type { OcrPage, TextBox } from '../../ocrPage';
import { normalizeText } from '../text';

/** One printed line with normalised text. */
export interface Line {
  /** From left to right; never empty. */
  boxes: TextBox[];
  /** The boxes' text, with a tab at each gap between columns. */
  text: string;
}

/** These bound the parser's running time. Both are far above any real receipt. */
const MAX_LINE_COUNT = 600;
const MAX_LINE_LENGTH = 160;
/** A box of one or two characters below this confidence is usually a stain or a crease. */
const MIN_SHORT_BOX_CONFIDENCE = 0.6;
/** A gap above this many text heights separates two columns. */
const MIN_COLUMN_GAP = 0.6;
/** In text heights: about one character. */
const MIN_INDENT = 0.45;
/** A box that holds only a price, with any symbol and tax code. */
export const PRICE_BOX = /^\D{0,4}\d[\d.,: ]+\D{0,3}\d?$/;
const TRAILING_AMOUNT = /\d[.,]\d{2,3}[^\d%]{0,4}$/;
/** Fewer amounts than this do not show where the price column is. */
const MIN_COLUMN_SIZE = 3;
/** The top of a screenshot: a clock, then icons and a battery level that would pass for a price. */
const STATUS_BAR = /^\d{1,2}:\d\d(?!.*(?:\d[-/.]\d|\d{4})).{0,24}$/;

export function readLines(page: OcrPage): Line[] {
  const boxRows = page.rows.slice(0, MAX_LINE_COUNT).map(row =>
    row.boxes
      .map(box => ({
        ...box,
        text: normalizeText(box.text.slice(0, MAX_LINE_LENGTH)),
      }))
      .filter(box => !isNoise(box)),
  );
  const rightMargin = findRightMargin(boxRows);
  return boxRows
    .map(boxes =>
      boxes.filter(
        box => box.left < rightMargin || TRAILING_AMOUNT.test(box.text),
      ),
    )
    .filter(boxes => boxes.length > 0)
    .map(createLine)
    .filter(({ text }, index) => index > 0 || !STATUS_BAR.test(text));
}

export function createLine(boxes: TextBox[]): Line {
  const cells = boxes.map((box, index) => {
    if (index === 0) {
      return box.text;
    }
    const gap = box.left - boxes[index - 1].right;
    return (gap > MIN_COLUMN_GAP * getHeight(box) ? '\t' : ' ') + box.text;
  });
  return { boxes, text: cells.join('').slice(0, MAX_LINE_LENGTH) };
}

/** Lists the line's text with each of OCR's runner-up readings of its last number. */
export function listAlternativeTexts({ boxes }: Line): string[] {
  const numberBox = boxes.findLast(box => /\d/.test(box.text));
  return (numberBox?.alternatives ?? []).map(
    text =>
      createLine(
        boxes.map(box =>
          box === numberBox ? { ...box, text: normalizeText(text) } : box,
        ),
      ).text,
  );
}

export function getHeight(box: TextBox): number {
  return box.bottom - box.top;
}

export function isIndented(line: Line, reference: Line): boolean {
  return (
    line.boxes[0].left - reference.boxes[0].left >
    MIN_INDENT * getHeight(getLastBox(line))
  );
}

export function getLastBox(line: Line): TextBox {
  return line.boxes[line.boxes.length - 1];
}

/** Returns the box with the most text, which holds the line's name or label. */
export function getMainBox(line: Line): TextBox {
  return line.boxes.reduce((longest, box) =>
    box.text.length > longest.text.length ? box : longest,
  );
}

function isNoise({ text, confidence }: TextBox): boolean {
  return (
    text === '' ||
    (text.length <= 2 &&
      !/\d/.test(text) &&
      confidence < MIN_SHORT_BOX_CONFIDENCE)
  );
}

/** Text that starts to the right of the price column belongs to another object in the photo. */
function findRightMargin(boxRows: TextBox[][]): number {
  const margins = boxRows
    .flatMap(
      boxes =>
        boxes.findLast(
          ({ text }) => PRICE_BOX.test(text) || TRAILING_AMOUNT.test(text),
        ) ?? [],
    )
    .filter(box => TRAILING_AMOUNT.test(box.text))
    .map(box => box.right + getHeight(box) / 2);
  return margins.length < MIN_COLUMN_SIZE ? Infinity : Math.max(...margins);
}
