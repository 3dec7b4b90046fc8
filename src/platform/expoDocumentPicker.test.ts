import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';

import { createExpoDocumentPicker } from './expoDocumentPicker';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

function mockPickedFile() {
  const copy = new File(Paths.cache, 'DocumentPicker', 'copy.csv');
  copy.create({ intermediates: true, overwrite: true });
  copy.write('Title');
  getDocumentAsync.mockResolvedValue({ assets: [{ name: 'books.csv', uri: copy.uri }] });
  return copy;
}

it('returns the name and size of the picked file', async () => {
  const picker = createExpoDocumentPicker();
  mockPickedFile();

  expect(await picker.pickDocument()).toMatchObject({ name: 'books.csv', byteCount: 5 });
});

it('returns null when the picker is cancelled', async () => {
  getDocumentAsync.mockResolvedValue({ assets: null });

  expect(await createExpoDocumentPicker().pickDocument()).toBeNull();
});

it('deletes the copies that an earlier launch made', () => {
  const copy = mockPickedFile();

  createExpoDocumentPicker();

  expect(copy.exists).toBe(false);
});
