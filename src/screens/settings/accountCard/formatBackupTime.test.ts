import { createI18n } from '../../../i18n/createI18n';
import { formatBackupTime } from './formatBackupTime';

const now = new Date(2027, 0, 8, 12).getTime();
const t = createI18n('en').getFixedT('en', 'settings');

test.each([
  [-1, 'Backed up just now'],
  [1, 'Backed up 1 min ago'],
  [59, 'Backed up 59 min ago'],
  [60, 'Backed up 1 hr ago'],
  [24 * 60, 'Backed up 7 Jan 2027'],
])('a backup that is %d minutes old reads "%s"', (minuteCount, expected) => {
  expect(
    formatBackupTime(now - minuteCount * 60_000, { now, language: 'en', t }),
  ).toBe(expected);
});
