import { setImmediate } from 'node:timers/promises';
import { createTestStore } from '../../../tests/support/createTestStore';
import {
  buildBill,
  buildBudgetEntry,
  buildExpense,
  buildExpenseEntry,
  buildItem,
} from '../../../tests/support/recordFactories';
import { saveBill } from '../bills/billThunks';
import { saveExpense } from '../expenses/expenseThunks';
import { commitChanges } from '../persistence/commitChanges';
import { savePreferences } from '../preferences/preferenceThunks';
import { selectPendingAlerts } from './notificationsSlice';

/** Starts with a Food budget of THB 1,000. */
function createBudgetStore(settings = {}) {
  return createTestStore({ records: [buildBudgetEntry()], settings });
}

/** Dispatches `thunk`, and returns the system notifications that it caused. */
async function collectAlerts({ store, outputs }, thunk) {
  outputs.set({ displayedNotifications: [] });
  await store.dispatch(thunk);
  await setImmediate();
  return outputs.get().displayedNotifications;
}

function spendBaht(app, baht, fields = {}) {
  return collectAlerts(
    app,
    saveExpense(buildExpense({ amount: baht * 100, ...fields })),
  );
}

test('a budget alerts once at 80% and once at 100%', async () => {
  const app = await createBudgetStore();
  expect(await spendBaht(app, 799)).toEqual([]);
  expect(await spendBaht(app, 1)).toMatchObject([
    {
      title: 'Food budget is 80% used',
      body: '฿200 of ฿1,000 left for January.',
    },
  ]);
  expect(await spendBaht(app, 199)).toEqual([]);
  expect(await spendBaht(app, 1)).toMatchObject([
    { title: 'Food budget is used up' },
  ]);
  expect(await spendBaht(app, 1)).toEqual([]);
});

test('one expense that crosses both thresholds gives one alert', async () => {
  expect(await spendBaht(await createBudgetStore(), 1200)).toMatchObject([
    {
      title: 'Food budget exceeded',
      target: { month: '2027-01', currency: 'THB' },
    },
  ]);
});

test('crossing a threshold again after a restart gives no alert', async () => {
  const app = await createBudgetStore();
  await spendBaht(app, 850, { id: 'dinner' });
  await spendBaht(app, 10, { id: 'dinner' });
  expect(await spendBaht(await app.restart(), 850)).toEqual([]);
});

test('the user’s share of a bill alerts', async () => {
  const bill = buildBill({
    items: [buildItem(170000)],
    personIds: ['me', 'ploy'],
  });
  expect(
    await collectAlerts(await createBudgetStore(), saveBill(bill)),
  ).toMatchObject([{ title: 'Food budget is 85% used' }]);
});

test.each([
  { categoryId: 'travel' },
  { currency: 'USD' },
  { date: '2026-12-31' },
])(
  'an expense with %j alerts only once it is moved into the budget',
  async fields => {
    const app = await createBudgetStore();
    expect(await spendBaht(app, 850, { id: 'dinner', ...fields })).toEqual([]);
    expect(await spendBaht(app, 850, { id: 'dinner' })).toHaveLength(1);
  },
);

test('a pulled expense gives no alert, nor does editing its note', async () => {
  const app = await createBudgetStore();
  const entries = [buildExpenseEntry({ id: 'dinner', amount: 85000 })];
  expect(
    await collectAlerts(
      app,
      commitChanges(app.ownerId, () => ({ entries })),
    ),
  ).toEqual([]);
  expect(await spendBaht(app, 850, { id: 'dinner', note: 'Hot pot' })).toEqual(
    [],
  );
});

test('without permission the alert is still raised in the app', async () => {
  const app = await createBudgetStore({ notificationPermission: 'blocked' });
  await spendBaht(app, 850);
  expect(selectPendingAlerts(app.store.getState())).toHaveLength(1);
});

test('with the switch off there is no alert', async () => {
  const app = await createBudgetStore();
  await app.store.dispatch(savePreferences({ budgetAlerts: false }));
  expect(await spendBaht(app, 850)).toEqual([]);
  expect(selectPendingAlerts(app.store.getState())).toEqual([]);
});
