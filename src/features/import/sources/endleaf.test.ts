import type { Book } from '@/domain/records';
import { exportAnnotationsCsv, exportBooksCsv } from '@/features/export/csv/exportCsv';
import { buildBook, buildNote } from '@test/builders';
import { createInMemoryDatabase, createSeededDatabase } from '@test/fakes/inMemoryDatabase';
import { getOnlyRecord, importContent, readContent } from '@test/importPipeline';

it('imports every field of the exported books CSV', async () => {
  const fields: Partial<Book> = {
    title: '=Equals, "Quoted"',
    authors: ['Tobias Vennick, Jr.', 'Inès Orvalée'],
    isbn13: '9780000000118',
    year: -375,
    publisher: '10/18',
    pages: 312,
    status: 'abandoned',
    rating: 2,
    tags: ['@home', 'salt, sea'],
    themes: ['grief', 'power'],
    createdAt: new Date(2020, 2, 14, 12).getTime(),
    finishedAt: new Date(2021, 5, 7, 12).getTime(),
  };
  const { bytes } = await exportBooksCsv(await createSeededDatabase([buildBook(fields)]));
  const database = await createInMemoryDatabase();

  await importContent(database, bytes);

  expect(await getOnlyRecord(database, 'book')).toMatchObject(fields);
});

it('refuses the exported notes and quotes CSV, and points to Restore', async () => {
  const book = buildBook();
  const database = await createSeededDatabase([
    book,
    buildNote({ bookId: book.id, text: 'Title' }),
  ]);
  const { bytes } = await exportAnnotationsCsv(database);

  await expect(readContent(bytes)).rejects.toThrow(/a CSV from Endleaf.*Back up and restore/);
});
