import { SAMPLE_PHOTO_KEY } from '../../../dev/demoData/recentBills';
import {
  buildBillEntries,
  buildProfileEntry,
} from '../../../tests/support/recordFactories';
import { DISPLAY_NAMES, type Scenario } from '../scenario';
import { createAccountSetup, SYNC_FAULTS } from '../settingsSetups';

const LONG_NAMES = {
  en: 'Maliwan Charoensawatdiphong',
  th: 'มะลิวัลย์ เจริญสวัสดิพงศ์ ณ อยุธยา',
};

export const scenarios: Scenario[] = [
  {
    name: 'signed-out',
    async run({ t, press, changeSettings, waitForText, capture }) {
      await press(t('tabs.Settings'));
      await capture('signed-out');
      await press(t('settings:account.unnamed'));
      await capture('profile-signed-out');
      await press(t('actions.back'));
      await changeSettings({
        faults: { 'database.pullRecords': { delayMs: 600_000 } },
      });
      await press(t('settings:account.signIn'));
      await capture('sign-in');
      await press(t('signIn:providers.google'));
      await waitForText(t('settings:backup.restoring'));
      await capture('restoring');
    },
  },
  {
    name: 'free',
    setup: createAccountSetup(),
    async run({ t, press, waitForText, capture, language }) {
      await press(t('tabs.Settings'));
      await waitForText(t('settings:backup.justNow'));
      await capture('free');
      await press(DISPLAY_NAMES[language]);
      await capture('profile');
      await press(t('settings:profile.displayName'));
      await capture('display-name');
      await press(t('actions.save'));
      await press(t('settings:language'));
      await capture('language');
    },
  },
  {
    name: 'long-name',
    setup: ({ language }) => ({
      records: [
        buildProfileEntry({ displayName: LONG_NAMES[language], language }),
      ],
    }),
    async run({ t, press, fill, capture, language }) {
      await press(t('tabs.Settings'));
      await capture('long-name');
      await press(LONG_NAMES[language]);
      await capture('profile-long-name');
      await press(t('settings:defaultCurrency'));
      await capture('currency');
      await fill(t('currencyPicker.search'), 'xyz');
      await capture('currency-no-results');
    },
  },
  {
    name: 'failures',
    setup: createAccountSetup({
      isPremium: true,
      settings: {
        faults: {
          ...SYNC_FAULTS,
          'sharing.shareFile': { code: 'unknown' },
        },
      },
    }),
    async run({ t, press, waitForText, changeSettings, capture }) {
      await press(t('tabs.Settings'));
      await waitForText(t('settings:backup.error'));
      await capture('backup-failed');
      await changeSettings({ isOnline: false });
      await capture('offline');
      await press(t('settings:export.title'));
      await capture('export-failed');
      await press(t('actions.notNow'));
      await press(t('settings:signOut.label'));
      await capture('sign-out');
    },
  },
  {
    name: 'photo-quota',
    setup: {
      isSignedIn: true,
      records: buildBillEntries({ photoKey: SAMPLE_PHOTO_KEY }),
      values: { photoQueue: { [SAMPLE_PHOTO_KEY]: 'upload' } },
      settings: { faults: { 'functions.uploadPhoto': { code: 'photoQuota' } } },
    },
    async run({ t, press, waitForText, capture }) {
      await press(t('tabs.Settings'));
      await waitForText(t('settings:backup.problems.photoQuota'));
      await capture('photo-quota');
    },
  },
  {
    name: 'earlier-backup',
    setup: () => ({
      isSignedIn: true,
      values: { lastSyncedAt: Date.now() - 45 * 60_000 },
      settings: { isOnline: false },
    }),
    async run({ t, press, capture }) {
      await press(t('tabs.Settings'));
      await capture('earlier-backup');
    },
  },
  {
    name: 'premium',
    setup: { isPremium: true },
    async run({ t, press, page, capture }) {
      await press(t('tabs.Settings'));
      await page.evaluate('standIns.services.auth.signOut()');
      await capture('session-expired');
      await press(t('settings:export.title'));
      await capture('export-empty');
    },
  },
];
