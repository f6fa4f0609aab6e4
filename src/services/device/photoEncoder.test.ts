import { unlink } from '@dr.pogodin/react-native-fs';
import ImageEditor from '@react-native-community/image-editor';
import { Image } from 'react-native';
import { photoEncoder } from './photoEncoder';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  exists: async () => true,
  unlink: jest.fn(),
}));
jest.mock('@react-native-community/image-editor', () => ({
  cropImage: jest.fn(async () => ({
    path: '/cache/result.jpg',
    base64: 'AAAA',
  })),
}));

const SOURCE_URI = 'file:///app%20data/cache/photo.jpg';

async function getCropOptions(width, height) {
  Image.getSize.mockResolvedValue({ width, height });
  await photoEncoder.encodePhoto(SOURCE_URI);
  return ImageEditor.cropImage.mock.lastCall[1];
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.spyOn(Image, 'getSize').mockResolvedValue({ width: 600, height: 800 });
});

test('returns a JPEG at 80% quality', async () => {
  expect(await photoEncoder.encodePhoto(SOURCE_URI)).toBe('AAAA');
  expect(ImageEditor.cropImage).toHaveBeenCalledWith(
    SOURCE_URI,
    expect.objectContaining({ format: 'jpeg', quality: 0.8 }),
  );
});

test.each([
  [3024, 4032, { width: 1500, height: 2000 }],
  [4032, 3024, { width: 2000, height: 1500 }],
  [1179, 2556, { width: 923, height: 2000 }],
  [600, 800, { width: 600, height: 800 }],
])('scales %i × %i to %j', async (width, height, expected) => {
  const { displaySize } = await getCropOptions(width, height);

  expect(displaySize).toEqual(expected);
});

test.each([
  [3001, 4001, 2],
  [6003, 8003, 4],
])(
  'keeps the crop of %i × %i inside the bitmap that Android subsamples by %i',
  async (width, height, sampleSize) => {
    const { offset, size } = await getCropOptions(width, height);

    expect(
      Math.round(offset.y / sampleSize) + Math.round(size.height / sampleSize),
    ).toBeLessThanOrEqual(Math.floor(height / sampleSize));
  },
);

test('removes the temporary source and result', async () => {
  await photoEncoder.encodePhoto(SOURCE_URI);

  expect(unlink.mock.calls.flat()).toEqual([
    '/app data/cache/photo.jpg',
    '/cache/result.jpg',
  ]);
});

test.each(['file:///storage/DCIM/photo.jpg', 'content://media/cache/1'])(
  'does not remove the source %s',
  async uri => {
    await photoEncoder.encodePhoto(uri);

    expect(unlink.mock.calls.flat()).toEqual(['/cache/result.jpg']);
  },
);

test('reports a file that cannot be decoded as invalidImage', async () => {
  Image.getSize.mockRejectedValue(
    new Error('Failed to get the size of the image'),
  );

  await expect(photoEncoder.encodePhoto(SOURCE_URI)).rejects.toMatchObject({
    code: 'invalidImage',
  });
});
