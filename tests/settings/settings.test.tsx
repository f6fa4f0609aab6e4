import { screen, waitFor } from '@testing-library/react-native';
import { readActiveOwnerId } from '../../src/store/persistence/activeOwner';
import { readAccount } from '../../src/store/persistence/readAccount';
import { buildFriendEntry } from '../split/splitDriver';
import { queryDocuments } from '../support/emulatorDocuments';
import {
  buildBillEntries,
  buildBudgetEntry,
  buildCategory,
  buildExpenseEntry,
} from '../support/recordFactories';
import { renderApp } from '../support/renderApp';
import { SAMPLE_RECEIPT_PATHS } from '../support/testDevice';
import { fill, press } from '../support/userActions';

async function openSettings(options = {}) {
  const app = await renderApp(options);
  await press('Settings');
  return app;
}

describe('preferences', () => {
  test('a language change applies at once and survives a restart', async () => {
    const { restart } = await openSettings();
    await press(/^Language/);
    await press('ไทย');
    expect(await screen.findByText('สกุลเงินหลัก')).toBeOnTheScreen();

    await restart();
    expect(
      await screen.findByRole('button', { name: 'ตั้งค่า' }),
    ).toBeOnTheScreen();
  });

  test('a new display name appears on Settings', async () => {
    await openSettings();
    await press(/Your profile/);
    await press(/Display name/);
    await fill('Name', ' Mali  S. ');
    await press('Save');
    await press('Back');
    expect(await screen.findByText('Mali S.')).toBeOnTheScreen();
  });
});

describe('backup', () => {
  test('Retry completes a failed backup', async () => {
    const { changeSettings } = await openSettings({
      isSignedIn: true,
      records: buildBillEntries(),
      settings: { faults: { 'database.pushRecords': { code: 'unavailable' } } },
    });
    await screen.findByText('Backup failed');
    await changeSettings({ faults: {} });
    await press('Retry');
    expect(await screen.findByText('Backed up just now')).toBeOnTheScreen();
  });

  test('sign-out names the unsynced changes, and works offline', async () => {
    await openSettings({
      isSignedIn: true,
      records: buildBillEntries(),
      settings: { isOnline: false },
    });
    await press('Sign out');
    await screen.findByText('1 change isn’t backed up yet');
    await press('Sign out');
    expect(await screen.findByText('Sign in to back up')).toBeOnTheScreen();
  });

  test('a merge offer waits until the user leaves Capture', async () => {
    const { changeSettings, ownerId, services } = await openSettings({
      isSignedIn: true,
      records: [buildFriendEntry('Ploy')],
    });
    await screen.findByText('Backed up just now');
    await press('Home');
    await press('Scan receipt');
    await screen.findByTestId('camera-preview');
    await services.database.pushRecords([
      buildFriendEntry('Ploy', { id: 'other-ploy', ownerId }),
    ]);
    await changeSettings({ isOnline: false });
    await changeSettings({ isOnline: true });
    await waitFor(async () =>
      expect(
        (await readAccount(services.storage, ownerId)).records.people.size,
      ).toBe(2),
    );
    expect(screen.queryByText('Two friends named Ploy')).toBeNull();

    await press('Close');
    await press('Merge them');
    await press('Friends');
    await waitFor(() => expect(screen.getAllByText('Ploy')).toHaveLength(1));
  });

  test('an answered merge offer is followed by the next', async () => {
    await renderApp({
      isSignedIn: true,
      records: ['Nat', 'Nat', 'Ploy', 'Ploy'].map((name, colorIndex) =>
        buildFriendEntry(name, { id: `friend-${colorIndex}`, colorIndex }),
      ),
    });
    await screen.findByText('Two friends named Nat');
    await press('They’re different people');
    expect(await screen.findByText('Two friends named Ploy')).toBeOnTheScreen();
  });
});

describe('categories', () => {
  test('a duplicate name is refused until it is changed', async () => {
    await openSettings();
    await press('Categories');
    await press('Add category');
    await fill('Name', 'food');
    await press('Save');
    await screen.findByText('You already have this category: Food.');

    await fill('Name', 'Pets');
    await press('Paw');
    await press('Save');
    expect(
      await screen.findByRole('button', { name: /^Pets/ }),
    ).toBeOnTheScreen();
  });

  test('a deletion names its expenses and budgets, and the expenses count under Other', async () => {
    await openSettings({
      records: [
        { collection: 'categories', record: buildCategory({ id: 'pets' }) },
        buildExpenseEntry({ categoryId: 'pets', amount: 30000 }),
        buildExpenseEntry({ categoryId: 'food', amount: 20000 }),
        buildBudgetEntry({ categoryId: 'pets' }),
      ],
    });
    await press('Categories');
    await press(/^Pets/);
    await press('Delete category');
    await screen.findByText('1 expense will count under Other');
    await screen.findByText('1 budget will be deleted');
    await press('Delete');
    await press('Back');
    await press('Spending');

    expect(
      await screen.findByLabelText(/^Other.*60%.*฿300\.00/),
    ).toBeOnTheScreen();
    expect(screen.getAllByText('฿500.00')[0]).toBeOnTheScreen();
  });
});

describe('export', () => {
  test('a free user gets the upgrade screen and no file', async () => {
    const { outputs } = await openSettings({ records: [buildExpenseEntry()] });
    await press(/Export CSV/);
    await screen.findByText('Export comes with Premium');
    expect(outputs.get().sharedFiles).toEqual([]);
  });

  test('a subscriber can retry a failed export', async () => {
    const { changeSettings, outputs } = await openSettings({
      isPremium: true,
      records: [buildExpenseEntry()],
      settings: { faults: { 'sharing.shareFile': { code: 'unknown' } } },
    });
    await press(/Export CSV/);
    await screen.findByText('Couldn’t export');
    await changeSettings({ faults: {} });
    await press('Try again');
    await waitFor(() => expect(outputs.get().sharedFiles).toHaveLength(1));
  });
});

describe('feedback', () => {
  async function writeFeedback(text, options = {}) {
    const app = await openSettings(options);
    await press('Send feedback');
    await fill('Your message', text);
    return app;
  }

  test('2,000 Thai characters and a screenshot survive sign-in and reach the server', async () => {
    const text = 'ก'.repeat(2000);
    const { services } = await writeFeedback(text, {
      settings: { pickedPhotoUri: SAMPLE_RECEIPT_PATHS.en },
    });
    await press(/Add a screenshot/);
    await screen.findByText('Screenshot attached');
    await press('Sign in to send');
    await press('Continue with Google');
    await press('Send');
    await screen.findByText('Feedback sent');

    const ownerId = await readActiveOwnerId(services.storage);
    const documents = await queryDocuments('feedback', 'userId', ownerId);
    expect(documents).toMatchObject([{ text: { stringValue: text } }]);
    const key = documents[0].photoKey.stringValue;
    expect(await services.functions.downloadPhoto({ ownerId, key })).not.toBe(
      '',
    );
  });

  test('offline, Send is disabled and the text stays', async () => {
    const { changeSettings } = await writeFeedback('Hello', {
      isSignedIn: true,
    });
    await changeSettings({ isOnline: false });
    await screen.findByText(/You’re offline/);
    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
    expect(screen.getByDisplayValue('Hello')).toBeOnTheScreen();
  });

  test('a failed attempt keeps the text', async () => {
    await writeFeedback('Hello', {
      isSignedIn: true,
      settings: { faults: { 'database.createFeedback': { code: 'timeout' } } },
    });
    await press('Send');
    await screen.findByText(/Couldn’t send/);
    expect(screen.getByDisplayValue('Hello')).toBeOnTheScreen();
  });

  test('removing a refused screenshot clears its message', async () => {
    await writeFeedback('Hello', {
      isSignedIn: true,
      settings: {
        pickedPhotoUri: SAMPLE_RECEIPT_PATHS.en,
        faults: { 'functions.uploadPhoto': { code: 'photoQuota' } },
      },
    });
    await press(/Add a screenshot/);
    await screen.findByText('Screenshot attached');
    await press('Send');
    await screen.findByText(/photo storage is full/);
    await press('Remove screenshot');
    expect(screen.queryByText(/photo storage is full/)).toBeNull();
  });

  test('a notification press during sign-in keeps the text', async () => {
    const { t, changeSettings } = await writeFeedback('Hello');
    await press('Sign in to send');
    await changeSettings({
      pressedNotification: { month: '2026-12', currency: 'THB' },
    });
    await press(t('discard.cancel'));
    expect(await screen.findByDisplayValue('Hello')).toBeOnTheScreen();
  });

  test('leaving asks before the text is discarded', async () => {
    await writeFeedback('Hello');
    await press('Back');
    await press('Discard');
    expect(await screen.findByText('Default currency')).toBeOnTheScreen();
  });
});
