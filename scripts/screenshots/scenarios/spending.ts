import { BUILT_IN_CATEGORIES } from '../../../src/domain/categories';
import { getMonth, shiftMonth } from '../../../src/domain/dates';
import {
  buildBudgetEntry,
  buildExpenseEntry,
} from '../../../tests/support/recordFactories';
import type { Scenario } from '../scenario';

const SCROLL_DURATION_MS = 1200;

function getFirstDate(today: string, monthOffset: number): string {
  return `${shiftMonth(getMonth(today), monthOffset)}-01`;
}

export const scenarios: Scenario[] = [
  {
    name: 'demo',
    setup: { records: 'demo' },
    async run({ t, press, scrollBy, capture, language, page }) {
      await press(t('tabs.Spending'));
      await capture('overview');
      await scrollBy(560);
      await capture('budgets-and-list');
      await press(language === 'th' ? 'เดินทาง ' : 'Transport,');
      await page.waitForTimeout(SCROLL_DURATION_MS);
      await capture('filtered');
    },
  },
  {
    name: 'premium',
    setup: { records: 'demo', isPremium: true },
    async run({ t, press, capture, page }) {
      await press(t('tabs.Spending'));
      await capture('twelve-months');
      await page
        .getByRole('group', { name: t('spending:chart.label') })
        .getByRole('button')
        .nth(5)
        .click();
      await capture('earlier-month');
    },
  },
  {
    name: 'many-categories',
    setup: ({ today }) => ({
      records: BUILT_IN_CATEGORIES.map(({ id }, index) =>
        buildExpenseEntry({
          date: today,
          categoryId: id,
          amount: 24_500 * (index + 1),
        }),
      ),
    }),
    async run({ t, press, scrollBy, capture }) {
      await press(t('tabs.Spending'));
      await scrollBy(250);
      await capture('categories-collapsed');
      await press(
        t('spending:breakdown.showAll', {
          categoryCount: BUILT_IN_CATEGORIES.length,
        }),
      );
      await capture('categories-expanded');
    },
  },
  {
    name: 'old-month',
    setup: ({ today }) => {
      const date = getFirstDate(today, -9);
      return {
        records: [date, getFirstDate(today, -2), today].map(expenseDate =>
          buildExpenseEntry({ date: expenseDate }),
        ),
        settings: {
          pressedNotification: { month: getMonth(date), currency: 'THB' },
        },
      };
    },
    async run({ t, waitForText, capture }) {
      await waitForText(t('spending:chart.limitMessage'));
      await capture('old-month');
    },
  },
  {
    name: 'first-expense',
    setup: { settings: { notificationPermission: 'requestable' } },
    async run({ t, press, fill, scrollBy, capture, language, page }) {
      const note = language === 'th' ? 'ก๋วยเตี๋ยวต้มยำน้ำข้น' : 'Boat noodles';
      await press(t('tabs.Spending'));
      await capture('empty');
      await press(t('spending:expense.add'));
      await press(t('actions.save'));
      await capture('form-error');
      await fill(t('fields.amount'), '85');
      await fill(t('fields.note'), note);
      await press(t('actions.save'));
      await page.waitForTimeout(SCROLL_DURATION_MS);
      await capture('saved');
      await scrollBy(-2000);
      await capture('one-month');
      await scrollBy(2000);
      await press(note);
      await capture('form-edit');
      await press(t('spending:expense.delete'));
      await capture('delete');
    },
  },
  {
    name: 'huge-month',
    setup: ({ today }) => ({
      values: { selectedCurrency: 'VND' },
      records: [
        { date: today, amount: 999_999_999, categoryId: 'entertainment' },
        { date: today, amount: 45_000 },
        { date: getFirstDate(today, -1), amount: 120_000 },
        { date: getFirstDate(today, -3), amount: 2_500_000 },
      ].map(fields => buildExpenseEntry({ ...fields, currency: 'VND' })),
    }),
    async run({ t, press, capture }) {
      await press(t('tabs.Spending'));
      await capture('huge-month');
    },
  },
  {
    name: 'alert',
    setup: ({ today }) => ({
      records: [buildBudgetEntry({ month: getMonth(today) })],
    }),
    async run({ t, press, fill, capture }) {
      await press(t('tabs.Spending'));
      await press(t('spending:expense.add'));
      await fill(t('fields.amount'), '850');
      await press(t('actions.save'));
      await capture('alert');
    },
  },
];
