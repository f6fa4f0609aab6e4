import { getMonth, shiftMonth } from '../../../src/domain/dates';
import { buildBudgetEntry } from '../../../tests/support/recordFactories';
import type { AppDriver, Scenario } from '../scenario';

async function openBudgets({ t, press }: AppDriver): Promise<void> {
  await press(t('tabs.Spending'));
  await press(t('spending:budgets.manage'));
}

export const scenarios: Scenario[] = [
  {
    name: 'demo',
    setup: { records: 'demo' },
    async run(app) {
      const { t, press, capture } = app;
      await openBudgets(app);
      await capture('list');
      await press(t('budgets:allSpending'));
      await capture('edit');
      await press(t('budgets:delete.action'));
      await capture('delete');
      await press(t('actions.delete'));
      await press(t('dates.nextMonth'));
      await capture('empty-with-copy');
    },
  },
  {
    name: 'first-budget',
    setup: { settings: { notificationPermission: 'requestable' } },
    async run(app) {
      const { t, press, fill, capture } = app;
      await openBudgets(app);
      await press(t('budgets:form.add'));
      await press(t('actions.save'));
      await capture('form-error');
      await fill(t('budgets:form.limit', { month: '' }), '15,000');
      await press(t('actions.save'));
      await capture('notification-offer');
    },
  },
  {
    name: 'refusals',
    setup: ({ today }) => ({
      records: [buildBudgetEntry({ month: getMonth(today), categoryId: null })],
    }),
    async run(app) {
      const { t, press, fill, changeSettings, capture } = app;
      await openBudgets(app);
      await press(t('budgets:form.add'));
      await fill(t('budgets:form.limit', { month: '' }), '4000');
      await changeSettings({
        faults: { 'storage.setMany': { code: 'unknown' } },
      });
      await press(t('actions.save'));
      await capture('save-failed');
      await press(t('fields.category'));
      await capture('category-picker');
      await press(t('budgets:allSpending'));
      await press(t('actions.save'));
      await capture('duplicate');
    },
  },
  {
    name: 'copy',
    setup: ({ today }) => {
      const month = getMonth(today);
      const nextMonth = shiftMonth(month, 1);
      return {
        records: [
          buildBudgetEntry({ month }),
          buildBudgetEntry({ month, categoryId: 'groceries' }),
          buildBudgetEntry({ month, categoryId: 'housing' }),
          buildBudgetEntry({ month: nextMonth }),
          buildBudgetEntry({ month: nextMonth, currency: 'JPY' }),
        ],
      };
    },
    async run(app) {
      await openBudgets(app);
      await app.press(app.t('budgets:copy.toNextMonth'));
      await app.capture('copy-result');
    },
  },
];
