import type { Scenario } from '../scenario';

export const scenarios: Scenario[] = [
  {
    name: 'outcomes',
    async run({ t, press, changeSettings, capture }) {
      await press(t('actions.scanReceipt'));
      await capture('scan');
      for (const signInOutcome of [
        'cancel',
        'refuse',
        'unreachable',
      ] as const) {
        await changeSettings({ signInOutcome });
        await press(t('signIn:providers.google'));
        await capture(signInOutcome);
      }
      await changeSettings({ isOnline: false });
      await capture('offline');
      await changeSettings({
        isOnline: true,
        faults: { 'identity.requestCredential': { delayMs: 600_000 } },
      });
      await press(t('signIn:providers.apple'));
      await capture('pending');
    },
  },
  {
    name: 'session-expired',
    setup: { isSignedIn: true },
    async run({ t, press, page, capture }) {
      await page.evaluate('standIns.services.auth.signOut()');
      await press(t('actions.scanReceipt'));
      await capture('session-expired');
    },
  },
];
