import { Platform } from 'react-native';
import notifee, { AlarmType, EventType } from 'react-native-notify-kit';
import { createNotifications } from './notifications';

jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);
jest.mock('react-native-notify-kit', () => ({
  AlarmType: { SET_AND_ALLOW_WHILE_IDLE: 1 },
  EventType: { DISMISSED: 0, PRESS: 1 },
  TriggerType: { TIMESTAMP: 0 },
  createChannel: jest.fn(),
  createTriggerNotification: jest.fn(),
  displayNotification: jest.fn(),
  getInitialNotification: jest.fn(),
  onBackgroundEvent: jest.fn(),
  onForegroundEvent: jest.fn(),
}));

const target = { month: '2026-03', currency: 'THB' };
const detail = { notification: { data: target } };
const notification = {
  id: 'food',
  channel: { id: 'budgetAlerts', name: 'Budget alerts' },
  title: 'Food <b> & drink',
  body: '80% spent',
  target,
};

async function subscribeListener(notifications) {
  const listener = jest.fn();
  notifications.subscribe(listener);
  await new Promise(setImmediate);
  return listener;
}

function emitEvent(registration, type) {
  const [handleEvent] = notifee[registration].mock.lastCall;
  return handleEvent({ type, detail });
}

beforeEach(() => {
  notifee.getInitialNotification.mockResolvedValue(null);
});

test.each([
  ['ios', 'Food <b> & drink'],
  ['android', 'Food &lt;b> &amp; drink'],
])('displays markup as plain text on %s', async (platform, expected) => {
  jest.replaceProperty(Platform, 'OS', platform);

  await createNotifications().display(notification);

  expect(notifee.displayNotification.mock.lastCall[0].title).toBe(expected);
});

test('schedules with an inexact alarm', async () => {
  await createNotifications().schedule(notification, 1000);

  expect(notifee.createTriggerNotification.mock.lastCall).toMatchObject([
    { id: 'food', data: target, android: { channelId: 'budgetAlerts' } },
    {
      timestamp: 1000,
      alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
    },
  ]);
});

test.each(['onForegroundEvent', 'onBackgroundEvent'])(
  'reports a press from %s',
  async registration => {
    const listener = await subscribeListener(createNotifications());

    await emitEvent(registration, EventType.PRESS);

    expect(listener.mock.calls).toEqual([[target]]);
  },
);

test('ignores a dismissal', async () => {
  const listener = await subscribeListener(createNotifications());

  await emitEvent('onForegroundEvent', EventType.DISMISSED);

  expect(listener).not.toHaveBeenCalled();
});

test('reports a press that preceded the subscription', async () => {
  const notifications = createNotifications();
  await emitEvent('onBackgroundEvent', EventType.PRESS);

  const listener = await subscribeListener(notifications);

  expect(listener.mock.calls).toEqual([[target]]);
});

test('reports the press that launched the app only once', async () => {
  notifee.getInitialNotification.mockResolvedValue(detail);
  const notifications = createNotifications();

  const firstListener = await subscribeListener(notifications);
  const secondListener = await subscribeListener(notifications);

  expect(firstListener.mock.calls).toEqual([[target]]);
  expect(secondListener).not.toHaveBeenCalled();
});
