/**
 * A bill while it is reviewed and split. Numbers are held as the text in their
 * fields, so that nothing typed is lost while a value is incomplete or invalid.
 */
import * as v from 'valibot';
import {
  assignmentSchema,
  billSourceSchema,
  boundingBoxSchema,
  photoRotationSchema,
  splitModeSchema,
} from '../records/bill';
import { currencySchema, dateSchema, idSchema } from '../records/fields';

const draftItemSchema = v.object({
  id: idSchema,
  name: v.string(),
  quantityText: v.string(),
  unitPriceText: v.string(),
  lineTotalText: v.string(),
  assignments: v.array(assignmentSchema),
  needsReview: v.boolean(),
  boundingBox: v.nullable(boundingBoxSchema),
});

const draftChargeSchema = v.object({
  unit: v.picklist(['amount', 'percent']),
  text: v.string(),
});

export const billDraftSchema = v.object({
  /** Also the id of the saved bill. */
  id: idSchema,
  status: v.literal('draft'),
  source: billSourceSchema,
  photoKey: v.nullable(idSchema),
  photoRotation: photoRotationSchema,
  merchant: v.string(),
  date: dateSchema,
  currency: currencySchema,
  items: v.array(draftItemSchema),
  discount: draftChargeSchema,
  serviceCharge: draftChargeSchema,
  tax: draftChargeSchema,
  isTaxIncluded: v.boolean(),
  roundingText: v.string(),
  isRoundingNegative: v.boolean(),
  printedTotalText: v.string(),
  personIds: v.array(idSchema),
  payerPersonId: idSchema,
  splitMode: splitModeSchema,
  categoryId: idSchema,
});

export type BillDraft = v.InferOutput<typeof billDraftSchema>;
export type DraftCharge = v.InferOutput<typeof draftChargeSchema>;
export type DraftItem = v.InferOutput<typeof draftItemSchema>;
export type ChargeName = 'discount' | 'serviceCharge' | 'tax';

export function getItemId(item: DraftItem): string {
  return item.id;
}
