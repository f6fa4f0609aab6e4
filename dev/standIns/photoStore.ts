import type { PhotoStore } from '../../src/services/photos';
import type { KeyValueStorage } from '../../src/services/storage';
import { createMemoryStorage } from './memoryStorage';

/** Keeps photos in `storage` and displays them through data URIs. */
export function createPhotoStoreStandIn(
  storage: KeyValueStorage = createMemoryStorage(),
): PhotoStore {
  async function readPhoto(key: string): Promise<string | null> {
    return (await storage.getMany([key]))[key];
  }
  return {
    put: (key, imageBase64) => storage.setMany({ [key]: imageBase64 }),
    async get(key) {
      const imageBase64 = await readPhoto(key);
      return imageBase64 === null
        ? null
        : `data:image/jpeg;base64,${imageBase64}`;
    },
    read: readPhoto,
    listKeys: () => storage.getAllKeys(),
    remove: key => storage.removeMany([key]),
  };
}
