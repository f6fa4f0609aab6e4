import type { Scenario } from '../scenario';

/** Throws in an effect of the Premium screen. React logs that error, which must not fail the run. */
const INJECT_ERROR_SCRIPT = `{
  const error = new Error('Injected into billing.getPlans');
  const logError = console.error;
  console.error = (...args) => {
    if (!args.includes(error)) logError(...args);
  };
  Object.assign(standIns.services.billing, { getPlans() { throw error; } });
}`;

export const scenarios: Scenario[] = [
  {
    name: 'error-boundary',
    async run({ t, press, page, waitForText, capture }) {
      await page.evaluate(INJECT_ERROR_SCRIPT);
      await press(t('tabs.Settings'));
      await press(t('settings:premium.title'));
      await capture('error-boundary');
      await press(t('crash.action'));
      await waitForText(t('actions.scanReceipt'));
    },
  },
  {
    name: 'load-failed',
    setup: { settings: { faults: { 'storage.getMany': { code: 'unknown' } } } },
    async run({ t, press, waitForText, changeSettings, capture }) {
      await capture('load-failed');
      await changeSettings({ faults: {} });
      await press(t('actions.tryAgain'));
      await waitForText(t('actions.scanReceipt'));
    },
  },
];
