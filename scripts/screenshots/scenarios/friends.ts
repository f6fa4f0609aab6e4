import { FRIENDS } from '../../../dev/demoData/catalog';
import {
  buildBillEntries,
  buildPerson,
} from '../../../tests/support/recordFactories';
import { buildEdgeCaseRecords, LONG_NAME } from '../billRecords';
import type { Scenario } from '../scenario';

export const scenarios: Scenario[] = [
  {
    name: 'repayment',
    setup: { records: 'demo' },
    async run({ t, press, fill, capture, language }) {
      await press(t('tabs.Friends'));
      await capture('list');
      await press(FRIENDS.ploy[language]);
      await capture('detail');
      await press(t('friends:repayment.record'));
      await capture('repayment');
      await fill(t('fields.amount'), '500');
      await press(t('actions.save'));
      await press('−฿500.00');
      await fill(t('fields.amount'), '1000');
      await capture('edit-overpayment');
      await press(t('friends:repayment.delete'));
      await capture('delete-repayment');
      await press(t('actions.delete'));
      await press(t('friends:menu.open'));
      await capture('menu');
      await press(t('friends:menu.delete'));
      await capture('delete-blocked');
    },
  },
  {
    name: 'edge-cases',
    setup: ({ today }) => ({ records: buildEdgeCaseRecords(today) }),
    async run({ t, press, fill, capture }) {
      await press(t('tabs.Friends'));
      await capture('long-list');
      await press(t('friends:archivedTitle'));
      await capture('archived');
      await press(t('actions.back'));
      await press('Ben');
      await capture('no-history');
      await press(t('friends:menu.open'));
      await press(t('friends:menu.delete'));
      await capture('delete');
      await press(t('actions.cancel'));
      await press(t('actions.back'));
      await press(LONG_NAME);
      await capture('long-detail');
      await press(t('friends:repayment.record'));
      await fill(t('fields.amount'), '0');
      await press(t('actions.save'));
      await capture('invalid-repayment');
    },
  },
  {
    name: 'archive',
    setup: ({ language }) => ({
      records: [
        {
          collection: 'people',
          record: buildPerson({ name: FRIENDS.ploy[language], archived: true }),
        },
      ],
    }),
    async run({ t, press, capture, page, language }) {
      const name = FRIENDS.ploy[language];
      await press(t('tabs.Friends'));
      await press(t('friends:archivedTitle'));
      await press(name);
      await press(t('friends:menu.open'));
      await capture('archived-menu');
      await press(t('friends:menu.restore'));
      await press(t('actions.back'));
      await page
        .getByText(t('friends:menu.restored', { name }))
        .waitFor({ state: 'hidden' });
      await capture('archived-empty');
      await press(t('actions.back'));
      await capture('all-settled');
    },
  },
  {
    name: 'partial-restore',
    setup: {
      isSignedIn: true,
      // The bill has arrived before the friend that it names.
      records: buildBillEntries({ personIds: ['me', 'ploy'] }),
      values: { hasRestored: false },
      settings: { isOnline: false },
    },
    async run({ t, press, capture }) {
      await press(t('tabs.Friends'));
      await capture('restoring');
      await press(t('friends:row.billCount', { count: 1 }));
      await press(t('friends:repayment.record'));
      await press(t('actions.save'));
      await capture('not-found');
    },
  },
  {
    name: 'empty',
    async run({ t, press, fill, capture, language }) {
      await press(t('tabs.Friends'));
      await capture('empty');
      for (const name of [FRIENDS.ploy[language], FRIENDS.ploy[language]]) {
        await press(t('friends:add'));
        await fill(t('fields.name'), name);
        await press(t('actions.save'));
      }
      await capture('duplicate-name');
    },
  },
];
