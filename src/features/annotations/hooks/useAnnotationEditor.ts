import { useEffect, useRef, useState, type RefObject } from 'react';
import type { TextInput } from 'react-native';

import type { Annotation, BookSummary } from '@/domain/records';
import { useAction, type Action } from '@/hooks/useAction';
import { useDatabase } from '@/hooks/useDatabase';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { showToast } from '@/stores/toasts';

import {
  changeDraft,
  createAnnotationDraft,
  validateAnnotationInput,
  type AnnotationDraft,
  type AnnotationErrors,
  type AnnotationInput,
  type EditorTarget,
} from '../annotationDraft';
import { appendPassage, type Passage } from '../capture/passage';
import { saveAnnotation } from '../saveAnnotation';
import { useAnnotationDraft } from './useAnnotationDraft';

type EditorMode = 'form' | 'scan' | 'initialScan';

export interface AnnotationEditorOptions {
  target: EditorTarget;
  book: BookSummary;
  /** Null for a new note or quote. */
  annotation: Annotation | null;
  /** Opens on the camera instead of the form. */
  startsWithScan?: boolean;
}

export interface AnnotationEditor {
  input: AnnotationInput;
  errors: AnnotationErrors;
  textInputRef: RefObject<TextInput | null>;
  /** True while the editor shows a draft from an earlier visit. */
  isDraftRestored: boolean;
  isScanning: boolean;
  changeInput: (changes: Partial<AnnotationInput>) => void;
  discardDraft: () => void;
  saveDraft: Action;
  startScan: () => void;
  /** Returns to the form. Undefined until the form has been shown. */
  cancelScan?: () => void;
  finishScan: (passage: Passage) => void;
}

export function useAnnotationEditor({
  target,
  book,
  annotation,
  startsWithScan = false,
}: AnnotationEditorOptions): AnnotationEditor {
  const database = useDatabase();
  const navigation = useAppNavigation();
  const { draft: storedDraft, storeDraft } = useAnnotationDraft(target);
  const hasDraft = storedDraft !== null;
  const [isDraftRestored, setIsDraftRestored] = useState(hasDraft);
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const [mode, setMode] = useState<EditorMode>(startsWithScan ? 'initialScan' : 'form');
  const isScanning = mode !== 'form';
  // Keeps the saved text on screen during the exit transition.
  const [savedDraft, setSavedDraft] = useState<AnnotationDraft | null>(null);
  const isSavedRef = useRef(false);
  const textInputRef = useRef<TextInput>(null);
  const draft = savedDraft ?? storedDraft ?? createAnnotationDraft(annotation);
  const errors = validateAnnotationInput(target.type, draft.input);

  useEffect(
    () =>
      navigation.addListener('beforeRemove', () => {
        if (hasDraft && !isScanning && !isSavedRef.current)
          showToast({ message: 'Kept as a draft', tone: 'info' });
      }),
    [navigation, hasDraft, isScanning],
  );

  const saveDraft = useAction(async () => {
    // The screen still takes taps during its exit transition.
    if (isSavedRef.current) return;
    const isValid = Object.keys(errors).length === 0;
    setWasSubmitted(!isValid);
    // The focus scrolls the field and its error into view.
    if (errors.text) textInputRef.current?.focus();
    if (!isValid) return;
    await database.runTransaction((transaction) =>
      saveAnnotation(transaction, target, draft, book),
    );
    isSavedRef.current = true;
    setSavedDraft(draft);
    navigation.goBack();
    storeDraft(null);
    showToast({ message: target.type === 'note' ? 'Note saved' : 'Quote saved' });
  }, `The ${target.type} could not be saved. Your text is still here.`);

  function changeInput(changes: Partial<AnnotationInput>): void {
    // The keyboard can commit a last correction after the save, which must not start a new draft.
    if (!isSavedRef.current) storeDraft(changeDraft(draft, changes));
  }

  return {
    input: draft.input,
    errors: wasSubmitted ? errors : {},
    textInputRef,
    isDraftRestored: isDraftRestored && hasDraft,
    isScanning,
    changeInput,
    saveDraft,
    startScan: () => setMode('scan'),
    cancelScan: mode === 'scan' ? () => setMode('form') : undefined,

    finishScan(passage) {
      if (passage.text !== '') changeInput(appendPassage(draft.input, passage));
      setMode('form');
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
