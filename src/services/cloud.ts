import type { Entitlement, PurchaseProof } from '../domain/entitlement';
import type { Collection, RecordEntry } from '../domain/records/collections';
import type { ScanRequest, ScanResponse } from '../domain/scan';
import type { ScanUsage } from '../domain/scanQuota';

export interface PullPage {
  /** The page's valid documents, with `syncState` set to `synced`. */
  entries: RecordEntry[];
  /** An opaque position after the page's last document; unchanged for an empty page. */
  cursor: string | null;
  hasNextPage: boolean;
}

export interface Feedback {
  id: string;
  userId: string;
  text: string;
  /** The key of a screenshot that `uploadPhoto` has stored. */
  photoKey: string | null;
}

/** The documents that the app reads and writes in Firestore. */
export interface CloudDatabase {
  /** Writes all of `entries` or none. Rejects with `denied` if one is stale or invalid. */
  pushRecords(entries: RecordEntry[]): Promise<void>;
  /** Reads the next page of documents that the server received after `cursor`. */
  pullRecords(
    ownerId: string,
    collection: Collection,
    cursor: string | null,
  ): Promise<PullPage>;
  getRecord(
    ownerId: string,
    collection: Collection,
    id: string,
  ): Promise<RecordEntry | null>;
  /** Counts tombstones too. */
  countRecords(
    ownerId: string,
    collection: 'bills' | 'expenses',
  ): Promise<number>;
  /** Returns the time of the account's deletion marker, or null if it has none. */
  getDeletionTime(ownerId: string): Promise<number | null>;
  getEntitlement(ownerId: string): Promise<Entitlement | null>;
  getScanUsage(ownerId: string): Promise<ScanUsage | null>;
  createFeedback(feedback: Feedback): Promise<void>;
}

interface PhotoReference {
  /** The account that queued the request. The server rejects any other caller. */
  ownerId: string;
  key: string;
}

/** The callable Cloud Functions. */
export interface CloudFunctions {
  scanReceipt(request: ScanRequest): Promise<ScanResponse>;
  uploadPhoto(request: PhotoReference & { imageBase64: string }): Promise<void>;
  /** Returns the JPEG in base64. Rejects with `notFound` if it is not stored. */
  downloadPhoto(request: PhotoReference): Promise<string>;
  deletePhoto(request: PhotoReference): Promise<void>;
  /** With a null `proof`, verifies again the purchase that is bound to the account. */
  verifyPurchase(proof: PurchaseProof | null): Promise<Entitlement>;
  deleteAccount(request: {
    appleAuthorizationCode: string | null;
  }): Promise<void>;
}
