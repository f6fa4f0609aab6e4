import { setImmediate } from 'node:timers/promises';
import { createTestStore } from '../../../tests/support/createTestStore';
import {
  buildExpense,
  buildExpenseEntry,
} from '../../../tests/support/recordFactories';
import { deleteExpense, saveExpense } from '../expenses/expenseThunks';
import { savePreferences } from '../preferences/preferenceThunks';
import { signIn, signOut } from '../session/sessionThunks';
import { requestNotificationPermission } from './permissionThunks';

const EXPENSE_ENTRY = buildExpenseEntry({ amount: 85000 });
const DELIVERY_TIME = new Date(2027, 1, 1, 9).getTime();

/** Starts with THB 850 spent in January, dispatches `thunk`, and returns the scheduled notifications. */
async function listScheduled({ thunk, ...options } = {}) {
  const { store, outputs } = await createTestStore({
    records: [EXPENSE_ENTRY],
    ...options,
  });
  if (thunk) {
    await store.dispatch(thunk);
  }
  await setImmediate();
  return outputs.get().scheduledNotifications;
}

test('the summary is scheduled for 09:00 on the 1st and opens last month', async () => {
  expect(await listScheduled()).toMatchObject([
    {
      title: 'Your January summary',
      body: 'You spent ฿850. See where it went.',
      target: { month: '2027-01', currency: 'THB' },
      timestamp: DELIVERY_TIME,
    },
  ]);
});

test('early on the 1st, last month’s summary is still due', async () => {
  expect(
    await listScheduled({ settings: { now: DELIVERY_TIME - 60_000 } }),
  ).toMatchObject([{ timestamp: DELIVERY_TIME }]);
});

test('a new expense updates the totals, each in its own currency', async () => {
  const thunk = saveExpense(buildExpense({ amount: 2400, currency: 'USD' }));
  expect(await listScheduled({ thunk })).toMatchObject([
    { body: 'You spent ฿850 + $24. See where it went.' },
  ]);
});

test('the summary follows the language', async () => {
  const thunk = savePreferences({ language: 'th' });
  expect(await listScheduled({ thunk })).toMatchObject([
    { title: 'สรุปรายจ่ายเดือนมกราคม' },
  ]);
});

test('after sign-in it states no total, which another phone could change', async () => {
  expect(await listScheduled({ thunk: signIn('google') })).toMatchObject([
    { body: 'See what you spent and where it went.' },
  ]);
});

test('granting permission schedules it', async () => {
  const settings = {
    notificationPermission: 'requestable',
    permissionResponse: 'granted',
  };
  expect(await listScheduled({ settings })).toEqual([]);
  expect(
    await listScheduled({ settings, thunk: requestNotificationPermission() }),
  ).toHaveLength(1);
});

test.each([
  ['signing out', { isSignedIn: true, thunk: signOut() }],
  ['the switch', { thunk: savePreferences({ monthlySummary: false }) }],
  ['deleting the only expense', { thunk: deleteExpense(EXPENSE_ENTRY.record) }],
])('%s cancels it', async (_, options) => {
  expect(await listScheduled(options)).toEqual([]);
});
