import { createTestStore } from '../../../tests/support/createTestStore';
import { sendFeedback } from './feedbackThunks';

async function createFeedbackStore() {
  const createFeedback = jest.fn(async () => {});
  const { store } = await createTestStore({
    isSignedIn: true,
    services: { database: { createFeedback } },
    settings: { faults: { 'functions.uploadPhoto': { code: 'timeout' } } },
  });
  return { store, createFeedback };
}

test('each attempt has a new id', async () => {
  const { store, createFeedback } = await createFeedbackStore();
  await store.dispatch(sendFeedback('Hello', null));
  await store.dispatch(sendFeedback('Hello', null));
  const [[first], [second]] = createFeedback.mock.calls;
  expect(second.id).not.toBe(first.id);
});

test('sends no feedback if its screenshot fails to upload', async () => {
  const { store, createFeedback } = await createFeedbackStore();
  const screenshot = { key: 'screenshot', imageBase64: 'aW1hZ2U=' };
  await expect(
    store.dispatch(sendFeedback('Hello', screenshot)),
  ).rejects.toMatchObject({ code: 'timeout' });
  expect(createFeedback).not.toHaveBeenCalled();
});
