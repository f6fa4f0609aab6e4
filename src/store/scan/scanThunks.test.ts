import { setImmediate as flushPromises } from 'node:timers/promises';
import { createMemoryStorage } from '../../../dev/standIns/memoryStorage';
import { createPhotoStoreStandIn } from '../../../dev/standIns/photoStore';
import { createTestStore } from '../../../tests/support/createTestStore';
import { buildDraft } from '../../../tests/support/recordFactories';
import { ServiceError } from '../../services/ServiceError';
import { selectActiveDraft } from '../editor/editorSelectors';
import {
  selectIsPremium,
  selectRemainingScanCount,
} from '../premium/premiumSelectors';
import { purchasePlan } from '../premium/premiumThunks';
import { signOut } from '../session/sessionThunks';
import { switchToManualDraft } from './scanDrafts';
import { selectScanBlocker } from './scanSelectors';
import { scanClosed, selectActiveScan } from './scanSlice';
import { resumeScan, retryScan, scanPhoto } from './scanThunks';

const IMAGE = 'aW1hZ2U=';
const RESPONSE = {
  merchant: 'Baan Suan Kitchen',
  date: null,
  currency: 'THB',
  items: [],
  tax: 0,
  includedTax: 0,
  serviceCharge: 0,
  discount: 0,
  roundingAdjustment: 0,
  total: null,
  photoRotation: 0,
  remainingScanCount: 9,
};

async function createScanStore(options = {}) {
  const scanReceipt = jest.fn().mockResolvedValue(RESPONSE);
  const photoFiles = createMemoryStorage();
  const { store, ...device } = await createTestStore({
    isSignedIn: true,
    services: {
      functions: { scanReceipt },
      photoStore: createPhotoStoreStandIn(photoFiles),
    },
    ...options,
  });
  return {
    ...device,
    scanReceipt,
    photoFiles,
    dispatch: store.dispatch,
    selectValue: selector => selector(store.getState()),
    rejectNextScan: code =>
      scanReceipt.mockRejectedValueOnce(new ServiceError(code, code)),
    /** Runs `callback` after the next request is sent, and before its response arrives. */
    interruptNextScan: callback =>
      scanReceipt.mockImplementationOnce(async () => {
        await callback();
        return RESPONSE;
      }),
  };
}

test.each([
  ['offline', { isSignedIn: false, settings: { isOnline: false } }],
  ['unauthenticated', { isSignedIn: false }],
  ['scanQuota', { values: { scanUsage: { month: '2027-01', scanCount: 10 } } }],
  [null, { values: { scanUsage: { month: '2026-12', scanCount: 10 } } }],
])('the scan blocker is %s for %j', async (expected, options) => {
  const app = await createScanStore(options);
  expect(app.selectValue(selectScanBlocker)).toBe(expected);
});

test('a scan opens a draft with its photo', async () => {
  const app = await createScanStore();
  await app.dispatch(scanPhoto(IMAGE));
  const draft = app.selectValue(selectActiveDraft);
  expect(draft).toMatchObject({ source: 'scan', merchant: RESPONSE.merchant });
  expect(await app.services.photoStore.read(draft.photoKey)).toBe(IMAGE);
});

describe('failures', () => {
  test.each([
    ['timeout', 'timeout'],
    ['unavailable', 'serverError'],
    ['unknown', 'serverError'],
    ['rateLimit', 'rateLimit'],
    ['scanQuota', 'scanQuota'],
    ['unauthenticated', 'unauthenticated'],
    ['invalidImage', 'invalidImage'],
  ])('the error %s gives the status %s', async (code, expected) => {
    const app = await createScanStore();
    app.rejectNextScan(code);
    await app.dispatch(scanPhoto(IMAGE));
    expect(app.selectValue(selectActiveScan).status).toBe(expected);
  });

  test('offline, the function is not called', async () => {
    const app = await createScanStore({ settings: { isOnline: false } });
    await app.dispatch(scanPhoto(IMAGE));
    expect(app.selectValue(selectActiveScan).status).toBe('offline');
    expect(app.outputs.get().calls).not.toContain('functions.scanReceipt');
  });

  test('a connection that drops during the request gives the status offline', async () => {
    const app = await createScanStore();
    app.interruptNextScan(() => {
      app.settings.set({ isOnline: false });
      throw new ServiceError('unavailable', 'Network request failed');
    });
    await app.dispatch(scanPhoto(IMAGE));
    expect(app.selectValue(selectActiveScan).status).toBe('offline');
  });

  test('a retry, even pressed twice, repeats the same request once', async () => {
    const app = await createScanStore();
    app.rejectNextScan('timeout');
    await app.dispatch(scanPhoto(IMAGE));
    await Promise.all([app.dispatch(retryScan()), app.dispatch(retryScan())]);
    const [firstCall] = app.scanReceipt.mock.calls;
    expect(app.scanReceipt.mock.calls).toEqual([firstCall, firstCall]);
  });

  test('manual entry keeps the photo', async () => {
    const app = await createScanStore();
    app.rejectNextScan('timeout');
    await app.dispatch(scanPhoto(IMAGE));
    await app.dispatch(switchToManualDraft());
    const { source, photoKey } = app.selectValue(selectActiveDraft);
    expect(source).toBe('manual');
    expect(await app.services.photoStore.read(photoKey)).toBe(IMAGE);
  });

  test('a photo that cannot be stored leaves the unfinished draft', async () => {
    const draft = buildDraft({ merchant: 'Soi 11 Coffee' });
    jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
    const faults = { 'photoStore.put': { code: 'unknown' } };
    const app = await createScanStore({ draft, settings: { faults } });
    await app.dispatch(scanPhoto(IMAGE));
    expect(app.selectValue(selectActiveScan).status).toBe('storageError');
    expect(app.selectValue(selectActiveDraft)).toEqual(draft);
  });
});

describe('a cancelled scan', () => {
  async function runCancelledScan(options) {
    const app = await createScanStore(options);
    app.interruptNextScan(() => app.dispatch(scanClosed()));
    await app.dispatch(scanPhoto(IMAGE));
    return app;
  }

  test('leaves the unfinished draft', async () => {
    const draft = buildDraft({ merchant: 'Soi 11 Coffee' });
    const app = await runCancelledScan({ draft });
    expect(app.selectValue(selectActiveDraft)).toEqual(draft);
  });

  test('still counts', async () => {
    const app = await runCancelledScan();
    expect(app.selectValue(selectRemainingScanCount)).toBe(9);
  });

  test('leaves no file when its photo was being written', async () => {
    const app = await createScanStore();
    const { setMany } = app.photoFiles;
    // The first write is the scan's backup.
    jest
      .spyOn(app.photoFiles, 'setMany')
      .mockImplementationOnce(setMany)
      .mockImplementationOnce(async entries => {
        await setMany(entries);
        app.dispatch(scanClosed());
      });
    await app.dispatch(scanPhoto(IMAGE));
    await flushPromises();
    expect(app.photoFiles.setMany).toHaveBeenCalledTimes(2);
    expect(await app.photoFiles.getAllKeys()).toEqual([]);
  });

  test('does not overwrite a later scan', async () => {
    const app = await createScanStore();
    app.interruptNextScan(() => app.dispatch(scanPhoto('b3RoZXI=')));
    app.scanReceipt.mockResolvedValueOnce({
      ...RESPONSE,
      merchant: 'Corner Market',
      remainingScanCount: 8,
    });
    await app.dispatch(scanPhoto(IMAGE));
    expect(app.selectValue(selectActiveDraft).merchant).toBe('Corner Market');
    expect(app.selectValue(selectRemainingScanCount)).toBe(8);
  });

  test('does not count against another account', async () => {
    const app = await createScanStore();
    app.interruptNextScan(() => {
      app.dispatch(scanClosed());
      return app.dispatch(signOut());
    });
    await app.dispatch(scanPhoto(IMAGE));
    expect(app.selectValue(selectRemainingScanCount)).toBe(10);
  });
});

describe('a scan over the quota', () => {
  async function runRefusedScan(options) {
    const app = await createScanStore(options);
    app.rejectNextScan('scanQuota');
    await app.dispatch(scanPhoto(IMAGE));
    return app;
  }

  test('does not resume without Premium', async () => {
    const app = await runRefusedScan();
    await app.dispatch(resumeScan());
    expect(app.scanReceipt).toHaveBeenCalledTimes(1);
  });

  test('resumes after a purchase', async () => {
    const app = await runRefusedScan();
    await app.dispatch(purchasePlan('monthly'));
    await app.dispatch(resumeScan());
    expect(app.selectValue(selectActiveScan).status).toBe('succeeded');
  });

  test('ends an entitlement that the server no longer has', async () => {
    const entitlement = {
      active: true,
      plan: 'annual',
      expiresAt: Date.parse('2030-01-01'),
    };
    const app = await runRefusedScan({ values: { entitlement } });
    expect(app.selectValue(selectIsPremium)).toBe(false);
  });
});
