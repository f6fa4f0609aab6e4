import { screen, waitFor, within } from '@testing-library/react-native';
import {
  buildBillEntries,
  buildItem,
  buildPerson,
  buildRepayment,
} from '../support/recordFactories';
import { renderApp } from '../support/renderApp';
import { fill, press, pressTwice } from '../support/userActions';

/** A bill that Me paid and split equally with Ploy. */
function buildSharedBill(total, currency = 'THB') {
  return buildBillEntries({
    personIds: ['me', 'ploy'],
    items: [buildItem(total)],
    currency,
  });
}

function buildRepaymentEntry(amount) {
  return {
    collection: 'repayments',
    record: buildRepayment({ personId: 'ploy', amount }),
  };
}

async function openFriends(records) {
  const app = await renderApp({
    records: [
      { collection: 'people', record: buildPerson({ id: 'ploy' }) },
      ...records,
    ],
    settings: { isOnline: false },
  });
  await press('Friends');
  return app;
}

async function openPloy(records) {
  const app = await openFriends(records);
  await press('Ploy');
  return app;
}

async function chooseMenuAction(label) {
  await press('More options');
  await press(label);
}

async function expectBalance(label, amount) {
  await waitFor(() =>
    expect(
      within(screen.getByRole('button', { name: label })).getByText(amount),
    ).toBeOnTheScreen(),
  );
}

test('bills in THB and USD with one friend give two separate balances', async () => {
  await openPloy([...buildSharedBill(15000), ...buildSharedBill(1000, 'USD')]);
  await expectBalance('Owes you · THB', '฿75.00');
  await expectBalance('Owes you · USD', '$5.00');
});

test('a friend who owes 75 can only be archived until a repayment of 75 settles the balance', async () => {
  await openPloy(buildSharedBill(15000));
  await chooseMenuAction('Delete friend');
  expect(await screen.findByText('Settle up first')).toBeOnTheScreen();
  await press('Archive instead');
  expect(await screen.findByText('Ploy archived')).toBeOnTheScreen();

  await press('Record repayment');
  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('75.00');
  await press('Save');
  expect(await screen.findByText('Settled')).toBeOnTheScreen();

  await chooseMenuAction('Delete friend');
  await press('Delete');
  expect(
    await screen.findByText('Add friends when you split a bill'),
  ).toBeOnTheScreen();
});

test('a friend settled in THB is deletable only after USD is repaid, and old bills keep the name', async () => {
  await openPloy([
    ...buildSharedBill(15000),
    buildRepaymentEntry(7500),
    ...buildSharedBill(1000, 'USD'),
  ]);
  await chooseMenuAction('Delete friend');
  expect(await screen.findByText('Settle up first')).toBeOnTheScreen();
  await press('Not now');
  await press('Record repayment');
  await press('Save');
  await screen.findByText('Settled');
  await chooseMenuAction('Delete friend');
  await press('Delete');

  await press('Bills');
  await press(/Baan Suan Kitchen/);
  expect(await screen.findByText('Ploy')).toBeOnTheScreen();
});

test('two bills of 4.01 give history rows of 2.00 and a balance of 4.00', async () => {
  await openPloy([...buildSharedBill(401), ...buildSharedBill(401)]);
  expect(await screen.findAllByText('+฿2.00')).toHaveLength(2);
  await expectBalance('Owes you · THB', '฿4.00');
});

test('a repayment saved twice in one tick is recorded once', async () => {
  await openPloy(buildSharedBill(15000));
  await pressTwice('Record repayment');
  await fill('Amount', '25');
  await pressTwice('Save');
  await expectBalance('Owes you · THB', '฿50.00');
  expect(screen.getAllByText('Ploy paid you back')).toHaveLength(1);
});

test('changing the currency suggests the balance in that currency', async () => {
  await openPloy([...buildSharedBill(15000), ...buildSharedBill(1000, 'USD')]);
  await press('Record repayment');
  await press('Currency: THB');
  await press('USD');
  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('5.00');
});

test('a repayment edited into an overpayment reverses the balance, as its form says', async () => {
  await openPloy([...buildSharedBill(15000), buildRepaymentEntry(2500)]);
  await press('Ploy paid you back');
  await fill('Amount', '100');
  expect(screen.getByText('You will owe Ploy ฿25.00.')).toBeOnTheScreen();
  await press('Save');
  await expectBalance('You owe · THB', '฿25.00');
});

test('deleting a repayment restores the balance', async () => {
  await openPloy([...buildSharedBill(15000), buildRepaymentEntry(7500)]);
  await press('Ploy paid you back');
  await press('Delete repayment');
  await pressTwice('Delete');
  await expectBalance('Owes you · THB', '฿75.00');
});

test('a repayment that cannot be stored stays in its form', async () => {
  const { t, changeSettings } = await openPloy(buildSharedBill(15000));
  await press('Record repayment');
  await fill('Note', 'Cash');
  await changeSettings({ faults: { 'storage.setMany': { code: 'unknown' } } });
  await press('Save');
  expect(await screen.findByText(t('errors.saveFailed'))).toBeOnTheScreen();
  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Cash');
});

test('a friend is added only under a new name', async () => {
  await openFriends([]);
  await press('Add friend');
  await fill('Name', ' ploy ');
  await press('Save');
  expect(
    await screen.findByText('You already have a friend called Ploy.'),
  ).toBeOnTheScreen();
  await fill('Name', 'Nat');
  await press('Save');
  expect(await screen.findByText('Nat')).toBeOnTheScreen();
});

test('a friend can be renamed to another letter case', async () => {
  await openPloy([]);
  await chooseMenuAction('Rename');
  await fill('Name', 'PLOY');
  await press('Save');
  expect(
    await screen.findByRole('heading', { name: 'PLOY' }),
  ).toBeOnTheScreen();
});
