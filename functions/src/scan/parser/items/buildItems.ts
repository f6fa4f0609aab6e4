import { MAX_AMOUNT, MAX_ITEM_COUNT } from '../../../../../src/domain/limits';
import { computeUnitPrice } from '../../../../../src/domain/quantity';
import type { BoundingBox } from '../../../../../src/domain/records/bill';
import type { ScannedItem } from '../../../../../src/domain/scan';
import type { OcrPage } from '../../ocrPage';
import type { Layout } from '../reading/chooseLayout';
import type { ReceiptRow } from '../rows/receiptRow';

import { findDoubtfulItems } from './findDoubtfulItems';
import { groupItemRows } from './groupItemRows';
import { cleanItemNames } from './itemName';
import { findQuantity } from './quantity';

export function buildItems(
  { reading, rows, format }: Layout,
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
  const names = cleanItemNames(items.map(item => item.remainder));
  return items
    .slice(0, MAX_ITEM_COUNT)
    .map((item, index) => ({
      name: names[index],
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
