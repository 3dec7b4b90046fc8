const NAME_SUFFIX_PATTERN = /(?:[\s,]+(?:jr|sr|ii|iii|ph\.?d)\.?)+$/i;

/** Returns the last word of the family name, for "First Last" and "Last, First" alike. */
export function getSurname(author: string): string {
  const [beforeComma = ''] = author.trim().replace(NAME_SUFFIX_PATTERN, '').split(',');
  return beforeComma.trim().replace(NAME_SUFFIX_PATTERN, '').split(/\s+/).at(-1) ?? '';
}
