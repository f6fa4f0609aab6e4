import { createTestStore } from '../../../tests/support/createTestStore';
import { buildDraft } from '../../../tests/support/recordFactories';
import { selectActiveDraft } from './editorSelectors';
import { draftClosed } from './editorSlice';
import { updateDraft } from './editorThunks';

const draft = buildDraft({ merchant: 'Soi' });

/** Returns a started store whose timers advance only on request. */
async function createEditorStore() {
  const testStore = await createTestStore({ draft });
  jest.useFakeTimers();
  return testStore;
}

function setMerchant(merchant) {
  return updateDraft(current => ({ ...current, merchant }));
}

/** Kills the app after `delayMs`, and returns the draft that the next start loads. */
async function loadDraftAfterKill({ restart }, delayMs) {
  await jest.advanceTimersByTimeAsync(delayMs);
  jest.clearAllTimers();
  jest.useRealTimers();
  return selectActiveDraft((await restart()).store.getState());
}

afterEach(() => jest.useRealTimers());

test('an edit is stored within 300 ms', async () => {
  const app = await createEditorStore();
  app.store.dispatch(setMerchant('Soi 11'));
  expect(await loadDraftAfterKill(app, 300)).toMatchObject({
    merchant: 'Soi 11',
  });
});

test('edits in quick succession cause one write', async () => {
  const { store, services } = await createEditorStore();
  const setMany = jest.spyOn(services.storage, 'setMany');
  for (const merchant of ['Soi ', 'Soi 1', 'Soi 11']) {
    store.dispatch(setMerchant(merchant));
    await jest.advanceTimersByTimeAsync(200);
  }
  await jest.advanceTimersByTimeAsync(1000);
  expect(setMany).toHaveBeenCalledTimes(1);
});

test('a pending edit is stored as the app enters the background', async () => {
  const app = await createEditorStore();
  app.store.dispatch(setMerchant('Soi 11'));
  app.settings.set({ isForeground: false });
  expect(await loadDraftAfterKill(app, 0)).toMatchObject({
    merchant: 'Soi 11',
  });
});

test('an edit in the background is stored at once', async () => {
  const app = await createEditorStore();
  app.settings.set({ isForeground: false });
  app.store.dispatch(setMerchant('Soi 11'));
  expect(await loadDraftAfterKill(app, 0)).toMatchObject({
    merchant: 'Soi 11',
  });
});

test('a closed draft is removed at once', async () => {
  const app = await createEditorStore();
  app.store.dispatch(draftClosed(draft.id));
  expect(await loadDraftAfterKill(app, 0)).toBeNull();
});

test('a failed write logs its cause', async () => {
  const { store, services } = await createEditorStore();
  const cause = new Error('The disk is full');
  jest.spyOn(services.storage, 'setMany').mockRejectedValue(cause);
  const consoleWarn = jest.spyOn(console, 'warn').mockImplementation();
  store.dispatch(setMerchant('Soi 11'));
  await jest.advanceTimersByTimeAsync(300);
  expect(consoleWarn).toHaveBeenCalledWith('The draft write failed', cause);
});
