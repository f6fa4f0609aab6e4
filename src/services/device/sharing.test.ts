import { writeFile } from '@dr.pogodin/react-native-fs';
import Share from 'react-native-share';
import { sharing } from './sharing';

jest.mock('react-native-share', () => ({ open: jest.fn() }));
jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
  exists: async () => false,
  mkdir: jest.fn(),
  writeFile: jest.fn(),
}));

const file = { name: 'March 2026.csv', mimeType: 'text/csv', content: 'ข้าว' };

test('shares a file by its encoded URI, and allows a dismissal', async () => {
  await sharing.shareFile(file);

  expect(Share.open).toHaveBeenLastCalledWith({
    url: 'file:///cache/exports/March%202026.csv',
    type: 'text/csv',
    failOnCancel: false,
  });
});

test('keeps a file name with separators inside the export directory', async () => {
  await sharing.shareFile({ ...file, name: '../03/2026.csv' });

  expect(writeFile).toHaveBeenLastCalledWith(
    '/cache/exports/..-03-2026.csv',
    'ข้าว',
    'utf8',
  );
});
