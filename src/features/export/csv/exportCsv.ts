import { strToU8 } from 'fflate';

import {
  listAnnotatedBooks,
  listBookIdsByTitle,
  listBooksByTitle,
} from '@/database/exportRepository';
import { processBatches, type LongTask } from '@/domain/longTask';
import { escapeCellText } from '@/domain/spreadsheetText';
import type { SharedFile } from '@/services/ShareSheet';
import type { SqlReader } from '@/services/SqlDatabase';

import {
  ANNOTATION_HEADER,
  BOOK_HEADER,
  createAnnotationRows,
  createBookRow,
  type CsvRow,
} from './csvRows';
import { concatenateBytes } from '../concatenateBytes';
import { createDatedFileName } from '../exportFormatting';

/** Without it, Excel reads the file in the system's legacy encoding. */
const BYTE_ORDER_MARK = '\uFEFF';
const LINE_END = '\r\n';
const BOOK_BATCH_SIZE = 25;
/** Besides what RFC 4180 requires: some spreadsheets split at ";" and tabs, and trim spaces. */
const NEEDS_QUOTES_PATTERN = /[",\r\n;\t]|^ | $/;

function formatCell(value: CsvRow[number]): string {
  if (value === null || value === '') return '';
  const text = escapeCellText(String(value));
  return NEEDS_QUOTES_PATTERN.test(text) ? `"${text.replaceAll('"', '""')}"` : text;
}

function encodeRows(rows: CsvRow[]): Uint8Array {
  return strToU8(rows.map((row) => row.map(formatCell).join(',') + LINE_END).join(''));
}

async function createCsvFile(
  reader: SqlReader,
  task: LongTask,
  table: { subject: string; header: CsvRow; readRows: (bookIds: string[]) => Promise<CsvRow[]> },
): Promise<SharedFile> {
  const chunks = [strToU8(BYTE_ORDER_MARK), encodeRows([table.header])];
  async function appendBooks(bookIds: string[]): Promise<void> {
    // One book can have thousands of rows.
    await processBatches(await table.readRows(bookIds), { signal: task.signal }, (rows) => {
      chunks.push(encodeRows(rows));
    });
  }
  await processBatches(await listBookIdsByTitle(reader), task, appendBooks, BOOK_BATCH_SIZE);
  return {
    name: createDatedFileName(table.subject, 'csv'),
    mimeType: 'text/csv',
    bytes: concatenateBytes(chunks),
  };
}

export function exportBooksCsv(reader: SqlReader, task: LongTask = {}): Promise<SharedFile> {
  return createCsvFile(reader, task, {
    subject: 'books',
    header: BOOK_HEADER,
    readRows: async (bookIds) => (await listBooksByTitle(reader, bookIds)).map(createBookRow),
  });
}

export function exportAnnotationsCsv(reader: SqlReader, task: LongTask = {}): Promise<SharedFile> {
  return createCsvFile(reader, task, {
    subject: 'notes-and-quotes',
    header: ANNOTATION_HEADER,
    readRows: async (bookIds) =>
      (await listAnnotatedBooks(reader, bookIds)).flatMap(({ book, quotes, notes }) =>
        [...quotes, ...notes].flatMap((annotation) => createAnnotationRows(book, annotation)),
      ),
  });
}
