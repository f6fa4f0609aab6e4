import { FREE_MONTH_COUNT } from '../../../src/domain/spending/spendingChart';
import type { AppDriver, Scenario, ScenarioSetup } from '../scenario';

const QUOTA_FAULTS = {
  'functions.scanReceipt': { code: 'scanQuota' },
} as const;
const QUOTA_SETUP: ScenarioSetup = {
  isSignedIn: true,
  settings: { faults: QUOTA_FAULTS },
};

async function openOffer({ t, press, waitForText }: AppDriver): Promise<void> {
  await press(t('actions.scanReceipt'));
  await press(t('scan:capture.shutter'));
  await waitForText(t('premium:enterManually'));
}

export const scenarios: Scenario[] = [
  {
    name: 'purchase',
    setup: QUOTA_SETUP,
    async run(app) {
      const { t, press, waitForText, changeSettings, capture } = app;
      await openOffer(app);
      await capture('scans');
      await press(t('premium:restore'));
      await waitForText(t('premium:outcomes.noSubscription'));
      await capture('nothing-to-restore');
      await press(t('premium:plans.monthly.name'));
      for (const billingOutcome of ['cancel', 'fail'] as const) {
        await changeSettings({ billingOutcome });
        await press(t('premium:subscribe'));
        await capture(billingOutcome);
      }
      for (const code of ['purchaseConflict', 'unavailable'] as const) {
        await changeSettings({
          billingOutcome: 'succeed',
          faults: { 'functions.verifyPurchase': { code } },
        });
        await press(t('premium:subscribe'));
        await capture(`verification-${code}`);
      }
      await changeSettings({ faults: {} });
      await press(t('premium:checkAgain'));
      await waitForText(t('premium:subscriber.successTitle'));
      await capture('success');
    },
  },
  {
    name: 'store',
    setup: {
      ...QUOTA_SETUP,
      settings: { faults: QUOTA_FAULTS, billingOutcome: 'unreachable' },
    },
    async run(app) {
      const { t, press, changeSettings, capture } = app;
      await openOffer(app);
      await capture('store-unreachable');
      await changeSettings({
        faults: { 'billing.getPlans': { delayMs: 600_000 } },
      });
      await press(t('actions.tryAgain'));
      await capture('loading');
      await changeSettings({ isOnline: false });
      await capture('offline');
      await changeSettings({
        isOnline: true,
        billingOutcome: 'pending',
        faults: {},
      });
      await press(t('premium:startTrial.day', { length: 7 }));
      await capture('pending');
    },
  },
  {
    name: 'signed-out',
    async run({ t, press, capture }) {
      await press(t('tabs.Settings'));
      await press(t('settings:export.title'));
      await capture('export');
      await press(t('actions.close'));
      await press(t('settings:premium.title'));
      await capture('signed-out');
      await press(t('premium:signInToSubscribe'));
      await capture('sign-in');
    },
  },
  {
    name: 'free-limits',
    setup: { records: 'demo', isSignedIn: true },
    async run({ t, press, capture }) {
      await press(t('tabs.Spending'));
      for (let index = 0; index < FREE_MONTH_COUNT; index++) {
        await press(t('dates.previousMonth'));
      }
      await press(t('spending:chart.limitMessage'));
      await capture('history');
      await press(t('actions.close'));
      for (let index = 0; index < FREE_MONTH_COUNT; index++) {
        await press(t('dates.nextMonth'));
      }
      await press(t('spending:budgets.manage'));
      await press(t('budgets:form.add'));
      await capture('budgets');
    },
  },
  {
    name: 'subscriber',
    setup: { isPremium: true },
    async run({ t, press, capture }) {
      await press(t('tabs.Settings'));
      await press(t('settings:premium.title'));
      await capture('subscriber');
    },
  },
];
