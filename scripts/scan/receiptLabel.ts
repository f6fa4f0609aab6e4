import * as v from 'valibot';

const amountSchema = v.pipe(v.number(), v.integer());

/**
 * The expected result for one image, with amounts in minor units. Null means not
 * printed or not legible. The label of an image without items may omit every field.
 */
export const receiptLabelSchema = v.object({
  merchant: v.nullish(v.string(), null),
  date: v.nullish(v.string(), null),
  currency: v.nullish(v.string(), 'THB'),
  items: v.optional(
    v.array(v.object({ name: v.string(), lineTotal: amountSchema })),
    [],
  ),
  tax: v.optional(amountSchema, 0),
  serviceCharge: v.optional(amountSchema, 0),
  discount: v.optional(amountSchema, 0),
  roundingAdjustment: v.optional(amountSchema, 0),
  total: v.nullish(amountSchema, null),
  tags: v.optional(v.array(v.string())),
});

export type ReceiptLabel = v.InferOutput<typeof receiptLabelSchema>;
