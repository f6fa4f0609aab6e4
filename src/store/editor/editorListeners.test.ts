import { setImmediate as flushPromises } from 'node:timers/promises';
import { createTestStore } from '../../../tests/support/createTestStore';
import { buildDraft } from '../../../tests/support/recordFactories';
import { signIn, signOut } from '../session/sessionThunks';
import { selectActiveDraft } from './editorSelectors';
import { draftClosed } from './editorSlice';
import { updateDraft } from './editorThunks';

const draft = buildDraft({ merchant: 'Soi' });

function setMerchant(merchant) {
  return updateDraft(current => ({ ...current, merchant }));
}

/** Kills the app at the end of this tick, and returns the draft that the next start loads. */
async function loadDraftAfterKill({ restart }) {
  await flushPromises();
  return selectActiveDraft((await restart()).store.getState());
}

test('an edit is stored at once', async () => {
  const app = await createTestStore({ draft });
  app.store.dispatch(setMerchant('Soi 11'));
  expect(await loadDraftAfterKill(app)).toMatchObject({ merchant: 'Soi 11' });
});

test('the edits during a write share the next write', async () => {
  const app = await createTestStore({ draft });
  let finishWrite;
  const setMany = jest
    .spyOn(app.services.storage, 'setMany')
    .mockReturnValueOnce(new Promise(resolve => (finishWrite = resolve)));
  for (const merchant of ['Soi ', 'Soi 1', 'Soi 11', 'Soi 111']) {
    app.store.dispatch(setMerchant(merchant));
    await flushPromises();
  }

  finishWrite();

  expect(await loadDraftAfterKill(app)).toMatchObject({ merchant: 'Soi 111' });
  expect(setMany).toHaveBeenCalledTimes(2);
});

test('an edit just before a sign-out is stored', async () => {
  const { store } = await createTestStore({ draft, isSignedIn: true });
  store.dispatch(setMerchant('Soi 11'));
  await store.dispatch(signOut());
  await store.dispatch(signIn('google'));
  expect(selectActiveDraft(store.getState()).merchant).toBe('Soi 11');
});

test('a closed draft is removed at once', async () => {
  const app = await createTestStore({ draft });
  app.store.dispatch(draftClosed(draft.id));
  expect(await loadDraftAfterKill(app)).toBeNull();
});

describe('a failed write', () => {
  const cause = new Error('The disk is full');

  async function failDraftWrite() {
    const app = await createTestStore({ draft, isSignedIn: true });
    jest.spyOn(app.services.storage, 'setMany').mockRejectedValueOnce(cause);
    jest.spyOn(console, 'warn').mockImplementation();
    app.store.dispatch(setMerchant('Soi 11'));
    await flushPromises();
    return app;
  }

  afterEach(() => jest.restoreAllMocks());

  test('logs its cause', async () => {
    await failDraftWrite();
    expect(console.warn).toHaveBeenCalledWith('The draft write failed', cause);
  });

  test('is repeated as the app enters the background', async () => {
    const app = await failDraftWrite();
    app.settings.set({ isForeground: false });
    expect(await loadDraftAfterKill(app)).toMatchObject({ merchant: 'Soi 11' });
  });

  test('is repeated before a sign-out', async () => {
    const { store } = await failDraftWrite();
    await store.dispatch(signOut());
    await store.dispatch(signIn('google'));
    expect(selectActiveDraft(store.getState()).merchant).toBe('Soi 11');
  });
});
