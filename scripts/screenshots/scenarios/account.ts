import { FRIENDS } from '../../../dev/demoData/catalog';
import { ME_PERSON_ID } from '../../../src/domain/records/person';
import {
  buildBillEntries,
  buildPerson,
} from '../../../tests/support/recordFactories';
import type { Scenario } from '../scenario';
import { createAccountSetup } from '../settingsSetups';

export const scenarios: Scenario[] = [
  {
    name: 'delete',
    setup: createAccountSetup(),
    async run({ t, press, fill, waitForText, changeSettings, capture }) {
      const word = t('account:delete.confirmationWord');
      const label = t('account:delete.confirmationLabel', { word });
      await press(t('tabs.Settings'));
      await press(t('account:delete.title'));
      await capture('form');
      await changeSettings({ isOnline: false });
      await capture('offline');
      await changeSettings({
        isOnline: true,
        faults: { 'functions.deleteAccount': { code: 'timeout' } },
      });
      await fill(label, word);
      await press(t('account:delete.confirm'));
      await waitForText(t('account:delete.failures.unreachable'));
      await capture('interrupted');
      await press(t('actions.back'));
      await capture('settings-interrupted');
      await changeSettings({
        faults: { 'functions.deleteAccount': { delayMs: 8000 } },
      });
      await press(t('settings:backup.problems.deletionPending'));
      await fill(label, word);
      await press(t('account:delete.finish'));
      await capture('progress');
      await waitForText(t('account:delete.resultTitle'));
      await capture('deleted');
    },
  },
  {
    name: 'refusals',
    setup: createAccountSetup(),
    async run({ t, press, fill, page, waitForText, changeSettings, capture }) {
      const word = t('account:delete.confirmationWord');
      await press(t('tabs.Settings'));
      await press(t('account:delete.title'));
      await press(t('account:delete.confirm'));
      await capture('unconfirmed');
      await fill(t('account:delete.confirmationLabel', { word }), word);
      for (const code of ['denied', 'rateLimit'] as const) {
        await changeSettings({ faults: { 'auth.reauthenticate': { code } } });
        await press(t('account:delete.confirm'));
        await waitForText(t(`account:delete.failures.${code}`));
        await capture(code);
      }
      await page.evaluate('standIns.services.auth.signOut()');
      await waitForText(t('account:delete.sessionExpired'));
      await capture('session-expired');
    },
  },
  {
    name: 'prompts',
    setup: ({ language }) => ({
      isSignedIn: true,
      values: { keptRecordsQuestion: { billCount: 12 } },
      records: [
        {
          collection: 'people',
          record: buildPerson({ id: 'ploy', name: FRIENDS.ploy[language] }),
        },
        {
          collection: 'people',
          record: buildPerson({ colorIndex: 1, name: FRIENDS.ploy[language] }),
        },
        ...buildBillEntries({ personIds: [ME_PERSON_ID, 'ploy'] }),
      ],
    }),
    async run({ t, press, page, waitForText, changeSettings, capture }) {
      await waitForText(t('account:keptRecords.title'));
      await capture('kept-records');
      await press(t('account:keptRecords.decline'));
      await waitForText(t('account:merge.accept'));
      await capture('merge');
      await press(t('account:merge.accept'));
      await page.evaluate(
        'standIns.services.functions.deleteAccount({ appleAuthorizationCode: null })',
      );
      await changeSettings({ isOnline: false });
      await changeSettings({ isOnline: true });
      await waitForText(t('account:deletedElsewhere.title'));
      await capture('deleted-elsewhere');
    },
  },
];
