import { screen } from '@testing-library/react-native';
import { LIGHT_THEME } from '../../src/theme/themes';
import {
  buildNamedItem,
  createFriends,
  FRIEND_ENTRIES,
  openSplit,
  pressPerson,
  readStoredRecords,
  saveBill,
  t,
  waitUntilSplitCloses,
} from '../split/splitDriver';
import { buildBillEntries, buildItem } from '../support/recordFactories';
import { renderApp } from '../support/renderApp';
import { fill, press } from '../support/userActions';

/** Types a bill from Home and continues to Split. `lineTotals` is keyed by item name. */
async function enterBill(lineTotals, tax = '') {
  await press(t('actions.enterManually'));
  await fill(t('review:fields.merchant'), 'Noodle shop');
  for (const [name, lineTotal] of Object.entries(lineTotals)) {
    await press(t('review:items.add'));
    await fill(t('review:fields.name'), name);
    await fill(t('review:fields.lineTotal'), lineTotal);
    await press(t('actions.done'));
  }
  await fill(t('review:fields.tax'), tax);
  await press(t('actions.continue'));
}

/** Checks the non-zero shares on Bill detail, in order. Each is `[name, amount]`. */
function expectShareRows(expectedShares) {
  const rows = screen.getAllByRole('button', { expanded: false });
  expect(rows.length).toBe(expectedShares.length);
  expectedShares.forEach(([name, amount], index) => {
    expect(rows[index]).toHaveTextContent(name, { exact: false });
    expect(rows[index]).toHaveTextContent(amount, { exact: false });
  });
}

test('offline on a fresh install, an equal split is listed, spent and owed', async () => {
  const app = await renderApp({ settings: { isOnline: false } });
  await enterBill({ Noodles: '100', Tea: '50' });
  await press(t('split:modes.equal'));
  await createFriends(['Ploy']);
  await saveBill();
  await press(t('actions.back'));

  await press(t('tabs.Bills'));
  expect(
    await screen.findByLabelText(/Noodle shop.*฿150.00, Your share ฿75.00/),
  ).toBeOnTheScreen();
  expect(await readStoredRecords(app, 'expenses')).toMatchObject([
    { amount: 7500 },
  ]);
  await press(t('tabs.Friends'));
  expect(await screen.findByRole('button', { name: /Ploy/ })).toHaveTextContent(
    /฿75.00.*owes you/,
  );
});

test('tax follows each person’s items, and the shares sum to the total', async () => {
  await renderApp();
  await enterBill({ Noodles: '60', Tea: '40' }, '10');
  await createFriends(['Ploy', 'Nat']);
  await pressPerson('Ploy');
  await press('Tea');
  await pressPerson('Ploy');
  await pressPerson('Nat');
  expect(screen.getByText('฿110.00')).toBeOnTheScreen();
  await saveBill();
  expectShareRows([
    ['Ploy', '฿88.00'],
    ['Nat', '฿22.00'],
  ]);
});

test('100.00 split equally among three gives the payer the extra satang', async () => {
  await renderApp();
  await enterBill({ Noodles: '100' });
  await press(t('split:modes.equal'));
  await createFriends(['Ploy', 'Nat']);
  expect(
    screen.getByText('1 person pays ฿0.01 more, so it adds up.'),
  ).toBeOnTheScreen();
  await saveBill();
  expectShareRows([
    ['Me', '฿33.34'],
    ['Ploy', '฿33.33'],
    ['Nat', '฿33.33'],
  ]);
});

test('an unassigned item is highlighted and disables Save', async () => {
  await renderApp();
  await enterBill({ Noodles: '100', Tea: '50' });
  await createFriends(['Ploy']);
  await pressPerson('Me');
  const item = screen.getByRole('button', { name: 'Not assigned yet' });
  expect(item).toHaveTextContent(/Tea/);
  expect(item).toHaveStyle({
    backgroundColor: LIGHT_THEME.colors.warningContainer,
  });
  expect(screen.getByLabelText(/^Save · 1 .*left/)).toBeDisabled();
});

test('ten items for the previous group of four are saved within 12 taps', async () => {
  const items = Array.from({ length: 10 }, (_, index) =>
    buildNamedItem(`Dish ${index + 1}`, `${index + 1}00`),
  );
  await openSplit({ items, personIds: ['me'] }, [
    ...FRIEND_ENTRIES,
    ...buildBillEntries({ personIds: ['me', 'ploy', 'nat', 'ben'] }),
  ]);
  // The worst case: the item that starts selected is not one of the four individual ones.
  const taps = [
    t('split:people.previousGroup'),
    ...['Dish 2', /^Me, /],
    ...['Dish 4', /^Ploy, /],
    ...['Dish 6', /^Nat, /],
    ...['Dish 8', /^Ben, /],
    t('split:footer.shareRest'),
    t('actions.save'),
  ];
  for (const name of taps) {
    await press(name);
  }
  await waitUntilSplitCloses();
  expect(taps.length).toBeLessThanOrEqual(12);
  expectShareRows([
    ['Me', '฿1,075.00'],
    ['Ploy', '฿1,275.00'],
    ['Nat', '฿1,475.00'],
    ['Ben', '฿1,675.00'],
  ]);
});

test('a bill with only Me is saved, edited and deleted without assigning anything', async () => {
  const app = await openSplit({ personIds: ['me'] }, []);
  await saveBill();
  await press(t('bills:detail.edit'));
  await fill(t('review:fields.tax'), '10');
  await press(t('actions.continue'));
  await saveBill();
  expect(await readStoredRecords(app, 'bills')).toMatchObject([
    { shares: [{ personId: 'me', amount: 10000 }] },
  ]);

  await press(t('bills:detail.delete'));
  expect(
    screen.getByText(t('bills:delete.noBalanceChange'), { exact: false }),
  ).toBeOnTheScreen();
  await press(t('actions.delete'));
  expect(await screen.findByText(t('home:empty.title'))).toBeOnTheScreen();
  expect(await readStoredRecords(app, 'expenses')).toEqual([]);
});

test('editing only the merchant keeps the weights, order, payer, category and shares', async () => {
  const assignments = [
    { personId: 'me', weight: 1 },
    { personId: 'ploy', weight: 2 },
  ];
  const entries = buildBillEntries({
    splitMode: 'item',
    personIds: ['me', 'nat', 'ploy'],
    payerPersonId: 'ploy',
    categoryId: 'drinks',
    items: [buildItem(10000, [], { assignments }), buildItem(5000, ['nat'])],
  });
  const app = await renderApp({ records: [...FRIEND_ENTRIES, ...entries] });
  await press(t('tabs.Bills'));
  await press(/Baan Suan Kitchen/);
  await press(t('bills:detail.edit'));
  await fill(t('review:fields.merchant'), 'Soi 11');
  await press(t('actions.continue'));
  await saveBill();
  expect(await readStoredRecords(app, 'bills')).toEqual([
    { ...entries[0].record, merchant: 'Soi 11', updatedAt: expect.any(Number) },
  ]);
});
