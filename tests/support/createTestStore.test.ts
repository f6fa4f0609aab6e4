import { selectIsPremium } from '../../src/store/premium/premiumSelectors';
import { signIn } from '../../src/store/session/sessionThunks';
import { createTestStore } from './createTestStore';
import { buildBillEntries } from './recordFactories';

test('a restarted store has the records of the signed-in account', async () => {
  const { restart } = await createTestStore({
    isSignedIn: true,
    records: buildBillEntries({ id: 'dinner' }),
  });

  const { store, ownerId } = await restart();

  expect(store.getState().records.bills.get('dinner')).toMatchObject({
    ownerId,
  });
});

test('an offline store can start with Premium', async () => {
  const { store } = await createTestStore({
    isPremium: true,
    settings: { isOnline: false },
  });

  expect(selectIsPremium(store.getState())).toBe(true);
});

test('a fault makes the named call reject with its code', async () => {
  const { store } = await createTestStore({
    settings: { faults: { 'auth.signIn': { code: 'denied' } } },
  });

  await expect(store.dispatch(signIn('google'))).rejects.toMatchObject({
    code: 'denied',
  });
});
