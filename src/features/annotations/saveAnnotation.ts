import type { Transaction } from '@/database/Database';
import { getRecord } from '@/database/readRecords';
import { createRecordKeys, saveRecords } from '@/database/writeRecords';
import { pickChangedFields } from '@/domain/changedFields';
import { createNoteContent, createQuoteContent } from '@/domain/recordContent';
import type { Annotation, BookSummary, RecordContent } from '@/domain/records';
import { ensureLiveBook, saveEditorChanges } from '@/features/library/editorWrites';

import {
  convertToAnnotationFields,
  type AnnotationDraft,
  type EditorTarget,
} from './annotationDraft';

function createAnnotation(
  transaction: Transaction,
  { type, bookId }: EditorTarget,
  draft: AnnotationDraft,
): RecordContent<Annotation> {
  const { comment, favorite, origin, ...sharedFields } = convertToAnnotationFields(draft.input);
  const fields = { ...createRecordKeys(transaction), bookId, ...sharedFields };
  return type === 'note'
    ? createNoteContent(fields)
    : createQuoteContent({ ...fields, comment, favorite, origin });
}

/** Saves the draft of an editor that opened on `openedBook`. Only changed fields are written. */
export async function saveAnnotation(
  transaction: Transaction,
  target: EditorTarget,
  draft: AnnotationDraft,
  openedBook: BookSummary,
): Promise<void> {
  const stored =
    target.annotationId === undefined
      ? null
      : await getRecord(transaction, target.type, target.annotationId);
  const bookId = await ensureLiveBook(transaction, {
    ...openedBook,
    id: stored?.bookId ?? target.bookId,
  });

  if (!stored || stored.purged) {
    const annotation = createAnnotation(transaction, { ...target, bookId }, draft);
    await saveRecords(transaction, [annotation], 'reader');
    return;
  }

  const openedFields = convertToAnnotationFields(draft.initialInput);
  const changes = pickChangedFields(convertToAnnotationFields(draft.input), openedFields);
  if (Object.keys(changes).length === 0 && !stored.deleted) return;
  await saveEditorChanges(transaction, stored, openedFields, { ...changes, bookId });
}
