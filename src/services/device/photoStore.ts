import {
  DocumentDirectoryPath,
  exists,
  mkdir,
  moveFile,
  readdir,
  readFile,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import { Mutex } from 'async-mutex';
import * as v from 'valibot';
import { idSchema } from '../../domain/records/fields';
import type { PhotoStore } from '../photos';
import { removeFile } from './removeFile';

/** iOS moves this directory when the app is updated, so records hold keys and never paths. */
const PHOTO_DIRECTORY = `${DocumentDirectoryPath}/photos`;
const STAGING_PATH = `${PHOTO_DIRECTORY}/staging.tmp`;

const writeMutex = new Mutex();

function getPhotoPath(key: string): string {
  if (!v.is(idSchema, key)) {
    throw new RangeError(`key must be a record id, received "${key}"`);
  }
  return `${PHOTO_DIRECTORY}/${key}.jpg`;
}

export const photoStore: PhotoStore = {
  /** The file is renamed once it is complete, so a key never holds a partial photo. */
  put: (key, imageBase64) =>
    writeMutex.runExclusive(async () => {
      const path = getPhotoPath(key);
      await mkdir(PHOTO_DIRECTORY);
      await writeFile(STAGING_PATH, imageBase64, 'base64');
      // On iOS, `moveFile` fails if the destination exists.
      await removeFile(path);
      await moveFile(STAGING_PATH, path);
    }),

  async get(key) {
    const path = getPhotoPath(key);
    return (await exists(path)) ? encodeURI(`file://${path}`) : null;
  },

  async read(key) {
    const path = getPhotoPath(key);
    return (await exists(path)) ? readFile(path, 'base64') : null;
  },

  listKeys: () =>
    writeMutex.runExclusive(async () => {
      const fileNames = (await exists(PHOTO_DIRECTORY))
        ? await readdir(PHOTO_DIRECTORY)
        : [];
      return fileNames.flatMap(name => /^(.+)\.jpg$/.exec(name)?.[1] ?? []);
    }),

  remove: key => writeMutex.runExclusive(() => removeFile(getPhotoPath(key))),
};
