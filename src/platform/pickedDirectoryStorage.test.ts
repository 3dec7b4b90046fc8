import { Directory, File } from 'expo-file-system';

import { createDirectoryPicker } from './pickedDirectoryStorage';

jest.mock('expo-file-system', () => ({
  Directory: Object.assign(jest.fn(), { pickDirectoryAsync: jest.fn() }),
  File: jest.fn(),
}));

/** A provider whose document URIs do not contain the file names. */
function openProviderDirectory() {
  const namesByFile = new Map<File, string>();
  let documentCount = 0;
  const directory = {
    exists: true,
    list: () => [...namesByFile.keys()],
    info: jest.fn(() => ({ files: [...namesByFile.values()] })),
    createFile(name: string) {
      let content = new Uint8Array();
      const file: File = Object.assign(new File(), {
        uri: `content://provider/document/${(documentCount += 1)}`,
        exists: true,
        write: (bytes: Uint8Array<ArrayBuffer>) => (content = bytes),
        bytes: async () => content,
        delete: () => namesByFile.delete(file),
      });
      namesByFile.set(file, name);
      return file;
    },
  };
  jest.mocked(Directory).mockReturnValue(directory as unknown as Directory);
  return { directory, storage: createDirectoryPicker().openDirectory('content://provider/tree') };
}

it('reads another device’s file by its display name', async () => {
  const { directory, storage } = openProviderDirectory();
  directory.createFile('a.json').write(Uint8Array.of(1));
  directory.createFile('b.json').write(Uint8Array.of(2));
  await storage.listFiles();

  expect(await storage.readFile('b.json')).toEqual(Uint8Array.of(2));
});

it('replaces a file instead of creating a second one', async () => {
  const { directory, storage } = openProviderDirectory();
  await storage.writeFile('a.json', Uint8Array.of(1));

  await storage.writeFile('a.json', Uint8Array.of(2));

  expect(directory.list()).toHaveLength(1);
});

it('rejects a listing during which the directory changed', async () => {
  const { directory, storage } = openProviderDirectory();
  const file = directory.createFile('holiday.jpg');
  directory.info.mockImplementationOnce(() => {
    file.delete();
    directory.createFile('a.json');
    return { files: ['a.json'] };
  });

  await expect(storage.listFiles()).rejects.toMatchObject({ reason: 'failed' });
});

it('rejects with directoryUnavailable when the permission is gone', async () => {
  const { directory, storage } = openProviderDirectory();
  directory.exists = false;

  await expect(storage.listFiles()).rejects.toMatchObject({ reason: 'directoryUnavailable' });
});

it('names a picked directory without its volume', async () => {
  const directory = { uri: 'content://provider/tree', name: 'primary:Notebook' };
  jest.mocked(Directory.pickDirectoryAsync).mockResolvedValue(directory as Directory);

  expect(await createDirectoryPicker().pickDirectory()).toEqual({ ...directory, name: 'Notebook' });
});

it('returns null when the picker is cancelled', async () => {
  const error = Object.assign(new Error('cancelled'), { code: 'ERR_PICKER_CANCELLED' });
  jest.mocked(Directory.pickDirectoryAsync).mockRejectedValue(error);

  expect(await createDirectoryPicker().pickDirectory()).toBeNull();
});
