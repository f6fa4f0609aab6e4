import { randomUUID } from 'node:crypto';
import { testPurchaseVerifier } from '../../dev/functions/testPurchaseVerifier';
import { getAccountToken } from '../../src/domain/accountToken';
import {
  buildProof,
  createBackend,
  createGate,
  DAY_MS,
  firestore,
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

describe('a purchase with an account token', () => {
  const CONFLICT_ERROR = { details: { reason: 'purchaseConflict' } };

  function buySubscription() {
    const { uid: buyerUid, callFunction } = createBackend();
    const proof = buildProof(NOW + DAY_MS, getAccountToken(buyerUid));
    return {
      buyerUid,
      verifyProof: (uid, signedInAt) =>
        callFunction('verifyPurchase', { proof }, { uid, signedInAt }),
      deleteBuyer: () =>
        callFunction('deleteAccount', { appleAuthorizationCode: null }),
    };
  }

  test('goes to its buyer although another account verifies it first', async () => {
    const { buyerUid, verifyProof } = buySubscription();

    await expect(verifyProof(randomUUID())).rejects.toMatchObject(
      CONFLICT_ERROR,
    );
    expect(await verifyProof(buyerUid)).toMatchObject({ active: true });
  });

  test('goes to one new account after its buyer is deleted', async () => {
    const { buyerUid, verifyProof, deleteBuyer } = buySubscription();
    await verifyProof(buyerUid);
    await deleteBuyer();

    expect(await verifyProof(randomUUID())).toMatchObject({ active: true });
    await expect(verifyProof(randomUUID())).rejects.toMatchObject(
      CONFLICT_ERROR,
    );
  });

  test('stays with a buyer who returns after an interrupted deletion', async () => {
    const { buyerUid, verifyProof, deleteBuyer } = buySubscription();
    await deleteBuyer();
    await firestore.doc(`users/${buyerUid}`).set({ authId: buyerUid });

    await expect(verifyProof(randomUUID())).rejects.toMatchObject(
      CONFLICT_ERROR,
    );
  });

  test('is never active for both its buyer and another account', async () => {
    const { buyerUid, verifyProof, deleteBuyer } = buySubscription();
    await deleteBuyer();
    await verifyProof(randomUUID());

    await expect(verifyProof(buyerUid, NOW + 1000)).rejects.toMatchObject(
      CONFLICT_ERROR,
    );
  });
});
