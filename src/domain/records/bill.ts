import * as v from 'valibot';
import {
  MAX_ITEM_COUNT,
  MAX_ITEM_NAME_LENGTH,
  MAX_MERCHANT_LENGTH,
  MAX_PERSON_COUNT,
  MAX_QUANTITY,
  MAX_WEIGHT,
} from '../limits';
import {
  amountSchema,
  createIntegerSchema,
  createTextSchema,
  currencySchema,
  dateSchema,
  idSchema,
  recordEntries,
  signedAmountSchema,
  timestampSchema,
} from './fields';

/** 100% in basis points, the unit of every stored rate. */
export const FULL_RATE = 10_000;

/** The clockwise rotation, in degrees, that makes the text in a photo upright. */
export const photoRotationSchema = v.picklist([0, 90, 180, 270]);

/** A rectangle in the photo after its rotation, as fractions of its width and height. */
export const boundingBoxSchema = v.object({
  x: v.number(),
  y: v.number(),
  width: v.number(),
  height: v.number(),
});

export const quantitySchema = v.pipe(
  v.number(),
  v.gtValue(0),
  v.maxValue(MAX_QUANTITY),
);
export const splitModeSchema = v.picklist(['item', 'equal']);
export const billSourceSchema = v.picklist(['scan', 'manual']);

export const assignmentSchema = v.object({
  personId: idSchema,
  weight: createIntegerSchema(1, MAX_WEIGHT),
});

const billItemSchema = v.object({
  id: idSchema,
  name: createTextSchema(0, MAX_ITEM_NAME_LENGTH),
  quantity: quantitySchema,
  unitPrice: amountSchema,
  lineTotal: amountSchema,
  assignments: v.array(assignmentSchema),
  boundingBox: v.nullable(boundingBoxSchema),
});

const shareSchema = v.object({ personId: idSchema, amount: amountSchema });

/** The percentage that the user entered for a charge, or null for a fixed amount. */
const rateSchema = v.nullable(createIntegerSchema(0, FULL_RATE));

export const billSchema = v.object({
  ...recordEntries,
  status: v.literal('saved'),
  createdAt: timestampSchema,
  merchant: createTextSchema(0, MAX_MERCHANT_LENGTH),
  date: dateSchema,
  currency: currencySchema,
  /** In printed order. Empty in a deleted bill, as `shares` is. */
  items: v.pipe(v.array(billItemSchema), v.maxLength(MAX_ITEM_COUNT)),
  subtotal: amountSchema,
  discount: amountSchema,
  discountRate: rateSchema,
  serviceCharge: amountSchema,
  serviceChargeRate: rateSchema,
  /** Tax that is added to the total. */
  tax: amountSchema,
  /** Tax that the prices already contain: displayed, never added. */
  includedTax: amountSchema,
  taxRate: rateSchema,
  roundingAdjustment: signedAmountSchema,
  total: amountSchema,
  printedTotal: v.nullable(amountSchema),
  personIds: v.pipe(v.array(idSchema), v.maxLength(MAX_PERSON_COUNT)),
  payerPersonId: idSchema,
  splitMode: splitModeSchema,
  shares: v.pipe(v.array(shareSchema), v.maxLength(MAX_PERSON_COUNT)),
  categoryId: idSchema,
  source: billSourceSchema,
  photoKey: v.nullable(idSchema),
  photoRotation: photoRotationSchema,
});

export type Assignment = v.InferOutput<typeof assignmentSchema>;
export type Bill = v.InferOutput<typeof billSchema>;
export type BillItem = v.InferOutput<typeof billItemSchema>;
export type BoundingBox = v.InferOutput<typeof boundingBoxSchema>;
export type PhotoRotation = v.InferOutput<typeof photoRotationSchema>;
export type Share = v.InferOutput<typeof shareSchema>;
export type SplitMode = v.InferOutput<typeof splitModeSchema>;
