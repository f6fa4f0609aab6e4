/** The contract of the `scanReceipt` callable. Amounts are in minor units. */
import * as v from 'valibot';
import {
  MAX_ITEM_COUNT,
  MAX_ITEM_NAME_LENGTH,
  MAX_MERCHANT_LENGTH,
} from './limits';
import {
  boundingBoxSchema,
  photoRotationSchema,
  quantitySchema,
} from './records/bill';
import {
  amountSchema,
  countSchema,
  createTextSchema,
  currencySchema,
  dateSchema,
  idSchema,
  signedAmountSchema,
} from './records/fields';

export const SCAN_TIMEOUT_MS = 30_000;

export const scanRequestSchema = v.object({
  /** A retry of the same image reuses this id and counts as one scan. */
  requestId: idSchema,
  imageBase64: v.string(),
  defaultCurrency: currencySchema,
  localDate: dateSchema,
});

const scannedItemSchema = v.object({
  name: createTextSchema(0, MAX_ITEM_NAME_LENGTH),
  /** At most three decimals. */
  quantity: quantitySchema,
  unitPrice: amountSchema,
  lineTotal: amountSchema,
  /** True when the receipt's arithmetic does not confirm this row. */
  needsReview: v.boolean(),
  boundingBox: boundingBoxSchema,
});

export const scannedReceiptSchema = v.object({
  merchant: v.nullable(createTextSchema(1, MAX_MERCHANT_LENGTH)),
  date: v.nullable(dateSchema),
  currency: currencySchema,
  items: v.pipe(v.array(scannedItemSchema), v.maxLength(MAX_ITEM_COUNT)),
  tax: amountSchema,
  includedTax: amountSchema,
  serviceCharge: amountSchema,
  discount: amountSchema,
  roundingAdjustment: signedAmountSchema,
  /** The printed total, never a computed one. */
  total: v.nullable(amountSchema),
  photoRotation: photoRotationSchema,
});

export const scanResponseSchema = v.object({
  ...scannedReceiptSchema.entries,
  /** Free scans left this month, or null with an active entitlement. */
  remainingScanCount: v.nullable(countSchema),
});

export type ScanRequest = v.InferOutput<typeof scanRequestSchema>;
export type ScannedItem = v.InferOutput<typeof scannedItemSchema>;
export type ScannedReceipt = v.InferOutput<typeof scannedReceiptSchema>;
export type ScanResponse = v.InferOutput<typeof scanResponseSchema>;
