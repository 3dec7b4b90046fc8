import { listRecordsWithLabel } from '@/database/organizeRepository';
import { createReaderChange, type RecordChange } from '@/database/undoableChanges';
import { replaceLabel, type LabelKind } from '@/domain/labels';
import type { SqlReader } from '@/services/SqlDatabase';

/** Replaces the label `name` everywhere. An existing `newName` merges the two, and null removes it. */
export async function planLabelReplacement(
  reader: SqlReader,
  kind: LabelKind,
  name: string,
  newName: string | null,
): Promise<RecordChange[]> {
  const books = await listRecordsWithLabel(reader, 'book', kind, name);
  if (kind === 'theme')
    return books.map((book) =>
      createReaderChange(book, { themes: replaceLabel(book.themes, name, newName) }),
    );

  const notes = await listRecordsWithLabel(reader, 'note', kind, name);
  const quotes = await listRecordsWithLabel(reader, 'quote', kind, name);
  return [...books, ...notes, ...quotes].map((record) =>
    createReaderChange(record, { tags: replaceLabel(record.tags, name, newName) }),
  );
}
