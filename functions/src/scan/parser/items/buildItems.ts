import { MAX_AMOUNT, MAX_ITEM_COUNT } from '../../../../../src/domain/limits';
import { computeUnitPrice } from '../../../../../src/domain/quantity';
import type { BoundingBox } from '../../../../../src/domain/records/bill';
import type { ScannedItem } from '../../../../../src/domain/scan';
import type { OcrPage } from '../../ocrPage';
import type { Layout } from '../reading/chooseLayout';
import type { ReceiptRow } from '../rows/receiptRow';
import { findDoubtfulItems } from './findDoubtfulItems';
import { groupItemRows, type ItemGroup } from './groupItemRows';
import { cleanItemNames } from './itemName';
import { findQuantity } from './quantity';

/** Shorter sequences occur by chance among quantities. */
const MIN_NUMBERED_COUNT = 4;

export function buildItems(layout: Layout, page: OcrPage): ScannedItem[] {
  const { reading, rows, format } = layout;
  const groups = groupItemRows(reading.entries, rows, format);
  const texts = removeLineNumbers(groups.map(getItemText));
  const items = groups.map((group, index) => ({
    ...group,
    ...findQuantity(texts[index], group.entry.amount, format),
  }));
  const doubtfulItems = findDoubtfulItems(
    layout,
    new Set(
      items.filter(item => item.unitPrice !== null).map(item => item.entry),
    ),
  );
  const names = cleanItemNames(items.map(item => item.remainder));
  return items.slice(0, MAX_ITEM_COUNT).map((item, index) => ({
    name: names[index],
    quantity: item.quantity,
    unitPrice: Math.min(
      item.unitPrice ?? computeUnitPrice(item.entry.amount, item.quantity),
      MAX_AMOUNT,
    ),
    lineTotal: item.entry.amount,
    needsReview: doubtfulItems.has(item.entry) || names[index] === '',
    boundingBox: getBoundingBox(item.rows, page),
  }));
}

/** Returns the item's rows without its line total, separated by line feeds. */
function getItemText({ entry, rows }: ItemGroup): string {
  return rows
    .map(row => (row === entry.row ? row.description : row.text))
    .join('\n');
}

/** Removes `1.`, `2.`, `3.` from a numbered list, where they would pass for quantities. */
function removeLineNumbers(texts: string[]): string[] {
  const numberedCount = texts.filter(
    (text, index) => parseInt(text, 10) === index + 1,
  ).length;
  const isNumbered =
    numberedCount >= MIN_NUMBERED_COUNT && numberedCount > texts.length / 2;
  return isNumbered
    ? texts.map(text => text.replace(/^\d{1,3}[.,)]?\s*/, ''))
    : texts;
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
