import type { ScannedPage } from './lineSelection';
import type { PageLine } from './pageLines';

export type CaptureProblem = 'noText' | 'recognitionFailed';

export interface CaptureState {
  step: 'camera' | 'lines' | CaptureProblem;
  /** The "lines" step shows the last one. */
  pages: readonly ScannedPage[];
  /** True when the next photo replaces the last page, and false when it follows it. */
  isRetake: boolean;
}

export type CaptureEvent =
  | { type: 'recognized'; lines: readonly PageLine[] }
  | { type: 'selectionChanged'; changePage: (page: ScannedPage) => ScannedPage }
  | { type: 'recognitionFailed' | 'retake' | 'nextPage' | 'back' };

export const INITIAL_CAPTURE_STATE: CaptureState = { step: 'camera', pages: [], isRetake: false };

function addPage(state: CaptureState, lines: readonly PageLine[]): CaptureState {
  if (lines.length === 0) return { ...state, step: 'noText' };
  const earlierPages = state.isRetake ? state.pages.slice(0, -1) : state.pages;
  return { ...state, step: 'lines', pages: [...earlierPages, { lines, selectedIndexes: [] }] };
}

function stepBack(state: CaptureState): CaptureState {
  const pages = state.step === 'lines' ? state.pages.slice(0, -1) : state.pages;
  return pages.length === 0 ? INITIAL_CAPTURE_STATE : { ...state, step: 'lines', pages };
}

export function reduceCapture(state: CaptureState, event: CaptureEvent): CaptureState {
  // A result that arrives after the reader has closed the camera is ignored.
  const isAwaitingPhoto = state.step === 'camera';

  switch (event.type) {
    case 'recognized':
      return isAwaitingPhoto ? addPage(state, event.lines) : state;
    case 'recognitionFailed':
      return isAwaitingPhoto ? { ...state, step: 'recognitionFailed' } : state;
    case 'selectionChanged':
      return {
        ...state,
        pages: [...state.pages.slice(0, -1), ...state.pages.slice(-1).map(event.changePage)],
      };
    case 'retake':
      return { ...state, step: 'camera', isRetake: state.step === 'lines' || state.isRetake };
    case 'nextPage':
      return { ...state, step: 'camera', isRetake: false };
    case 'back':
      return stepBack(state);
  }
}
