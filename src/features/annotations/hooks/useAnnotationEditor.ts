import { useEffect, useRef, useState } from 'react';

import type { Annotation } from '@/domain/records';
import { useAction, type Action } from '@/hooks/useAction';
import { useDatabase } from '@/hooks/useDatabase';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { showToast } from '@/stores/toasts';

import {
  createAnnotationDraft,
  validateAnnotationInput,
  type AnnotationErrors,
  type AnnotationInput,
  type EditorTarget,
} from '../annotationDraft';
import { saveAnnotation } from '../saveAnnotation';
import { useAnnotationDraft } from './useAnnotationDraft';

export interface AnnotationEditor {
  input: AnnotationInput;
  errors: AnnotationErrors;
  /** True while the editor shows a draft from an earlier visit. */
  isDraftRestored: boolean;
  changeInput: (changes: Partial<AnnotationInput>) => void;
  discardDraft: () => void;
  saveDraft: Action;
}

export function useAnnotationEditor(
  target: EditorTarget,
  annotation: Annotation | null,
): AnnotationEditor {
  const database = useDatabase();
  const navigation = useAppNavigation();
  const { draft: storedDraft, storeDraft } = useAnnotationDraft(target);
  const hasDraft = storedDraft !== null;
  const [isDraftRestored, setIsDraftRestored] = useState(hasDraft);
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const isSavedRef = useRef(false);
  const draft = storedDraft ?? createAnnotationDraft(annotation);
  const errors = validateAnnotationInput(target.type, draft.input);

  useEffect(
    () =>
      navigation.addListener('beforeRemove', () => {
        if (hasDraft && !isSavedRef.current)
          showToast({ message: 'Kept as a draft', tone: 'info' });
      }),
    [navigation, hasDraft],
  );

  const saveDraft = useAction(async () => {
    // The screen still takes taps during its exit transition.
    if (isSavedRef.current) return;
    const isValid = Object.keys(errors).length === 0;
    setWasSubmitted(!isValid);
    if (!isValid) return;
    await database.runTransaction((transaction) => saveAnnotation(transaction, target, draft));
    isSavedRef.current = true;
    navigation.goBack();
    storeDraft(null);
    showToast({ message: target.type === 'note' ? 'Note saved' : 'Quote saved' });
  }, `The ${target.type} could not be saved. Your text is still here.`);

  return {
    input: draft.input,
    errors: wasSubmitted ? errors : {},
    isDraftRestored: isDraftRestored && hasDraft,
    saveDraft,

    changeInput(changes) {
      const input = { ...draft.input, ...changes };
      const isUnchanged = JSON.stringify(input) === JSON.stringify(draft.initialInput);
      storeDraft(isUnchanged ? null : { ...draft, input });
    },

    discardDraft() {
      storeDraft(null);
      setIsDraftRestored(false);
      showToast({
        message: 'Draft discarded',
        action: { label: 'Undo', onPress: () => storeDraft(draft) },
      });
    },
  };
}
