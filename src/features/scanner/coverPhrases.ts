import { collapseWhitespace } from '@/domain/text';
import type { RecognizedLine } from '@/services/TextRecognizer';

const MAX_PHRASE_COUNT = 6;
/** Lines belong to one phrase when their type sizes are within this ratio… */
const MAX_SIZE_RATIO = 1.5;
/** …and the gap between them is at most this multiple of the smaller size. */
const MAX_GAP_RATIO = 0.9;

const WORD_PATTERN = /[\p{L}\p{N}][\p{L}\p{M}\p{N}'’]*/gu;
const MINOR_WORDS = new Set('a an and at by for from in of on or the to with'.split(' '));
const ROMAN_NUMERAL_PATTERN = /^X{0,3}(IX|IV|V?I{0,3})$/;

interface Phrase {
  text: string;
  typeSize: number;
  top: number;
  bottom: number;
}

function measureLine({ text, frame, words }: RecognizedLine): Phrase {
  // The frame of a tilted line is much taller than its type; those of its words are less so.
  const frames = words.length > 0 ? words.map((word) => word.frame) : [frame];
  const typeSize = Math.max(...frames.map(({ top, bottom }) => bottom - top));
  return { text: collapseWhitespace(text), typeSize, top: frame.top, bottom: frame.bottom };
}

function continuesPhrase(phrase: Phrase, line: Phrase): boolean {
  const smallerSize = Math.min(phrase.typeSize, line.typeSize);
  return (
    Math.max(phrase.typeSize, line.typeSize) <= smallerSize * MAX_SIZE_RATIO &&
    line.top - phrase.bottom <= smallerSize * MAX_GAP_RATIO
  );
}

/** Covers are often set in capitals. Text in mixed case is returned unchanged. */
function convertCapitalsToTitleCase(text: string): string {
  if (text !== text.toUpperCase()) return text;
  return text.replace(WORD_PATTERN, (word, offset: number) => {
    const lowerCaseWord = word.toLowerCase();
    const isInitial = text[offset + 1] === '.';
    if (isInitial || ROMAN_NUMERAL_PATTERN.test(word)) return word;
    if (offset > 0 && MINOR_WORDS.has(lowerCaseWord)) return lowerCaseWord;
    return word.charAt(0) + word.slice(1).toLowerCase();
  });
}

/** Lists the text on a cover, largest first. A title that is set on several lines is one entry. */
export function listCoverPhrases(lines: readonly RecognizedLine[]): string[] {
  const measuredLines = lines
    .filter((line) => /[\p{L}\p{N}]{2}/u.test(line.text))
    .map(measureLine)
    .sort((first, second) => first.top - second.top);

  const phrases: Phrase[] = [];
  for (const line of measuredLines) {
    const phrase = phrases.at(-1);
    if (phrase && continuesPhrase(phrase, line)) {
      phrase.text = `${phrase.text} ${line.text}`;
      phrase.bottom = line.bottom;
    } else {
      phrases.push(line);
    }
  }

  const texts = phrases
    .sort((first, second) => second.typeSize - first.typeSize)
    .map((phrase) => convertCapitalsToTitleCase(phrase.text));
  return [...new Set(texts)].slice(0, MAX_PHRASE_COUNT);
}
