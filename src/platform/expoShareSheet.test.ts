import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { createExpoShareSheet } from './expoShareSheet';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

async function shareCsvFile() {
  await createExpoShareSheet().shareFile({
    name: 'books.csv',
    mimeType: 'text/csv',
    bytes: Uint8Array.of(65),
  });
  const [uri] = shareAsync.mock.lastCall;
  return new File(uri);
}

it('shares a file with the given name and content', async () => {
  const file = await shareCsvFile();

  expect([file.name, file.textSync()]).toEqual(['books.csv', 'A']);
});

it('deletes the files that an earlier launch shared', async () => {
  const file = await shareCsvFile();

  createExpoShareSheet();

  expect(file.exists).toBe(false);
});
