import { cleanLine, splitList } from './text';

const SUFFIX_PATTERN = /^(?:[JS]r|II|III|IV|Ph\.? ?D|MD|Inc|Ltd)\.?$/;
const LIFE_DATES_PATTERN = /^\d{3,4}\??-/;
// LibraryThing cuts long names short, which can remove the closing parenthesis.
const PARENTHESIS_PATTERN = /\([^()]*(?:\)|$)/g;
const NAME_SEPARATOR_PATTERN = / & |[;；，]/;
const SURNAME_PARTICLE_PATTERN = /^(?:d[aeiu]|del|der|dos|l[ae]|st\.?|v[ao]n) /i;
const FINAL_INITIAL_PATTERN = /[ .]\p{Lu}\.?$/u;

/** What Calibre, and so a sideloaded Kindle book, writes for a missing author. */
const UNKNOWN_AUTHOR_NAMES = new Set([
  'unknown',
  'unknown author',
  'unbekannt',
  'inconnu',
  'desconocido',
  'sconosciuto',
  'desconhecido',
  'onbekend',
  'неизвестный',
  '不明',
  '未知',
]);

/** Splits "First Last, First Last, Jr." at the commas between names. */
export function splitNameList(text: string): string[] {
  const names: string[] = [];
  for (const part of splitList(text)) {
    const isSuffix = names.length > 0 && SUFFIX_PATTERN.test(part);
    names.push(isSuffix ? `${names.pop()}, ${part}` : part);
  }
  return names;
}

/** Converts "Wells, H. G. (Herbert George), 1866-1946" to "H. G. Wells". */
export function convertToFirstLast(name: string): string {
  const parts = splitList(name.replace(PARENTHESIS_PATTERN, ''));
  const [surname = '', ...otherParts] = parts.filter((part) => !LIFE_DATES_PATTERN.test(part));
  const suffixes = otherParts.filter((part) => SUFFIX_PATTERN.test(part));
  const givenNames = otherParts.filter((part) => !suffixes.includes(part));
  return [[...givenNames, surname].join(' '), ...suffixes].join(', ');
}

/** "Le Guin, Ursula K." has two words on each side of its comma too, but is one name. */
function isNameList(names: string[]): boolean {
  const [firstName = '', secondName = ''] = names;
  const isInvertedName =
    names.length === 2 &&
    (SURNAME_PARTICLE_PATTERN.test(firstName) || FINAL_INITIAL_PATTERN.test(secondName));
  return !isInvertedName && names.every((name) => name.includes(' '));
}

/** Reads the free-form author field of e-book metadata, as Calibre and Kindle export it. */
export function parseEbookAuthors(text: string): string[] {
  return splitList(cleanLine(text).replace(PARENTHESIS_PATTERN, ''), NAME_SEPARATOR_PATTERN)
    .flatMap((part) => {
      const names = splitNameList(part);
      return isNameList(names) ? names : [convertToFirstLast(part)];
    })
    .filter((name) => !UNKNOWN_AUTHOR_NAMES.has(name.toLowerCase()));
}
