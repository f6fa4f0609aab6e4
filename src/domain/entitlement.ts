import * as v from 'valibot';
import { createTextSchema, timestampSchema } from './records/fields';

const MAX_PURCHASE_TOKEN_LENGTH = 20_000;

const planIdSchema = v.picklist(['monthly', 'annual']);

/** The account's Premium status. Only the server writes it. */
export const entitlementSchema = v.object({
  active: v.boolean(),
  plan: v.nullable(planIdSchema),
  expiresAt: v.nullable(timestampSchema),
});

/** A store's evidence of a purchase, which the server verifies with that store. */
export const purchaseProofSchema = v.object({
  store: v.picklist(['appStore', 'playStore']),
  /** A signed StoreKit transaction, or a Google Play purchase token. */
  token: createTextSchema(1, MAX_PURCHASE_TOKEN_LENGTH),
});

export type Entitlement = v.InferOutput<typeof entitlementSchema>;
export type PlanId = v.InferOutput<typeof planIdSchema>;
export type PurchaseProof = v.InferOutput<typeof purchaseProofSchema>;

export function isEntitlementActive(
  entitlement: Entitlement | null,
  now: number,
): boolean {
  return (
    entitlement !== null &&
    entitlement.active &&
    (entitlement.expiresAt ?? 0) > now
  );
}
