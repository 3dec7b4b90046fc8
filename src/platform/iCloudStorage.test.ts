import { File, Paths } from 'expo-file-system';
import { CloudStorage } from 'react-native-cloud-storage';

import { createICloudStorage } from './iCloudStorage';

jest.mock('react-native-cloud-storage', () => ({
  ...jest.requireActual('react-native-cloud-storage'),
  CloudStorage: jest.fn(),
}));

function createStorage(names: string[] = [], availableDiskSpace = 1000) {
  const files = new Map(names.map((name) => [name, new Uint8Array()]));
  const container = {
    isCloudAvailable: jest.fn(async () => true),
    triggerSync: jest.fn(async () => {}),
    readdir: async () => [...files.keys()],
    exists: async (name: string) => files.has(name),
    unlink: async (name: string) => files.delete(name),
    uploadFile: jest.fn(async (name: string, path: string) => {
      files.set(name, await new File(`file://${path}`).bytes());
    }),
    downloadFile: async (name: string, path: string) =>
      new File(`file://${path}`).write(files.get(name) ?? ''),
  };
  jest.mocked(CloudStorage).mockReturnValue(container as unknown as CloudStorage);
  jest.spyOn(Paths, 'availableDiskSpace', 'get').mockReturnValue(availableDiskSpace);
  return { storage: createICloudStorage(), container };
}

it('reads back the bytes that it wrote', async () => {
  const { storage } = createStorage();

  await storage.writeFile('a.jpg', Uint8Array.of(255, 0, 7));

  expect([...((await storage.readFile('a.jpg')) ?? [])]).toEqual([255, 0, 7]);
});

it('lists a placeholder by the name of its file', async () => {
  const { storage } = createStorage(['.a.json.icloud']);

  expect(await storage.listFiles()).toEqual(['a.json']);
});

it('requests the download of a placeholder and returns null', async () => {
  const { storage, container } = createStorage(['.a.json.icloud']);

  expect(await storage.readFile('a.json')).toBeNull();
  expect(container.triggerSync).toHaveBeenCalledWith('a.json');
});

it('deletes a file that is not downloaded', async () => {
  const { storage } = createStorage(['.a.json.icloud']);

  await storage.deleteFile('a.json');

  expect(await storage.listFiles()).toEqual([]);
});

it('rejects with signedOut when iCloud is unavailable', async () => {
  const { storage, container } = createStorage();
  container.isCloudAvailable.mockResolvedValue(false);

  await expect(storage.listFiles()).rejects.toMatchObject({ reason: 'signedOut' });
});

it('rejects with storageFull when the disk has no room', async () => {
  const { storage } = createStorage([], 10);

  await expect(storage.writeFile('a.json', new Uint8Array(10))).rejects.toMatchObject({
    reason: 'storageFull',
  });
});

it('leaves no temporary file after a failed upload', async () => {
  const { storage, container } = createStorage();
  container.uploadFile.mockRejectedValue(new Error('ERR_WRITE_ERROR'));

  await expect(storage.writeFile('a.json', new Uint8Array(1))).rejects.toMatchObject({
    reason: 'failed',
  });

  expect(Paths.cache.list()).toEqual([]);
});
