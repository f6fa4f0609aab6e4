import { Platform } from 'react-native';
import notifee, {
  AlarmType,
  EventType,
  TriggerType,
  type Event,
  type Notification,
} from 'react-native-notify-kit';
import * as v from 'valibot';
import type {
  LocalNotification,
  Notifications,
  NotificationTarget,
} from '../notifications';
import { notificationPermission } from './permissions';

const targetSchema = v.object({ month: v.string(), currency: v.string() });

/** Android parses a notification's text as HTML, and the text can hold a category name. */
function escapeText(text: string): string {
  return Platform.OS === 'android'
    ? text.replace(/&/g, '&amp;').replace(/</g, '&lt;')
    : text;
}

/** Also creates the Android channel, or renames it after a change of language. */
async function prepareNotification({
  id,
  channel,
  title,
  body,
  target,
}: LocalNotification): Promise<Notification> {
  await notifee.createChannel(channel);
  return {
    id,
    title: escapeText(title),
    body: escapeText(body),
    data: { ...target },
    android: {
      channelId: channel.id,
      smallIcon: 'ic_notification',
      pressAction: { id: 'default' },
    },
  };
}

/** Registers the event handlers at once, and retains a press until there is a listener. */
function observePresses(): Notifications['subscribe'] {
  const listeners = new Set<(target: NotificationTarget) => void>();
  let unreportedPress: Notification | undefined;
  let isFirstSubscription = true;

  function reportPress(notification: Notification | undefined): void {
    unreportedPress = listeners.size === 0 ? notification : undefined;
    const target = v.safeParse(targetSchema, notification?.data);
    if (target.success) {
      listeners.forEach(listener => listener(target.output));
    }
  }

  async function handleEvent({ type, detail }: Event): Promise<void> {
    if (type === EventType.PRESS) {
      reportPress(detail.notification);
    }
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);

  return listener => {
    listeners.add(listener);
    if (unreportedPress) {
      reportPress(unreportedPress);
    } else if (isFirstSubscription) {
      // A press that launched the app can precede the event handlers.
      notifee
        .getInitialNotification()
        .then(initial => reportPress(initial?.notification), console.error);
    }
    isFirstSubscription = false;
    return () => {
      listeners.delete(listener);
    };
  };
}

/** Call this once, outside React: Android delivers background events without mounting the app. */
export function createNotifications(): Notifications {
  return {
    permission: notificationPermission,

    async display(notification) {
      await notifee.displayNotification({
        ...(await prepareNotification(notification)),
        ios: { foregroundPresentationOptions: { alert: false, banner: false } },
      });
    },

    async schedule(notification, timestamp) {
      await notifee.createTriggerNotification(
        await prepareNotification(notification),
        {
          type: TriggerType.TIMESTAMP,
          timestamp,
          // An inexact alarm needs no permission.
          alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
        },
      );
    },

    cancel: id => notifee.cancelTriggerNotification(id),
    subscribe: observePresses(),
  };
}
