import { listImportJobs } from '@/database/importRepository';
import { TaskCancelledError } from '@/domain/longTask';
import { createInMemoryDatabase } from '@test/fakes/inMemoryDatabase';
import { buildClippings, buildGoodreadsCsv } from '@test/importFiles';
import { getOnlyRecord, importContent, listLiveRecords } from '@test/importPipeline';

const FIRST_PAGE = { offset: 0, limit: 10 };
const LONG_CSV = buildGoodreadsCsv(
  Array.from({ length: 600 }, (_, index) => ({ Title: `Volume ${index}` })),
);

describe('commitImport', () => {
  it('records an ImportJob with the counts', async () => {
    const database = await createInMemoryDatabase();

    await importContent(database, buildGoodreadsCsv([{ 'My Review': 'Fine.' }, {}, { Title: '' }]));

    expect(await listImportJobs(database, FIRST_PAGE)).toMatchObject([
      { sourceType: 'goodreads', added: 1, duplicates: 1, notes: 1, errors: 1, undoneAt: null },
    ]);
  });

  it('starts an imported record at updatedAt 1', async () => {
    const database = await createInMemoryDatabase();

    await importContent(database, buildClippings([{}]));

    expect((await getOnlyRecord(database, 'quote')).updatedAt).toBe(1);
  });

  it('gives a quote the same id and bookId on two devices', async () => {
    const firstDatabase = await createInMemoryDatabase({ installId: 'device-a' });
    const secondDatabase = await createInMemoryDatabase({ installId: 'device-b' });

    await importContent(firstDatabase, buildClippings([{}]));
    await importContent(secondDatabase, buildClippings([{}]));

    const { id, bookId } = await getOnlyRecord(firstDatabase, 'quote');
    expect(await getOnlyRecord(secondDatabase, 'quote')).toMatchObject({ id, bookId });
  });

  it('keeps the date read as finishedAt', async () => {
    const database = await createInMemoryDatabase();

    await importContent(database, buildGoodreadsCsv([{ 'Date Read': '2021/06/07' }]));

    expect((await getOnlyRecord(database, 'book')).finishedAt).toBe(
      new Date(2021, 5, 7, 12).getTime(),
    );
  });

  it('reports progress after each batch', async () => {
    const onProgress = jest.fn();

    await importContent(await createInMemoryDatabase(), LONG_CSV, { task: { onProgress } });

    expect(onProgress.mock.calls.flat()).toEqual([250 / 600, 500 / 600, 1]);
  });

  it('writes nothing when it is cancelled after the first batch', async () => {
    const database = await createInMemoryDatabase();
    const controller = new AbortController();
    const task = { signal: controller.signal, onProgress: () => controller.abort() };

    await expect(importContent(database, LONG_CSV, { task })).rejects.toThrow(TaskCancelledError);

    expect(await listLiveRecords(database, 'book')).toEqual([]);
    expect(await listImportJobs(database, FIRST_PAGE)).toEqual([]);
  });

  it('writes nothing when its last statement fails', async () => {
    const database = await createInMemoryDatabase();
    await database.runTransaction((transaction) => transaction.run('DROP TABLE importJobs'));

    await expect(importContent(database, LONG_CSV)).rejects.toMatchObject({ code: 'SQLITE_ERROR' });

    expect(await listLiveRecords(database, 'book')).toEqual([]);
  });
});
