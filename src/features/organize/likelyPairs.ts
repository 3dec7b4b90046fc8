import { getBookSummariesById } from '@/database/bookRepository';
import { listSimilarBookIdPairs } from '@/database/organizeRepository';
import {
  createBookIdentity,
  isSameBook,
  splitSeriesSuffix,
  type BookIdentity,
} from '@/domain/duplicates';
import type { BookSummary } from '@/domain/records';
import { removeLeadingArticle } from '@/domain/sortKeys';
import type { SqlReader } from '@/services/SqlDatabase';

const SUBTITLE_SEPARATOR_PATTERN = /[:;(]|, or,? | [-–—] /;

export type BookPair = [BookSummary, BookSummary];

/** A book's identity without its edition, by full title and by the title before any subtitle. */
interface Work {
  book: BookSummary;
  full: BookIdentity;
  main: BookIdentity;
}

function createWork(book: BookSummary): Work {
  const { baseTitle, seriesNumber } = splitSeriesSuffix(book.title);
  function createIdentity(title: string): BookIdentity {
    const identity = createBookIdentity({ ...book, title, isbn13: null });
    return { ...identity, seriesNumber, titleKey: removeLeadingArticle(identity.titleKey) };
  }
  const [mainTitle = ''] = baseTitle.split(SUBTITLE_SEPARATOR_PATTERN);
  return { book, full: createIdentity(baseTitle), main: createIdentity(mainTitle) };
}

function isSameTitleAndAuthor(first: BookIdentity, second: BookIdentity): boolean {
  // A missing author, as on a sideloaded e-book, matches any author.
  return isSameBook(
    { ...first, surnameKey: first.surnameKey || second.surnameKey },
    { ...second, surnameKey: second.surnameKey || first.surnameKey },
  );
}

/** Two different subtitles mean two books, so main titles are never compared with each other. */
function isSameWork(first: Work, second: Work): boolean {
  return (
    (first.book.isbn13 !== null && first.book.isbn13 === second.book.isbn13) ||
    isSameTitleAndAuthor(first.full, second.full) ||
    isSameTitleAndAuthor(first.full, second.main) ||
    isSameTitleAndAuthor(first.main, second.full)
  );
}

/** Lists by title the pairs of books that are probably one work, such as two editions. */
export async function listLikelyPairs(reader: SqlReader): Promise<BookPair[]> {
  const idPairs = await listSimilarBookIdPairs(reader);
  const bookIds = new Set(idPairs.flatMap(({ firstId, secondId }) => [firstId, secondId]));
  const booksById = await getBookSummariesById(reader, [...bookIds]);
  const worksById = new Map([...booksById].map(([id, book]) => [id, createWork(book)]));

  const pairs = idPairs.flatMap(({ firstId, secondId }): BookPair[] => {
    const first = worksById.get(firstId);
    const second = worksById.get(secondId);
    return first && second && isSameWork(first, second) ? [[first.book, second.book]] : [];
  });
  const collator = new Intl.Collator();
  return pairs.sort(([first], [second]) => collator.compare(first.title, second.title));
}
