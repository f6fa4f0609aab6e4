import { execFileSync } from 'node:child_process';
import { formatDate } from './dateFormat';
import { isValidDate, shiftDate, shiftMonth } from './dates';

/** A process reads its time zone once, so each zone needs a child process. */
function evaluateInTimeZone(timeZone, expression) {
  const script = `const dates = require('./dates'); ${expression}`;
  return execFileSync(
    process.execPath,
    ['--require', 'tsx/cjs', '--print', script],
    {
      cwd: __dirname,
      env: { ...process.env, TZ: timeZone },
      encoding: 'utf8',
    },
  ).trim();
}

test('00:30 on 1 February in Bangkok is a February date', () => {
  const expression = "dates.toLocalDate(Date.parse('2027-02-01T00:30+07:00'))";
  expect(evaluateInTimeZone('Asia/Bangkok', expression)).toBe('2027-02-01');
});

test.each(['Australia/Sydney', 'America/Los_Angeles'])(
  'a date survives a round trip in %s',
  timeZone => {
    const expression = "dates.toLocalDate(dates.parseLocalDate('2027-01-01'))";
    expect(evaluateInTimeZone(timeZone, expression)).toBe('2027-01-01');
  },
);

test.each([
  ['2024-02-29', true],
  ['2027-02-29', false],
  ['2027-13-01', false],
  ['2027-1-8', false],
])('isValidDate(%s) is %s', (text, expected) => {
  expect(isValidDate(text)).toBe(expected);
});

test('shiftDate crosses a year boundary', () => {
  expect(shiftDate('2027-01-01', -1)).toBe('2026-12-31');
});

test('shiftMonth crosses a year boundary', () => {
  expect(shiftMonth('2027-01', -5)).toBe('2026-08');
});

test.each([
  ['2024-02-29', 'th', 'date', '29 ก.พ. 2567'],
  ['2024-02-29', 'en', 'date', '29 Feb 2024'],
  ['2027-01', 'th', 'monthYear', 'มกราคม 2570'],
])('formatDate(%s, %s, %s) is %s', (date, language, style, expected) => {
  expect(formatDate(date, language, style)).toBe(expected);
});
