import type { Permission } from '../../src/services/permission';
import type { Settings } from './settings';

export function createPermissionStandIn(
  settings: Settings,
  key: 'cameraPermission' | 'notificationPermission',
): Permission {
  return {
    getStatus: async () => settings.get()[key],
    async request() {
      if (settings.get()[key] === 'requestable') {
        settings.set({ [key]: settings.get().permissionResponse });
      }
      return settings.get()[key];
    },
  };
}
