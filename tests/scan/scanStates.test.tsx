import { act, screen, waitFor } from '@testing-library/react-native';
import { createI18n } from '../../src/i18n/createI18n';
import { writeAccount } from '../../src/store/persistence/writeAccount';
import { buildDraft } from '../support/recordFactories';
import { renderApp } from '../support/renderApp';
import { press } from '../support/userActions';

const { t } = createI18n('en');

/** A white image, which the test device's encoder accepts in place of a path. */
const BLANK_PHOTO = {
  create: { width: 600, height: 800, channels: 3, background: 'white' },
};
const USED_QUOTA = { month: '2027-01', scanCount: 10 };

async function openCapture(settings = {}, options = {}) {
  const app = await renderApp({ isSignedIn: true, settings, ...options });
  await press(t('actions.scanReceipt'));
  return app;
}

async function startFaultyScan(fault, options = {}) {
  const app = await openCapture(
    { faults: { 'functions.scanReceipt': fault } },
    options,
  );
  await press(t('scan:capture.shutter'));
  return app;
}

async function returnToForeground({ changeSettings }, changes = {}) {
  await changeSettings({ isForeground: false, ...changes });
  await changeSettings({ isForeground: true });
}

async function expectText(text) {
  expect(await screen.findByText(text)).toBeOnTheScreen();
}

async function expectCameraOpen() {
  expect(await screen.findByTestId('camera-preview')).toBeOnTheScreen();
}

function expectCameraReleased() {
  expect(
    screen.queryByTestId('camera-preview', { includeHiddenElements: true }),
  ).toBeNull();
}

async function expectManualBillWithPhoto() {
  await expectText(t('review:titles.manual'));
  expect(await screen.findByLabelText(t('photo.open'))).toBeOnTheScreen();
}

describe('sign-in', () => {
  test.each([
    ['cancel', 'cancelled'],
    ['refuse', 'refused'],
    ['unreachable', 'unreachable'],
  ])('the outcome %s has its own message', async (signInOutcome, failure) => {
    await openCapture({ signInOutcome }, { isSignedIn: false });
    await press(t('signIn:providers.google'));
    await expectText(t(`signIn:failures.${failure}`));
  });

  test('asks about the account’s own draft before the camera opens', async () => {
    const { services } = await openCapture({}, { isSignedIn: false });
    const { signIn } = services.auth;
    jest.spyOn(services.auth, 'signIn').mockImplementation(async credential => {
      const user = await signIn(credential);
      await writeAccount(services.storage, user.uid, {
        draft: buildDraft({ merchant: 'Soi 11 Coffee' }),
      });
      return user;
    });
    await press(t('signIn:providers.google'));
    await press(t('scan:unfinishedDraft.continue'));
    expect(await screen.findByDisplayValue('Soi 11 Coffee')).toBeOnTheScreen();
  });
});

describe('camera', () => {
  test('opens once the permission is granted', async () => {
    await openCapture({ cameraPermission: 'requestable' });
    await press(t('scan:camera.requestable.action'));
    await expectCameraOpen();
  });

  test.each(['requestable', 'blocked'])(
    'a refusal that leaves the permission %s links to the settings',
    async permissionResponse => {
      const { outputs } = await openCapture({
        cameraPermission: 'requestable',
        permissionResponse,
      });
      await press(t('scan:camera.requestable.action'));
      await press(t('scan:camera.blocked.action'));
      expect(outputs.get().openedLinks).toEqual(['systemSettings']);
    },
  );

  test('a blocked permission is checked again on return', async () => {
    const app = await openCapture({ cameraPermission: 'blocked' });
    await returnToForeground(app, { cameraPermission: 'granted' });
    await expectCameraOpen();
  });

  test('asks again after "Ask every time" is chosen in the settings', async () => {
    const app = await openCapture({
      cameraPermission: 'requestable',
      permissionResponse: 'blocked',
    });
    await press(t('scan:camera.requestable.action'));
    await press(t('scan:camera.blocked.action'));
    await returnToForeground(app, {
      cameraPermission: 'requestable',
      permissionResponse: 'granted',
    });
    await press(t('scan:camera.requestable.action'));
    await expectCameraOpen();
  });

  test('stays blocked on the return from Android’s permission dialog', async () => {
    const app = await openCapture({ cameraPermission: 'requestable' });
    let closeDialog;
    jest
      .spyOn(app.services.camera.permission, 'request')
      .mockReturnValue(new Promise(resolve => (closeDialog = resolve)));
    await press(t('scan:camera.requestable.action'));
    await app.changeSettings({ isForeground: false });
    await act(async () => closeDialog('blocked'));
    await app.changeSettings({ isForeground: true });
    await expectText(t('scan:camera.blocked.title'));
  });

  test('is released during a scan, and reopens on Cancel', async () => {
    const scanReceipt = () => new Promise(() => {});
    await startFaultyScan({}, { services: { functions: { scanReceipt } } });
    await expectText(t('scan:scanning.title'));
    expectCameraReleased();
    await press(t('actions.cancel'));
    await expectCameraOpen();
  });

  test('is released when the connection drops', async () => {
    const { changeSettings } = await openCapture();
    await expectCameraOpen();
    await changeSettings({ isOnline: false });
    await waitFor(expectCameraReleased);
  });
});

describe('bad input', () => {
  test('a file that is not an image gives a message and no request', async () => {
    const { outputs } = await openCapture({
      pickedPhotoUri: __filename,
      cameraPermission: 'blocked',
    });
    await press(t('scan:capture.choosePhoto'));
    await expectText(t('scan:capture.invalidImage'));
    expect(outputs.get().calls).not.toContain('functions.scanReceipt');
  });

  test('a photo without a receipt opens Review with the photo', async () => {
    await openCapture({ pickedPhotoUri: BLANK_PHOTO });
    await press(t('scan:capture.choosePhoto'));
    await expectText('Couldn’t read items');
    expect(await screen.findByLabelText(t('photo.open'))).toBeOnTheScreen();
  });
});

describe('after a failure', () => {
  test('Try again scans the same photo', async () => {
    const { changeSettings } = await startFaultyScan({ code: 'timeout' });
    await expectText(t('scan:failures.timeout.title'));
    await changeSettings({ faults: {} });
    await press(t('actions.tryAgain'));
    await expectText('฿1,177.00');
  });

  test('Enter manually keeps the photo', async () => {
    await startFaultyScan({ code: 'rateLimit' });
    await expectText(t('scan:failures.rateLimit.title'));
    await press(t('actions.enterManually'));
    await expectManualBillWithPhoto();
  });

  test('the upgrade screen keeps the photo for manual entry', async () => {
    await startFaultyScan({ code: 'scanQuota' });
    await press(t('premium:enterManually'));
    await expectManualBillWithPhoto();
  });

  test('a new sign-in carries on with the scan', async () => {
    const { changeSettings } = await startFaultyScan({
      code: 'unauthenticated',
    });
    await press(t('actions.signIn'));
    await changeSettings({ faults: {} });
    await press(t('signIn:providers.google'));
    await expectText('฿1,177.00');
  });
});

test('a quota that is known to be used opens the camera only after a purchase', async () => {
  await openCapture(
    {},
    {
      values: { scanUsage: USED_QUOTA },
      services: { database: { getScanUsage: async () => USED_QUOTA } },
    },
  );
  await press('Start 7-day free trial');
  expectCameraReleased();
  await press(t('premium:subscriber.continueScan'));
  await expectCameraOpen();
});

test('an unfinished draft survives a scan that is abandoned', async () => {
  await openCapture({}, { draft: buildDraft({ merchant: 'Soi 11 Coffee' }) });
  await press(t('scan:unfinishedDraft.replace'));
  await expectCameraOpen();
  await press(t('actions.close'));
  await press(t('home:continueDraft'));
  expect(await screen.findByDisplayValue('Soi 11 Coffee')).toBeOnTheScreen();
});

describe('Premium', () => {
  async function openPremium(options) {
    const app = await renderApp(options);
    await press(t('tabs.Settings'));
    await press(t('settings:premium.title'));
    return app;
  }

  test('a signed-out user signs in, returns to the plans and subscribes', async () => {
    await openPremium();
    await press(t('premium:plans.monthly.name'));
    await press(t('premium:signInToSubscribe'));
    await press(t('signIn:providers.google'));
    await press(t('premium:subscribe'));
    await expectText(t('premium:plans.monthly.current'));
  });

  test('a subscriber can open the store’s subscription page', async () => {
    const { outputs } = await openPremium({ isPremium: true });
    await press(t('premium:subscriber.manage'));
    expect(outputs.get().openedLinks).toEqual(['subscriptions']);
  });
});
