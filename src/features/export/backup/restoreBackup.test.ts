import { deleteBooks } from '@/database/bookDeletion';
import { countLibrary } from '@/database/exportRepository';
import { getRecord } from '@/database/readRecords';
import { countRows } from '@/database/sql';
import { USER_COVER_DIRECTORY } from '@/domain/coverPaths';
import { TaskCancelledError } from '@/domain/longTask';
import { markDeleted } from '@/domain/recordContent';
import type { RecordContent } from '@/domain/records';
import { createPurgedTombstone } from '@/features/sync/deleted/purgeEntries';
import {
  addBookWithCover,
  createArchive,
  createDevice,
  listAllRecords,
  readArchive,
  restoreArchive,
} from '@test/backups';
import { buildBook, buildNote } from '@test/builders';
import { seedRecords } from '@test/fakes/inMemoryDatabase';

import type { BackupContext } from './BackupContext';
import { planRestore } from './planRestore';

const book = buildBook();
const otherBook = buildBook({ title: 'Tide Tables' });
const note = buildNote({ bookId: book.id, text: 'Earlier' });
const editedNote = { ...note, text: 'Later' };
const mergedBook = markDeleted({ ...book, mergedIntoId: otherBook.id }, 'merge');
const movedNote = { ...note, bookId: otherBook.id };

/** Backs up a library of two books and a note, and then saves `laterRecords` in it. */
async function editAfterBackup(laterRecords: RecordContent[]) {
  const device = await createDevice([book, otherBook, note]);
  const archive = await createArchive(device);
  await seedRecords(device.database, laterRecords);
  return { device, archive };
}

/** Returns a device whose library predates `laterRecords`, and a backup that has them. */
async function editBeforeBackup(laterRecords: RecordContent[]) {
  const source = await editAfterBackup(laterRecords);
  const device = await createDevice([], 'device-b');
  await restoreArchive(device, source.archive);
  return { device, archive: await createArchive(source.device) };
}

function getNote({ database }: BackupContext) {
  return getRecord(database, 'note', note.id);
}

async function countPlannedRecords({
  device,
  archive,
}: {
  device: BackupContext;
  archive: Uint8Array;
}) {
  const plan = await planRestore(device.database, (await readArchive(archive)).records);
  const counts = Object.entries(plan).map(([kind, records]) => [kind, records.length]);
  return Object.fromEntries(counts.filter(([, count]) => count > 0));
}

describe('planRestore', () => {
  it.each([
    ['an edit', editedNote, { changedSince: 1 }],
    ['a deletion', markDeleted(note, 'user'), { deletedSince: 1 }],
    ['a merge', mergedBook, { changedSince: 1 }],
    ['a save of the same content', note, {}],
    ['a fetched cover', { ...book, coverUri: 'https://covers.example/1.jpg' }, {}],
  ])('classifies %s made after the backup', async (_name, record, expected) => {
    expect(await countPlannedRecords(await editAfterBackup([record]))).toEqual(expected);
  });

  it.each([
    ['a new record', buildBook(), { added: 1 }],
    ['an edit', editedNote, { updated: 1 }],
    ['a deletion', markDeleted(note, 'user'), { removed: 1 }],
    ['a tombstone of an unknown record', markDeleted(buildBook(), 'user'), {}],
  ])('classifies %s that only the backup has', async (_name, record, expected) => {
    expect(await countPlannedRecords(await editBeforeBackup([record]))).toEqual(expected);
  });
});

describe('merging', () => {
  it('takes a later version from the backup', async () => {
    const { device, archive } = await editBeforeBackup([editedNote]);

    await restoreArchive(device, archive);

    expect(await getNote(device)).toMatchObject({ text: 'Later' });
  });

  it('keeps edits, deletions and additions made since the backup', async () => {
    const { device, archive } = await editAfterBackup([
      editedNote,
      markDeleted(otherBook, 'user'),
      buildBook(),
    ]);
    const expected = await listAllRecords(device);

    await restoreArchive(device, archive);

    expect(await listAllRecords(device)).toEqual(expected);
  });

  it('marks restored records as pending for sync', async () => {
    const { archive } = await editAfterBackup([]);
    const device = await createDevice([], 'device-b');

    await restoreArchive(device, archive);

    expect(await countRows(device.database, 'FROM pendingChanges')).toBe(3);
  });
});

describe('revertsDeletions', () => {
  const options = { revertsDeletions: true };

  it('restores a deleted book with its note', async () => {
    const { device, archive } = await editAfterBackup([]);
    await device.database.runTransaction((transaction) => deleteBooks(transaction, [book.id]));

    await restoreArchive(device, archive, options);

    expect(await countLibrary(device.database)).toEqual({ book: 2, note: 1, quote: 0 });
  });

  it('restores the text of a purged note', async () => {
    const { device, archive } = await editAfterBackup([createPurgedTombstone(note)]);

    await restoreArchive(device, archive, options);

    expect(await getNote(device)).toMatchObject({ text: 'Earlier', deleted: false, purged: false });
  });

  it('writes a version later than the tombstone', async () => {
    const { device, archive } = await editAfterBackup([markDeleted(note, 'user')]);
    const tombstone = await getNote(device);

    await restoreArchive(device, archive, options);

    expect((await getNote(device))?.updatedAt).toBeGreaterThan(tombstone?.updatedAt ?? Infinity);
  });

  it('keeps a later edit', async () => {
    const { device, archive } = await editAfterBackup([editedNote]);

    await restoreArchive(device, archive, options);

    expect(await getNote(device)).toMatchObject({ text: 'Later' });
  });

  it('puts a note of a merged book in the surviving book', async () => {
    const { device, archive } = await editAfterBackup([markDeleted(note, 'user'), mergedBook]);

    await restoreArchive(device, archive, options);

    expect(await getNote(device)).toMatchObject({ bookId: otherBook.id, deleted: false });
  });
});

describe('revertsChanges', () => {
  const options = { revertsChanges: true };

  it('restores the earlier text', async () => {
    const { device, archive } = await editAfterBackup([editedNote]);

    await restoreArchive(device, archive, options);

    expect(await getNote(device)).toMatchObject({ text: 'Earlier' });
  });

  it('keeps the replaced text as a conflict copy', async () => {
    const { device, archive } = await editAfterBackup([editedNote]);

    await restoreArchive(device, archive, options);

    expect(await listAllRecords(device)).toContainEqual(
      expect.objectContaining({ text: 'Later', deletionReason: 'conflict' }),
    );
  });

  it('separates merged books', async () => {
    const { device, archive } = await editAfterBackup([mergedBook, movedNote]);

    await restoreArchive(device, archive, options);

    expect(await getNote(device)).toMatchObject({ bookId: book.id });
    expect(await getRecord(device.database, 'book', book.id)).toMatchObject({ deleted: false });
  });

  it('restores the deleted book that a moved note returns to', async () => {
    const { device, archive } = await editAfterBackup([markDeleted(book, 'user'), movedNote]);

    await restoreArchive(device, archive, options);

    expect(await countLibrary(device.database)).toEqual({ book: 2, note: 1, quote: 0 });
  });
});

describe('atomicity', () => {
  it('leaves the records unchanged when it is cancelled after the merge', async () => {
    const { device, archive } = await editBeforeBackup([editedNote, buildBook()]);
    const expected = await listAllRecords(device);
    const abortController = new AbortController();
    const task = {
      signal: abortController.signal,
      onProgress: (fraction: number) => fraction > 0.5 && abortController.abort(),
    };

    await expect(restoreArchive(device, archive, {}, task)).rejects.toThrow(TaskCancelledError);

    expect(await listAllRecords(device)).toEqual(expected);
  });

  it('leaves no book and no cover when the second cover cannot be written', async () => {
    const source = await createDevice();
    await addBookWithCover(source, Uint8Array.of(1));
    await addBookWithCover(source, Uint8Array.of(2));
    const device = await createDevice([], 'device-b');
    const { writeFile } = device.fileSystem;
    device.fileSystem.writeFile = jest
      .fn()
      .mockImplementationOnce(writeFile)
      .mockRejectedValue(new Error('ENOSPC'));

    await expect(restoreArchive(device, await createArchive(source))).rejects.toThrow('ENOSPC');

    expect(await countLibrary(device.database)).toMatchObject({ book: 0 });
    expect(await device.fileSystem.listFiles(USER_COVER_DIRECTORY)).toEqual([]);
  });
});

it('keeps a later rating as a conflict copy when it reverts the book', async () => {
  const { device, archive } = await editAfterBackup([{ ...book, rating: 5 }]);

  await restoreArchive(device, archive, { revertsChanges: true });

  expect(await listAllRecords(device)).toContainEqual(
    expect.objectContaining({ rating: 5, deletionReason: 'conflict' }),
  );
});
