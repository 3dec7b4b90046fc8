import { createLabelKey, normalizeLabels, type LabelKind } from '@/domain/labels';
import type { Annotation, Book, LibraryRecord, RecordType } from '@/domain/records';
import { normalizeSearchText } from '@/domain/searchText';

import type { Transaction } from './Database';
import { insertRows, JSON_LIST, type SqlRow } from './sql';

/** The record types that have labels and embeddings. */
export type IndexedType = (Book | Annotation)['type'];

export interface StoredRecord {
  rowId: number;
  record: LibraryRecord;
}

export const SEARCH_TABLE_NAMES: Record<Exclude<RecordType, 'researchLink'>, string> = {
  book: 'booksSearch',
  note: 'notesSearch',
  quote: 'quotesSearch',
  crossRef: 'crossRefsSearch',
};

function createSearchColumns(record: LibraryRecord): SqlRow | null {
  switch (record.type) {
    case 'book':
      return {
        primaryText: normalizeSearchText(record.title),
        secondaryText: normalizeSearchText([...record.authors, record.isbn13 ?? ''].join(' ')),
        labelText: normalizeSearchText([...record.tags, ...record.themes].join(' ')),
      };
    case 'note':
    case 'quote':
      return {
        primaryText: normalizeSearchText(record.text),
        secondaryText: record.type === 'quote' ? normalizeSearchText(record.comment ?? '') : '',
        labelText: normalizeSearchText(record.tags.join(' ')),
      };
    case 'crossRef':
      return record.comment === null ? null : { primaryText: normalizeSearchText(record.comment) };
    case 'researchLink':
      return null;
  }
}

function createSearchRows({ rowId, record }: StoredRecord): SqlRow[] {
  const columns = createSearchColumns(record);
  return columns ? [{ rowid: rowId, ...columns }] : [];
}

function createLabelRows({ rowId, record }: StoredRecord): SqlRow[] {
  const createRows = (kind: LabelKind, names: string[]): SqlRow[] =>
    normalizeLabels(names).map((name) => ({
      recordType: record.type,
      recordRowId: rowId,
      kind,
      key: createLabelKey(name),
      name,
    }));
  const tags = 'tags' in record ? record.tags : [];
  const themes = 'themes' in record ? record.themes : [];
  return [...createRows('tag', tags), ...createRows('theme', themes)];
}

/** Replaces the search and label entries of `storedRecords`. A tombstone has none. */
export async function updateRecordIndexes(
  transaction: Transaction,
  type: RecordType,
  storedRecords: readonly StoredRecord[],
): Promise<void> {
  if (type === 'researchLink') return;
  const searchTable = SEARCH_TABLE_NAMES[type];
  const rowIds = JSON.stringify(storedRecords.map(({ rowId }) => rowId));
  await transaction.run(`DELETE FROM ${searchTable} WHERE rowid IN ${JSON_LIST}`, [rowIds]);
  await transaction.run(`DELETE FROM labels WHERE recordType = ? AND recordRowId IN ${JSON_LIST}`, [
    type,
    rowIds,
  ]);

  const liveRecords = storedRecords.filter(({ record }) => !record.deleted);
  await insertRows(
    transaction,
    `INSERT INTO ${searchTable}`,
    liveRecords.flatMap(createSearchRows),
  );
  await insertRows(transaction, 'INSERT INTO labels', liveRecords.flatMap(createLabelRows));
}
