import { FRIENDS, LOCAL_MERCHANTS } from '../../../dev/demoData/catalog';
import type { AuthUser } from '../../../src/services/auth';
import { buildBillEntries } from '../../../tests/support/recordFactories';
import { buildEdgeCaseRecords, LONG_MERCHANT } from '../billRecords';
import type { Scenario } from '../scenario';
import { createAccountSetup } from '../settingsSetups';

export const scenarios: Scenario[] = [
  {
    name: 'list',
    setup: { records: 'demo', isSignedIn: true },
    async run({ t, press, fill, capture, page, language }) {
      await press(t('tabs.Bills'));
      await capture('list');
      await fill(t('bills:search'), 'Sushi');
      await capture('no-results');
      await press(t('bills:noResults.action'));
      // Recycled rows are in no particular order, so the date tells this one from older ones.
      const row = page.getByRole('button', {
        name: `${LOCAL_MERCHANTS.coffee.name[language]}, ${t('dates.yesterday')},`,
      });
      await row.hover();
      await page.mouse.down();
      await page.mouse.move(20, 400, { steps: 8 });
      await page.mouse.up();
      await capture('swiped');
      await page
        .locator('div', { has: row, hasText: t('actions.delete') })
        .last()
        .getByText(t('actions.delete'))
        .click();
      await capture('swipe-delete');
      await press(t('actions.cancel'));
      await press('JPY');
      await press(t('bills:newBill'));
      await capture('new-bill');
    },
  },
  {
    name: 'detail',
    setup: { records: 'demo', isSignedIn: true },
    async run({ t, press, scrollBy, changeSettings, capture, language }) {
      await press(t('tabs.Bills'));
      await press(LOCAL_MERCHANTS.kitchen.name[language]);
      await press(FRIENDS.ploy[language]);
      await capture('detail');
      await scrollBy(2000);
      await capture('detail-items');
      await press(t('bills:detail.delete'));
      await capture('delete');
      await press(t('actions.cancel'));
      await changeSettings({
        faults: { 'sharing.shareText': { code: 'unknown' } },
      });
      await press(t('bills:detail.share'));
      await capture('share-failed');
    },
  },
  {
    name: 'edge-cases',
    setup: ({ today }) => ({ records: buildEdgeCaseRecords(today) }),
    async run({ t, press, scrollBy, waitForText, capture }) {
      await press(t('tabs.Bills'));
      await capture('long-list');
      await press(LONG_MERCHANT);
      await press(t('bills:shareStatus.owedByMe', { payerName: '' }).trim());
      await capture('long-detail');
      await scrollBy(2000);
      await capture('long-items');
      await press(t('actions.back'));
      await press('7-Eleven');
      await capture('only-me');
      await press(t('bills:detail.delete'));
      await capture('delete-only-me');
      await press(t('actions.delete'));
      await waitForText(LONG_MERCHANT);
      await capture('deleted');
    },
  },
  {
    name: 'backup',
    setup: createAccountSetup({
      settings: {
        isOnline: false,
        faults: { 'database.pushRecords': { code: 'unavailable' } },
      },
    }),
    async run({ t, press, waitForText, changeSettings, capture }) {
      await press(LOCAL_MERCHANTS.kitchen.name.en);
      await waitForText(t('bills:backup.local'));
      await capture('backup-waiting');
      await changeSettings({ isOnline: true });
      await waitForText(t('bills:backup.error'));
      await capture('backup-failed');
    },
  },
  {
    name: 'deleted-elsewhere',
    setup: { records: buildBillEntries({ id: 'dinner' }), isSignedIn: true },
    async run({ t, press, page, waitForText, changeSettings, capture }) {
      await press(LOCAL_MERCHANTS.kitchen.name.en);
      await waitForText(t('bills:backup.synced'));
      const { uid: ownerId } = await page.evaluate<AuthUser>(
        'new Promise(resolve => standIns.services.auth.subscribe(resolve))',
      );
      const tombstones = buildBillEntries({
        id: 'dinner',
        ownerId,
        deleted: true,
        updatedAt: 2,
      });
      await page.evaluate(
        `standIns.services.database.pushRecords(${JSON.stringify(tombstones)})`,
      );
      await changeSettings({ isOnline: false });
      await changeSettings({ isOnline: true });
      await waitForText(t('bills:missing.title'));
      await capture('deleted-elsewhere');
    },
  },
  {
    name: 'empty',
    async run({ t, press, capture }) {
      await press(t('tabs.Bills'));
      await capture('empty');
    },
  },
  {
    name: 'restoring',
    setup: {
      isSignedIn: true,
      values: { hasRestored: false },
      settings: { isOnline: false },
    },
    async run({ t, press, capture }) {
      await press(t('tabs.Bills'));
      await capture('restoring');
    },
  },
];
