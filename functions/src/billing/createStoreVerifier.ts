import { AppStoreServerAPIClient } from '@apple/app-store-server-library';
import { androidpublisher, auth } from '@googleapis/androidpublisher';
import type { Config } from '../../../src/config';
import { readAppStoreKey, readPlayKey } from '../secrets';
import { APPLE_ROOT_CERTIFICATE } from './appleRootCertificate';
import { createAppStoreVerifier } from './appStoreVerifier';
import { createPlayStoreVerifier } from './playStoreVerifier';
import type { PurchaseVerifier, Store } from './PurchaseVerifier';

const PLAY_SCOPE = 'https://www.googleapis.com/auth/androidpublisher';
const PLAY_TIMEOUT_MS = 8000;

/** Returns a verifier that is connected to the real `store` with the function's secrets. */
export function createStoreVerifier(
  store: Store,
  { applicationId, apple, productIds }: Config,
): PurchaseVerifier {
  if (store === 'playStore') {
    const client = androidpublisher({
      version: 'v3',
      auth: new auth.JWT({ ...readPlayKey(), scopes: PLAY_SCOPE }),
      timeout: PLAY_TIMEOUT_MS,
    });
    return createPlayStoreVerifier({
      client,
      packageName: applicationId,
      productIds,
    });
  }

  const { privateKey, keyId, issuerId } = readAppStoreKey();
  return createAppStoreVerifier({
    bundleId: applicationId,
    appAppleId: apple.appId,
    productIds,
    rootCertificate: APPLE_ROOT_CERTIFICATE,
    enableOnlineChecks: true,
    createClient: environment =>
      new AppStoreServerAPIClient(
        privateKey,
        keyId,
        issuerId,
        applicationId,
        environment,
      ),
  });
}
