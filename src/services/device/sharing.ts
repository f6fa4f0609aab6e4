import {
  CachesDirectoryPath,
  mkdir,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import Share from 'react-native-share';
import type { Sharing } from '../system';
import { removeFile } from './removeFile';

/** The library's Android file provider exposes the cache directory. */
const EXPORT_DIRECTORY = `${CachesDirectoryPath}/exports`;

export const sharing: Sharing = {
  async shareText(text) {
    await Share.open({ message: text, failOnCancel: false });
  },

  /** The file stays until the next call, because an Android app may read it after the sheet closes. */
  async shareFile({ name, mimeType, content }) {
    const path = `${EXPORT_DIRECTORY}/${name.replace(/[/\\:?#%]/g, '-')}`;
    await removeFile(EXPORT_DIRECTORY);
    await mkdir(EXPORT_DIRECTORY);
    await writeFile(path, content, 'utf8');
    await Share.open({
      url: encodeURI(`file://${path}`),
      type: mimeType,
      failOnCancel: false,
    });
  },
};
