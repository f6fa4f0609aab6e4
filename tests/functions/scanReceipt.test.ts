import { InvalidImageError } from '../../functions/src/scan/InvalidImageError';
import {
  buildProof,
  buildScanRequest,
  createBackend,
  createGate,
  DAY_MS,
  firestore,
  NOW,
  readDocument,
  RECEIPT,
} from './support/backend';

const QUOTA_ERROR = {
  code: 'resource-exhausted',
  details: { reason: 'scanQuota' },
};

/** A user whose stored usage for January 2027 has the fields of `usage`. */
async function createUser(usage = {}) {
  const readReceipt = jest.fn().mockResolvedValue(RECEIPT);
  const backend = createBackend({ readReceipt });
  await firestore
    .doc(`scanUsage/${backend.uid}`)
    .set({ month: '2027-01', scanCount: 0, ...usage });
  const scanReceipt = fields =>
    backend.callFunction('scanReceipt', buildScanRequest(fields));
  return { ...backend, readReceipt, scanReceipt };
}

test('returns the receipt with the number of free scans left', async () => {
  const { callFunction } = createBackend();

  expect(await callFunction('scanReceipt', buildScanRequest())).toEqual({
    ...RECEIPT,
    remainingScanCount: 9,
  });
});

test.each([
  ['requestId', '../another'],
  ['imageBase64', 42],
  ['defaultCurrency', 'baht'],
  ['localDate', '2027-02-30'],
])('names an invalid %s', async (field, value) => {
  const { scanReceipt } = await createUser();

  await expect(scanReceipt({ [field]: value })).rejects.toMatchObject({
    code: 'invalid-argument',
    message: `${field} is missing or invalid`,
  });
});

describe('the monthly quota', () => {
  test('refuses the eleventh scan without reading it', async () => {
    const { scanReceipt, readReceipt } = await createUser({ scanCount: 10 });

    await expect(scanReceipt()).rejects.toMatchObject(QUOTA_ERROR);
    expect(readReceipt).not.toHaveBeenCalled();
  });

  test('grants exactly 10 of 20 simultaneous calls', async () => {
    const { uid, callFunction } = createBackend();

    const results = await Promise.allSettled(
      Array.from({ length: 20 }, () =>
        callFunction('scanReceipt', buildScanRequest()),
      ),
    );

    const errors = results.flatMap(result => result.reason ?? []);
    expect(errors).toMatchObject(Array(10).fill(QUOTA_ERROR));
    expect(await readDocument(`scanUsage/${uid}`)).toMatchObject({
      scanCount: 10,
      reservations: [],
    });
  });

  test('starts again at midnight in Bangkok', async () => {
    const { scanReceipt, clock } = await createUser({ scanCount: 10 });

    clock.now = Date.parse('2027-01-31T23:59:59+07:00');
    await expect(scanReceipt()).rejects.toMatchObject(QUOTA_ERROR);
    clock.now += 1000;
    expect(await scanReceipt()).toMatchObject({ remainingScanCount: 9 });
  });

  test('does not apply to a subscriber', async () => {
    const { scanReceipt, callFunction } = await createUser({ scanCount: 10 });
    await callFunction('verifyPurchase', { proof: buildProof() });

    expect(await scanReceipt()).toMatchObject({ remainingScanCount: null });
  });

  test('applies again once the stored entitlement has expired', async () => {
    const { scanReceipt, callFunction, clock } = await createUser({
      scanCount: 10,
    });
    await callFunction('verifyPurchase', { proof: buildProof(NOW + DAY_MS) });
    clock.now += DAY_MS;

    await expect(scanReceipt()).rejects.toMatchObject(QUOTA_ERROR);
  });
});

describe('a reservation', () => {
  test.each([
    ['an invalid image', new InvalidImageError('Truncated')],
    ['a reader failure', new Error('Out of memory')],
  ])('is released after %s', async (_title, error) => {
    const { scanReceipt, readReceipt } = await createUser({ scanCount: 9 });
    readReceipt.mockRejectedValueOnce(error);

    await expect(scanReceipt()).rejects.toThrow(error.message);
    expect(await scanReceipt()).toMatchObject({ remainingScanCount: 0 });
  });

  test('is released after a result without items', async () => {
    const { scanReceipt, readReceipt } = await createUser({ scanCount: 9 });
    readReceipt.mockResolvedValueOnce({ ...RECEIPT, items: [] });

    expect(await scanReceipt()).toMatchObject({ remainingScanCount: 1 });
    expect(await scanReceipt()).toMatchObject({ remainingScanCount: 0 });
  });

  test('expires 60 s after it was abandoned', async () => {
    const { scanReceipt, readReceipt, clock } = await createUser({
      scanCount: 9,
    });
    const gate = createGate();
    readReceipt.mockImplementationOnce(gate.waitUntilOpen);
    const abandonedScan = scanReceipt();
    await gate.reached;

    clock.now += 59_999;
    await expect(scanReceipt()).rejects.toMatchObject(QUOTA_ERROR);
    clock.now += 1;
    expect(await scanReceipt()).toMatchObject({ remainingScanCount: 0 });

    gate.open({ ...RECEIPT, items: [] });
    await abandonedScan;
  });
});

describe('a repeated requestId', () => {
  const request = { requestId: 'repeated' };

  test('is free for the same image, even after the last free scan', async () => {
    const { scanReceipt, uid } = await createUser({ scanCount: 9 });

    await scanReceipt(request);
    await scanReceipt(request);

    expect(await readDocument(`scanUsage/${uid}`)).toMatchObject({
      scanCount: 10,
    });
  });

  test('counts once while the first call is still running', async () => {
    const { scanReceipt, readReceipt, uid } = await createUser({
      scanCount: 9,
    });
    const gate = createGate();
    readReceipt.mockImplementationOnce(gate.waitUntilOpen);
    const firstScan = scanReceipt(request);
    await gate.reached;

    await scanReceipt(request);
    gate.open(RECEIPT);
    await firstScan;

    expect(await readDocument(`scanUsage/${uid}`)).toMatchObject({
      scanCount: 10,
    });
  });

  test('counts again for another image', async () => {
    const { scanReceipt } = await createUser();
    await scanReceipt(request);

    expect(
      await scanReceipt({ ...request, imageBase64: 'b3RoZXI=' }),
    ).toMatchObject({ remainingScanCount: 8 });
  });
});

describe('the rate limit', () => {
  const attemptTimes = Array(59).fill(NOW);
  const RATE_ERROR = {
    code: 'resource-exhausted',
    details: { reason: 'rateLimit' },
  };

  test('counts attempts that used no free scan', async () => {
    const { scanReceipt, readReceipt } = await createUser({ attemptTimes });
    readReceipt.mockResolvedValue({ ...RECEIPT, items: [] });
    await scanReceipt();

    await expect(scanReceipt()).rejects.toMatchObject(RATE_ERROR);
  });

  test('applies to a subscriber', async () => {
    const { scanReceipt, callFunction } = await createUser({ attemptTimes });
    await callFunction('verifyPurchase', { proof: buildProof() });
    await scanReceipt();

    await expect(scanReceipt()).rejects.toMatchObject(RATE_ERROR);
  });

  test('ends after an hour', async () => {
    const { scanReceipt, clock } = await createUser({ attemptTimes });
    await scanReceipt();
    clock.now += 3_600_000;

    expect(await scanReceipt()).toMatchObject({ remainingScanCount: 8 });
  });
});
