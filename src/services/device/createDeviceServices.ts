import BootSplash from 'react-native-bootsplash';
import type { Config } from '../../config';
import type { DeviceServices } from '../Services';
import { CameraPreview } from './CameraPreview';
import { connectivity } from './connectivity';
import { DatePicker } from './DatePicker';
import { haptics } from './haptics';
import { lifecycle } from './lifecycle';
import { createLinks } from './links';
import { locale } from './locale';
import { createNotifications } from './notifications';
import { cameraPermission } from './permissions';
import { photoEncoder } from './photoEncoder';
import { photoPicker } from './photoPicker';
import { photoStore } from './photoStore';
import { sharing } from './sharing';
import { storage } from './storage';

export function createDeviceServices(
  policyUrls: Config['links'],
): DeviceServices {
  return {
    camera: { permission: cameraPermission, Preview: CameraPreview },
    clock: { now: Date.now },
    connectivity,
    DatePicker,
    haptics,
    lifecycle,
    links: createLinks(policyUrls),
    locale,
    notifications: createNotifications(),
    photoEncoder,
    photoPicker,
    photoStore,
    sharing,
    splashScreen: { hide: () => BootSplash.hide({ fade: true }) },
    storage,
  };
}
