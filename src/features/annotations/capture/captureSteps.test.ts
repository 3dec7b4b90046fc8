import { buildRecognizedLines } from '@test/fakes/fakeTextRecognizer';

import { INITIAL_CAPTURE_STATE, reduceCapture, type CaptureEvent } from './captureSteps';
import { createPageLines } from './pageLines';

const BACK = { type: 'back' } as const;
const NEXT_PAGE = { type: 'nextPage' } as const;
const RETAKE = { type: 'retake' } as const;

function recognizeText(text: string): CaptureEvent {
  return { type: 'recognized', lines: createPageLines(buildRecognizedLines([text])) };
}

/** Photographs a page that reads "first", then applies `events`. */
function applyEvents(...events: CaptureEvent[]) {
  const { step, pages } = [recognizeText('first'), ...events].reduce(
    reduceCapture,
    INITIAL_CAPTURE_STATE,
  );
  return { step, pageTexts: pages.map(({ lines }) => lines[0]?.text) };
}

it('replaces only the last page on a retake', () => {
  const { pageTexts } = applyEvents(
    NEXT_PAGE,
    recognizeText('blurred'),
    RETAKE,
    recognizeText('sharp'),
  );
  expect(pageTexts).toEqual(['first', 'sharp']);
});

it('keeps the page when its retake is cancelled', () => {
  expect(applyEvents(RETAKE, BACK)).toEqual({ step: 'lines', pageTexts: ['first'] });
});

it('keeps the first page when the photo of the second has no text', () => {
  const { pageTexts } = applyEvents(NEXT_PAGE, recognizeText(''), RETAKE, recognizeText('second'));
  expect(pageTexts).toEqual(['first', 'second']);
});

it('goes back from the second page to the first', () => {
  expect(applyEvents(NEXT_PAGE, recognizeText('second'), BACK)).toEqual({
    step: 'lines',
    pageTexts: ['first'],
  });
});

it('goes back from the first page to the camera', () => {
  expect(applyEvents(BACK)).toEqual({ step: 'camera', pageTexts: [] });
});

it('ignores a result that arrives after the camera was closed', () => {
  expect(applyEvents(RETAKE, BACK, recognizeText('late')).pageTexts).toEqual(['first']);
});
