import type { Scenario } from '../scenario';

const NOT_AN_IMAGE_URI = 'data:text/plain,not an image';

export const scenarios: Scenario[] = [
  {
    name: 'camera',
    setup: {
      isSignedIn: true,
      settings: {
        cameraPermission: 'requestable',
        permissionResponse: 'requestable',
        pickedPhotoUri: NOT_AN_IMAGE_URI,
      },
    },
    async run({ t, press, waitForText, changeSettings, capture }) {
      await press(t('actions.scanReceipt'));
      await capture('permission-not-asked');
      await press(t('scan:camera.requestable.action'));
      await capture('permission-denied');
      await changeSettings({ permissionResponse: 'blocked' });
      await press(t('scan:camera.denied.action'));
      await capture('permission-blocked');
      for (const cameraPermission of ['unavailable', 'granted'] as const) {
        await press(t('actions.close'));
        await changeSettings({ cameraPermission });
        await press(t('actions.scanReceipt'));
        await capture(`camera-${cameraPermission}`);
      }
      await press(t('scan:capture.turnFlashOn'));
      await press(t('scan:capture.choosePhoto'));
      await waitForText(t('scan:capture.invalidImage'));
      await capture('not-an-image');
      await press(t('actions.close'));
      await changeSettings({ cameraPhotoUri: null });
      await press(t('actions.scanReceipt'));
      await capture('camera-failed');
      await changeSettings({ isOnline: false });
      await capture('camera-offline');
    },
  },
  {
    name: 'slow-connection',
    setup: {
      isPremium: true,
      settings: { faults: { 'functions.scanReceipt': { delayMs: 600_000 } } },
    },
    async run({ t, press, waitForText, capture }) {
      await press(t('actions.scanReceipt'));
      await capture('camera-premium');
      await press(t('scan:capture.shutter'));
      await waitForText(t('scan:scanning.slowMessage'));
      await capture('scanning-slow');
    },
  },
  {
    name: 'scanning',
    setup: {
      isSignedIn: true,
      settings: { faults: { 'functions.scanReceipt': { delayMs: 600_000 } } },
    },
    async run({ t, press, waitForText, changeSettings, capture }) {
      await press(t('actions.scanReceipt'));
      await press(t('scan:capture.shutter'));
      await waitForText(t('scan:scanning.title'));
      await capture('scanning');
      await press(t('actions.cancel'));
      for (const [code, failure] of [
        ['unavailable', 'serverError'],
        ['rateLimit', 'rateLimit'],
        ['unauthenticated', 'unauthenticated'],
        ['invalidImage', 'invalidImage'],
        ['timeout', 'timeout'],
      ] as const) {
        await changeSettings({ faults: { 'functions.scanReceipt': { code } } });
        await press(t('scan:capture.shutter'));
        await waitForText(t(`scan:failures.${failure}.title`));
        await capture(failure);
        if (failure !== 'timeout') {
          await press(t('scan:scanning.backToCamera'));
        }
      }
      await changeSettings({ isOnline: false });
      await press(t('actions.tryAgain'));
      await capture('offline');
      await changeSettings({
        isOnline: true,
        faults: { 'photoStore.put': { code: 'unknown' } },
      });
      await press(t('actions.tryAgain'));
      await waitForText(t('scan:failures.storageError.title'));
      await capture('storageError');
      await changeSettings({
        faults: { 'functions.scanReceipt': { code: 'scanQuota' } },
      });
      await press(t('actions.tryAgain'));
      await waitForText(t('premium:enterManually'));
      await press(t('actions.close'));
      await capture('scanQuota');
      await press(t('actions.enterManually'));
      await waitForText(t('review:titles.manual'));
      await capture('manual-with-photo');
    },
  },
];
