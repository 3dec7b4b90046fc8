import { restoreBooks } from '@/database/bookDeletion';
import type { Transaction } from '@/database/Database';
import { getRecord } from '@/database/readRecords';
import { createRecordKeys, saveRecords } from '@/database/writeRecords';
import {
  createNoteContent,
  createQuoteContent,
  markDeleted,
  markRestored,
} from '@/domain/recordContent';
import type { Annotation, RecordContent } from '@/domain/records';

import {
  convertToAnnotationFields,
  pickChangedFields,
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

/** True when `draft` would overwrite text or a comment that was saved after the editor opened. */
function hasConflict(stored: Annotation, draft: AnnotationDraft): boolean {
  const changes = pickChangedFields(draft);
  const storedComment = stored.type === 'quote' ? (stored.comment ?? '') : '';
  return (
    ('text' in changes && stored.text !== draft.initialInput.text) ||
    ('comment' in changes && storedComment !== draft.initialInput.comment)
  );
}

/**
 * Saves an editor's draft. Another device may have written since the editor opened: its changes
 * to other fields stay, text that the draft replaces is kept as a conflict tombstone, and a
 * deletion is undone.
 */
export async function saveAnnotation(
  transaction: Transaction,
  target: EditorTarget,
  draft: AnnotationDraft,
): Promise<void> {
  const stored =
    target.annotationId === undefined
      ? null
      : await getRecord(transaction, target.type, target.annotationId);
  await restoreBooks(transaction, [stored?.bookId ?? target.bookId]);

  if (!stored || stored.purged) {
    await saveRecords(transaction, [createAnnotation(transaction, target, draft)], 'reader');
    return;
  }

  const changes = pickChangedFields(draft);
  if (Object.keys(changes).length === 0) return;
  const conflictCopies = hasConflict(stored, draft)
    ? [markDeleted({ ...stored, id: transaction.createUuid() }, 'conflict')]
    : [];
  await saveRecords(
    transaction,
    [...conflictCopies, markRestored({ ...stored, ...changes })],
    'reader',
  );
}
