import type { Firestore } from 'firebase-admin/firestore';
import type { PurchaseVerifier, Store } from './billing/PurchaseVerifier';
import type { ReceiptReader } from './scan/readReceipt';

/** Everything outside the callables' own code. An entry point passes it to `createCallables`. */
export interface Dependencies {
  firestore: Firestore;
  /** Returns milliseconds since the Unix epoch. */
  getTime(): number;
  readReceipt: ReceiptReader;
  loadPurchaseVerifier(store: Store): Promise<PurchaseVerifier>;
  revokeAppleToken(authorizationCode: string): Promise<void>;
}
