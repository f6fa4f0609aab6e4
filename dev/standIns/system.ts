import type { Services } from '../../src/services/Services';
import { appendOutput, type Outputs } from './outputs';
import type { Settings } from './settings';

type SystemServices = Pick<
  Services,
  | 'clock'
  | 'connectivity'
  | 'haptics'
  | 'lifecycle'
  | 'links'
  | 'locale'
  | 'photoPicker'
  | 'sharing'
  | 'splashScreen'
>;

function subscribeToSetting(
  settings: Settings,
  key: 'isOnline' | 'isForeground',
  listener: (value: boolean) => void,
): () => void {
  return settings.subscribe((state, previousState) => {
    if (state[key] !== previousState[key]) {
      listener(state[key]);
    }
  });
}

/** The stand-ins that only report a setting or record an output. */
export function createSystemStandIns(
  settings: Settings,
  outputs: Outputs,
): SystemServices {
  return {
    clock: { now: () => settings.get().now ?? Date.now() },
    connectivity: {
      subscribe(listener) {
        listener(settings.get().isOnline);
        return subscribeToSetting(settings, 'isOnline', listener);
      },
    },
    haptics: {
      trigger: feedback => appendOutput(outputs, 'haptics', feedback),
    },
    lifecycle: {
      subscribe: listener =>
        subscribeToSetting(settings, 'isForeground', listener),
    },
    links: {
      open: async target => appendOutput(outputs, 'openedLinks', target),
    },
    locale: {
      getLanguage: () => settings.get().language,
      getCurrency: () => settings.get().currency,
    },
    photoPicker: { pickPhoto: async () => settings.get().pickedPhotoUri },
    sharing: {
      shareText: async text => appendOutput(outputs, 'sharedTexts', text),
      shareFile: async file => appendOutput(outputs, 'sharedFiles', file),
    },
    splashScreen: { hide: async () => {} },
  };
}
