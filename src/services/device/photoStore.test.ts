import { writeFile } from '@dr.pogodin/react-native-fs';
import { photoStore } from './photoStore';

const mockFiles = new Map();

// As on iOS, `moveFile` does not overwrite and `unlink` requires the file.
jest.mock('@dr.pogodin/react-native-fs', () => ({
  DocumentDirectoryPath: '/app data',
  mkdir: async () => {},
  exists: async path => [...mockFiles.keys()].some(key => key.startsWith(path)),
  readdir: async () => [...mockFiles.keys()].map(key => key.split('/').pop()),
  readFile: async path => mockFiles.get(path),
  writeFile: jest.fn(async (path, content) => mockFiles.set(path, content)),
  async unlink(path) {
    if (!mockFiles.delete(path)) {
      throw new Error('ENOENT');
    }
  },
  async moveFile(source, destination) {
    if (mockFiles.has(destination)) {
      throw new Error('EEXIST');
    }
    mockFiles.set(destination, mockFiles.get(source)).delete(source);
  },
}));

beforeEach(() => mockFiles.clear());

test('returns the file URI of a stored photo', async () => {
  await photoStore.put('a', 'AAAA');

  expect(await photoStore.get('a')).toBe('file:///app%20data/photos/a.jpg');
});

test('replaces a stored photo', async () => {
  await photoStore.put('a', 'AAAA');
  await photoStore.put('a', 'BBBB');

  expect(await photoStore.read('a')).toBe('BBBB');
});

test('keeps concurrent writes apart', async () => {
  await Promise.all([photoStore.put('a', 'AAAA'), photoStore.put('b', 'BBBB')]);

  expect(await photoStore.read('a')).toBe('AAAA');
  expect(await photoStore.read('b')).toBe('BBBB');
});

test('keeps the stored photo when a write is interrupted', async () => {
  await photoStore.put('a', 'AAAA');
  writeFile.mockImplementationOnce(async path => {
    mockFiles.set(path, 'BB');
    throw new Error('ENOSPC');
  });

  await expect(photoStore.put('a', 'BBBB')).rejects.toThrow('ENOSPC');

  expect(await photoStore.read('a')).toBe('AAAA');
});

test.each(['get', 'read'])(
  '%s returns null for a removed photo',
  async method => {
    await photoStore.put('a', 'AAAA');
    await photoStore.remove('a');

    expect(await photoStore[method]('a')).toBeNull();
  },
);

test('lists the keys of complete photos', async () => {
  await photoStore.put('a', 'AAAA');
  mockFiles.set('/app data/photos/staging.tmp', 'BB');

  expect(await photoStore.listKeys()).toEqual(['a']);
});

test('ignores the removal of an absent photo', async () => {
  await expect(photoStore.remove('a')).resolves.toBeUndefined();
});

test.each(['put', 'get', 'read', 'remove'])(
  '%s rejects a key that is a path',
  async method => {
    await expect(photoStore[method]('../a', 'AAAA')).rejects.toThrow(
      RangeError,
    );
  },
);
