import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { shareCsv } from './share-csv';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  File: jest.fn((folder, name) => ({ uri: `${folder}/${name}`, write: jest.fn() })),
}));

test('a season named with a slash is shared as one file in the cache', async () => {
  await shareCsv('Élite 2026/27', 'a,b');
  expect(jest.mocked(File).mock.results[0]?.value.write).toHaveBeenCalledWith('a,b');
  expect(shareAsync).toHaveBeenCalledWith(
    'file:///cache/Élite 2026-27.csv',
    expect.objectContaining({ mimeType: 'text/csv' }),
  );
});
