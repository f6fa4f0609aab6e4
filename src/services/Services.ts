import type { ComponentType } from 'react';
import type { Auth, Identity } from './auth';
import type { Billing } from './billing';
import type { CloudDatabase, CloudFunctions } from './cloud';
import type { Notifications } from './notifications';
import type { Camera, PhotoEncoder, PhotoPicker, PhotoStore } from './photos';
import type { KeyValueStorage } from './storage';
import type {
  Clock,
  Connectivity,
  DatePickerProps,
  Haptics,
  Lifecycle,
  Links,
  Locale,
  Sharing,
  SplashScreen,
} from './system';

export interface FirebaseServices {
  auth: Auth;
  database: CloudDatabase;
  functions: CloudFunctions;
}

export interface DeviceServices {
  camera: Camera;
  clock: Clock;
  connectivity: Connectivity;
  DatePicker: ComponentType<DatePickerProps>;
  haptics: Haptics;
  lifecycle: Lifecycle;
  links: Links;
  locale: Locale;
  notifications: Notifications;
  photoEncoder: PhotoEncoder;
  photoPicker: PhotoPicker;
  photoStore: PhotoStore;
  sharing: Sharing;
  splashScreen: SplashScreen;
  storage: KeyValueStorage;
}

/**
 * Everything outside the app's own code. An entry point passes it to `App`.
 * An expected failure rejects with a `ServiceError`.
 */
export interface Services extends FirebaseServices, DeviceServices {
  billing: Billing;
  identity: Identity;
}
