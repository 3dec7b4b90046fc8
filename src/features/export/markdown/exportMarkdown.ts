import { strToU8 } from 'fflate';

import { listLinkedBooks } from '@/database/crossRefRepository';
import { listAnnotatedBooks, listBookIdsByTitle } from '@/database/exportRepository';
import { processBatches, type LongTask } from '@/domain/longTask';
import type { SharedFile } from '@/services/ShareSheet';
import type { SqlReader } from '@/services/SqlDatabase';

import { createBookFileNamer } from './bookFileNames';
import { formatBookMarkdown } from './formatBookMarkdown';
import { createDatedFileName } from '../exportFormatting';
import { createZipWriter, ZIP_MIME_TYPE } from '../zip/zipWriter';

const BOOK_BATCH_SIZE = 10;

export async function exportBookMarkdown(reader: SqlReader, bookId: string): Promise<SharedFile> {
  const [annotatedBook] = await listAnnotatedBooks(reader, [bookId]);
  if (!annotatedBook) throw new Error(`book with id ${bookId} does not exist`);
  const getFileName = createBookFileNamer();
  return {
    name: getFileName(annotatedBook.book),
    mimeType: 'text/markdown',
    bytes: strToU8(formatBookMarkdown(annotatedBook, await listLinkedBooks(reader, bookId))),
  };
}

/** Returns a zip with one file for each book. */
export async function exportLibraryMarkdown(
  reader: SqlReader,
  task: LongTask = {},
): Promise<SharedFile> {
  const zipWriter = createZipWriter();
  const getFileName = createBookFileNamer();

  async function addBooks(bookIds: string[]): Promise<void> {
    for (const annotatedBook of await listAnnotatedBooks(reader, bookIds)) {
      const fileName = getFileName(annotatedBook.book);
      const linkedBooks = await listLinkedBooks(reader, annotatedBook.book.id);
      zipWriter.addFile(
        fileName,
        strToU8(formatBookMarkdown(annotatedBook, linkedBooks, getFileName)),
      );
    }
  }

  await processBatches(await listBookIdsByTitle(reader), task, addBooks, BOOK_BATCH_SIZE);
  return {
    name: createDatedFileName('markdown', 'zip'),
    mimeType: ZIP_MIME_TYPE,
    bytes: zipWriter.finishArchive(),
  };
}
