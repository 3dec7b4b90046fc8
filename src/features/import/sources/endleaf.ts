import { STATUS_NAMES } from '@/domain/formatting';
import { READING_STATUSES } from '@/domain/records';
import { LIST_SEPARATOR, unescapeCellText } from '@/domain/spreadsheetText';

import type { TableSource } from './TableSource';
import { parseYear } from '../parse/values/numbers';
import { splitList } from '../parse/values/text';

/** The books file of the app's own CSV export. */
export const ENDLEAF: TableSource = {
  type: 'endleaf',
  signatureColumns: ['authors', 'themes', 'date finished'],
  requiresFullSignature: true,
  columns: {
    rating: ['rating'],
    dateAdded: ['date added'],
    dateRead: ['date finished'],
    pages: ['pages'],
    alwaysFilled: 'date added',
  },
  unescapeCell: unescapeCellText,
  readAuthors: (readCell) => splitList(readCell('authors'), LIST_SEPARATOR),
  readIsbnCandidates: (readCell) => [readCell('isbn')],
  readYear: (readCell) => parseYear(readCell('year').replace(/^(\d+) BC$/, '-$1')),
  readPublisher: (readCell) => readCell('publisher'),
  readStatus(readCell) {
    const name = readCell('status').toLowerCase();
    return READING_STATUSES.find((status) => STATUS_NAMES[status].toLowerCase() === name) ?? null;
  },
  readTags: (readCell) => splitList(readCell('tags'), LIST_SEPARATOR),
  readThemes: (readCell) => splitList(readCell('themes'), LIST_SEPARATOR),
};
