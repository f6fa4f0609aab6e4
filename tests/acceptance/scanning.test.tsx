import { screen } from '@testing-library/react-native';
import { v4 as createId } from 'uuid';
import englishReceipt from '../../dev/receipts/english.json';
import { FREE_SCAN_COUNT } from '../../src/domain/limits';
import { createI18n } from '../../src/i18n/createI18n';
import { renderApp } from '../support/renderApp';
import { SAMPLE_RECEIPT_PATHS } from '../support/testDevice';
import { fill, press } from '../support/userActions';

const { t } = createI18n('en');

/** The server's clock decides the quota month. */
function renderSignedInApp(settings = {}) {
  return renderApp({ isSignedIn: true, settings: { now: null, ...settings } });
}

async function scanSampleReceipt() {
  await press(t('actions.scanReceipt'));
  await press(t('scan:capture.shutter'));
}

/** Calls the function directly, as the account's other phone would. */
async function consumeFreeScans({ functions, photoEncoder }, scanCount) {
  const imageBase64 = await photoEncoder.encodePhoto(SAMPLE_RECEIPT_PATHS.en);
  for (let index = 0; index < scanCount; index += 1) {
    await functions.scanReceipt({
      requestId: createId(),
      imageBase64,
      defaultCurrency: 'THB',
      localDate: '2027-01-08',
    });
  }
}

test('a signed-out user who taps Scan signs in, and then the camera opens', async () => {
  await renderApp();
  await press(t('actions.scanReceipt'));
  expect(await screen.findByText('Sign in to scan')).toBeOnTheScreen();
  expect(screen.queryByTestId('camera-preview')).toBeNull();

  await press('Continue with Apple');
  expect(await screen.findByTestId('camera-preview')).toBeOnTheScreen();
});

test('offline, Scan offers manual entry and calls neither the camera nor the function', async () => {
  const Preview = jest.fn(() => null);
  const { outputs } = await renderApp({
    isSignedIn: true,
    settings: { isOnline: false },
    services: { camera: { Preview } },
  });
  await press(t('actions.scanReceipt'));
  expect(
    screen.getByText('Scanning needs internet — enter manually instead'),
  ).toBeOnTheScreen();

  await press(t('actions.enterManually'));
  expect(await screen.findByText(t('review:titles.manual'))).toBeOnTheScreen();
  expect(Preview).not.toHaveBeenCalled();
  expect(outputs.get().calls).not.toContain('functions.scanReceipt');
});

test('a scan shows items, tax and service charge, and a price edit recalculates the total', async () => {
  await renderSignedInApp();
  await scanSampleReceipt();
  await screen.findByText(t('review:titles.scan'));
  for (const { name } of englishReceipt.items) {
    expect(await screen.findByText(name)).toBeOnTheScreen();
  }
  expect(screen.getByLabelText(t('review:fields.tax'))).toHaveDisplayValue(
    '77.00',
  );
  expect(
    screen.getByLabelText(t('review:fields.serviceCharge')),
  ).toHaveDisplayValue('100.00');
  expect(screen.getByText('฿1,177.00')).toBeOnTheScreen();

  await press('Tom yum goong');
  await fill(t('review:fields.lineTotal'), '300');
  await press(t('actions.done'));
  expect(await screen.findByText('฿1,197.00')).toBeOnTheScreen();
});

test('a chosen photo of a Thai receipt matches its printed total', async () => {
  await renderSignedInApp({ pickedPhotoUri: SAMPLE_RECEIPT_PATHS.th });
  await press(t('actions.scanReceipt'));
  await press(t('scan:capture.choosePhoto'));
  expect(await screen.findByText('฿642.00')).toBeOnTheScreen();
  expect(screen.getByText(t('review:footer.matches'))).toBeOnTheScreen();
});

test('the eleventh scan of a month shows the plans, and a purchase unlocks it', async () => {
  const { services } = await renderSignedInApp();
  await consumeFreeScans(services, FREE_SCAN_COUNT);
  await scanSampleReceipt();
  expect(
    await screen.findByText('You have used this month’s 10 free scans'),
  ).toBeOnTheScreen();
  const [annual, monthly] = await screen.findAllByRole('radio');
  expect(annual).toHaveTextContent(/7 days free.*฿499.*a year/);
  expect(monthly).toHaveTextContent(/No trial.*฿59.*a month/);

  await press('Start 7-day free trial');
  await press(t('premium:subscriber.continueScan'));
  expect(await screen.findByText('฿1,177.00')).toBeOnTheScreen();
});
