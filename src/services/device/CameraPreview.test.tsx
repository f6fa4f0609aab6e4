import { render } from '@testing-library/react-native';
import { createRef } from 'react';
import { CameraPreview } from './CameraPreview';

const mockCapture = jest.fn();

jest.mock('react-native-camera-kit', () => ({
  CameraType: { Back: 'back' },
  Camera({ ref }) {
    ref.current = { capture: mockCapture };
    return null;
  },
}));

function renderCamera() {
  const ref = createRef();
  render(<CameraPreview ref={ref} isFlashOn={false} onError={jest.fn()} />);
  return ref.current;
}

afterEach(() => jest.useRealTimers());

test('returns the URI of the captured photo', async () => {
  mockCapture.mockResolvedValue({ uri: 'file:///a.jpg' });

  expect(await renderCamera().capturePhoto()).toBe('file:///a.jpg');
});

test('reports a failed capture as unavailable', async () => {
  mockCapture.mockRejectedValue(new Error('takePicture failed'));

  await expect(renderCamera().capturePhoto()).rejects.toMatchObject({
    code: 'unavailable',
  });
});

test('times out a capture that never settles', async () => {
  jest.useFakeTimers();
  mockCapture.mockReturnValue(new Promise(() => {}));

  const capture = renderCamera().capturePhoto();
  jest.advanceTimersByTime(10_000);

  await expect(capture).rejects.toMatchObject({ code: 'timeout' });
});
