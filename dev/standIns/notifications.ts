import type { Notifications } from '../../src/services/notifications';
import { appendOutput, type Outputs } from './outputs';
import { createPermissionStandIn } from './permission';
import type { Settings } from './settings';

export function createNotificationsStandIn(
  settings: Settings,
  outputs: Outputs,
): Notifications {
  function removeScheduledNotification(id: string): void {
    outputs.set({
      scheduledNotifications: outputs
        .get()
        .scheduledNotifications.filter(notification => notification.id !== id),
    });
  }
  return {
    permission: createPermissionStandIn(settings, 'notificationPermission'),
    async display(notification) {
      if (settings.get().notificationPermission === 'granted') {
        appendOutput(outputs, 'displayedNotifications', notification);
      }
    },
    async schedule(notification, timestamp) {
      removeScheduledNotification(notification.id);
      appendOutput(outputs, 'scheduledNotifications', {
        ...notification,
        timestamp,
      });
    },
    cancel: async id => removeScheduledNotification(id),
    subscribe(listener) {
      function deliverPress(): void {
        const target = settings.get().pressedNotification;
        if (target !== null) {
          settings.set({ pressedNotification: null });
          listener(target);
        }
      }
      deliverPress();
      return settings.subscribe(deliverPress);
    },
  };
}
