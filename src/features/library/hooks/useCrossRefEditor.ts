import { useRef, useState, type RefObject } from 'react';

import { linkBooks } from '@/database/crossRefRepository';
import { getRecord } from '@/database/readRecords';
import { describeLengthLimit } from '@/domain/formatting';
import type { BookSummary, CrossRef } from '@/domain/records';
import { trimToNull } from '@/domain/text';
import { MAX_LENGTHS } from '@/features/annotations/annotationDraft';
import type { Action } from '@/hooks/useAction';
import { useUndoableDelete } from '@/hooks/useUndoableDelete';
import { useWriteAction } from '@/hooks/useWriteAction';
import { useAppNavigation } from '@/navigation/useAppNavigation';

import { ensureLiveBook, saveEditorChanges } from '../editorWrites';

interface CrossRefEditor {
  comment: string;
  setComment: (comment: string) => void;
  commentError: string | undefined;
  hasChanges: boolean;
  isSavedRef: RefObject<boolean>;
  saveLink: Action;
  removeLink: Action<[crossRefId: string]>;
}

/** Edits `crossRef`, or links the two books when it is undefined. The arguments must not change. */
export function useCrossRefEditor(
  book: BookSummary,
  otherBook: BookSummary,
  crossRef: CrossRef | undefined,
): CrossRefEditor {
  const navigation = useAppNavigation();
  const initialComment = crossRef?.comment ?? '';
  const [comment, setComment] = useState(initialComment);
  const isSavedRef = useRef(false);
  const hasChanges = comment !== initialComment;
  const commentError =
    comment.length > MAX_LENGTHS.comment ? describeLengthLimit(MAX_LENGTHS.comment) : undefined;

  function leaveEditor(): void {
    if (isSavedRef.current) return;
    isSavedRef.current = true;
    navigation.goBack();
  }

  const saveLink = useWriteAction(async (transaction) => {
    if (isSavedRef.current) return;
    const fields = { comment: trimToNull(comment) };
    const fromBookId = await ensureLiveBook(transaction, book);
    const toBookId = await ensureLiveBook(transaction, otherBook);
    if (fromBookId === toBookId)
      throw new Error(`book with id ${toBookId} cannot be linked to itself`);
    const stored = crossRef && (await getRecord(transaction, 'crossRef', crossRef.id));
    if (!stored || stored.deleted) {
      await linkBooks(transaction, { fromBookId, toBookId, ...fields });
    } else if (hasChanges) {
      await saveEditorChanges(transaction, stored, { comment: crossRef.comment }, fields);
    }
  }, leaveEditor);
  const removeLink = useUndoableDelete('crossRef', 'Link removed', leaveEditor);

  return { comment, setComment, commentError, hasChanges, isSavedRef, saveLink, removeLink };
}
