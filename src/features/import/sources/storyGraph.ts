import type { ReadingStatus } from '@/domain/records';

import { findShelfStatus } from './shelfStatus';
import type { CellReader, TableSource } from './TableSource';
import { splitNameList } from '../parse/values/names';
import { splitList } from '../parse/values/text';

function readStatus(readCell: CellReader): ReadingStatus | null {
  const status = readCell('read status');
  return status.toLowerCase() === 'paused' ? 'reading' : findShelfStatus(status);
}

export const STORY_GRAPH: TableSource = {
  type: 'storygraph',
  signatureColumns: ['read status', 'isbn/uid', 'star rating'],
  columns: {
    rating: ['star rating'],
    dateAdded: ['date added'],
    dateRead: ['last date read'],
    notes: ['review'],
    alwaysFilled: 'owned?',
  },
  readAuthors: (readCell) => splitNameList(readCell('authors', 'author')),
  readIsbnCandidates: (readCell) => [readCell('isbn/uid', 'isbn')],
  readStatus,
  readThemes: (readCell) => splitList(readCell('moods')),
  readTags(readCell) {
    const tags = splitList(readCell('tags'));
    return readStatus(readCell) ? tags : [...tags, readCell('read status')];
  },
};
