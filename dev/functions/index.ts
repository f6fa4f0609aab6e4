/** The emulator's entry point: the real callables and OCR, with stand-ins for Apple and Google. */
import path from 'node:path';
import { initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import { createCallables } from '../../functions/src/createCallables';
import { createLazyReceiptReader } from '../../functions/src/scan/lazyReceiptReader';
import { testPurchaseVerifier } from './testPurchaseVerifier';

// The bundle runs from dev/functions/lib.
const MODEL_DIRECTORY = path.join(__dirname, '../../../functions/models');

export const {
  scanReceipt,
  uploadPhoto,
  downloadPhoto,
  deletePhoto,
  verifyPurchase,
  deleteAccount,
} = createCallables({
  firestore: getFirestore(initializeApp()),
  getTime: Date.now,
  readReceipt: createLazyReceiptReader(MODEL_DIRECTORY),
  loadPurchaseVerifier: async () => testPurchaseVerifier,
  revokeAppleToken: async () =>
    logger.info('A test login has no Apple token to revoke'),
});
