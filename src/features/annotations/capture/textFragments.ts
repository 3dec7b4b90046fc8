import type { RecognizedLine, RecognizedWord } from '@/services/TextRecognizer';

/** In character widths. Justified text stretches a space, but not this far. */
const MAX_WORD_GAP = 4;

/** A horizontal run of text on the deskewed page. Coordinates are in average character widths. */
export interface TextFragment {
  text: string;
  left: number;
  right: number;
  centerY: number;
}

/** Returns the value at `fraction` (0 to 1) of the sorted `values`, or 0 when there are none. */
export function getQuantile(values: readonly number[], fraction: number): number {
  const sortedValues = [...values].sort((first, second) => first - second);
  return sortedValues[Math.floor((values.length - 1) * fraction)] ?? 0;
}

/** Joins the text of `fragments` in the order given. */
export function mergeFragments(fragments: readonly TextFragment[]): TextFragment {
  return {
    text: fragments.map(({ text }) => text).join(' '),
    left: Math.min(...fragments.map(({ left }) => left)),
    right: Math.max(...fragments.map(({ right }) => right)),
    centerY: fragments.reduce((sum, { centerY }) => sum + centerY, 0) / fragments.length,
  };
}

/** Splits `fragments` into runs in which `isSameRun` holds for each adjacent pair. */
export function splitIntoRuns(
  fragments: readonly TextFragment[],
  isSameRun: (previous: TextFragment, next: TextFragment) => boolean,
): TextFragment[][] {
  const runs: TextFragment[][] = [];
  fragments.forEach((fragment, index) => {
    const previous = fragments[index - 1];
    if (previous && isSameRun(previous, fragment)) runs.at(-1)?.push(fragment);
    else runs.push([fragment]);
  });
  return runs;
}

function getCenter({ frame }: RecognizedWord): { x: number; y: number } {
  return { x: (frame.left + frame.right) / 2, y: (frame.top + frame.bottom) / 2 };
}

/** Returns the direction of reading in radians, from the first to the last word of each line. */
function estimateRotation(lines: readonly RecognizedWord[][]): number {
  const direction = { x: 0, y: 0 };
  for (const words of lines) {
    const [firstWord, lastWord] = [words.at(0), words.at(-1)];
    if (!firstWord || !lastWord) continue;
    direction.x += getCenter(lastWord).x - getCenter(firstWord).x;
    direction.y += getCenter(lastWord).y - getCenter(firstWord).y;
  }
  return Math.atan2(direction.y, direction.x);
}

/** Returns the length of `word` in pixels along the direction of reading. */
function measureWord({ frame }: RecognizedWord, rotation: number): number {
  return Math.hypot(
    (frame.right - frame.left) * Math.cos(rotation),
    (frame.bottom - frame.top) * Math.sin(rotation),
  );
}

function deskewWord(word: RecognizedWord, rotation: number, characterWidth: number): TextFragment {
  const { x, y } = getCenter(word);
  const centerX = x * Math.cos(rotation) + y * Math.sin(rotation);
  const centerY = y * Math.cos(rotation) - x * Math.sin(rotation);
  const halfLength = measureWord(word, rotation) / 2;
  return {
    text: word.text.trim(),
    left: (centerX - halfLength) / characterWidth,
    right: (centerX + halfLength) / characterWidth,
    centerY: centerY / characterWidth,
  };
}

/**
 * Removes the rotation and scale of the photo from `lines`. A line is split at a wide gap, because
 * a recognizer can read across the gutter into the facing page.
 */
export function createTextFragments(lines: readonly RecognizedLine[]): TextFragment[] {
  const wordsByLine = lines.map((line) =>
    (line.words.length > 0 ? line.words : [line]).filter(({ text }) => text.trim() !== ''),
  );
  const rotation = estimateRotation(wordsByLine);
  const characterWidths = wordsByLine
    .flat()
    .map((word) => measureWord(word, rotation) / word.text.length);
  const characterWidth = Math.max(1, getQuantile(characterWidths, 0.5));

  return wordsByLine
    .map((words) => words.map((word) => deskewWord(word, rotation, characterWidth)))
    .flatMap((words) =>
      splitIntoRuns(words, (previous, next) => next.left - previous.right <= MAX_WORD_GAP),
    )
    .map(mergeFragments);
}
