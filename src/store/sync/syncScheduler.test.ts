import { createTestStore } from '../../../tests/support/createTestStore';
import { createStore } from '../createStore';
import { createFriend } from '../people/peopleThunks';
import { startApp } from '../startApp';
import { syncNow } from './syncThunks';

beforeEach(() => jest.useFakeTimers());
afterAll(() => jest.useRealTimers());

/** Without the emulators every sync fails at its first request, which `countSyncs` counts. */
async function createSignedInStore() {
  const device = await createTestStore({ isSignedIn: true });
  async function countSyncs(durationMs) {
    await jest.advanceTimersByTimeAsync(durationMs);
    const { calls } = device.outputs.get();
    device.outputs.set({ calls: [] });
    return calls.filter(call => call === 'database.getDeletionTime').length;
  }
  await countSyncs(0);
  return { ...device, countSyncs };
}

test.each(['isOnline', 'isForeground'])(
  'syncs when %s becomes true',
  async name => {
    const { settings, countSyncs } = await createSignedInStore();

    settings.set({ [name]: false });
    settings.set({ [name]: true });

    expect(await countSyncs(0)).toBe(1);
  },
);

test('the retry delay doubles up to five minutes', async () => {
  const { countSyncs } = await createSignedInStore();

  for (const delaySeconds of [2, 4, 8, 16, 32, 64, 128, 256, 300, 300]) {
    expect(await countSyncs(delaySeconds * 1000 - 1)).toBe(0);
    expect(await countSyncs(1)).toBe(1);
  }
});

test('sends nothing while offline', async () => {
  const { store, settings, countSyncs } = await createSignedInStore();

  settings.set({ isOnline: false });
  await store.dispatch(createFriend('Ploy'));

  expect(await countSyncs(60_000)).toBe(0);
});

test('simultaneous requests share one sync', async () => {
  const { store, countSyncs } = await createSignedInStore();

  await Promise.all([1, 2, 3].map(() => store.dispatch(syncNow())));

  expect(await countSyncs(0)).toBe(1);
});

test('a sync just after an edit replaces the scheduled one', async () => {
  const { store, countSyncs } = await createSignedInStore();

  await store.dispatch(createFriend('Ploy'));
  await store.dispatch(syncNow());

  expect(await countSyncs(1000)).toBe(1);
});

test('stopping the app clears its edit and retry timers', async () => {
  const { services } = await createSignedInStore();
  const timerCount = jest.getTimerCount();
  const store = createStore(services);
  const stopApp = store.dispatch(startApp());
  await jest.advanceTimersByTimeAsync(0);
  await store.dispatch(createFriend('Ploy'));

  stopApp();

  expect(jest.getTimerCount()).toBe(timerCount);
});
