import { deleteBill } from '../../src/store/bills/billThunks';
import { loadPhoto, storePhoto } from '../../src/store/photos/photoThunks';
import { syncNow } from '../../src/store/sync/syncThunks';
import { TEST_NOW } from '../support/testDevice';
import {
  interceptNextCall,
  runBeforeNextResponse,
} from './support/interception';
import {
  getBackupStatus,
  saveTestBill,
  signInAndSync,
  startPhone,
  startSecondPhone,
  startSignedOutPhone,
  switchUser,
  syncPhones,
  waitForBackupState,
} from './support/phone';
import {
  hasCloudPhoto,
  hasLocalPhoto,
  saveBillWithPhoto,
} from './support/photos';

const PHOTO_URI = /^data:image\/jpeg/;

async function startPhonesWithPhoto() {
  const first = await startPhone();
  const bill = await saveBillWithPhoto(first);
  await syncPhones(first);
  return { first, second: await startSecondPhone(first), bill };
}

test('a signed-out photo uploads at sign-in', async () => {
  const phone = await startSignedOutPhone();
  const { photoKey } = await saveBillWithPhoto(phone);

  await signInAndSync(phone);

  expect(await hasCloudPhoto(phone, photoKey)).toBe(true);
});

test('a failed upload is repeated from the photo store after a restart', async () => {
  const phone = await startPhone({
    faults: { 'functions.uploadPhoto': { code: 'unavailable' } },
  });
  const { photoKey } = await saveBillWithPhoto(phone);
  await waitForBackupState(phone, 'error');

  phone.settings.set({ faults: {} });
  const restarted = await phone.restart();
  await waitForBackupState(restarted, 'synced');

  expect(await hasCloudPhoto(restarted, photoKey)).toBe(true);
});

test('a file that the server refuses does not block the next photo', async () => {
  const phone = await startPhone();
  await saveTestBill(phone, {
    photoKey: await phone.store.dispatch(storePhoto('dGV4dA==')),
  });
  const { photoKey } = await saveBillWithPhoto(phone);

  await phone.store.dispatch(syncNow());
  await waitForBackupState(phone, 'error');

  expect(getBackupStatus(phone)).toMatchObject({
    pendingCount: 1,
    errorCode: 'invalidImage',
  });
  expect(await hasCloudPhoto(phone, photoKey)).toBe(true);
});

test('an uploaded photo is still displayed offline', async () => {
  const phone = await startPhone();
  const { photoKey } = await saveBillWithPhoto(phone);
  await syncPhones(phone);

  phone.settings.set({ isOnline: false });

  expect(await phone.store.dispatch(loadPhoto(photoKey))).toMatch(PHOTO_URI);
});

test('deleting a bill whose upload is queued leaves no file on the phone or in the cloud', async () => {
  const phone = await startPhone();
  phone.settings.set({ isOnline: false });
  const bill = await saveBillWithPhoto(phone);

  await phone.store.dispatch(deleteBill(bill));
  await syncPhones(phone);

  expect(await hasLocalPhoto(phone, bill.photoKey)).toBe(false);
  expect(await hasCloudPhoto(phone, bill.photoKey)).toBe(false);
});

test('deleting a bill during its upload removes the uploaded photo', async () => {
  const phone = await startPhone();
  const bill = await saveBillWithPhoto(phone);
  runBeforeNextResponse(phone.services.functions, 'uploadPhoto', () =>
    phone.store.dispatch(deleteBill(bill)),
  );

  await syncPhones(phone);

  expect(await hasCloudPhoto(phone, bill.photoKey)).toBe(false);
});

test("user 1's upload that is sent after user 2 signs in is stored only for user 1", async () => {
  const phone = await startPhone();
  const { login } = phone.settings.get();
  const { photoKey } = await saveBillWithPhoto(phone);

  await new Promise(resolve =>
    interceptNextCall(
      phone.services.functions,
      'uploadPhoto',
      async sendRequest => {
        await switchUser(phone);
        return sendRequest().finally(resolve);
      },
    ),
  );
  expect(await hasCloudPhoto(phone, photoKey)).toBe(false);

  await switchUser(phone, login);
  expect(await hasCloudPhoto(phone, photoKey)).toBe(true);
});

test('another phone downloads a photo once, when it is first displayed', async () => {
  const { second, bill } = await startPhonesWithPhoto();
  const downloadPhoto = jest.spyOn(second.services.functions, 'downloadPhoto');

  const uris = await Promise.all(
    [1, 2].map(() => second.store.dispatch(loadPhoto(bill.photoKey))),
  );

  expect(uris).toEqual([expect.stringMatching(PHOTO_URI), uris[0]]);
  expect(downloadPhoto).toHaveBeenCalledTimes(1);
});

test('a photo that is not in the cloud is unavailable', async () => {
  const phone = await startPhone();

  expect(await phone.store.dispatch(loadPhoto('missing'))).toBeNull();
});

test('a pulled deletion removes the local file', async () => {
  const { first, second, bill } = await startPhonesWithPhoto();

  await second.store.dispatch(deleteBill(bill));
  await syncPhones(second, first);

  expect(await hasLocalPhoto(first, bill.photoKey)).toBe(false);
});

test.each(['deletion', 'edit'])(
  'an edit that wins over a deletion retains the photo when the %s syncs first',
  async firstToSync => {
    const {
      first: editor,
      second: deleter,
      bill,
    } = await startPhonesWithPhoto();
    deleter.settings.set({ isOnline: false });
    editor.settings.set({ isOnline: false, now: TEST_NOW + 1000 });
    await deleter.store.dispatch(deleteBill(bill));
    await saveTestBill(editor, { ...bill, merchant: 'Later edit' });

    await (firstToSync === 'edit'
      ? syncPhones(editor, deleter)
      : syncPhones(deleter, editor));

    expect(await hasCloudPhoto(editor, bill.photoKey)).toBe(true);
  },
);
