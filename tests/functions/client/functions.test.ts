/** The app's client against the bundled callables, with real OCR, on the Functions emulator. */
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { createEmulatorServices } from '../../../dev/emulatorServices';
import sampleLabel from '../../../dev/receipts/english.json';
import {
  buildProof,
  buildScanRequest,
  DAY_MS,
  firestore,
} from '../support/backend';
import { getQuotaMonth } from '../../../src/domain/scanQuota';
import { createNoiseImage, INVALID_IMAGES, toBase64 } from '../support/images';
import { signInPhone } from '../support/phone';

const SAMPLE_REQUEST = buildScanRequest({
  imageBase64: readFileSync(
    path.join(__dirname, '../../../dev/receipts/english.jpg'),
    'base64',
  ),
});

test.each([
  'scanReceipt',
  'uploadPhoto',
  'downloadPhoto',
  'deletePhoto',
  'verifyPurchase',
  'deleteAccount',
])('%s requires a sign-in', async name => {
  await expect(
    createEmulatorServices().functions[name]({}),
  ).rejects.toMatchObject({ code: 'unauthenticated' });
});

test('scans a receipt and counts it', async () => {
  const { uid, functions, database } = await signInPhone();

  expect(await functions.scanReceipt(SAMPLE_REQUEST)).toMatchObject({
    total: sampleLabel.total,
    remainingScanCount: 9,
  });
  expect(await database.getScanUsage(uid)).toEqual({
    month: getQuotaMonth(Date.now()),
    scanCount: 1,
  });
});

test.each(INVALID_IMAGES)(
  'refuses to scan %s, and counts nothing',
  async (_title, createBytes) => {
    const { uid, functions, database } = await signInPhone();
    const imageBase64 = (await createBytes()).toString('base64');

    await expect(
      functions.scanReceipt(buildScanRequest({ imageBase64 })),
    ).rejects.toMatchObject({ code: 'invalidImage' });
    expect(await database.getScanUsage(uid)).toMatchObject({ scanCount: 0 });
  },
);

test('a purchase unlocks the eleventh scan', async () => {
  const { uid, functions } = await signInPhone();
  await firestore
    .doc(`scanUsage/${uid}`)
    .set({ month: getQuotaMonth(Date.now()), scanCount: 10 });
  await expect(functions.scanReceipt(SAMPLE_REQUEST)).rejects.toMatchObject({
    code: 'scanQuota',
  });

  await functions.verifyPurchase(buildProof(Date.now() + DAY_MS));

  expect(await functions.scanReceipt(SAMPLE_REQUEST)).toMatchObject({
    remainingScanCount: null,
  });
});

test('the owner reads the entitlement that the server wrote', async () => {
  const { uid, functions, database } = await signInPhone();
  const expiresAt = Date.now() + DAY_MS;

  await functions.verifyPurchase(buildProof(expiresAt));

  expect(await database.getEntitlement(uid)).toEqual({
    active: true,
    plan: 'monthly',
    expiresAt,
  });
});

test("reports another account's purchase as a conflict", async () => {
  const proof = buildProof(Date.now() + DAY_MS);
  const buyer = await signInPhone();
  const { functions } = await signInPhone();
  await buyer.functions.verifyPurchase(proof);

  await expect(functions.verifyPurchase(proof)).rejects.toMatchObject({
    code: 'purchaseConflict',
  });
});

test('a photo can be downloaded between its upload and its deletion', async () => {
  const { uid, functions } = await signInPhone();
  const reference = { ownerId: uid, key: 'receipt' };

  await functions.uploadPhoto({
    ...reference,
    imageBase64: await toBase64(createNoiseImage()),
  });
  expect(await functions.downloadPhoto(reference)).toMatch(/^\/9j\//);
  await functions.deletePhoto(reference);
  await expect(functions.downloadPhoto(reference)).rejects.toMatchObject({
    code: 'notFound',
  });
});
