import { recognizeText } from '@infinitered/react-native-mlkit-text-recognition';

import type { TextRecognizer } from '@/services/TextRecognizer';

export function createMlKitTextRecognizer(): TextRecognizer {
  return {
    async recognizeLines(imageUri) {
      const { blocks } = await recognizeText(imageUri);
      return blocks
        .flatMap((block) => block.lines)
        .map((line) => ({
          text: line.text,
          frame: line.frame,
          words: line.elements.map(({ text, frame }) => ({ text, frame })),
        }));
    },
  };
}
