import { createWorker, OEM, type Bbox } from 'tesseract.js';
import { createStore } from 'zustand';

import { createLazyLoader } from '@/domain/embedding/createLazyLoader';
import type { RecognizedWord, TextRecognizer } from '@/services/TextRecognizer';

export const RECOGNITION_MODES = { normal: 'Recognise', fail: 'Fail' };

export const recognitionModeStore = createStore<keyof typeof RECOGNITION_MODES>(() => 'normal');

/** Each path is set because its default is a public CDN. */
const WORKER_OPTIONS = {
  workerPath: '/vendor/tesseract/worker.min.js',
  corePath: '/vendor/tesseract/core.wasm.js',
  langPath: '/vendor/tesseract',
  cacheMethod: 'none',
  // Without a handler, a failed job is thrown as an uncaught error as well as rejected.
  errorHandler: console.warn,
};

function convertWord({ text, bbox }: { text: string; bbox: Bbox }): RecognizedWord {
  return {
    text: text.trim(),
    frame: { left: bbox.x0, top: bbox.y0, right: bbox.x1, bottom: bbox.y1 },
  };
}

/** The engine and its English data load on the first call. */
export function createTesseractTextRecognizer(): TextRecognizer {
  const loadWorker = createLazyLoader(() => createWorker('eng', OEM.LSTM_ONLY, WORKER_OPTIONS));
  return {
    async recognizeLines(imageUri) {
      if (recognitionModeStore.getState() === 'fail') throw new Error('Recognition mode is "fail"');
      const worker = await loadWorker();
      const { data } = await worker.recognize(imageUri, {}, { blocks: true });
      return (data.blocks ?? [])
        .flatMap((block) => block.paragraphs)
        .flatMap((paragraph) => paragraph.lines)
        .map((line) => ({ ...convertWord(line), words: line.words.map(convertWord) }));
    },
  };
}
