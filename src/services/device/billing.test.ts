import { Platform } from 'react-native';
import { createBilling } from './billing';

const product = { displayPrice: '฿59.00', priceMicros: 59_000_000 };

function setUpBilling() {
  const store = {
    getProducts: jest.fn().mockResolvedValue([]),
    purchaseProduct: jest.fn(async productId => `token:${productId}`),
    getActiveToken: jest.fn().mockResolvedValue(null),
    syncPurchases: jest.fn().mockResolvedValue(null),
  };
  const productIds = { monthly: 'product.1', annual: 'product.12' };
  return { store, billing: createBilling(store, productIds) };
}

afterEach(() => jest.restoreAllMocks());

test('matches products to plans by id, in any order', async () => {
  const { store, billing } = setUpBilling();
  store.getProducts.mockResolvedValue([
    { ...product, productId: 'product.12', displayPrice: '฿499.00' },
    { ...product, productId: 'product.1' },
  ]);

  expect(await billing.getPlans()).toMatchObject([
    { id: 'monthly', ...product },
    { id: 'annual', displayPrice: '฿499.00' },
  ]);
});

test.each([
  [null, null],
  ['P3D', { count: 3, unit: 'day' }],
  ['P1W', { count: 7, unit: 'day' }],
  ['P4W2D', { count: 30, unit: 'day' }],
  ['P2M', { count: 2, unit: 'month' }],
  ['P1Y', { count: 12, unit: 'month' }],
])('parses the trial period %s', async (trialPeriod, expected) => {
  const { store, billing } = setUpBilling();
  store.getProducts.mockResolvedValue([
    { ...product, productId: 'product.1', trialPeriod },
  ]);

  const [plan] = await billing.getPlans();

  expect(plan.trial).toEqual(expected);
});

test('reports a store without products as unavailable', async () => {
  const { billing } = setUpBilling();

  await expect(billing.getPlans()).rejects.toMatchObject({
    code: 'unavailable',
  });
});

test.each([
  ['ios', 'appStore'],
  ['android', 'playStore'],
])('returns the proof of a purchase on %s', async (platform, storeName) => {
  jest.replaceProperty(Platform, 'OS', platform);
  const { billing } = setUpBilling();

  expect(await billing.purchase('annual')).toEqual({
    status: 'purchased',
    proof: { store: storeName, token: 'token:product.12' },
  });
});

test('passes the account token to the store', async () => {
  const { store, billing } = setUpBilling();

  await billing.purchase('annual', 'account');

  expect(store.purchaseProduct).toHaveBeenCalledWith('product.12', 'account');
});

test('reports a purchase without a token as pending', async () => {
  const { store, billing } = setUpBilling();
  store.purchaseProduct.mockResolvedValue(null);

  expect(await billing.purchase('annual')).toEqual({ status: 'pending' });
});

test('reports a closed purchase sheet as cancelled', async () => {
  const { store, billing } = setUpBilling();
  store.purchaseProduct.mockRejectedValue({ code: 'cancelled', message: '' });

  expect(await billing.purchase('annual')).toEqual({ status: 'cancelled' });
});

test.each([
  ['unavailable', 'unavailable'],
  ['failed', 'unknown'],
])('converts the native code %s to %s', async (nativeCode, code) => {
  const { store, billing } = setUpBilling();
  store.purchaseProduct.mockRejectedValue({ code: nativeCode, message: '' });

  await expect(billing.purchase('annual')).rejects.toMatchObject({
    name: 'ServiceError',
    code,
  });
});

test('does not sell a second subscription', async () => {
  const { store, billing } = setUpBilling();
  store.getActiveToken.mockResolvedValue('existing');

  expect(await billing.purchase('annual')).toMatchObject({
    proof: { token: 'existing' },
  });
  expect(store.purchaseProduct).not.toHaveBeenCalled();
});

test('restores a subscription that appears only after a sync', async () => {
  const { store, billing } = setUpBilling();
  store.syncPurchases.mockImplementation(async () => {
    store.getActiveToken.mockResolvedValue('restored');
  });

  expect(await billing.current()).toBeNull();
  expect(await billing.restore()).toMatchObject({ token: 'restored' });
});
