import { v5 as deriveUuid } from 'uuid';

/** The stores keep a token with each purchase, so this must never change. */
const TOKEN_NAMESPACE = 'b79c974f-4f75-4c6a-9701-b37b431894f9';

/** Identifies an account to the stores without revealing its uid. StoreKit requires a UUID. */
export function getAccountToken(uid: string): string {
  return deriveUuid(uid, TOKEN_NAMESPACE);
}
