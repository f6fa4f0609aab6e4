/**
 * `requestable`: not granted, and the system will still show its dialog.
 * `blocked`: only the system settings can grant it.
 * `unavailable`: the device lacks the feature.
 */
export type PermissionStatus =
  'granted' | 'requestable' | 'blocked' | 'unavailable';

export interface Permission {
  /** Android reports `blocked` only from `request`; here it reports `requestable`. */
  getStatus(): Promise<PermissionStatus>;
  request(): Promise<PermissionStatus>;
}
