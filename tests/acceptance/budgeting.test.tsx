import { screen, within } from '@testing-library/react-native';
import { View } from 'react-native';
import { LIGHT_COLORS } from '../../src/theme/colors';
import { buildNamedItem, openSplit, saveBill } from '../split/splitDriver';
import {
  buildBillEntries,
  buildBudgetEntry,
  buildItem,
} from '../support/recordFactories';
import { renderApp } from '../support/renderApp';
import { fill, press } from '../support/userActions';

async function openBudgets(budgets, settings = {}) {
  const app = await renderApp({
    records: budgets.map(buildBudgetEntry),
    settings,
  });
  await press('Spending');
  await press('Manage');
  return app;
}

async function addFoodBudget(limit) {
  await press('Add budget');
  await fill('Limit for January', limit);
  await press('Category: All spending');
  await press('Food');
  await press('Save');
}

async function addExpense(amount, note) {
  await press('Add expense');
  await fill('Amount', amount);
  await fill('Note', note);
  await press('Save');
  await screen.findByText(note);
}

test('expenses of 850 under a Food budget of 1,000 give an amber bar and one alert', async () => {
  const { outputs } = await openBudgets([], { isOnline: false });
  await addFoodBudget('1,000');
  await screen.findByText('฿1,000 left');
  await press('Back');

  await addExpense('500', 'Lunch');
  await addExpense('320', 'Dinner');
  expect(await screen.findByText(/Food budget is 82% used/)).toBeOnTheScreen();
  await addExpense('30', 'Dessert');

  const bar = screen.getByLabelText('Near the limit');
  expect(bar).toHaveAccessibilityValue({ now: 85 });
  expect(within(bar).UNSAFE_getByType(View).children[0]).toHaveStyle({
    backgroundColor: LIGHT_COLORS.warningFill,
  });
  expect(outputs.get().displayedNotifications).toHaveLength(1);
});

test('a bill that exceeds a budget alerts in the app without permission', async () => {
  const { changeSettings } = await openSplit(
    { personIds: ['me'], items: [buildNamedItem('Hot pot', '1200', ['me'])] },
    [buildBudgetEntry()],
  );
  await changeSettings({ notificationPermission: 'blocked' });
  await saveBill();
  expect(screen.getByText(/Food budget exceeded/)).toBeOnTheScreen();
  await press('View');
  expect(await screen.findByText('฿200 over')).toBeOnTheScreen();
});

test('deleting a bill returns its budget to 0%', async () => {
  const billEntries = buildBillEntries({
    items: [buildItem(170000)],
    personIds: ['me', 'ploy'],
  });
  await renderApp({ records: [buildBudgetEntry(), ...billEntries] });
  await press('Spending');
  expect(screen.getByLabelText('Near the limit')).toHaveAccessibilityValue({
    now: 85,
  });

  await press(/Baan Suan Kitchen/);
  await press('Delete bill');
  await press('Delete');

  expect(
    await screen.findByLabelText('Within budget'),
  ).toHaveAccessibilityValue({ now: 0 });
});

test('a fourth budget opens the upgrade screen with its reason', async () => {
  await openBudgets(['THB', 'USD', 'JPY'].map(currency => ({ currency })));
  await press('Add budget');
  expect(
    await screen.findByText(/The free plan has 3 a month/),
  ).toBeOnTheScreen();
});

test('adding a budget that exists keeps its limit', async () => {
  await openBudgets([{ limit: 100000 }]);
  await addFoodBudget('50');
  expect(
    await screen.findByText(/This budget already exists/),
  ).toBeOnTheScreen();
  expect(screen.getByText('of ฿1,000')).toBeOnTheScreen();
});

test('a budget’s limit can be changed', async () => {
  await openBudgets([{ categoryId: 'food' }]);
  await press(/Food/);
  await fill('Limit for January', '2500');
  await press('Save');
  expect(await screen.findByText('of ฿2,500')).toBeOnTheScreen();
});

test('copying shows the next month and says what was skipped', async () => {
  await openBudgets([
    { categoryId: 'travel' },
    { categoryId: 'food' },
    { categoryId: 'food', month: '2027-02' },
  ]);
  await press('Copy to next month');
  expect(
    await screen.findByText(/Copied 1 budget from January. 1 was already here/),
  ).toBeOnTheScreen();
  expect(screen.getByText('February 2027')).toBeOnTheScreen();
});
