import { exists, unlink } from '@dr.pogodin/react-native-fs';

/** Removes the file or directory at `path`, if there is one. */
export async function removeFile(path: string): Promise<void> {
  if (await exists(path)) {
    await unlink(path);
  }
}
