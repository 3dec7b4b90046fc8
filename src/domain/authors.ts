const NAME_SUFFIX_PATTERN = /^(?:jr|sr|ii|iii|ph\.?d)\.?$/i;

/** Returns the last word of the family name, for "First Last" and "Last, First" alike. */
export function getSurname(author: string): string {
  const [beforeComma = ''] = author.split(',', 1);
  const [firstWord = '', ...laterWords] = beforeComma.trim().split(/\s+/);
  return laterWords.filter((word) => !NAME_SUFFIX_PATTERN.test(word)).at(-1) ?? firstWord;
}
