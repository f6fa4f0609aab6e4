import { Platform } from 'react-native';
import {
  check,
  checkNotifications,
  PERMISSIONS,
  request,
  requestNotifications,
  type PermissionStatus as NativeStatus,
} from 'react-native-permissions';
import type { Permission, PermissionStatus } from '../permission';

const STATUS_BY_NATIVE_STATUS: Record<NativeStatus, PermissionStatus> = {
  granted: 'granted',
  limited: 'granted',
  denied: 'requestable',
  blocked: 'blocked',
  unavailable: 'unavailable',
};

const CAMERA =
  Platform.OS === 'ios' ? PERMISSIONS.IOS.CAMERA : PERMISSIONS.ANDROID.CAMERA;

export const cameraPermission: Permission = {
  getStatus: async () => STATUS_BY_NATIVE_STATUS[await check(CAMERA)],
  request: async () => STATUS_BY_NATIVE_STATUS[await request(CAMERA)],
};

export const notificationPermission: Permission = {
  async getStatus() {
    const { status } = await checkNotifications();
    return STATUS_BY_NATIVE_STATUS[status];
  },
  async request() {
    const { status } = await requestNotifications(['alert', 'sound']);
    return STATUS_BY_NATIVE_STATUS[status];
  },
};
