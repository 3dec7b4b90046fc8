import { findShelfStatus } from './shelfStatus';
import type { TableSource } from './TableSource';
import { convertToFirstLast, splitNameList } from '../parse/values/names';
import { parseYear } from '../parse/values/numbers';
import { cleanLine, splitList } from '../parse/values/text';

export const GOODREADS: TableSource = {
  type: 'goodreads',
  signatureColumns: ['exclusive shelf', 'bookshelves', 'my rating', 'author l-f'],
  columns: {
    rating: ['my rating'],
    dateAdded: ['date added'],
    dateRead: ['date read'],
    pages: ['number of pages'],
    notes: ['my review', 'private notes'],
    alwaysFilled: 'exclusive shelf',
  },
  readAuthors: (readCell) => [
    cleanLine(readCell('author')) || convertToFirstLast(readCell('author l-f')),
    ...splitNameList(readCell('additional authors', 'authors')),
  ],
  readIsbnCandidates: (readCell) => [readCell('isbn13'), readCell('isbn')],
  readYear: (readCell) =>
    parseYear(readCell('year published')) ?? parseYear(readCell('original publication year')),
  readPublisher: (readCell) => readCell('publisher'),
  readStatus: (readCell) =>
    findShelfStatus(readCell('exclusive shelf')) ?? (readCell('date read') ? 'read' : null),
  readTags(readCell) {
    const exclusiveShelf = readCell('exclusive shelf');
    const shelves = splitList(readCell('bookshelves'));
    return findShelfStatus(exclusiveShelf)
      ? shelves.filter((shelf) => shelf.toLowerCase() !== exclusiveShelf.toLowerCase())
      : [...shelves, exclusiveShelf];
  },
};
