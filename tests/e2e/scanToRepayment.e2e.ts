/** `npm run test:browser`: drives `npm run dev` in Chromium. */
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { runWithPreview } from '../../scripts/dev/preview';
import { createAppDriver } from '../../scripts/screenshots/appDriver';
import {
  collectErrors,
  createPhonePage,
  launchChromium,
  loadApp,
} from '../../scripts/screenshots/browser';

const RECEIPT_PATH = 'dev/receipts/english.jpg';

async function scanReceiptFile({ page, press, waitForText }) {
  await press('Scan receipt');
  await press('Continue with Google');
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    press('Choose photo'),
  ]);
  await fileChooser.setFiles(RECEIPT_PATH);
  await waitForText('Matches receipt');
  await waitForText('฿1,177.00');
}

async function splitBillEqually(
  { fill, page, press, t, waitForText },
  friendNames,
) {
  await press('Continue');
  await press('Add people');
  for (const name of friendNames) {
    await fill(t('split:people.search'), name);
    await press(t('split:people.addName', { name }));
    await page.getByRole('checkbox', { name, checked: true }).waitFor();
  }
  await press('Done');
  await press('Share the rest');
  await press('Save');
  await waitForText('Who owes what');
}

async function recordFullRepayment(
  { press, waitForText },
  friendName,
  expectedBalance,
) {
  await press('Friends');
  await press(friendName);
  await waitForText(expectedBalance);
  await press('Record repayment');
  await press('Save');
  await waitForText(`${friendName} paid you back`);
  await waitForText('Settled');
}

test('a receipt goes from scan to repayment, across a reload, with no console error', context =>
  runWithPreview(async () => {
    const browser = await launchChromium();
    context.after(() => browser.close());
    const page = await createPhonePage(
      browser,
      { language: 'en', theme: 'light', size: '390' },
      {},
    );
    const errors = collectErrors(page);
    const driver = createAppDriver(page, 'en');

    await loadApp(page);
    await scanReceiptFile(driver);
    await splitBillEqually(driver, ['Ploy', 'Nat']);
    await loadApp(page);
    await recordFullRepayment(driver, 'Ploy', '฿392.33');

    assert.deepEqual(errors, []);
  }));
