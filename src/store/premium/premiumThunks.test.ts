import { createUniqueLogin } from '../../../dev/standIns/testLogins';
import { createTestPurchaseProof } from '../../../dev/testPurchase';
import { createTestStore } from '../../../tests/support/createTestStore';
import { waitUntil } from '../../../tests/support/waitUntil';
import { ServiceError } from '../../services/ServiceError';
import { deviceChanged } from '../device/deviceSlice';
import { signIn, signOut } from '../session/sessionThunks';
import { selectIsPremium } from './premiumSelectors';
import {
  purchasePlan,
  refreshEntitlement,
  restorePurchase,
} from './premiumThunks';

const DAY_MS = 86_400_000;
const ENTITLEMENT = {
  active: true,
  plan: 'monthly',
  expiresAt: Date.now() + DAY_MS,
};
const SUBSCRIPTION = createTestPurchaseProof({
  purchaseId: 'purchase',
  ...ENTITLEMENT,
});

/** The billing stand-in dates a purchase by the real clock. */
function createAccountStore(settings = {}, options = {}) {
  return createTestStore({
    isSignedIn: true,
    settings: { now: null, ...settings },
    ...options,
  });
}

function returnToForeground(settings) {
  settings.set({ isForeground: false });
  settings.set({ isForeground: true });
}

async function expectPremium(store, expected) {
  await waitUntil(() => selectIsPremium(store.getState()) === expected);
  expect(selectIsPremium(store.getState())).toBe(expected);
}

describe('purchasePlan', () => {
  test.each([
    ['succeed', 'active'],
    ['cancel', 'cancelled'],
    ['fail', 'failed'],
    ['pending', 'pending'],
    ['unreachable', 'unreachable'],
  ])('the store outcome %s gives %s', async (billingOutcome, expected) => {
    const { store } = await createAccountStore({ billingOutcome });
    expect(await store.dispatch(purchasePlan('annual'))).toBe(expected);
    expect(selectIsPremium(store.getState())).toBe(expected === 'active');
  });

  test('the entitlement applies after a restart offline', async () => {
    const { store, settings, restart } = await createAccountStore();
    await store.dispatch(purchasePlan('annual'));
    settings.set({ isOnline: false });
    expect(selectIsPremium((await restart()).store.getState())).toBe(true);
  });

  test('an interrupted verification is finished at the next start', async () => {
    const { store, settings, restart } = await createAccountStore({
      faults: { 'functions.verifyPurchase': { code: 'timeout' } },
    });
    expect(await store.dispatch(purchasePlan('annual'))).toBe('unverified');
    settings.set({ faults: {} });
    await expectPremium((await restart()).store, true);
  });

  test('an interrupted verification is not finished for the next account', async () => {
    const { store, settings } = await createAccountStore({
      faults: { 'functions.verifyPurchase': { code: 'timeout' } },
    });
    await store.dispatch(purchasePlan('annual'));
    await store.dispatch(signOut());
    settings.set({ faults: {}, login: createUniqueLogin() });
    await store.dispatch(signIn('google'));
    expect(await store.dispatch(refreshEntitlement())).toBe('conflict');
  });
});

describe('restorePurchase', () => {
  test('finds the store account’s subscription', async () => {
    const { store } = await createAccountStore({ subscription: SUBSCRIPTION });
    expect(await store.dispatch(restorePurchase())).toBe('active');
  });

  test('reports that there is no subscription', async () => {
    const verifyPurchase = async () => ({ ...ENTITLEMENT, active: false });
    const { store } = await createAccountStore(
      {},
      { services: { functions: { verifyPurchase } } },
    );
    expect(await store.dispatch(restorePurchase())).toBe('noSubscription');
  });

  test('does not give one account the purchase of another', async () => {
    const { store, settings } = await createAccountStore();
    await store.dispatch(purchasePlan('annual'));
    await store.dispatch(signOut());
    settings.set({ login: createUniqueLogin() });
    await store.dispatch(signIn('google'));
    expect(await store.dispatch(restorePurchase())).toBe('conflict');
    expect(selectIsPremium(store.getState())).toBe(false);
  });
});

describe('automatic verification', () => {
  async function createSubscriberStore(settings = {}) {
    const verifyPurchase = jest.fn().mockResolvedValue(ENTITLEMENT);
    const app = await createAccountStore(settings, {
      values: { entitlement: ENTITLEMENT },
      services: { functions: { verifyPurchase } },
    });
    await app.store.dispatch(refreshEntitlement());
    return { ...app, verifyPurchase };
  }

  test('picks up an approved pending purchase on foreground', async () => {
    const { store, settings } = await createAccountStore({
      billingOutcome: 'pending',
    });
    await store.dispatch(purchasePlan('monthly'));
    settings.set({ subscription: SUBSCRIPTION });
    returnToForeground(settings);
    await expectPremium(store, true);
  });

  test('picks up a purchase after sign-in', async () => {
    const { store } = await createAccountStore(
      { subscription: SUBSCRIPTION },
      { isSignedIn: false },
    );
    await store.dispatch(signIn('apple'));
    await expectPremium(store, true);
  });

  test('picks up a refund on foreground', async () => {
    const { store, settings, verifyPurchase } = await createSubscriberStore();
    verifyPurchase.mockResolvedValue({ ...ENTITLEMENT, active: false });
    returnToForeground(settings);
    await expectPremium(store, false);
  });

  test('picks up a renewal when the period ends with the app open', async () => {
    const { store, verifyPurchase } = await createSubscriberStore();
    const { expiresAt } = ENTITLEMENT;
    verifyPurchase.mockResolvedValue({
      ...ENTITLEMENT,
      expiresAt: expiresAt + DAY_MS,
    });
    store.dispatch(deviceChanged({ now: expiresAt }));
    await expectPremium(store, true);
  });

  test('keeps the last entitlement when the server is unreachable', async () => {
    const { store, verifyPurchase } = await createSubscriberStore();
    verifyPurchase.mockRejectedValue(
      new ServiceError('unavailable', 'HTTP 503'),
    );
    await store.dispatch(refreshEntitlement());
    expect(selectIsPremium(store.getState())).toBe(true);
  });

  test('verifies the account’s own purchase when the phone’s belongs to another', async () => {
    const { store, verifyPurchase } = await createSubscriberStore({
      subscription: SUBSCRIPTION,
    });
    verifyPurchase.mockRejectedValueOnce(
      new ServiceError('purchaseConflict', 'Bound to another uid'),
    );
    await store.dispatch(refreshEntitlement());
    expect(verifyPurchase).toHaveBeenLastCalledWith(null);
  });

  test('does not call the server for an account without a purchase', async () => {
    const { store, outputs } = await createAccountStore();
    await store.dispatch(refreshEntitlement());
    expect(outputs.get().calls).not.toContain('functions.verifyPurchase');
  });
});
