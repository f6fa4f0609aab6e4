import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { TextInput } from 'react-native';
import { SAMPLE_PHOTO_KEY } from '../../dev/demoData/recentBills';
import { MAX_ITEM_COUNT } from '../../src/domain/limits';
import { createI18n } from '../../src/i18n/createI18n';
import {
  buildBillEntries,
  buildDraft,
  buildDraftItem,
} from '../support/recordFactories';
import { renderApp } from '../support/renderApp';
import { SAMPLE_RECEIPT_PATHS } from '../support/testDevice';
import { fill, press } from '../support/userActions';

const { t } = createI18n('en');
const CONTINUE_DRAFT = new RegExp(t('home:continueDraft'));

async function openDraft(fields = {}) {
  const draft = buildDraft({
    items: [buildDraftItem('100.00', { name: 'Pad thai' })],
    ...fields,
  });
  const app = await renderApp({ draft });
  await press(CONTINUE_DRAFT);
  await screen.findByLabelText(t('review:fields.merchant'));
  return app;
}

async function openManualBill(settings = {}) {
  const app = await renderApp({ settings });
  await press(t('actions.enterManually'));
  await screen.findByText(t('review:empty.manualTitle'));
  return app;
}

function buildItems(itemCount) {
  return Array.from({ length: itemCount }, () => buildDraftItem('10.00'));
}

async function waitUntilReviewCloses() {
  await waitFor(() => expect(screen.queryByText(t('review:step'))).toBeNull());
}

describe('items', () => {
  test('Next on the last field opens a new item in the same fields', async () => {
    await openManualBill();
    await press(t('review:items.add'));
    const field = screen.getByLabelText(t('review:fields.lineTotal'));
    await userEvent.type(field, '100', { submitEditing: true, skipBlur: true });
    expect(field).toHaveDisplayValue('');
    expect(screen.getByText('฿100.00')).toBeOnTheScreen();
  });

  test('an untouched new item is dropped', async () => {
    await openDraft();
    await press(t('review:items.add'));
    await press(t('actions.done'));
    expect(screen.queryByText('Item 2')).toBeNull();
  });

  test('Undo restores a deleted item', async () => {
    await openDraft();
    await press(/Pad thai/);
    await press(t('review:editor.delete'));
    expect(screen.queryByText('Pad thai')).toBeNull();
    await press(t('actions.undo'));
    expect(await screen.findByText('Pad thai')).toBeOnTheScreen();
  });

  test('the item limit replaces Add item', async () => {
    await openDraft({ items: buildItems(MAX_ITEM_COUNT) });
    expect(screen.getByText('Up to 200 items per bill')).toBeOnTheScreen();
    expect(screen.queryByText(t('review:items.add'))).toBeNull();
  });

  test('charges without items give a total of zero', async () => {
    await openDraft({ items: [], tax: { unit: 'amount', text: '7.00' } });
    expect(screen.getByText('฿0.00')).toBeOnTheScreen();
  });

  test('a scan without items takes one press to match its printed total', async () => {
    await openDraft({
      source: 'scan',
      items: [],
      tax: { unit: 'amount', text: '7.00' },
      printedTotalText: '107.00',
    });
    expect(screen.getByText('Couldn’t read items')).toBeOnTheScreen();
    await press('Add one item of ฿100.00');
    expect(screen.getByText('Matches receipt')).toBeOnTheScreen();
  });
});

describe('amount fields', () => {
  test('a decimal comma stays while it is typed', async () => {
    await openDraft();
    const field = screen.getByLabelText(t('review:fields.tax'));
    await userEvent.type(field, '2,', { skipBlur: true });
    expect(field).toHaveDisplayValue('2,');
    await userEvent.type(field, '55');
    expect(screen.getByText('฿102.55')).toBeOnTheScreen();
  });

  test('twenty nines name the maximum and the field that blocks Continue', async () => {
    await openDraft();
    await fill(t('review:fields.tax'), '9'.repeat(20));
    expect(screen.getByText(/฿10,000,000,000/)).toBeOnTheScreen();
    expect(screen.getByText('Fix “Tax” to continue.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
  });

  test('the field of the 15th row stays mounted while the total updates', async () => {
    await openDraft({ items: buildItems(14) });
    await press(t('review:items.add'));
    const field = screen.getByLabelText(t('review:fields.lineTotal'));
    await userEvent.type(field, '๑๒๐', { skipBlur: true });
    expect(screen.getByText('฿260.00')).toBeOnTheScreen();
    expect(field).toBeOnTheScreen();
  });

  test('an entered percentage follows an item edit, and a scanned charge does not', async () => {
    await openDraft({ serviceCharge: { unit: 'amount', text: '10.00' } });
    await press(/\+7%/);
    await press(/Pad thai/);
    await fill(t('review:fields.lineTotal'), '190');
    expect(screen.getByText('฿214.00')).toBeOnTheScreen();
  });

  test('the sign toggle subtracts the rounding', async () => {
    await openDraft();
    await press('Add: Rounding');
    await fill(t('review:fields.rounding'), '0.25');
    await press(t('review:charges.roundedUp'));
    expect(screen.getByText('฿99.75')).toBeOnTheScreen();
  });
});

describe('a mismatch', () => {
  test('is reported at 0.02 and not at 0.01', async () => {
    await openDraft({
      items: [buildDraftItem('524.36')],
      printedTotalText: '524.34',
    });
    expect(screen.getByText('฿0.02 more than the receipt')).toBeOnTheScreen();
    await press(/Item 1/);
    await fill(t('review:fields.lineTotal'), '524.35');
    await press(t('actions.done'));
    expect(screen.getByText('Matches receipt')).toBeOnTheScreen();
  });

  test('leads to the crop of an unreviewed row, and then to the fixes', async () => {
    const boundingBox = { x: 0.1, y: 0.3, width: 0.8, height: 0.04 };
    await openDraft({
      items: [buildDraftItem('130.00', { needsReview: true, boundingBox })],
      printedTotalText: '180.00',
      photoKey: SAMPLE_PHOTO_KEY,
    });
    await press(/฿50.00 less than the receipt/);
    expect(
      await screen.findByLabelText(t('review:editor.crop')),
    ).toBeOnTheScreen();
    await press(t('actions.done'));
    await press(/฿50.00 less than the receipt/);
    await press(/Add a missing item/);
    expect(screen.getByText('Matches receipt')).toBeOnTheScreen();
  });
});

test('Correct the receipt total focuses that field', async () => {
  await openDraft({ printedTotalText: '180.00' });
  await press(/less than the receipt/);
  await press(t('review:mismatch.editPrintedTotal'));
  expect(
    TextInput.prototype.focus.mock.contexts.at(-1).props['aria-label'],
  ).toBe('Receipt total');
});

test('a scanned date in another month names the month that it counts in', async () => {
  await openDraft({ source: 'scan', date: '2025-09-27' });
  expect(screen.getByText(/spending in September 2025/)).toBeOnTheScreen();
});

describe('the photo', () => {
  test('opens in the viewer once attached', async () => {
    await openManualBill({ pickedPhotoUri: SAMPLE_RECEIPT_PATHS.en });
    await press(t('review:photo.attach'));
    await press(t('photo.open'));
    expect(await screen.findByText(t('review:viewer.hint'))).toBeOnTheScreen();
  });

  test('can be removed from the viewer', async () => {
    await openDraft({ photoKey: SAMPLE_PHOTO_KEY });
    await press(t('photo.open'));
    await press(t('review:photo.remove'));
    await screen.findByText(t('review:photo.removeTitle'));
    await press(t('review:photo.remove'));
    expect(
      await screen.findByLabelText(t('review:photo.attach')),
    ).toBeOnTheScreen();
  });

  test('is refused with a message if the file is not an image', async () => {
    await openManualBill({ pickedPhotoUri: __filename });
    await press(t('review:photo.attach'));
    expect(
      await screen.findByText(t('review:photo.invalid')),
    ).toBeOnTheScreen();
  });
});

describe('the draft', () => {
  test('survives a kill in the background with the item editor open', async () => {
    const { changeSettings, restart } = await openManualBill();
    await press(t('review:items.add'));
    await fill(t('review:fields.name'), 'ข้าวผัด');
    await changeSettings({ isForeground: false });
    await restart();
    await press(CONTINUE_DRAFT);
    expect(await screen.findByText('ข้าวผัด')).toBeOnTheScreen();
  });

  test('reports a failed write until a retry succeeds', async () => {
    const consoleWarn = jest.spyOn(console, 'warn').mockImplementation();
    const { changeSettings } = await openDraft();
    await changeSettings({
      faults: { 'storage.setMany': { code: 'unknown' } },
    });
    await fill(t('review:fields.merchant'), 'Baan Suan');
    await screen.findByText(t('review:writeFailed'));
    consoleWarn.mockRestore();
    await changeSettings({ faults: {} });
    await press(t('actions.tryAgain'));
    await waitFor(() =>
      expect(screen.queryByText(t('review:writeFailed'))).toBeNull(),
    );
  });

  test('closes without a question while it is empty', async () => {
    await openManualBill();
    await press(t('actions.close'));
    await waitUntilReviewCloses();
  });

  test.each([
    ['keep', 1],
    ['discard', 0],
  ] as const)(
    'after "%s", leaves %i draft on Home',
    async (choice, draftCount) => {
      await openDraft();
      await press(t('actions.close'));
      await press(t(`review:leave.${choice}`));
      await waitUntilReviewCloses();
      expect(
        screen.queryAllByRole('button', { name: CONTINUE_DRAFT }),
      ).toHaveLength(draftCount);
    },
  );
});

describe('an edit of a saved bill', () => {
  async function openSavedBill() {
    await renderApp({ records: buildBillEntries() });
    await press(/Baan Suan Kitchen/);
    await press(/^Edit/);
  }

  test('closes without a question if an item was only viewed', async () => {
    await openSavedBill();
    await press(/Pad thai/);
    await press(t('actions.done'));
    await press(t('actions.close'));
    await waitUntilReviewCloses();
  });

  test('changes nothing when it is discarded', async () => {
    await openSavedBill();
    await fill(t('review:fields.merchant'), 'Corner Market');
    await press(t('actions.close'));
    await press(t('discard.confirm'));
    await waitUntilReviewCloses();
    expect(screen.getByText('Baan Suan Kitchen')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /^Edit/ })).toBeOnTheScreen();
  });
});
