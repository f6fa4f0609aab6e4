import { launchImageLibrary } from 'react-native-image-picker';
import { photoPicker } from './photoPicker';

jest.mock('react-native-image-picker', () => ({
  launchImageLibrary: jest.fn(),
}));

test('returns the URI of the chosen photo', async () => {
  launchImageLibrary.mockResolvedValue({ assets: [{ uri: 'file:///a.jpg' }] });

  expect(await photoPicker.pickPhoto()).toBe('file:///a.jpg');
});

test('returns null when the user cancels', async () => {
  launchImageLibrary.mockResolvedValue({ didCancel: true });

  expect(await photoPicker.pickPhoto()).toBeNull();
});

test('reports an unsupported file as invalidImage', async () => {
  launchImageLibrary.mockResolvedValue({
    errorCode: 'others',
    errorMessage: 'Unsupported file type',
  });

  await expect(photoPicker.pickPhoto()).rejects.toMatchObject({
    code: 'invalidImage',
  });
});
