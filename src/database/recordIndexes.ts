import { createLabelKey, normalizeLabels, type LabelKind } from '@/domain/labels';
import type { Annotation, Book, LibraryRecord, RecordType } from '@/domain/records';
import { normalizeSearchText } from '@/domain/searchText';

import type { Transaction } from './Database';
import { insertRows, JSON_LIST, type SqlRow } from './sql';

type IndexedRecord = Book | Annotation;
export type IndexedType = IndexedRecord['type'];

export interface StoredRecord<Item = LibraryRecord> {
  rowId: number;
  record: Item;
}

export const SEARCH_TABLE_NAMES: Record<IndexedType, string> = {
  book: 'booksSearch',
  note: 'notesSearch',
  quote: 'quotesSearch',
};

export function isIndexedType(type: RecordType): type is IndexedType {
  return type in SEARCH_TABLE_NAMES;
}

function isSearchable(entry: StoredRecord): entry is StoredRecord<IndexedRecord> {
  return !entry.record.deleted && isIndexedType(entry.record.type);
}

function createSearchRow({ rowId, record }: StoredRecord<IndexedRecord>): SqlRow {
  if (record.type === 'book') {
    return {
      rowid: rowId,
      primaryText: normalizeSearchText(record.title),
      secondaryText: normalizeSearchText([...record.authors, record.isbn13 ?? ''].join(' ')),
      labelText: normalizeSearchText([...record.tags, ...record.themes].join(' ')),
    };
  }
  return {
    rowid: rowId,
    primaryText: normalizeSearchText(record.text),
    secondaryText: record.type === 'quote' ? normalizeSearchText(record.comment ?? '') : '',
    labelText: normalizeSearchText(record.tags.join(' ')),
  };
}

function createLabelRows({ rowId, record }: StoredRecord<IndexedRecord>): SqlRow[] {
  const createRows = (kind: LabelKind, names: string[]): SqlRow[] =>
    normalizeLabels(names).map((name) => ({
      recordType: record.type,
      recordRowId: rowId,
      kind,
      key: createLabelKey(name),
      name,
    }));
  const themes = record.type === 'book' ? record.themes : [];
  return [...createRows('tag', record.tags), ...createRows('theme', themes)];
}

/** Replaces the search and label entries of `storedRecords`. A tombstone has none. */
export async function updateRecordIndexes(
  transaction: Transaction,
  type: IndexedType,
  storedRecords: readonly StoredRecord[],
): Promise<void> {
  const searchTable = SEARCH_TABLE_NAMES[type];
  const rowIds = JSON.stringify(storedRecords.map(({ rowId }) => rowId));
  await transaction.run(`DELETE FROM ${searchTable} WHERE rowid IN ${JSON_LIST}`, [rowIds]);
  await transaction.run(`DELETE FROM labels WHERE recordType = ? AND recordRowId IN ${JSON_LIST}`, [
    type,
    rowIds,
  ]);

  const searchableRecords = storedRecords.filter(isSearchable);
  await insertRows(
    transaction,
    `INSERT INTO ${searchTable}`,
    searchableRecords.map(createSearchRow),
  );
  await insertRows(transaction, 'INSERT INTO labels', searchableRecords.flatMap(createLabelRows));
}
