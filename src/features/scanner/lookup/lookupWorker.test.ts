import { randomUUID } from 'node:crypto';
import { setImmediate as flushPromises } from 'node:timers/promises';

import { getBookSummary } from '@/database/bookRepository';
import { requestMissingCovers } from '@/database/lookupRepository';
import { getRecord } from '@/database/readRecords';
import { editRecord } from '@/database/writeRecords';
import type { Book } from '@/domain/records';
import { buildBook } from '@test/builders';
import { createFakeLookupServices } from '@test/fakes/fakeLookupServices';
import { createFakeNetworkMonitor } from '@test/fakes/fakeNetworkMonitor';
import { createSeededDatabase } from '@test/fakes/inMemoryDatabase';
import { createInMemoryFileSystem } from '@test/fakes/inMemoryStorage';
import { SAMPLE_CODES } from '@test/fakes/sampleCodes';
import { buildPendingBook, suspendCalls } from '@test/scanning';

import {
  CONCURRENT_TASK_COUNT,
  createLookupWorker,
  MAX_CONSECUTIVE_FAILURE_COUNT,
} from './lookupWorker';

const COVER_URL = 'https://provider.example/cover';

/** getBook and editBook operate on the first of `books`. */
async function createWorker(...books: Book[]) {
  const [{ id }] = books;
  const database = await createSeededDatabase(books);
  const services = {
    ...createFakeLookupServices(),
    networkMonitor: createFakeNetworkMonitor(),
    fileSystem: createInMemoryFileSystem(),
    createUuid: () => randomUUID(),
  };
  return {
    services,
    worker: createLookupWorker(database, services),
    tier2: services.lookupProviders[0].lookupIsbn,
    downloadCover: services.coverDownloader.downloadCover,
    getBook: async () => ({
      ...(await getRecord(database, 'book', id)),
      ...(await getBookSummary(database, id)),
    }),
    editBook: (changes: Partial<Book>) =>
      database.runTransaction((transaction) => editRecord(transaction, 'book', id, changes)),
    requestCovers: (importJobId: string | null = null) =>
      database.runTransaction((transaction) => requestMissingCovers(transaction, importJobId)),
  };
}

function buildBooksWithCoverUrl(bookCount: number) {
  return Array.from({ length: bookCount }, () => buildBook({ coverUri: COVER_URL }));
}

/** Edits `book` while its requests are in flight, and returns it after they have finished. */
async function editDuringRequest(book: Book, changes: Partial<Book>) {
  const { worker, tier2, downloadCover, editBook, getBook } = await createWorker(book);
  const resumeLookups = suspendCalls(tier2);
  const resumeDownloads = suspendCalls(downloadCover);
  const run = worker.runTasks();
  await flushPromises();
  await editBook(changes);
  resumeLookups();
  resumeDownloads();
  await run;
  return getBook();
}

describe('a pending book', () => {
  it('receives its details, cover and a reading status', async () => {
    const { worker, getBook } = await createWorker(buildPendingBook(SAMPLE_CODES.tier2));

    await worker.runTasks();

    expect(await getBook()).toMatchObject({
      title: 'The Glass Meridian',
      authors: ['Vera Ashdown'],
      pages: 312,
      status: 'want',
      coverPath: expect.any(String),
    });
  });

  it('is saved as an automatic write', async () => {
    const { worker, getBook } = await createWorker(buildPendingBook(SAMPLE_CODES.tier2));
    const { updatedAt = 0 } = await getBook();

    await worker.runTasks();

    expect(await getBook()).toMatchObject({ updatedAt: updatedAt + 1 });
  });

  it('is looked up after the reader has given it a status', async () => {
    const book = buildPendingBook(SAMPLE_CODES.tier2, { status: 'reading' });
    const { worker, getBook } = await createWorker(book);

    await worker.runTasks();

    expect(await getBook()).toMatchObject({ title: 'The Glass Meridian', status: 'reading' });
  });

  it('keeps a title that the reader saved during the lookup', async () => {
    const book = await editDuringRequest(buildPendingBook(SAMPLE_CODES.tier2), { title: 'Mine' });

    expect(book).toMatchObject({ title: 'Mine', authors: ['Vera Ashdown'] });
  });

  it('gets the details of an ISBN that was corrected during the lookup', async () => {
    const book = await editDuringRequest(buildPendingBook(SAMPLE_CODES.tier2), {
      isbn13: SAMPLE_CODES.tier3,
    });

    expect(book.title).toBe('A Winter Almanac');
  });

  it('is not looked up again once no tier knows it', async () => {
    const { worker, tier2 } = await createWorker(buildPendingBook(SAMPLE_CODES.unknown));

    await worker.runTasks();
    await worker.retryTasks();

    expect(tier2).toHaveBeenCalledTimes(1);
  });

  it('stays pending after a failure until retryTasks', async () => {
    const { worker, tier2, getBook } = await createWorker(buildPendingBook(SAMPLE_CODES.tier2));
    tier2.mockRejectedValueOnce(new Error('status 503'));

    await worker.runTasks();
    await worker.runTasks();
    expect(await getBook()).toMatchObject({ status: 'pendingLookup' });

    await worker.retryTasks();
    expect(await getBook()).toMatchObject({ status: 'want' });
  });
});

describe('covers', () => {
  it.each(['import', 'share', 'recommendation'] as const)(
    'sends no ISBN of a book with source %s before a request',
    async (source) => {
      const { worker, tier2 } = await createWorker(
        buildBook({ source, isbn13: SAMPLE_CODES.tier1 }),
      );

      await worker.runTasks();

      expect(tier2).not.toHaveBeenCalled();
    },
  );

  it('sends only the ISBNs of the requested import job', async () => {
    const { worker, tier2, requestCovers } = await createWorker(
      buildBook({ isbn13: SAMPLE_CODES.tier1, importJobId: 'job-1' }),
      buildBook({ isbn13: SAMPLE_CODES.tier2, importJobId: 'job-2' }),
      buildBook({ isbn13: SAMPLE_CODES.tier3 }),
    );

    await requestCovers('job-1');
    await worker.runTasks();

    expect(tier2.mock.calls.map(([isbn13]) => isbn13)).toEqual([SAMPLE_CODES.tier1]);
  });

  it('sends no ISBN when the cover URL of a synced book gives no image', async () => {
    const book = buildBook({ isbn13: SAMPLE_CODES.tier1, coverUri: COVER_URL });
    const { worker, tier2, downloadCover } = await createWorker(book);
    downloadCover.mockResolvedValue(null);

    await worker.runTasks();

    expect(tier2).not.toHaveBeenCalled();
  });

  it('downloads again when the cover URL changes', async () => {
    const { worker, downloadCover, editBook } = await createWorker(...buildBooksWithCoverUrl(1));
    await worker.runTasks();

    await editBook({ coverUri: `${COVER_URL}-2` });
    await worker.runTasks();

    expect(downloadCover.mock.calls.map(([url]) => url)).toEqual([COVER_URL, `${COVER_URL}-2`]);
  });

  it('makes no request in a build without a provider', async () => {
    const { worker, services, downloadCover } = await createWorker(...buildBooksWithCoverUrl(1));
    services.lookupProviders = [];

    await worker.runTasks();

    expect(downloadCover).not.toHaveBeenCalled();
  });

  it('keeps a cover that the reader chose during the download', async () => {
    const book = await editDuringRequest(buildBook({ coverUri: COVER_URL }), {
      coverSource: 'user',
      coverUri: 'covers/photo.jpg',
    });

    expect(book.coverPath).toBe('covers/photo.jpg');
  });

  it('runs CONCURRENT_TASK_COUNT downloads at a time', async () => {
    const { worker, downloadCover } = await createWorker(...buildBooksWithCoverUrl(10));
    const resumeDownloads = suspendCalls(downloadCover);

    const run = worker.runTasks();
    await flushPromises();
    expect(downloadCover).toHaveBeenCalledTimes(CONCURRENT_TASK_COUNT);

    resumeDownloads();
    await run;
    expect(downloadCover).toHaveBeenCalledTimes(10);
  });

  it('stops after MAX_CONSECUTIVE_FAILURE_COUNT failures', async () => {
    const { worker, downloadCover } = await createWorker(...buildBooksWithCoverUrl(50));
    downloadCover.mockRejectedValue(new Error('status 503'));

    await worker.runTasks();

    expect(downloadCover).toHaveBeenCalledTimes(MAX_CONSECUTIVE_FAILURE_COUNT);
  });
});
