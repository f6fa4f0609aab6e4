import type { Scenario } from '../scenario';

export const scenarios: Scenario[] = [
  {
    name: 'permission',
    setup: {
      settings: {
        notificationPermission: 'requestable',
        permissionResponse: 'blocked',
      },
    },
    async run({ t, press, changeSettings, capture }) {
      await press(t('tabs.Settings'));
      await press(t('notifications:title'));
      await capture('not-requested');
      await press(t('notifications:permission.allow'));
      await capture('blocked');
      await changeSettings({ notificationPermission: 'granted' });
      // Switching one back on reads the permission again.
      await press(t('notifications:budgetAlerts.title'));
      await press(t('notifications:monthlySummary.title'));
      await press(t('notifications:budgetAlerts.title'));
      await capture('granted');
    },
  },
  {
    name: 'unavailable',
    setup: { settings: { notificationPermission: 'unavailable' } },
    async run({ t, press, capture }) {
      await press(t('tabs.Settings'));
      await press(t('notifications:title'));
      await capture('unavailable');
    },
  },
];
