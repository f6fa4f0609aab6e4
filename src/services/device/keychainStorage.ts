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
    try {
      const credentials = await getGenericPassword({ service: key });
      return credentials ? credentials.password : null;
    } catch (error) {
      // After a rejection Auth never reports its state. Without a session, the app offers a sign-in.
      console.warn('The keychain item is unreadable', error);
      return null;
    }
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
