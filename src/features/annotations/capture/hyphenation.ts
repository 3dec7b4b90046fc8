import { getBundledVocabulary } from '@/domain/embedding/bundledVocabulary';
import { splitWords } from '@/domain/embedding/tokenizer';
import { foldText } from '@/domain/text';

const LINE_END_HYPHEN_PATTERN = /([\p{L}\p{N}]+)[-‐‑]$/u;
/** A soft hyphen, or the sign as which recognizers return one. */
const SOFT_HYPHEN_PATTERN = /[\u00AD¬]$/;
const CLOSED_DASH_PATTERN = /\S(?:[—–/]|--)$/;
/** The rest of "nineteenth- and twentieth-century". */
const SUSPENDED_COMPOUND_PATTERN = /^(?:and|or|to) [\p{L}\p{N}]+-[\p{L}\p{N}]/u;
const MIN_ENGLISH_WORD_RATIO = 0.8;
const MIN_COMPOUND_PART_LENGTH = 3;

/** Entries of the word list that, beside a line-end hyphen, are far more often affixes. */
const AFFIXES = new Set(
  `able age ally ance ant ate com con ded der dis ence ent ers est ful fully hood ies ing ings ion
  ise ish ism ist less like man men mis ness ous out over per pre pro red ship some sub ted ter tic
  ting tive ton trans under ward wards wise`.split(/\s+/),
);

/** What the photographed pages reveal about their own spelling. */
export interface SpellingContext {
  pageWords: ReadonlySet<string>;
  isEnglish: boolean;
}

function isEnglishWord(word: string): boolean {
  return getBundledVocabulary().has(word);
}

export function createSpellingContext(lineTexts: readonly string[]): SpellingContext {
  // Both halves of a divided word are left out, since they are not words.
  const words = splitWords(lineTexts.join('\n').replace(/\p{L}+[-‐‑]\n\p{L}+/gu, ' '));
  return {
    pageWords: new Set(words),
    isEnglish: words.filter(isEnglishWord).length >= words.length * MIN_ENGLISH_WORD_RATIO,
  };
}

function isCompoundPart(word: string): boolean {
  return word.length >= MIN_COMPOUND_PART_LENGTH && !AFFIXES.has(word) && isEnglishWord(word);
}

/** True when the hyphen between `lastWord` and `nextWord` is part of the spelling. */
function isCompound(lastWord: string, nextWord: string, context: SpellingContext): boolean {
  const printedHead = LINE_END_HYPHEN_PATTERN.exec(lastWord)?.[1] ?? '';
  const printedTail = /^[\p{L}\p{N}]*/u.exec(nextWord)?.[0] ?? '';
  const [head, tail] = [foldText(printedHead), foldText(printedTail)];
  if (tail === '' || /\d$/.test(head) || /^\d/.test(tail)) return true;

  if (context.pageWords.has(`${head}-${tail}`)) return true;
  if (context.pageWords.has(head + tail)) return false;
  if (isEnglishWord(`${head}-${tail}`)) return true;
  if (isEnglishWord(head + tail)) return false;

  const hasCapitalizedTail = /\p{Ll}$/u.test(printedHead) && /^\p{Lu}/u.test(printedTail);
  // Typesetters divide a word that has a hyphen, such as mother-in-law, only at a hyphen.
  const hasOtherHyphen = [lastWord, nextWord].some((word) => /\p{L}-\p{L}/u.test(word));
  if (hasCapitalizedTail || hasOtherHyphen) return true;
  return context.isEnglish && isCompoundPart(head) && isCompoundPart(tail);
}

function isSuspendedHyphen(lastWord: string, nextLine: string): boolean {
  const [mendedWord = ''] = splitWords(lastWord.slice(0, -1) + nextLine);
  return SUSPENDED_COMPOUND_PATTERN.test(nextLine) && !isEnglishWord(mendedWord);
}

/** Appends `nextLine` to `text` within a paragraph, and mends a word divided between them. */
export function joinWrappedLine(text: string, nextLine: string, context: SpellingContext): string {
  const lastWord = text.slice(text.lastIndexOf(' ') + 1);
  const [nextWord = ''] = nextLine.split(' ');

  if (SOFT_HYPHEN_PATTERN.test(lastWord)) return text.slice(0, -1) + nextLine;
  if (CLOSED_DASH_PATTERN.test(lastWord) || /^—\S/.test(nextWord)) return text + nextLine;
  if (!LINE_END_HYPHEN_PATTERN.test(lastWord)) return `${text} ${nextLine}`;
  if (isSuspendedHyphen(lastWord, nextLine)) return `${text} ${nextLine}`;
  return (isCompound(lastWord, nextWord, context) ? text : text.slice(0, -1)) + nextLine;
}
