import {
  MAX_AMOUNT,
  MAX_ITEM_COUNT,
  MAX_ITEM_NAME_LENGTH,
} from '../../../../../src/domain/limits';
import { computeUnitPrice } from '../../../../../src/domain/quantity';
import type { BoundingBox } from '../../../../../src/domain/records/bill';
import type { ScannedItem } from '../../../../../src/domain/scan';
import type { OcrPage } from '../../ocrPage';
import type { Reading } from '../reading/chooseReading';
import type { AmountFormat } from '../rows/numerals';
import type { ReceiptRow } from '../rows/receiptRows';
import { cleanName, countLetters } from '../text';
import { findDoubtfulItems } from './findDoubtfulItems';
import { groupItemRows } from './groupItemRows';
import { findQuantity } from './quantity';

/** A barcode anywhere, or a menu code such as `(T02)` before the name. */
const PRODUCT_CODE = /\d{6,}|^\s*\([A-Z]{1,2}\d{1,3}\)/g;

export function buildItems(
  reading: Reading,
  rows: ReceiptRow[],
  format: AmountFormat,
  page: OcrPage,
): ScannedItem[] {
  const items = groupItemRows(reading.entries, rows, format).map(group => {
    const text = group.rows
      .map(row => (row === group.entry.row ? row.description : row.text))
      .join('\n');
    return { ...group, ...findQuantity(text, group.entry.amount, format) };
  });
  const doubtfulItems = findDoubtfulItems(
    reading,
    new Set(
      items.filter(item => item.unitPrice !== null).map(item => item.entry),
    ),
  );
  return items.slice(0, MAX_ITEM_COUNT).map(item => ({
    name: cleanItemName(item.remainder),
    quantity: item.quantity,
    unitPrice: Math.min(
      item.unitPrice ?? computeUnitPrice(item.entry.amount, item.quantity),
      MAX_AMOUNT,
    ),
    lineTotal: item.entry.amount,
    needsReview: doubtfulItems.has(item.entry),
    boundingBox: getBoundingBox(item.rows, page),
  }));
}

/** Keeps the columns of `text` that hold words. */
function cleanItemName(text: string): string {
  const cells = text.replace(PRODUCT_CODE, '').split(/[\t\n]/);
  return cleanName(
    cells
      .filter(cell => countLetters(cell) > 1 || /\p{Script=Han}/u.test(cell))
      .join(' '),
    MAX_ITEM_NAME_LENGTH,
  );
}

function getBoundingBox(rows: ReceiptRow[], page: OcrPage): BoundingBox {
  const boxes = rows.flatMap(row => row.boxes);
  const toFraction = (pixels: number, size: number): number =>
    Math.min(Math.max(pixels / Math.max(size, 1), 0), 1);
  const x = toFraction(Math.min(...boxes.map(box => box.left)), page.width);
  const y = toFraction(Math.min(...boxes.map(box => box.top)), page.height);
  return {
    x,
    y,
    width: toFraction(Math.max(...boxes.map(box => box.right)), page.width) - x,
    height:
      toFraction(Math.max(...boxes.map(box => box.bottom)), page.height) - y,
  };
}
