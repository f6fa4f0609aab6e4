import { browserLocalPersistence } from 'firebase/auth';
import { createEmulatorServices } from '../../emulatorServices';
import { createCameraStandIn } from '../../standIns/camera';
import { createStandIns, type StandIns } from '../../standIns/createStandIns';
import { DatePicker } from '../../standIns/DatePicker';
import { createPhotoStoreStandIn } from '../../standIns/photoStore';
import { createIndexedDbStorage } from '../indexedDbStorage';
import { createSharedSettings } from '../sharedSettings';
import { encodePhoto, openFileDialog } from './photos';

function subscribeToVisibility(
  listener: (isForeground: boolean) => void,
): () => void {
  const reportVisibility = (): void => listener(!document.hidden);
  document.addEventListener('visibilitychange', reportVisibility);
  return () =>
    document.removeEventListener('visibilitychange', reportVisibility);
}

export function createBrowserStandIns(): StandIns {
  const settings = createSharedSettings();
  return createStandIns(settings, {
    ...createEmulatorServices({ persistence: browserLocalPersistence }),
    camera: createCameraStandIn(settings),
    DatePicker,
    lifecycle: { subscribe: subscribeToVisibility },
    photoEncoder: { encodePhoto },
    photoPicker: {
      pickPhoto: async () => settings.get().pickedPhotoUri ?? openFileDialog(),
    },
    photoStore: createPhotoStoreStandIn(createIndexedDbStorage('photos')),
    splashScreen: {
      hide: async () => document.getElementById('splash')?.remove(),
    },
    storage: createIndexedDbStorage('records'),
  });
}
