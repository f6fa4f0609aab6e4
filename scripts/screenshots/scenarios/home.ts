import {
  buildBillEntries,
  buildBudget,
  buildExpense,
  buildItem,
} from '../../../tests/support/recordFactories';
import { getMonth } from '../../../src/domain/dates';
import { buildScannedDraft } from '../reviewDrafts';
import type { Scenario } from '../scenario';
import { SYNC_FAULTS } from '../settingsSetups';

export const scenarios: Scenario[] = [
  {
    name: 'empty',
    async run({ capture }) {
      await capture('empty');
    },
  },
  {
    name: 'demo',
    setup: { records: 'demo', isSignedIn: true },
    async run({ t, press, changeSettings, capture }) {
      await capture('bills');
      await changeSettings({ isOnline: false });
      await press(t('actions.scanReceipt'));
      await capture('scan-offline');
    },
  },
  {
    name: 'draft',
    setup: ({ language, today }) => ({
      draft: buildScannedDraft(language),
      records: [
        { collection: 'expenses', record: buildExpense({ date: today }) },
      ],
    }),
    async run({ t, press, capture }) {
      await capture('draft-without-budget');
      await press(t('actions.enterManually'));
      await capture('draft-question');
    },
  },
  {
    name: 'large-amounts',
    setup: ({ today }) => ({
      values: { selectedCurrency: 'VND' },
      records: [
        ...buildBillEntries({
          date: today,
          currency: 'VND',
          items: [buildItem(2 * 999_999_999)],
          personIds: ['me', 'ploy'],
        }),
        {
          collection: 'budgets',
          record: buildBudget({
            month: getMonth(today),
            currency: 'VND',
            limit: 800_000_000,
          }),
        },
      ],
    }),
    async run({ capture }) {
      await capture('over-budget');
    },
  },
  {
    name: 'restoring',
    setup: {
      isSignedIn: true,
      values: { hasRestored: false },
      settings: { faults: SYNC_FAULTS },
    },
    async run({ t, waitForText, changeSettings, capture }) {
      await waitForText(t('home:restoring.error'));
      await capture('restore-failed');
      await changeSettings({
        faults: { 'database.pullRecords': { delayMs: 600_000 } },
      });
      await waitForText(t('home:restoring.title'));
      await capture('restoring');
    },
  },
];
