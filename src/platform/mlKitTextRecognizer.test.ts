import { recognizeText, type Block } from '@infinitered/react-native-mlkit-text-recognition';

import { createMlKitTextRecognizer } from './mlKitTextRecognizer';

jest.mock('@infinitered/react-native-mlkit-text-recognition', () => ({ recognizeText: jest.fn() }));

const PHOTO_URI = 'file:///cache/Camera/page.jpg';
const FRAME = { left: 10, top: 20, right: 110, bottom: 40 };

function buildBlock(text: string): Block {
  const element = { text, frame: FRAME, recognizedLanguages: ['en'] };
  return { ...element, lines: [{ ...element, elements: [element] }] };
}

it('passes the file URI to ML Kit unchanged', async () => {
  jest.mocked(recognizeText).mockResolvedValue({ text: '', blocks: [] });
  await createMlKitTextRecognizer().recognizeLines(PHOTO_URI);
  expect(recognizeText).toHaveBeenCalledWith(PHOTO_URI);
});

it('returns the lines of every block with their words and frames', async () => {
  const blocks = [buildBlock('salt'), buildBlock('road')];
  jest.mocked(recognizeText).mockResolvedValue({ text: 'salt\nroad', blocks });
  expect(await createMlKitTextRecognizer().recognizeLines(PHOTO_URI)).toEqual([
    { text: 'salt', frame: FRAME, words: [{ text: 'salt', frame: FRAME }] },
    { text: 'road', frame: FRAME, words: [{ text: 'road', frame: FRAME }] },
  ]);
});

it('rejects when ML Kit cannot load the image', async () => {
  jest.mocked(recognizeText).mockRejectedValue(new Error('Could not load image'));
  await expect(createMlKitTextRecognizer().recognizeLines(PHOTO_URI)).rejects.toThrow(
    'Could not load',
  );
});
