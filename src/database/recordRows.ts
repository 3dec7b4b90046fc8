import { createBookIdentity } from '@/domain/duplicates';
import { createLocationSortKey } from '@/domain/locations';
import {
  bookSchema,
  crossRefSchema,
  noteSchema,
  quoteSchema,
  researchLinkSchema,
  type LibraryRecord,
  type RecordOfType,
  type RecordType,
} from '@/domain/records';
import { createAuthorSortKey, createTitleSortKey } from '@/domain/sortKeys';
import type { SqlValue } from '@/services/SqlDatabase';

import type { SqlRow } from './sql';

export const TABLE_NAMES: Record<RecordType, string> = {
  book: 'books',
  note: 'notes',
  quote: 'quotes',
  crossRef: 'crossRefs',
  researchLink: 'researchLinks',
};

function listColumns(schema: { shape: object }): string[] {
  return Object.keys(schema.shape).filter((field) => field !== 'type');
}

/** Each field of a record is stored in the column of the same name. */
const FIELD_COLUMNS: Record<RecordType, string[]> = {
  book: listColumns(bookSchema),
  note: listColumns(noteSchema),
  quote: listColumns(quoteSchema),
  crossRef: listColumns(crossRefSchema),
  researchLink: listColumns(researchLinkSchema),
};

const JSON_COLUMNS = new Set(['authors', 'tags', 'themes', 'versionVector']);
const BOOLEAN_COLUMNS = new Set(['deleted', 'enabled', 'favorite', 'purged']);

function encodeValue(column: string, value: unknown): SqlValue {
  if (JSON_COLUMNS.has(column)) return JSON.stringify(value);
  return BOOLEAN_COLUMNS.has(column) ? Number(value) : (value as SqlValue);
}

function decodeValue(column: string, value: SqlValue): unknown {
  if (JSON_COLUMNS.has(column)) return JSON.parse(String(value));
  return BOOLEAN_COLUMNS.has(column) ? value === 1 : value;
}

function deriveColumns(record: LibraryRecord, locale: string): SqlRow {
  switch (record.type) {
    case 'book':
      return {
        titleKey: createBookIdentity(record).titleKey,
        titleSortKey: createTitleSortKey(record.title, locale),
        authorSortKey: createAuthorSortKey(record.authors, locale),
      };
    case 'note':
    case 'quote':
      return { locationSortKey: createLocationSortKey(record.location) };
    default:
      return {};
  }
}

export function convertRecordToRow(record: LibraryRecord, locale: string): SqlRow {
  const fields: Record<string, unknown> = record;
  const row = deriveColumns(record, locale);
  for (const column of FIELD_COLUMNS[record.type])
    row[column] = encodeValue(column, fields[column]);
  return row;
}

export function convertRowToRecord<Type extends RecordType>(
  type: Type,
  row: SqlRow,
): RecordOfType<Type> {
  const fields: Record<string, unknown> = { type };
  for (const column of FIELD_COLUMNS[type])
    fields[column] = decodeValue(column, row[column] ?? null);
  return fields as RecordOfType<Type>;
}
