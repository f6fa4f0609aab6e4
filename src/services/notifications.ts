import type { Permission } from './permission';

/** The Spending view that a notification opens. */
export interface NotificationTarget {
  month: string;
  currency: string;
}

export interface LocalNotification {
  /** A notification replaces the displayed or scheduled one with the same id. */
  id: string;
  /** Android lists the channel's name in the system settings. */
  channel: { id: 'budgetAlerts' | 'monthlySummary'; name: string };
  title: string;
  body: string;
  target: NotificationTarget;
}

export interface Notifications {
  permission: Permission;
  /** Adds to the system's notification list. While the app is open there is no system banner. */
  display(notification: LocalNotification): Promise<void>;
  schedule(notification: LocalNotification, timestamp: number): Promise<void>;
  /** Cancels a scheduled notification. One that is already displayed stays. */
  cancel(id: string): Promise<void>;
  /** Reports each pressed notification, also one that launched the app. Returns the unsubscribe function. */
  subscribe(listener: (target: NotificationTarget) => void): () => void;
}
