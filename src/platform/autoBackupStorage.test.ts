import { File, Paths } from 'expo-file-system';

import { AUTO_BACKUP_DIRECTORY, createAutoBackupStorage } from './autoBackupStorage';
import { createExpoFileSystem } from './expoFileSystem';

const fileSystem = createExpoFileSystem();
const storage = createAutoBackupStorage(fileSystem);

afterEach(() => storage.deleteFile('a.json'));

it('writes into the directory that Android backs up', async () => {
  await storage.writeFile('a.json', new Uint8Array(3));

  expect(new File(Paths.document, AUTO_BACKUP_DIRECTORY, 'a.json').exists).toBe(true);
});

it('lists files by name', async () => {
  await storage.writeFile('a.json', new Uint8Array(3));

  expect(await storage.listFiles()).toEqual(['a.json']);
});

it('returns null for a missing file', async () => {
  expect(await storage.readFile('a.json')).toBeNull();
});

it('measures the directory for the quota', async () => {
  await storage.writeFile('a.json', new Uint8Array(3));

  expect(await storage.quota?.getUsedByteCount()).toBe(3);
});

it('rejects with storageFull on ENOSPC', async () => {
  jest
    .spyOn(fileSystem, 'writeFile')
    .mockRejectedValueOnce(new Error('write failed: ENOSPC (No space left on device)'));

  await expect(storage.writeFile('a.json', new Uint8Array(3))).rejects.toMatchObject({
    reason: 'storageFull',
  });
});
