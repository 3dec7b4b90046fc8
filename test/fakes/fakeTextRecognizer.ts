import type { RecognizedLine, TextFrame } from '@/services/TextRecognizer';

const CHARACTER_WIDTH_RATIO = 0.5;
const LINE_SPACING_RATIO = 1.5;

/** Finds no text unless a test mocks the result. */
export function createFakeTextRecognizer() {
  return { recognizeLines: jest.fn(async (_imageUri: string): Promise<RecognizedLine[]> => []) };
}

interface LayoutOptions {
  left?: number;
  top?: number;
  fontSize?: number;
  /** Clockwise rotation about the origin of the image. */
  rotationDegrees?: number;
}

function rotateFrame({ left, top, right, bottom }: TextFrame, degrees: number): TextFrame {
  const sine = Math.sin((degrees * Math.PI) / 180);
  const cosine = Math.cos((degrees * Math.PI) / 180);
  const xValues = [left, right].flatMap((x) => [top, bottom].map((y) => x * cosine - y * sine));
  const yValues = [left, right].flatMap((x) => [top, bottom].map((y) => x * sine + y * cosine));
  return {
    left: Math.min(...xValues),
    top: Math.min(...yValues),
    right: Math.max(...xValues),
    bottom: Math.max(...yValues),
  };
}

/**
 * Lays `rows` out in a monospace font. Leading spaces indent a row, an empty row leaves a gap, and
 * two or more spaces split a row into separate lines, as a recognizer does at a wide gap.
 */
export function buildRecognizedLines(
  rows: readonly string[],
  { left = 100, top = 100, fontSize = 20, rotationDegrees = 0 }: LayoutOptions = {},
): RecognizedLine[] {
  function createFrame(rowIndex: number, columnIndex: number, length: number): TextFrame {
    const rowTop = top + rowIndex * fontSize * LINE_SPACING_RATIO;
    const frame = {
      left: left + columnIndex * fontSize * CHARACTER_WIDTH_RATIO,
      top: rowTop,
      right: left + (columnIndex + length) * fontSize * CHARACTER_WIDTH_RATIO,
      bottom: rowTop + fontSize,
    };
    return rotateFrame(frame, rotationDegrees);
  }

  return rows.flatMap((row, rowIndex) =>
    Array.from(row.matchAll(/\S+(?: \S+)*/g), (line) => ({
      text: line[0],
      frame: createFrame(rowIndex, line.index, line[0].length),
      words: Array.from(line[0].matchAll(/\S+/g), (word) => ({
        text: word[0],
        frame: createFrame(rowIndex, line.index + word.index, word[0].length),
      })),
    })),
  );
}
