import { File } from 'expo-file-system';

import { createExpoFileSystem } from './expoFileSystem';

const fileSystem = createExpoFileSystem();

it('writes a file into a directory that does not exist yet', async () => {
  await fileSystem.writeFile('new/a.jpg', Uint8Array.of(1, 2));

  expect([...(await fileSystem.readFile('new/a.jpg'))]).toEqual([1, 2]);
});

it('replaces an existing file', async () => {
  await fileSystem.writeFile('covers/b.jpg', Uint8Array.of(1, 2));

  await fileSystem.writeFile('covers/b.jpg', Uint8Array.of(3));

  expect([...(await fileSystem.readFile('covers/b.jpg'))]).toEqual([3]);
});

it('lists files by relative path', async () => {
  await fileSystem.writeFile('listed/c.jpg', Uint8Array.of(1));

  expect(await fileSystem.listFiles('listed')).toEqual(['listed/c.jpg']);
});

it('lists no files for a missing directory', async () => {
  expect(await fileSystem.listFiles('missing')).toEqual([]);
});

it('deletes a file', async () => {
  await fileSystem.writeFile('covers/d.jpg', Uint8Array.of(1));

  await fileSystem.deleteFile('covers/d.jpg');

  expect(await fileSystem.hasFile('covers/d.jpg')).toBe(false);
});

it('resolves when the file to delete is missing', async () => {
  await expect(fileSystem.deleteFile('covers/missing.jpg')).resolves.toBeUndefined();
});

it('returns the URI at which a written file exists', async () => {
  await fileSystem.writeFile('covers/e.jpg', Uint8Array.of(1));

  expect(new File(fileSystem.getUri('covers/e.jpg')).exists).toBe(true);
});
