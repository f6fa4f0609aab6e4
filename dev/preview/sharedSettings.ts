import {
  createSettings,
  type Settings,
  type StandInSettings,
} from '../standIns/settings';
import { SAMPLE_RECEIPT_URIS } from './sampleReceipts';
import { SETTINGS_KEY } from './storageKeys';

/** Returns settings that survive a reload and that the controls and the phone page share. */
export function createSharedSettings(): Settings {
  const storedSettings: Partial<StandInSettings> = JSON.parse(
    localStorage.getItem(SETTINGS_KEY) ?? '{}',
  );
  const language =
    storedSettings.language ??
    (navigator.language.startsWith('th') ? 'th' : 'en');
  const settings = createSettings({
    language,
    cameraPhotoUri: SAMPLE_RECEIPT_URIS[language],
    ...storedSettings,
  });

  // Writing a received change back would overwrite a newer one from the other page.
  let isReceiving = false;
  settings.subscribe(() => {
    if (!isReceiving) {
      localStorage.setItem(SETTINGS_KEY, JSON.stringify(settings.get()));
    }
  });
  window.addEventListener('storage', ({ key, newValue }) => {
    if (key === SETTINGS_KEY && newValue !== null) {
      isReceiving = true;
      settings.set(JSON.parse(newValue));
      isReceiving = false;
    }
  });
  return settings;
}
