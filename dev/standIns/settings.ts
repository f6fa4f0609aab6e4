import type { PurchaseProof } from '../../src/domain/entitlement';
import type { Language } from '../../src/domain/language';
import type { NotificationTarget } from '../../src/services/notifications';
import type { PermissionStatus } from '../../src/services/permission';
import type { ServiceErrorCode } from '../../src/services/ServiceError';
import type { Services } from '../../src/services/Services';
import { createObservable, type Observable } from './observable';
import { TEST_LOGINS, type TestLogin } from './testLogins';

export const SIGN_IN_OUTCOMES = [
  'succeed',
  'cancel',
  'refuse',
  'unreachable',
] as const;
export const BILLING_OUTCOMES = [
  'succeed',
  'cancel',
  'fail',
  'pending',
  'unreachable',
] as const;

/** The services whose methods, apart from `subscribe`, all return promises. */
export type AsyncServiceName =
  | 'auth'
  | 'billing'
  | 'database'
  | 'functions'
  | 'identity'
  | 'links'
  | 'photoEncoder'
  | 'photoPicker'
  | 'photoStore'
  | 'sharing'
  | 'storage';

/** For example `functions.scanReceipt` or `storage.setMany`. */
export type CallName = {
  [
    Name in AsyncServiceName
  ]: `${Name}.${Exclude<keyof Services[Name] & string, 'subscribe'>}`;
}[AsyncServiceName];

/** The call waits for `delayMs`, then rejects with `code` if there is one. */
interface Fault {
  code?: ServiceErrorCode;
  delayMs?: number;
}

/** Everything that decides how the stand-ins respond. It is plain JSON. */
export interface StandInSettings {
  isOnline: boolean;
  isForeground: boolean;
  /** A fixed timestamp, or null for the real time. */
  now: number | null;
  language: Language;
  currency: string;
  login: TestLogin;
  signInOutcome: (typeof SIGN_IN_OUTCOMES)[number];
  billingOutcome: (typeof BILLING_OUTCOMES)[number];
  /** The store account's subscription. A purchase sets it. */
  subscription: PurchaseProof | null;
  cameraPermission: PermissionStatus;
  notificationPermission: PermissionStatus;
  /** The status that a `requestable` permission has after its request. */
  permissionResponse: PermissionStatus;
  /** The image in front of the camera. With null, the camera fails to start. */
  cameraPhotoUri: string | null;
  /** The file that the user chooses. With null, the user cancels. */
  pickedPhotoUri: string | null;
  /** A notification press, cleared once the app has received it. */
  pressedNotification: NotificationTarget | null;
  faults: Partial<Record<CallName, Fault>>;
}

export type Settings = Observable<StandInSettings>;

const DEFAULT_SETTINGS: StandInSettings = {
  isOnline: true,
  isForeground: true,
  now: null,
  language: 'en',
  currency: 'THB',
  login: TEST_LOGINS[0],
  signInOutcome: 'succeed',
  billingOutcome: 'succeed',
  subscription: null,
  cameraPermission: 'granted',
  notificationPermission: 'granted',
  permissionResponse: 'granted',
  cameraPhotoUri: null,
  pickedPhotoUri: null,
  pressedNotification: null,
  faults: {},
};

export function createSettings(
  overrides: Partial<StandInSettings> = {},
): Settings {
  return createObservable({ ...DEFAULT_SETTINGS, ...overrides });
}
