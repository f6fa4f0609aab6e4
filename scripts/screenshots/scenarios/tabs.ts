import type { Scenario } from '../scenario';

const TABS = ['Home', 'Bills', 'Spending', 'Friends', 'Settings'] as const;

export const scenarios: Scenario[] = [
  {
    name: 'demo',
    setup: { records: 'demo' },
    async run({ t, press, capture }) {
      for (const tab of TABS) {
        await press(t(`tabs.${tab}`));
        await capture(tab.toLowerCase());
      }
    },
  },
];
