import { SAMPLE_PHOTO_KEY } from '../../../dev/demoData/recentBills';
import { createTestStore } from '../../../tests/support/createTestStore';
import {
  buildBillEntries,
  buildDraft,
  buildDraftItem,
} from '../../../tests/support/recordFactories';
import { SAMPLE_RECEIPT_PATHS } from '../../../tests/support/testDevice';
import { selectBills } from '../bills/billSelectors';
import { attachPhoto } from './attachPhoto';
import { selectActiveDraft } from './editorSelectors';
import { draftClosed } from './editorSlice';
import { releaseDraft, startBillEdit } from './editorThunks';

const settings = { pickedPhotoUri: SAMPLE_RECEIPT_PATHS.th };
const draft = buildDraft({
  photoKey: SAMPLE_PHOTO_KEY,
  photoRotation: 90,
  items: [
    buildDraftItem('100', {
      boundingBox: { x: 0, y: 0, width: 1, height: 0.1 },
    }),
  ],
});

test('replacing a photo removes the previous file', async () => {
  const { store, services } = await createTestStore({ draft, settings });
  await store.dispatch(attachPhoto(draft.id));
  expect(await services.photoStore.get(SAMPLE_PHOTO_KEY)).toBeNull();
});

test('replacing a photo clears the rotation and the bounding boxes', async () => {
  const { store } = await createTestStore({ draft, settings });
  await store.dispatch(attachPhoto(draft.id));
  expect(selectActiveDraft(store.getState())).toMatchObject({
    photoRotation: 0,
    items: [{ boundingBox: null }],
  });
});

test('cancelling the picker changes nothing', async () => {
  const { store } = await createTestStore({
    draft,
    settings: { pickedPhotoUri: null },
  });
  await store.dispatch(attachPhoto(draft.id));
  expect(selectActiveDraft(store.getState())).toEqual(draft);
});

test('a photo that arrives after its draft is closed leaves no file', async () => {
  const { store, services } = await createTestStore({ draft, settings });
  const put = jest.spyOn(services.photoStore, 'put');
  const attachment = store.dispatch(attachPhoto(draft.id));
  store.dispatch(draftClosed(draft.id));
  await attachment;
  expect(await services.photoStore.get(put.mock.calls[0][0])).toBeNull();
});

test("an abandoned edit keeps the saved bill's photo", async () => {
  const records = buildBillEntries({ photoKey: SAMPLE_PHOTO_KEY });
  const { store, services } = await createTestStore({ records, settings });
  const [bill] = selectBills(store.getState());
  store.dispatch(startBillEdit(bill));
  await store.dispatch(attachPhoto(bill.id));
  store.dispatch(releaseDraft(bill.id));
  expect(await services.photoStore.get(SAMPLE_PHOTO_KEY)).not.toBeNull();
});
