import { strToU8 } from 'fflate';

import { listLinkedBooks } from '@/database/crossRefRepository';
import {
  listAnnotatedBooks,
  listBookIdsByTitle,
  listLinkedBookIds,
} from '@/database/exportRepository';
import { processBatches, processSlowItems, type LongTask } from '@/domain/longTask';
import type { SharedFile } from '@/services/ShareSheet';
import type { SqlReader } from '@/services/SqlDatabase';

import { createBookFileNamer } from './bookFileNames';
import { formatBookMarkdown } from './formatBookMarkdown';
import { createDatedFileName } from '../exportFormatting';
import { createZipWriter, ZIP_MIME_TYPE } from '../zip/zipWriter';

const BOOK_BATCH_SIZE = 25;

export async function exportBookMarkdown(reader: SqlReader, bookId: string): Promise<SharedFile> {
  const [annotatedBook] = await listAnnotatedBooks(reader, [bookId]);
  if (!annotatedBook) throw new Error(`book with id ${bookId} does not exist`);
  const getFileName = createBookFileNamer();
  return {
    name: getFileName(annotatedBook.book),
    mimeType: 'text/markdown',
    bytes: strToU8(await formatBookMarkdown(annotatedBook, await listLinkedBooks(reader, bookId))),
  };
}

/** Returns a zip with one file for each book. */
export async function exportLibraryMarkdown(
  reader: SqlReader,
  task: LongTask = {},
): Promise<SharedFile> {
  const zipWriter = createZipWriter();
  const getFileName = createBookFileNamer();
  const linkedBookIds = new Set(await listLinkedBookIds(reader));

  async function addBooks(bookIds: string[]): Promise<void> {
    const annotatedBooks = await listAnnotatedBooks(reader, bookIds);
    await processSlowItems(annotatedBooks, { signal: task.signal }, async (annotatedBook) => {
      const { book } = annotatedBook;
      const fileName = getFileName(book);
      const linkedBooks = linkedBookIds.has(book.id) ? await listLinkedBooks(reader, book.id) : [];
      const markdown = await formatBookMarkdown(annotatedBook, linkedBooks, getFileName);
      zipWriter.addFile(fileName, strToU8(markdown));
    });
  }

  await processBatches(await listBookIdsByTitle(reader), task, addBooks, BOOK_BATCH_SIZE);
  return {
    name: createDatedFileName('markdown', 'zip'),
    mimeType: ZIP_MIME_TYPE,
    bytes: zipWriter.finishArchive(),
  };
}
