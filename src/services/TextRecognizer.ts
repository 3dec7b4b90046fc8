/** An axis-aligned box in pixels of the upright image. Around tilted text it is taller than the type. */
export interface TextFrame {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export interface RecognizedWord {
  text: string;
  frame: TextFrame;
}

export interface RecognizedLine extends RecognizedWord {
  words: RecognizedWord[];
}

/** Recognises Latin-script text on the device. */
export interface TextRecognizer {
  /** Resolves to the lines in no particular order, and to none for an image without text. */
  recognizeLines(imageUri: string): Promise<RecognizedLine[]>;
}
