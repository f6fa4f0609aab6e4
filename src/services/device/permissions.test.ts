import { check, requestNotifications } from 'react-native-permissions';
import { cameraPermission, notificationPermission } from './permissions';

jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);

test.each([
  ['granted', 'granted'],
  ['denied', 'requestable'],
  ['blocked', 'blocked'],
  ['unavailable', 'unavailable'],
])('converts the camera status %s to %s', async (nativeStatus, expected) => {
  check.mockResolvedValue(nativeStatus);

  expect(await cameraPermission.getStatus()).toBe(expected);
});

test('treats provisional notifications as granted', async () => {
  requestNotifications.mockResolvedValue({ status: 'limited' });

  expect(await notificationPermission.request()).toBe('granted');
});
