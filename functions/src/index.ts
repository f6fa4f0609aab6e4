/** The deployed entry point: the callables with their real dependencies. */
import path from 'node:path';
import { initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';
import { loadConfig } from '../../src/config';
import { APPLE_ID_ORIGIN, revokeAppleToken } from './account/appleTokenRevoker';
import { createCallables } from './createCallables';
import type { Dependencies } from './Dependencies';
import { createLazyReceiptReader } from './scan/lazyReceiptReader';
import { readAppleSignInKey, SECRETS_BY_CALLABLE } from './secrets';

// `firebase deploy` loads this module, so an incomplete configuration stops the deployment.
const config = loadConfig();

const dependencies: Dependencies = {
  firestore: getFirestore(initializeApp()),
  getTime: Date.now,
  // The bundle runs from functions/lib.
  readReceipt: createLazyReceiptReader(path.join(__dirname, '../models')),

  async loadPurchaseVerifier(store) {
    // Imported here so that the other functions start without the stores' libraries.
    const { createStoreVerifier } =
      await import('./billing/createStoreVerifier');
    return createStoreVerifier(store, config);
  },

  revokeAppleToken: authorizationCode =>
    revokeAppleToken(
      {
        origin: APPLE_ID_ORIGIN,
        key: readAppleSignInKey(),
        bundleId: config.applicationId,
        servicesId: config.apple.servicesId,
        redirectUrl: config.apple.redirectUrl,
      },
      authorizationCode,
    ),
};

export const {
  scanReceipt,
  uploadPhoto,
  downloadPhoto,
  deletePhoto,
  verifyPurchase,
  deleteAccount,
} = createCallables(dependencies, SECRETS_BY_CALLABLE);
