import { randomUUID } from 'node:crypto';
import { androidpublisher } from '@googleapis/androidpublisher';
import * as logger from 'firebase-functions/logger';
import { createPlayStoreVerifier } from '../../functions/src/billing/playStoreVerifier';
import { getAccountToken } from '../../src/domain/accountToken';
import {
  buildProof,
  createBackend,
  DAY_MS,
  NOW,
  readDocument,
} from './support/backend';
import { startLoopbackServer } from './support/loopbackServer';

jest.mock('firebase-functions/logger');

const ACTIVE_ENTITLEMENT = {
  active: true,
  plan: 'monthly',
  expiresAt: NOW + DAY_MS,
};
const CONFLICT_ERROR = { details: { reason: 'purchaseConflict' } };
const ACKNOWLEDGED = 'ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED';
const PURCHASES_PATH =
  '/androidpublisher/v3/applications/app.salueng/purchases';

function buildLineItem(expiresAt, productId = 'premium.monthly') {
  return { productId, expiryTime: new Date(expiresAt).toISOString() };
}

function getPlayResponse({ token, purchase, failingMethod }, { method, url }) {
  if (method === failingMethod) {
    return [503, { error: { code: 503, message: 'Unavailable' } }];
  }
  if (url === `${PURCHASES_PATH}/subscriptionsv2/tokens/${token}`) {
    return purchase
      ? [200, purchase]
      : [410, { error: { code: 410, message: 'Gone' } }];
  }
  if (
    url ===
    `${PURCHASES_PATH}/subscriptions/premium.monthly/tokens/${token}:acknowledge`
  ) {
    purchase.acknowledgementState = ACKNOWLEDGED;
    return [200, {}];
  }
  return [400, { error: { code: 400, message: 'Invalid Value' } }];
}

/** Sells a subscription. Changing `store` changes what the loopback Google Play reports about it. */
async function buySubscription(fields = {}) {
  const store = {
    token: randomUUID(),
    purchase: {
      subscriptionState: 'SUBSCRIPTION_STATE_ACTIVE',
      acknowledgementState: 'ACKNOWLEDGEMENT_STATE_PENDING',
      lineItems: [buildLineItem(NOW + DAY_MS)],
      ...fields,
    },
  };
  const rootUrl = await startLoopbackServer(request =>
    getPlayResponse(store, request),
  );
  const verifier = createPlayStoreVerifier({
    client: androidpublisher({
      version: 'v3',
      rootUrl,
      retry: false,
      fetchImplementation: fetch,
    }),
    packageName: 'app.salueng',
    productIds: { monthly: 'premium.monthly', annual: 'premium.annual' },
  });
  const { uid, callFunction } = createBackend({
    loadPurchaseVerifier: async () => verifier,
  });
  const verifyToken = (token, caller) =>
    callFunction(
      'verifyPurchase',
      { proof: token && { store: 'playStore', token } },
      caller,
    );
  return { uid, store, token: store.token, verifyToken };
}

test('stores the entitlement of a valid purchase', async () => {
  const { uid, token, verifyToken } = await buySubscription();

  expect(await verifyToken(token)).toEqual(ACTIVE_ENTITLEMENT);
  expect(await readDocument(`entitlements/${uid}`)).toEqual(ACTIVE_ENTITLEMENT);
});

test.each([
  ['ACTIVE', true],
  ['CANCELED', true],
  ['IN_GRACE_PERIOD', true],
  ['PENDING', false],
  ['ON_HOLD', false],
  ['PAUSED', false],
  ['EXPIRED', false],
])(
  'in the state %s, granted and acknowledged are %s',
  async (state, expected) => {
    const { store, token, verifyToken } = await buySubscription({
      subscriptionState: `SUBSCRIPTION_STATE_${state}`,
    });

    expect(await verifyToken(token)).toMatchObject({ active: expected });
    expect(store.purchase.acknowledgementState === ACKNOWLEDGED).toBe(expected);
  },
);

test('grants nothing after the expiry time', async () => {
  const { token, verifyToken } = await buySubscription({
    lineItems: [buildLineItem(NOW - 1)],
  });

  expect(await verifyToken(token)).toMatchObject({ active: false });
});

test('keeps the current plan while a change of plan is deferred', async () => {
  const { token, verifyToken } = await buySubscription({
    lineItems: [{ productId: 'premium.annual' }, buildLineItem(NOW + DAY_MS)],
  });

  expect(await verifyToken(token)).toEqual(ACTIVE_ENTITLEMENT);
});

test('repeats a failed acknowledgement at the next verification', async () => {
  const { store, token, verifyToken } = await buySubscription();
  store.failingMethod = 'POST';
  await verifyToken(token);
  store.failingMethod = null;

  await verifyToken(null);

  expect(store.purchase.acknowledgementState).toBe(ACKNOWLEDGED);
});

test('picks up a renewal without a new proof', async () => {
  const { store, token, verifyToken } = await buySubscription();
  await verifyToken(token);
  store.purchase.lineItems = [buildLineItem(NOW + 31 * DAY_MS)];

  expect(await verifyToken(null)).toMatchObject({
    active: true,
    expiresAt: NOW + 31 * DAY_MS,
  });
});

test('picks up a refund without a new proof', async () => {
  const { store, token, verifyToken } = await buySubscription();
  await verifyToken(token);
  store.purchase.subscriptionState = 'SUBSCRIPTION_STATE_EXPIRED';

  expect(await verifyToken(null)).toMatchObject({ active: false });
});

test('ends the entitlement of a purchase that the store has discarded', async () => {
  const { uid, store, token, verifyToken } = await buySubscription();
  await verifyToken(token);
  store.purchase = null;

  await verifyToken(null);

  expect(await readDocument(`entitlements/${uid}`)).toEqual({
    active: false,
    plan: null,
    expiresAt: null,
  });
});

test('refuses another product', async () => {
  const { token, verifyToken } = await buySubscription({
    lineItems: [buildLineItem(NOW + DAY_MS, 'another.product')],
  });

  await expect(verifyToken(token)).rejects.toMatchObject({
    code: 'invalid-argument',
  });
});

test.each([
  ['a forged token', () => 'forged'],
  ['a test purchase', () => buildProof().token],
  ['a path that resolves to a valid token', token => `alias/../${token}`],
  ['a valid token with a fragment', token => `${token}#alias`],
])('refuses %s', async (_title, createToken) => {
  const { token, verifyToken } = await buySubscription();

  await expect(verifyToken(createToken(token))).rejects.toMatchObject({
    code: 'invalid-argument',
  });
});

test("refuses another user's purchase", async () => {
  const { token, verifyToken } = await buySubscription();
  await verifyToken(token, { uid: randomUUID() });

  await expect(verifyToken(token)).rejects.toMatchObject(CONFLICT_ERROR);
});

test('refuses an unbound purchase that was made for another account', async () => {
  const obfuscatedExternalAccountId = getAccountToken(randomUUID());
  const { token, verifyToken } = await buySubscription({
    externalAccountIdentifiers: { obfuscatedExternalAccountId },
  });

  await expect(verifyToken(token)).rejects.toMatchObject(CONFLICT_ERROR);
});

test("refuses the replacement of another user's purchase", async () => {
  const original = await buySubscription();
  await original.verifyToken(original.token);
  const { token, verifyToken } = await buySubscription({
    linkedPurchaseToken: original.token,
  });

  await expect(verifyToken(token)).rejects.toMatchObject(CONFLICT_ERROR);
});

test('leaves the entitlement unchanged during an outage', async () => {
  const { uid, store, token, verifyToken } = await buySubscription();
  await verifyToken(token);
  store.failingMethod = 'GET';

  await expect(verifyToken(null)).rejects.toMatchObject({
    code: 'unavailable',
  });
  expect(await readDocument(`entitlements/${uid}`)).toEqual(ACTIVE_ENTITLEMENT);
});

test('logs the status of a failed request, but not the token', async () => {
  const { store, token, verifyToken } = await buySubscription();
  store.failingMethod = 'GET';

  await expect(verifyToken(token)).rejects.toThrow();

  const loggedText = logger.error.mock.lastCall.join();
  expect(loggedText).toContain('503');
  expect(loggedText).not.toContain(token);
});
