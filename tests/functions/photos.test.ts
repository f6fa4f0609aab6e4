import sharp from 'sharp';
import { createBackend, firestore, readDocument } from './support/backend';
import { createNoiseImage, INVALID_IMAGES, toBase64 } from './support/images';

const NOT_FOUND_ERROR = { code: 'not-found', details: { reason: 'notFound' } };
const IMAGE_ERROR = {
  code: 'invalid-argument',
  details: { reason: 'invalidImage' },
};
const CALLABLES = ['uploadPhoto', 'downloadPhoto', 'deletePhoto'];

/** A user whose requests all name the key `receipt`. */
function createUser() {
  const { uid, callFunction } = createBackend();
  const sendRequest = (name, fields) =>
    callFunction(name, { ownerId: uid, key: 'receipt', ...fields });
  return {
    uid,
    sendRequest,
    uploadPhoto: async (image = createNoiseImage()) =>
      sendRequest('uploadPhoto', { imageBase64: await toBase64(image) }),
    downloadPhoto: async () =>
      Buffer.from((await sendRequest('downloadPhoto')).imageBase64, 'base64'),
    listChunks: () =>
      firestore
        .collection(`photos/${uid}/files/receipt/chunks`)
        .listDocuments(),
  };
}

test('returns a photo that spans several documents intact', async () => {
  const { uploadPhoto, downloadPhoto, listChunks } = createUser();
  await uploadPhoto(createNoiseImage(2000, 2000));

  const pixels = await sharp(await downloadPhoto())
    .raw()
    .toBuffer();

  expect(pixels.length).toBe(2000 * 2000 * 3);
  expect(await listChunks()).toHaveLength(3);
});

test('stores no location metadata', async () => {
  const { uploadPhoto, downloadPhoto } = createUser();
  const image = createNoiseImage()
    .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '13/1 45/1 0/1' } })
    .withXmp('<x:xmpmeta xmlns:x="adobe:ns:meta/">13.75N</x:xmpmeta>');
  await uploadPhoto(image);

  const { exif, xmp } = await sharp(await downloadPhoto()).metadata();

  expect({ exif, xmp }).toEqual({ exif: undefined, xmp: undefined });
});

test('applies the EXIF orientation that it removes', async () => {
  const { uploadPhoto, downloadPhoto } = createUser();
  await uploadPhoto(createNoiseImage(40, 20).withMetadata({ orientation: 6 }));

  expect(await sharp(await downloadPhoto()).metadata()).toMatchObject({
    width: 20,
    height: 40,
  });
});

test('reduces a photo to 2,000 pixels', async () => {
  const { uploadPhoto, downloadPhoto } = createUser();
  await uploadPhoto(createNoiseImage(4000, 20));

  expect(await sharp(await downloadPhoto()).metadata()).toMatchObject({
    width: 2000,
    height: 10,
  });
});

test('counts only the latest upload of a key', async () => {
  const { uid, uploadPhoto, downloadPhoto } = createUser();
  await uploadPhoto(createNoiseImage(2000, 1000));
  await uploadPhoto();

  expect(await readDocument(`photos/${uid}`)).toEqual({
    photoCount: 1,
    byteCount: (await downloadPhoto()).length,
  });
});

test('deletion frees the chunks and the quota, and can be repeated', async () => {
  const { uid, uploadPhoto, sendRequest, listChunks } = createUser();
  await uploadPhoto();

  await sendRequest('deletePhoto');
  await sendRequest('deletePhoto');

  expect(await listChunks()).toEqual([]);
  expect(await readDocument(`photos/${uid}`)).toEqual({
    photoCount: 0,
    byteCount: 0,
  });
});

test.each([
  { photoCount: 10_000, byteCount: 0 },
  { photoCount: 1, byteCount: 1_000_000_000 },
])('refuses an upload at the usage %j', async usage => {
  const { uid, uploadPhoto } = createUser();
  await firestore.doc(`photos/${uid}`).set(usage);

  await expect(uploadPhoto()).rejects.toMatchObject({
    code: 'resource-exhausted',
    details: { reason: 'photoQuota' },
  });
});

test.each([
  ...INVALID_IMAGES,
  ['a PNG', () => createNoiseImage().png().toBuffer()],
])('refuses %s', async (_title, createBytes) => {
  const imageBase64 = (await createBytes()).toString('base64');

  await expect(
    createUser().sendRequest('uploadPhoto', { imageBase64 }),
  ).rejects.toMatchObject(IMAGE_ERROR);
});

test.each(CALLABLES)('%s refuses a key that is a path', async name => {
  await expect(
    createUser().sendRequest(name, { key: '../../another/files/receipt' }),
  ).rejects.toMatchObject({
    code: 'invalid-argument',
    message: 'key is missing or invalid',
  });
});

test.each(CALLABLES)('%s refuses the ownerId of another user', async name => {
  await expect(
    createUser().sendRequest(name, { ownerId: 'another-user' }),
  ).rejects.toMatchObject({
    code: 'permission-denied',
  });
});

test("does not return another user's photo of the same key", async () => {
  await createUser().uploadPhoto();

  await expect(createUser().downloadPhoto()).rejects.toMatchObject(
    NOT_FOUND_ERROR,
  );
});
