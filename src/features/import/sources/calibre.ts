import type { CellReader, TableSource } from './TableSource';
import { parseEbookAuthors } from '../parse/values/names';
import { parseYear } from '../parse/values/numbers';
import { splitList } from '../parse/values/text';

/** Calibre writes an unset date as the year 101. */
const UNSET_YEAR = 101;
const ISBN_SCHEME = 'isbn:';
const ZONED_TIME_PATTERN = /^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d[+-]\d\d:\d\d$/;

function readYear(readCell: CellReader): number | null {
  const date = readCell('pubdate');
  const writtenYear = parseYear(date);
  if (writtenYear === null || writtenYear <= UNSET_YEAR) return null;
  // Conversion to local time moves 1 January to 31 December west of Greenwich.
  const utcYear = ZONED_TIME_PATTERN.test(date) ? new Date(date).getUTCFullYear() : writtenYear;
  return utcYear > writtenYear ? utcYear : writtenYear;
}

export const CALIBRE: TableSource = {
  type: 'calibre',
  signatureColumns: [
    'author_sort',
    'title_sort',
    'pubdate',
    'identifiers',
    'series_index',
    '#read',
  ],
  columns: { rating: ['rating'], dateAdded: ['timestamp'] },
  readAuthors: (readCell) => parseEbookAuthors(readCell('authors', 'author', 'author_sort')),
  readIsbnCandidates: (readCell) => [
    readCell('isbn'),
    ...splitList(readCell('identifiers').toLowerCase())
      .filter((identifier) => identifier.startsWith(ISBN_SCHEME))
      .map((identifier) => identifier.slice(ISBN_SCHEME.length)),
  ],
  readYear,
  readPublisher: (readCell) => readCell('publisher'),
  readStatus: (readCell) => (/^(?:true|yes)$/i.test(readCell('#read')) ? 'read' : null),
  readTags: (readCell) => splitList(readCell('tags')),
};
