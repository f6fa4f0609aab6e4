import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { SAMPLE_PHOTO_KEY } from '../../dev/demoData/recentBills';
import {
  buildBillEntries,
  buildItem,
  buildPerson,
} from '../support/recordFactories';
import { renderApp } from '../support/renderApp';
import { fill, press, pressTwice } from '../support/userActions';

const KITCHEN = /Baan Suan Kitchen/;
const friends = ['Ploy', 'Nat'].map(name => ({
  collection: 'people',
  record: buildPerson({ id: name.toLowerCase(), name }),
}));
const personIds = ['me', 'ploy', 'nat'];

async function openBills(billFields, options = {}) {
  const app = await renderApp({
    records: [...friends, ...billFields.flatMap(buildBillEntries)],
    settings: { isOnline: false },
    ...options,
  });
  await press('Bills');
  return app;
}

async function openBill(fields, options = {}) {
  const app = await openBills([fields], options);
  await press(KITCHEN);
  return app;
}

describe('Bills', () => {
  test('search and currency narrow the list together', async () => {
    await openBills([{}, { merchant: 'Airport taxi', currency: 'USD' }]);
    await fill('Search by merchant', 'TAXI');
    await waitFor(() => expect(screen.queryByText(KITCHEN)).toBeNull());
    expect(screen.getByText('Airport taxi')).toBeOnTheScreen();
    await press('THB');
    expect(await screen.findByText('No bills found')).toBeOnTheScreen();
  });

  test("a screen reader's Delete names the resulting balances before it deletes", async () => {
    await openBills([
      { personIds },
      { merchant: 'Corner Market', personIds: ['me', 'ploy'] },
    ]);
    await fireEventAsync(
      await screen.findByRole('button', { name: KITCHEN }),
      'accessibilityAction',
      {
        nativeEvent: { actionName: 'delete' },
      },
    );
    expect(screen.getByText('Ploy will owe you ฿50.00.')).toBeOnTheScreen();
    expect(
      screen.getByText('You and Nat will be settled in THB.'),
    ).toBeOnTheScreen();
    await press('Delete');
    await waitFor(() => expect(screen.queryByText(KITCHEN)).toBeNull());
  });
});

describe('Bill detail', () => {
  test('shows a debt between two friends', async () => {
    await openBill({ personIds, payerPersonId: 'nat' });
    expect(await screen.findByText('Owes Nat')).toBeOnTheScreen();
  });

  test('a friend with a zero share owes nothing', async () => {
    await openBill({ personIds, items: [buildItem(1)] });
    expect(await screen.findAllByText('Nothing to pay')).toHaveLength(2);
    expect(screen.queryByText('฿0.00')).toBeNull();
  });

  test("a person's row expands to their items and charges", async () => {
    const items = [buildItem(4000, ['me', 'ploy'])];
    await openBill({
      personIds,
      splitMode: 'item',
      items,
      serviceCharge: 400,
      tax: 308,
    });
    await press('Owes you');
    expect(screen.getByText('Pad thai · 1/2')).toBeOnTheScreen();
    expect(screen.getByText('Service and tax')).toBeOnTheScreen();
    expect(screen.getByText('3.54')).toBeOnTheScreen();
  });

  test('included tax is shown but not added', async () => {
    await openBill({ includedTax: 654 });
    expect(await screen.findByText('6.54')).toBeOnTheScreen();
    expect(screen.getAllByText('฿100.00')).toHaveLength(2);
  });

  test('Share summary hands text to the system share sheet', async () => {
    const { outputs } = await openBill({ personIds });
    await pressTwice('Share summary');
    expect(outputs.get().sharedTexts).toEqual([
      expect.stringContaining('Ploy: ฿33.33'),
    ]);
  });

  test('a bill with only Me can be edited', async () => {
    const { t } = await openBill({});
    await press('Edit bill');
    await fill(t('review:fields.merchant'), 'Corner Market');
    await press('Continue');
    await press('Save');
    expect(
      await screen.findByRole('heading', { name: 'Corner Market' }),
    ).toBeOnTheScreen();
  });

  test('Delete pressed twice in one tick deletes a bill with only Me once', async () => {
    const { outputs } = await openBill({});
    await press('Delete bill');
    expect(screen.getByText(/No balances change/)).toBeOnTheScreen();
    const callCount = outputs.get().calls.length;
    await pressTwice('Delete');
    expect(await screen.findByText('No bills yet')).toBeOnTheScreen();
    const calls = outputs.get().calls.slice(callCount);
    expect(calls.filter(call => call === 'storage.setMany')).toHaveLength(1);
  });

  test("a scanned bill's thumbnail and zoom work offline", async () => {
    const { t } = await openBill(
      { source: 'scan', photoKey: SAMPLE_PHOTO_KEY },
      { isSignedIn: true },
    );
    await press(t('photo.open'));
    expect(
      await screen.findByLabelText(t('review:photo.title')),
    ).toBeOnTheScreen();
  });

  test('says so when a sync deletes its bill', async () => {
    const { changeSettings, services, ownerId } = await openBill(
      { id: 'dinner' },
      { isSignedIn: true, settings: {} },
    );
    await screen.findByText('Backed up');
    await services.database.pushRecords(
      buildBillEntries({ id: 'dinner', ownerId, deleted: true, updatedAt: 2 }),
    );
    await changeSettings({ isOnline: false });
    await changeSettings({ isOnline: true });
    expect(await screen.findByText('This bill was deleted')).toBeOnTheScreen();
  });
});
