import type { ReadingStatus } from '@/domain/records';

import type { CellReader, TableSource } from './TableSource';
import { convertToFirstLast } from '../parse/values/names';
import { parseDecimal, parseYear } from '../parse/values/numbers';
import { cleanLine, splitList } from '../parse/values/text';

const BUILT_IN_COLLECTIONS = [
  'your library',
  'currently reading',
  'read but unowned',
  'to read',
  'wishlist',
];
const AUTHOR_ROLES = ['', 'author'];

const PUBLICATION_YEAR_PATTERN = /\((?:c?\d{4}|\?|date\?)[^()]*\)/;
const PUBLICATION_DETAILS_PATTERN =
  /(?:^|,) ?(?:\[?[c©]?\d{4}|\d+ pages|Edition:|Paperback|Hardcover)/;

function readAuthors(readCell: CellReader): string[] {
  const roles = readCell('secondary author roles', 'secondary author role').split('|');
  const secondaryAuthors = readCell('secondary author')
    .split('|')
    .filter((_, index) => AUTHOR_ROLES.includes((roles[index] ?? '').trim().toLowerCase()));
  return [
    cleanLine(readCell('author (first, last)')) ||
      convertToFirstLast(readCell('primary author', 'author (last, first)', 'author')),
    ...secondaryAuthors.map(convertToFirstLast),
  ];
}

/** Reads "Publisher (1998), Paperback", "City : Publisher, c2000." or a bare name. */
function readPublisher(readCell: CellReader): string {
  const publication = readCell('publication', 'publication info');
  const [beforeYear = ''] = publication.split(PUBLICATION_YEAR_PATTERN);
  const [imprint = ''] = beforeYear.split(PUBLICATION_DETAILS_PATTERN);
  return imprint.split(' : ').at(-1) ?? '';
}

function readStatus(readCell: CellReader): ReadingStatus | null {
  const collections = splitList(readCell('collections').toLowerCase());
  if (collections.includes('currently reading')) return 'reading';
  if (readCell('date read', 'date ended') || collections.includes('read but unowned'))
    return 'read';
  if (collections.includes('to read') || collections.includes('wishlist')) return 'want';
  if (parseDecimal(readCell('rating', 'stars')) > 0) return 'read';
  return readCell('date started') ? 'reading' : null;
}

/** Where there are alternative columns, the later ones belong to the legacy exports. */
export const LIBRARY_THING: TableSource = {
  type: 'librarything',
  signatureColumns: ['primary author', 'author (first, last)', 'author (last, first)'],
  columns: {
    rating: ['rating', 'stars'],
    dateAdded: ['entry date', 'date entered'],
    dateRead: ['date read', 'date ended'],
    pages: ['page count'],
    notes: ['review', 'reviews', 'comment', 'comments', 'private comment', 'private comments'],
    alwaysFilled: 'entry date',
  },
  readAuthors,
  readIsbnCandidates: (readCell) => [readCell('isbn'), ...splitList(readCell('isbns'))],
  readYear: (readCell) => parseYear(readCell('date')),
  readPublisher,
  readStatus,
  readTags: (readCell) => [
    ...splitList(readCell('tags')),
    ...splitList(readCell('collections')).filter(
      (collection) => !BUILT_IN_COLLECTIONS.includes(collection.toLowerCase()),
    ),
  ],
};
