/** The token that the billing stand-in issues and the stand-in verifier accepts. */
import * as v from 'valibot';
import {
  entitlementSchema,
  type PurchaseProof,
} from '../src/domain/entitlement';
import { idSchema, timestampSchema } from '../src/domain/records/fields';

const testTokenSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({
    /** Makes the token unique: the server binds a token to one account. */
    purchaseId: idSchema,
    plan: v.unwrap(entitlementSchema.entries.plan),
    expiresAt: timestampSchema,
    accountToken: v.optional(v.string()),
  }),
);

type TestPurchase = v.InferOutput<typeof testTokenSchema>;

export function createTestPurchaseProof(purchase: TestPurchase): PurchaseProof {
  return { store: 'playStore', token: JSON.stringify(purchase) };
}

/** Returns null if `createTestPurchaseProof` did not issue `token`. */
export function parseTestPurchase(token: string): TestPurchase | null {
  const result = v.safeParse(testTokenSchema, token);
  return result.success ? result.output : null;
}
