import type { ReactNativeAsyncStorage } from 'firebase/auth';
import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';

/** Persists the Auth session, one keychain item a key. Reading it never prompts the user. */
export const keychainStorage: ReactNativeAsyncStorage = {
  async getItem(key) {
    const credentials = await getGenericPassword({ service: key });
    return credentials ? credentials.password : null;
  },

  async setItem(key, value) {
    await setGenericPassword(key, value, {
      service: key,
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
  },

  async removeItem(key) {
    await resetGenericPassword({ service: key });
  },
};
