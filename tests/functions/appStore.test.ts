import { randomUUID, X509Certificate } from 'node:crypto';
import {
  APIError,
  AppStoreServerAPIClient,
  Status,
} from '@apple/app-store-server-library';
import { APPLE_ROOT_CERTIFICATE } from '../../functions/src/billing/appleRootCertificate';
import { createAppStoreVerifier } from '../../functions/src/billing/appStoreVerifier';
import { getAccountToken } from '../../src/domain/accountToken';
import { createBackend, DAY_MS, NOW, readDocument } from './support/backend';
import {
  createCertificateChain,
  createKeyPair,
} from './support/certificateChain';
import { startLoopbackServer } from './support/loopbackServer';

jest.mock('firebase-functions/logger');

const BUNDLE_ID = 'app.salueng';
const ACTIVE_ENTITLEMENT = {
  active: true,
  plan: 'annual',
  expiresAt: NOW + DAY_MS,
};
const INVALID_PROOF_ERROR = { code: 'invalid-argument' };

const { rootCertificate, signPayload } = createCertificateChain();

function getStatusResponse(
  { transaction, status, gracePeriodExpiresDate, isDown },
  url,
) {
  const { environment, originalTransactionId } = transaction;
  if (isDown) {
    return [500, { errorCode: APIError.GENERAL_INTERNAL }];
  }
  if (
    url !== `/${environment}/inApps/v1/subscriptions/${originalTransactionId}`
  ) {
    return [404, { errorCode: APIError.TRANSACTION_ID_NOT_FOUND }];
  }
  const item = {
    originalTransactionId,
    status,
    signedTransactionInfo: signPayload(transaction),
    signedRenewalInfo: signPayload({ environment, gracePeriodExpiresDate }),
  };
  return [200, { data: [{ lastTransactions: [item] }] }];
}

/** Apple's client, with its requests redirected to `baseUrl`. */
function createLoopbackClient(baseUrl, environment) {
  class LoopbackClient extends AppStoreServerAPIClient {
    makeFetchRequest(path, _query, method, body, headers) {
      return fetch(baseUrl + path, { method, body, headers });
    }
  }
  return new LoopbackClient(
    createKeyPair().privateKey,
    'keyId',
    'issuerId',
    BUNDLE_ID,
    environment,
  );
}

/** Sells a subscription. Changing `store` changes what the loopback App Store reports about it. */
async function buySubscription(fields = {}) {
  const store = {
    status: Status.ACTIVE,
    transaction: {
      originalTransactionId: randomUUID(),
      bundleId: BUNDLE_ID,
      environment: 'Production',
      productId: 'premium.annual',
      expiresDate: NOW + DAY_MS,
      ...fields,
    },
  };
  const origin = await startLoopbackServer(({ url }) =>
    getStatusResponse(store, url),
  );
  const verifier = createAppStoreVerifier({
    bundleId: BUNDLE_ID,
    appAppleId: 1234567890,
    productIds: { monthly: 'premium.monthly', annual: 'premium.annual' },
    rootCertificate,
    enableOnlineChecks: false,
    createClient: environment =>
      createLoopbackClient(`${origin}/${environment}`, environment),
  });
  const { uid, callFunction } = createBackend({
    loadPurchaseVerifier: async () => verifier,
  });
  const verifyToken = (token, caller) =>
    callFunction(
      'verifyPurchase',
      { proof: token && { store: 'appStore', token } },
      caller,
    );
  return { uid, store, token: signPayload(store.transaction), verifyToken };
}

test.each(['Production', 'Sandbox'])(
  'stores the entitlement of a valid %s purchase',
  async environment => {
    const { uid, token, verifyToken } = await buySubscription({ environment });

    expect(await verifyToken(token)).toEqual(ACTIVE_ENTITLEMENT);
    expect(await readDocument(`entitlements/${uid}`)).toEqual(
      ACTIVE_ENTITLEMENT,
    );
  },
);

test('grants nothing for an expired subscription', async () => {
  const { store, token, verifyToken } = await buySubscription({
    expiresDate: NOW - 1,
  });
  store.status = Status.EXPIRED;

  expect(await verifyToken(token)).toMatchObject({ active: false });
});

test('stays active until the end of a billing grace period', async () => {
  const { store, token, verifyToken } = await buySubscription({
    expiresDate: NOW - 1,
  });
  store.status = Status.BILLING_GRACE_PERIOD;
  store.gracePeriodExpiresDate = NOW + DAY_MS;

  expect(await verifyToken(token)).toEqual(ACTIVE_ENTITLEMENT);
});

test('picks up a renewal without a new proof', async () => {
  const { store, token, verifyToken } = await buySubscription();
  await verifyToken(token);
  store.transaction.expiresDate = NOW + 366 * DAY_MS;

  expect(await verifyToken(null)).toMatchObject({
    active: true,
    expiresAt: NOW + 366 * DAY_MS,
  });
});

test('a transaction that was signed before a refund does not undo it', async () => {
  const { store, token, verifyToken } = await buySubscription();
  await verifyToken(token);
  store.status = Status.REVOKED;
  store.transaction.revocationDate = NOW;

  expect(await verifyToken(null)).toMatchObject({ active: false });
  expect(await verifyToken(token)).toMatchObject({ active: false });
});

test.each([
  { productId: 'another.product' },
  { bundleId: 'another.app' },
  { environment: 'Xcode' },
  { environment: 'LocalTesting' },
])('refuses a transaction with %j', async fields => {
  const { token, verifyToken } = await buySubscription(fields);

  await expect(verifyToken(token)).rejects.toMatchObject(INVALID_PROOF_ERROR);
});

test.each([
  [
    'signed under another root',
    transaction => createCertificateChain().signPayload(transaction),
  ],
  [
    'with the signature of another payload',
    transaction =>
      signPayload(transaction).replace(/[^.]+$/, signPayload({}).split('.')[2]),
  ],
  [
    'that the store does not know',
    transaction => signPayload({ ...transaction, originalTransactionId: '1' }),
  ],
  ['that is not a JWS', () => 'text'],
])('refuses a token %s', async (_title, createToken) => {
  const { store, verifyToken } = await buySubscription();

  await expect(
    verifyToken(createToken(store.transaction)),
  ).rejects.toMatchObject(INVALID_PROOF_ERROR);
});

test("refuses another user's purchase", async () => {
  const { token, verifyToken } = await buySubscription();
  await verifyToken(token, { uid: randomUUID() });

  await expect(verifyToken(token)).rejects.toMatchObject({
    details: { reason: 'purchaseConflict' },
  });
});

describe('a lapsed subscription that another account buys again', () => {
  async function resubscribeAsOtherAccount() {
    const { store, token, verifyToken } = await buySubscription({
      expiresDate: NOW - 1,
    });
    await verifyToken(token);
    const buyer = { uid: randomUUID() };
    store.transaction.expiresDate = NOW + DAY_MS;
    store.transaction.appAccountToken = getAccountToken(buyer.uid);
    return { buyer, token, verifyToken };
  }

  test('goes to the new buyer', async () => {
    const { buyer, token, verifyToken } = await resubscribeAsOtherAccount();

    expect(await verifyToken(token, buyer)).toEqual(ACTIVE_ENTITLEMENT);
  });

  test('grants the earlier account nothing', async () => {
    const { verifyToken } = await resubscribeAsOtherAccount();

    expect(await verifyToken(null)).toMatchObject({ active: false });
  });
});

test('leaves the entitlement unchanged during an outage', async () => {
  const { uid, store, token, verifyToken } = await buySubscription();
  await verifyToken(token);
  store.isDown = true;

  await expect(verifyToken(null)).rejects.toMatchObject({
    code: 'unavailable',
  });
  expect(await readDocument(`entitlements/${uid}`)).toEqual(ACTIVE_ENTITLEMENT);
});

test('the deployed root certificate is Apple Root CA - G3', () => {
  expect(new X509Certificate(APPLE_ROOT_CERTIFICATE).fingerprint256).toBe(
    '63:34:3A:BF:B8:9A:6A:03:EB:B5:7E:9B:3F:5F:A7:BE:7C:4F:5C:75:6F:30:17:B3:A8:C4:88:C3:65:3E:91:79',
  );
});
