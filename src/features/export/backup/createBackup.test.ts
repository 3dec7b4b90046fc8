import { TaskCancelledError } from '@/domain/longTask';
import { addBookWithCover, createArchive, createDevice, readArchive } from '@test/backups';
import { buildBook, buildNote } from '@test/builders';

import { BACKUP_LIMITS } from './backupFormat';
import { createBackup } from './createBackup';

const limits = { ...BACKUP_LIMITS, maxFileBytes: 3000, maxTotalBytes: 10_000 };

function buildLongNotes(noteCount: number) {
  return Array.from({ length: noteCount }, () =>
    buildNote({ bookId: 'book', text: 'a'.repeat(2000) }),
  );
}

it('splits records so that no file exceeds maxFileBytes', async () => {
  const device = { ...(await createDevice(buildLongNotes(3))), limits };

  const { records } = await readArchive(await createArchive(device), limits);

  expect(records.filter(({ type }) => type === 'note')).toHaveLength(3);
});

it('writes no backup when the records exceed maxTotalBytes', async () => {
  const device = { ...(await createDevice(buildLongNotes(5))), limits };

  await expect(createBackup(device)).rejects.toMatchObject({ reason: 'tooLarge' });
});

it('writes no backup with a record that fails the schema', async () => {
  const device = await createDevice([buildBook({ rating: 9 })]);

  await expect(createBackup(device)).rejects.toThrow('rating');
});

it('omits and counts a cover that would exceed maxTotalBytes', async () => {
  const device = { ...(await createDevice(buildLongNotes(3))), limits };
  await addBookWithCover(device, new Uint8Array(2900));

  const { file, omittedCoverCount } = await createBackup(device);

  expect(omittedCoverCount).toBe(1);
  expect((await readArchive(file.bytes, limits)).covers).toEqual([]);
});

it('omits a cover that is damaged on this device', async () => {
  const device = await createDevice();
  const { path } = await addBookWithCover(device);
  await device.fileSystem.writeFile(path, Uint8Array.of(0));

  expect((await readArchive(await createArchive(device))).covers).toEqual([]);
});

it('counts a cover that is missing from this device', async () => {
  const device = await createDevice();
  await device.fileSystem.deleteFile((await addBookWithCover(device)).path);

  expect((await createBackup(device)).omittedCoverCount).toBe(1);
});

it('does not read a coverUri outside the cover directory', async () => {
  const device = await createDevice([buildBook({ coverSource: 'user', coverUri: 'endleaf.db' })]);
  await device.fileSystem.writeFile('endleaf.db', Uint8Array.of(1));
  const readFile = jest.spyOn(device.fileSystem, 'readFile');

  await createBackup(device);

  expect(readFile).not.toHaveBeenCalled();
});

it('yields to the event loop, so that it can be cancelled', async () => {
  const device = await createDevice([buildBook()]);
  const abortController = new AbortController();
  setTimeout(() => abortController.abort(), 0);

  await expect(createBackup(device, abortController)).rejects.toThrow(TaskCancelledError);
});
