import { getGenericPassword } from 'react-native-keychain';
import { keychainStorage } from './keychainStorage';

jest.mock('react-native-keychain', () => {
  const items = new Map();
  return {
    ACCESSIBLE: {},
    STORAGE_TYPE: {},
    getGenericPassword: jest.fn(
      async ({ service }) => items.get(service) ?? false,
    ),
    setGenericPassword: async (username, password, { service }) =>
      items.set(service, { username, password }),
    resetGenericPassword: async ({ service }) => items.delete(service),
  };
});

test('keeps one value for each key', async () => {
  await keychainStorage.setItem('user', 'session');
  await keychainStorage.setItem('probe', '1');

  expect(await keychainStorage.getItem('user')).toBe('session');
});

test('returns null for a removed key', async () => {
  await keychainStorage.setItem('user', 'session');
  await keychainStorage.removeItem('user');

  expect(await keychainStorage.getItem('user')).toBeNull();
});

test('returns null for an item that cannot be decrypted', async () => {
  await keychainStorage.setItem('user', 'session');
  getGenericPassword.mockRejectedValueOnce(new Error('Decryption failed'));
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});

  expect(await keychainStorage.getItem('user')).toBeNull();
});
