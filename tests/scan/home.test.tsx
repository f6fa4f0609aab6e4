import { fireEventAsync, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import {
  buildBillEntries,
  buildBudget,
  buildExpense,
} from '../support/recordFactories';
import { renderApp } from '../support/renderApp';

function buildMonthRecords(amount, limit) {
  return [
    { collection: 'expenses', record: buildExpense({ amount }) },
    { collection: 'budgets', record: buildBudget({ limit }) },
  ];
}

test.each([
  [85000, '฿150 left'],
  [100000, '฿0 left'],
  [112000, '฿120 over'],
])(
  'spending of %d against a budget of 100000 reads "%s"',
  async (amount, expected) => {
    await renderApp({ records: buildMonthRecords(amount, 100000) });
    expect(screen.getByText(expected)).toBeOnTheScreen();
  },
);

test('a month without a budget invites the user to set one', async () => {
  await renderApp({ records: buildBillEntries() });
  expect(screen.getByText('Set a monthly budget')).toBeOnTheScreen();
});

test('VND 999,999,999 keeps every digit', async () => {
  const record = buildExpense({ amount: 999_999_999, currency: 'VND' });
  await renderApp({
    records: [{ collection: 'expenses', record }],
    settings: { currency: 'VND' },
  });
  expect(screen.getByText('₫999,999,999')).toBeOnTheScreen();
});

test('lists the five newest bills', async () => {
  const records = [1, 2, 3, 4, 5, 6].flatMap(day =>
    buildBillEntries({ merchant: `Shop ${day}`, date: `2027-01-0${day}` }),
  );
  await renderApp({ records });
  expect(screen.getAllByText(/^Shop/)).toHaveLength(5);
  expect(screen.queryByText('Shop 1')).toBeNull();
});

test('does not claim that there are no bills until the restore has ended', async () => {
  const { changeSettings } = await renderApp({
    isSignedIn: true,
    values: { hasRestored: false },
    settings: { isOnline: false },
  });
  expect(screen.getByText('Restore paused')).toBeOnTheScreen();
  expect(screen.queryByText('No bills yet')).toBeNull();
  await changeSettings({ isOnline: true });
  expect(await screen.findByText('No bills yet')).toBeOnTheScreen();
});

test.each([
  ['offline', { isSignedIn: true, settings: { isOnline: false } }],
  ['signedOut', {}],
])('pull-to-refresh explains the state %s', async (state, options) => {
  const { t } = await renderApp(options);
  await fireEventAsync(screen.UNSAFE_getByType(RefreshControl), 'refresh');
  expect(await screen.findByText(t(`home:refresh.${state}`))).toBeOnTheScreen();
});
