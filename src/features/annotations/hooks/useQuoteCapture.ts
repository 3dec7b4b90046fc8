import { usePreventRemove } from '@react-navigation/native';
import { useReducer, useState } from 'react';

import { useServices } from '@/services/useServices';

import { INITIAL_CAPTURE_STATE, reduceCapture, type CaptureState } from '../capture/captureSteps';
import type { ScannedPage } from '../capture/lineSelection';
import { createPageLines } from '../capture/pageLines';
import { createPassage, type Passage } from '../capture/passage';
import { trimPartialSentences } from '../capture/sentences';

export interface QuoteCapture extends CaptureState {
  passage: Passage;
  /** Across all pages. */
  selectedLineCount: number;
  hasPartialSentences: boolean;
  isTrimmedToSentences: boolean;
  toggleSentenceTrimming: () => void;
  recognizePhoto: (uri: string) => Promise<void>;
  changeSelection: (changePage: (page: ScannedPage) => ScannedPage) => void;
  retakePhoto: () => void;
  photographNextPage: () => void;
}

/**
 * Close, Back and a swipe each go back one step. From the first step they call `onCancel`, or
 * leave the screen when it is undefined.
 */
export function useQuoteCapture(onCancel?: () => void): QuoteCapture {
  const { textRecognizer, crashReporter, haptics } = useServices();
  const [state, dispatch] = useReducer(reduceCapture, INITIAL_CAPTURE_STATE);
  const [isTrimmedToSentences, setIsTrimmedToSentences] = useState(false);
  const hasPages = state.pages.length > 0;
  const { text, location } = createPassage(state.pages);
  const trimmedText = trimPartialSentences(text);

  usePreventRemove(hasPages || onCancel !== undefined, () => {
    if (hasPages) dispatch({ type: 'back' });
    else onCancel?.();
  });

  return {
    ...state,
    passage: { text: isTrimmedToSentences ? trimmedText : text, location },
    selectedLineCount: state.pages.flatMap((page) => page.selectedIndexes).length,
    hasPartialSentences: trimmedText !== text,
    isTrimmedToSentences,
    toggleSentenceTrimming: () => setIsTrimmedToSentences(!isTrimmedToSentences),
    retakePhoto: () => dispatch({ type: 'retake' }),
    photographNextPage: () => dispatch({ type: 'nextPage' }),

    async recognizePhoto(uri) {
      try {
        const lines = createPageLines(await textRecognizer.recognizeLines(uri));
        dispatch({ type: 'recognized', lines });
      } catch (error) {
        crashReporter.reportError(error);
        dispatch({ type: 'recognitionFailed' });
      }
    },

    changeSelection(changePage) {
      haptics.signalSelection();
      dispatch({ type: 'selectionChanged', changePage });
    },
  };
}
