import { testPurchaseVerifier } from '../../dev/functions/testPurchaseVerifier';
import {
  buildProof,
  createBackend,
  createGate,
  DAY_MS,
  NOW,
  readDocument,
} from './support/backend';

test('an account without a purchase has no entitlement', async () => {
  const { uid, callFunction } = createBackend();

  expect(await callFunction('verifyPurchase', { proof: null })).toEqual({
    active: false,
    plan: null,
    expiresAt: null,
  });
  expect(await readDocument(`entitlements/${uid}`)).toBeUndefined();
});

test('refuses an unknown store', async () => {
  const proof = { ...buildProof(), store: 'testStore' };

  await expect(
    createBackend().callFunction('verifyPurchase', { proof }),
  ).rejects.toThrow('proof.store is missing or invalid');
});

test('restoring an expired purchase does not end an active one', async () => {
  const { callFunction } = createBackend();
  await callFunction('verifyPurchase', { proof: buildProof(NOW + DAY_MS) });

  expect(
    await callFunction('verifyPurchase', { proof: buildProof(NOW - DAY_MS) }),
  ).toMatchObject({
    active: true,
    expiresAt: NOW + DAY_MS,
  });
});

test('a slow answer from before a refund does not undo it', async () => {
  const entitlement = {
    active: true,
    plan: 'monthly',
    expiresAt: NOW + DAY_MS,
  };
  const gate = createGate();
  const getSubscription = jest
    .fn()
    .mockImplementationOnce(gate.waitUntilOpen)
    .mockResolvedValue({ entitlement: { ...entitlement, active: false } });
  const { clock, callFunction } = createBackend({
    loadPurchaseVerifier: async () => ({
      ...testPurchaseVerifier,
      getSubscription,
    }),
  });
  const proof = buildProof();
  const slowVerification = callFunction('verifyPurchase', { proof });
  await gate.reached;
  clock.now += 1000;
  await callFunction('verifyPurchase', { proof });

  gate.open({ entitlement });

  expect(await slowVerification).toMatchObject({ active: false });
});
