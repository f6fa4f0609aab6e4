import type { ScannedReceipt } from '../../../../src/domain/scan';
import type { OcrPage } from '../ocrPage';
import { detectCurrency } from './header/detectCurrency';
import { findDate } from './header/findDate';
import { findMerchant } from './header/findMerchant';
import { buildItems } from './items/buildItems';
import { chooseReading } from './reading/chooseReading';
import { summarizeReading } from './reading/summarizeReading';
import { readLines } from './rows/lines';
import { detectAmountFormat } from './rows/numerals';
import { readRows } from './rows/receiptRows';

export interface ParseOptions {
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
  const lines = readLines(page);
  const currency = detectCurrency(lines, options.defaultCurrency);
  const format = detectAmountFormat(lines, currency);
  const rows = readRows(lines, format);
  const reading = chooseReading(rows, format);
  const firstItem = reading.entries.find(entry => entry.role === 'item');
  return {
    merchant: findMerchant(rows, firstItem?.row.index ?? rows.length),
    date: findDate(lines, currency, options.localDate),
    currency,
    items: buildItems(reading, rows, format, page),
    ...summarizeReading(reading.entries, rows, currency),
    photoRotation: page.rotation,
  };
}
