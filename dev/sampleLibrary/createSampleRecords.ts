import { addDays } from 'date-fns/addDays';
import { subDays } from 'date-fns/subDays';
import { loadAsync as loadFonts } from 'expo-font';

import { computeContentHash } from '@/domain/contentHash';
import { createUserCoverPath } from '@/domain/coverPaths';
import {
  createBookContent,
  createCrossRefContent,
  createNoteContent,
  createQuoteContent,
} from '@/domain/recordContent';
import type { Book, RecordContent } from '@/domain/records';
import type { FileSystem } from '@/services/FileSystem';
import { FONT_ASSETS } from '@/themes/fontAssets';

import { drawCoverArt } from './coverArt';
import { SAMPLE_FICTION } from './fiction';
import { SAMPLE_NON_FICTION } from './nonFiction';
import type { CoverArt, SampleBook } from './SampleBook';

const DAYS_BETWEEN_BOOKS = 71;
const DAYS_TO_FINISH = 24;

/** Ids come from the content, so loading the sample twice makes no copies. */
function createSampleId(text: string): string {
  return computeContentHash(new TextEncoder().encode(text)).replace(
    /^(.{8})(.{4})(.{4})(.{4})/,
    '$1-$2-$3-$4-',
  );
}

async function storeCoverArt(
  fileSystem: FileSystem,
  book: SampleBook,
  art: CoverArt,
): Promise<Partial<Book>> {
  const bytes = await drawCoverArt(book, art);
  const coverUri = createUserCoverPath(computeContentHash(bytes));
  await fileSystem.writeFile(coverUri, bytes);
  return { coverUri, coverSource: 'user' };
}

async function createBookRecords(
  fileSystem: FileSystem,
  book: SampleBook,
  createdAt: number,
): Promise<RecordContent[]> {
  const { art, notes = [], quotes = [], links = [], ...bookFields } = book;
  const bookId = createSampleId(book.title);
  const coverFields = art && (await storeCoverArt(fileSystem, book, art));
  const finishedAt = book.status === 'read' ? addDays(createdAt, DAYS_TO_FINISH).getTime() : null;
  return [
    createBookContent({
      id: bookId,
      createdAt,
      finishedAt,
      source: 'manual',
      ...bookFields,
      ...coverFields,
    }),
    ...notes.map((note) =>
      createNoteContent({ id: createSampleId(note.text), createdAt, bookId, ...note }),
    ),
    ...quotes.map((quote) =>
      createQuoteContent({
        id: createSampleId(quote.text),
        createdAt,
        bookId,
        origin: 'typed',
        ...quote,
      }),
    ),
    ...links.map(({ title, comment }) =>
      createCrossRefContent({
        id: createSampleId(comment),
        createdAt,
        fromBookId: bookId,
        toBookId: createSampleId(title),
        comment,
      }),
    ),
  ];
}

function interleaveBooks(first: SampleBook[], second: SampleBook[]): SampleBook[] {
  const length = Math.max(first.length, second.length);
  const pairs = Array.from({ length }, (_, index) => [first[index], second[index]]);
  return pairs.flat().filter((book) => book !== undefined);
}

/** Builds the sample library, and writes its cover art to `fileSystem`. */
export async function createSampleRecords(fileSystem: FileSystem): Promise<RecordContent[]> {
  await loadFonts(FONT_ASSETS);
  const books = interleaveBooks(SAMPLE_FICTION, SAMPLE_NON_FICTION);
  const recordsByBook = await Promise.all(
    books.map((book, index) =>
      createBookRecords(
        fileSystem,
        book,
        subDays(Date.now(), (index + 1) * DAYS_BETWEEN_BOOKS).getTime(),
      ),
    ),
  );
  return recordsByBook.flat();
}
