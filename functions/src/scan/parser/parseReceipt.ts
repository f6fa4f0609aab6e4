import type { ScannedReceipt } from '../../../../src/domain/scan';
import type { OcrPage } from '../ocrPage';
import { detectCurrency } from './header/detectCurrency';
import { findDate } from './header/findDate';
import { findMerchant } from './header/findMerchant';
import { buildItems } from './items/buildItems';
import { isNameless } from './items/itemName';
import { chooseLayout } from './reading/chooseLayout';
import type { Entry } from './reading/ledger';
import { summarizeReading } from './reading/summarizeReading';
import { readLines } from './rows/lines';
import { getPriceCertainty, hasKind } from './rows/receiptRow';
import { splitLabelledAmounts } from './rows/splitLabelledAmounts';

interface ParseOptions {
  /** Applies when the receipt gives no evidence of another currency. */
  defaultCurrency: string;
  /** Today on the user's phone, as `YYYY-MM-DD`. */
  localDate: string;
}

/** Turns recognised text into a receipt. Text that is not a receipt gives no items. */
export function parseReceipt(
  page: OcrPage,
  options: ParseOptions,
): ScannedReceipt {
  const lines = readLines(page).flatMap(splitLabelledAmounts);
  const currency = detectCurrency(lines, options.defaultCurrency);
  const date = findDate(lines, currency, options.localDate);
  const layout = chooseLayout(lines, currency);
  const { rows } = layout;
  const { entries } = layout.reading;
  return {
    merchant: findMerchant(rows, findFirstItemIndex(entries) ?? rows.length),
    date,
    currency,
    items: isReceipt(entries, date) ? buildItems(layout, page) : [],
    ...summarizeReading(layout),
    photoRotation: page.rotation,
  };
}

/** Returns the index of the first item's first row. A price without a name has it on the row above. */
function findFirstItemIndex(entries: Entry[]): number | null {
  const row = entries.find(({ role }) => role === 'item')?.row;
  if (!row) {
    return null;
  }
  return isNameless(row) ? Math.max(row.index - 1, 0) : row.index;
}

/** A menu or a label also has names and numbers, but neither a summary nor a date. */
function isReceipt(entries: Entry[], date: string | null): boolean {
  const clearItems = entries.filter(
    ({ role, row }) => role === 'item' && getPriceCertainty(row) === 1,
  );
  const hasSummary = entries.some(
    ({ role, row }) =>
      role === 'subtotal' ||
      role === 'total' ||
      (hasKind(row, 'tax', 'payment', 'change') && !hasKind(row, 'name')),
  );
  return hasSummary || (date !== null && clearItems.length > 1);
}
