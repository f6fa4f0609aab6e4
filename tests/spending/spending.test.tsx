import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { buildExpenseEntry } from '../support/recordFactories';
import { renderApp } from '../support/renderApp';
import { fill, pickDate, press } from '../support/userActions';

const LUNCH = { note: 'Lunch', amount: 12000 };
const DECEMBER_GIFT = { note: 'Gift', amount: 50000, date: '2026-12-24' };

async function openSpending(expenses, settings = {}) {
  const app = await renderApp({
    records: expenses.map(buildExpenseEntry),
    settings,
  });
  await press('Spending');
  return app;
}

describe('the overview', () => {
  test('a chart bar names its total and selects its month', async () => {
    await openSpending([DECEMBER_GIFT]);
    await press('December 2026: ฿500.00');
    expect(await screen.findByText('Gift')).toBeOnTheScreen();
  });

  describe('on the free plan, a month before the chart', () => {
    beforeEach(async () => {
      await openSpending([{ note: 'Museum', date: '2025-03-09' }]);
      await press(/^August 2026/);
      await press('Previous month');
    });

    test('has expenses that can be edited', async () => {
      await press(/Museum/);
      expect(await screen.findByText('Edit expense')).toBeOnTheScreen();
    });

    test('leads to the upgrade screen with its reason', async () => {
      await press(/Free chart: 6 months/);
      expect(
        await screen.findByText('Chart your full history'),
      ).toBeOnTheScreen();
    });
  });

  test('an expense in a future month is reachable', async () => {
    await openSpending([{ note: 'Flight', date: '2027-11-02' }]);
    await press('Next month');
    expect(await screen.findByText('Flight')).toBeOnTheScreen();
  });

  test('a category filters the list until the filter is cleared', async () => {
    await openSpending([LUNCH, { note: 'Taxi', categoryId: 'transport' }]);
    await press(/^Transport, 45%/);
    expect(screen.getByText('Taxi')).toBeOnTheScreen();
    expect(screen.queryByText('Lunch')).not.toBeOnTheScreen();
    await press('Clear filter: Transport');
    expect(screen.getByText('Lunch')).toBeOnTheScreen();
  });
});

describe('the expense form', () => {
  test('shows a saved expense whose month and currency differ', async () => {
    await openSpending([{ currency: 'USD' }]);
    await press('Add expense');
    await fill('Amount', '15,38');
    await fill('Note', 'Museum');
    await press('Currency: THB');
    await press(/USD/);
    await press('Date: Today');
    await pickDate('2025-03-09');
    await press('Save');
    expect(
      await screen.findByRole('button', { name: /Museum/ }),
    ).toHaveTextContent(/\$15\.38/);
    expect(screen.getByText('March 2025')).toBeOnTheScreen();
  });

  test('refuses an amount of zero', async () => {
    await openSpending([LUNCH]);
    await press(/Lunch/);
    await fill('Amount', '0');
    await press('Save');
    expect(
      await screen.findByText('Enter an amount above zero.'),
    ).toBeOnTheScreen();
  });

  test('keeps its input after a failed save, and saves it on a retry', async () => {
    const { t, changeSettings } = await openSpending([LUNCH], {
      faults: { 'storage.setMany': { code: 'unknown' } },
    });
    await press(/Lunch/);
    await fill('Amount', '135');
    await press('Save');
    expect(await screen.findByText(t('errors.saveFailed'))).toBeOnTheScreen();
    await changeSettings({ faults: {} });
    await press('Save');
    expect(
      await screen.findByLabelText('January 2027: ฿135.00'),
    ).toBeOnTheScreen();
  });

  test('deletes an expense', async () => {
    await openSpending([LUNCH]);
    await press(/Lunch/);
    await press('Delete expense');
    await press('Delete');
    expect(await screen.findByText('No expenses in January')).toBeOnTheScreen();
  });
});

describe('notifications', () => {
  const pressedNotification = { month: '2026-12', currency: 'JPY' };
  const records = [buildExpenseEntry({ ...DECEMBER_GIFT, currency: 'JPY' })];

  test('a press that launches the app opens its month and currency', async () => {
    await renderApp({ records, settings: { pressedNotification } });
    expect(await screen.findByText('Gift')).toBeOnTheScreen();
  });

  test('a press over another screen returns to Spending', async () => {
    const { changeSettings } = await renderApp({ records });
    await press('Spending');
    await press('Manage');
    await changeSettings({ pressedNotification });
    expect(await screen.findByText('Gift')).toBeOnTheScreen();
  });

  test('permission is offered once there is an expense', async () => {
    const { outputs } = await openSpending([], {
      notificationPermission: 'requestable',
      permissionResponse: 'granted',
    });
    expect(screen.queryByText('Turn on')).not.toBeOnTheScreen();
    await press('Add expense');
    await fill('Amount', '85');
    await press('Save');
    await press('Turn on');
    await waitFor(() =>
      expect(outputs.get().scheduledNotifications).toHaveLength(1),
    );
  });

  test('a denied permission leads to the system settings', async () => {
    const { outputs } = await renderApp({
      settings: {
        notificationPermission: 'requestable',
        permissionResponse: 'blocked',
      },
    });
    await press('Settings');
    await press(/Notifications/);
    await press('Allow notifications');
    await press('Open settings');
    expect(outputs.get().openedLinks).toEqual(['systemSettings']);
  });

  test('the monthly summary has its own switch', async () => {
    const { outputs } = await renderApp({
      records: [buildExpenseEntry(LUNCH)],
    });
    await press('Settings');
    await press(/Notifications/);
    await userEvent.press(
      screen.getByRole('switch', { name: /Monthly summary/ }),
    );
    await waitFor(() =>
      expect(outputs.get().scheduledNotifications).toEqual([]),
    );
    expect(screen.getByRole('switch', { name: /Budget alerts/ })).toBeChecked();
  });
});
