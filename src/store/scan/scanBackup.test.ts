import { setImmediate as flushPromises } from 'node:timers/promises';
import { createTestStore } from '../../../tests/support/createTestStore';
import { buildDraft } from '../../../tests/support/recordFactories';
import { selectUnfinishedDraft } from '../editor/editorSelectors';
import { draftClosed } from '../editor/editorSlice';
import { signOut } from '../session/sessionThunks';
import { switchToManualDraft } from './scanDrafts';
import { scanClosed } from './scanSlice';
import { scanPhoto } from './scanThunks';

const IMAGE = 'aW1hZ2U=';

/** Starts a scan whose response never arrives. */
async function startScan(options = {}) {
  const app = await createTestStore({
    isSignedIn: true,
    services: { functions: { scanReceipt: () => new Promise(() => {}) } },
    ...options,
  });
  app.store.dispatch(scanPhoto(IMAGE));
  await flushPromises();
  return app;
}

async function restartApp({ restart }) {
  await flushPromises();
  return restart();
}

function getDraft({ store }) {
  return selectUnfinishedDraft(store.getState());
}

function readDraftPhoto(app) {
  return app.services.photoStore.read(getDraft(app).photoKey);
}

afterEach(() => jest.restoreAllMocks());

describe('after the app is killed during a scan, the photo', () => {
  test('is that of the unfinished bill', async () => {
    const app = await restartApp(await startScan());
    expect(await readDraftPhoto(app)).toBe(IMAGE);
  });

  test('has one file', async () => {
    const app = await restartApp(await startScan());
    expect(await app.services.photoStore.listKeys()).toHaveLength(1);
  });

  test('waits until an earlier draft is closed', async () => {
    const draft = buildDraft({ merchant: 'Soi 11 Coffee' });
    const app = await restartApp(await startScan({ draft }));
    expect(getDraft(app)).toEqual(draft);

    app.store.dispatch(draftClosed(draft.id));

    expect(await readDraftPhoto(await restartApp(app))).toBe(IMAGE);
  });

  test('survives although the screen was unmounted in the background', async () => {
    const app = await startScan();
    app.settings.set({ isForeground: false });
    app.store.dispatch(scanClosed());
    expect(await readDraftPhoto(await restartApp(app))).toBe(IMAGE);
  });

  test('is not offered to another account', async () => {
    const app = await startScan();
    await app.store.dispatch(signOut());
    expect(getDraft(await restartApp(app))).toBeNull();
  });

  test('survives a start-up with a full disk', async () => {
    const app = await startScan();
    jest.spyOn(console, 'warn').mockImplementation();
    app.settings.set({ faults: { 'storage.setMany': { code: 'unknown' } } });
    const restarted = await restartApp(app);
    expect(restarted.store.getState().session.status).toBe('ready');

    app.settings.set({ faults: {} });

    expect(await readDraftPhoto(await restartApp(restarted))).toBe(IMAGE);
  });
});

test('a cancelled scan leaves no file', async () => {
  const { store, services } = await startScan();
  store.dispatch(scanClosed());
  await flushPromises();
  expect(await services.photoStore.listKeys()).toEqual([]);
});

test('a scan that became a draft leaves only the draft’s file', async () => {
  const app = await startScan();
  await app.store.dispatch(switchToManualDraft());
  app.store.dispatch(scanClosed());
  await flushPromises();
  expect(await app.services.photoStore.listKeys()).toEqual([
    getDraft(app).photoKey,
  ]);
});
