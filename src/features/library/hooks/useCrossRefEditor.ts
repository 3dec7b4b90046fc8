import { useRef, useState, type RefObject } from 'react';

import { linkBooks } from '@/database/crossRefRepository';
import { editRecord } from '@/database/writeRecords';
import type { CrossRef } from '@/domain/records';
import { trimToNull } from '@/domain/text';
import type { Action } from '@/hooks/useAction';
import { useUndoableDelete } from '@/hooks/useUndoableDelete';
import { useWriteAction } from '@/hooks/useWriteAction';
import { useAppNavigation } from '@/navigation/useAppNavigation';

interface CrossRefEditor {
  comment: string;
  setComment: (comment: string) => void;
  hasChanges: boolean;
  isSavedRef: RefObject<boolean>;
  saveLink: Action;
  removeLink: Action<[crossRefId: string]>;
}

/** Edits `crossRef`, or links the two books when it is undefined. */
export function useCrossRefEditor(
  fromBookId: string,
  toBookId: string,
  crossRef: CrossRef | undefined,
): CrossRefEditor {
  const navigation = useAppNavigation();
  const [initialComment] = useState(crossRef?.comment ?? '');
  const [comment, setComment] = useState(initialComment);
  const isSavedRef = useRef(false);
  const hasChanges = comment !== initialComment;

  function leaveEditor(): void {
    if (isSavedRef.current) return;
    isSavedRef.current = true;
    navigation.goBack();
  }

  const saveLink = useWriteAction(async (transaction) => {
    if (isSavedRef.current) return;
    const fields = { comment: trimToNull(comment) };
    if (!crossRef) await linkBooks(transaction, { fromBookId, toBookId, ...fields });
    else if (hasChanges) await editRecord(transaction, 'crossRef', crossRef.id, fields);
  }, leaveEditor);
  const removeLink = useUndoableDelete('crossRef', 'Link removed', leaveEditor);

  return { comment, setComment, hasChanges, isSavedRef, saveLink, removeLink };
}
