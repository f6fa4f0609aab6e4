/** Lets tests write a receipt as monospaced text. Two or more spaces separate boxes. */
import * as v from 'valibot';
import {
  type ScannedReceipt,
  scannedReceiptSchema,
} from '../../../../../src/domain/scan';
import type { OcrPage } from '../../ocrPage';
import { parseReceipt } from '../parseReceipt';

const CHARACTER_WIDTH = 10;
const TEXT_HEIGHT = 20;
const LINE_HEIGHT = 25;
const LOCAL_DATE = '2027-01-08';

export function createPage(text: string): OcrPage {
  const lines = text.replace(/^\n|\s+$/g, '').split('\n');
  const getWidth = (part: string): number =>
    part.replace(/\p{M}/gu, '').length * CHARACTER_WIDTH;
  return {
    width: Math.max(...lines.map(getWidth)),
    height: lines.length * LINE_HEIGHT,
    rotation: 0,
    rows: lines.map((line, index) => ({
      boxes: [...line.matchAll(/\S+(?: \S+)*/g)].map(match => ({
        text: match[0],
        confidence: 0.99,
        left: getWidth(line.slice(0, match.index)),
        right: getWidth(line.slice(0, match.index + match[0].length)),
        top: index * LINE_HEIGHT,
        bottom: index * LINE_HEIGHT + TEXT_HEIGHT,
      })),
    })),
  };
}

/** Parses `page` on 8 January 2027, and throws if the result breaks the response schema. */
export function parsePage(
  page: OcrPage,
  defaultCurrency = 'THB',
): ScannedReceipt {
  return v.parse(
    scannedReceiptSchema,
    parseReceipt(page, { defaultCurrency, localDate: LOCAL_DATE }),
  );
}

export function parseText(
  text: string,
  defaultCurrency?: string,
): ScannedReceipt {
  return parsePage(createPage(text), defaultCurrency);
}

/** Returns the line totals, the total, and each other amount that is not zero. */
export function parseAmounts(
  text: string,
  defaultCurrency?: string,
): Record<string, unknown> {
  const {
    items,
    total,
    tax,
    includedTax,
    serviceCharge,
    discount,
    roundingAdjustment,
  } = parseText(text, defaultCurrency);
  const charges = Object.entries({
    tax,
    includedTax,
    serviceCharge,
    discount,
    roundingAdjustment,
  });
  return {
    items: items.map(item => item.lineTotal),
    ...Object.fromEntries(charges.filter(([, amount]) => amount !== 0)),
    total,
  };
}
