// Accents of Latin, Greek and Cyrillic, Hebrew points and Arabic vowel marks. Indic vowel signs
// and kana voicing marks distinguish letters, so they stay.
const ACCENT_PATTERN = /[\u0300-\u036F\u0591-\u05BD\u05BF\u05C1\u05C2\u05C7\u064B-\u065F\u0670]/g;
// Soft hyphen, Arabic tatweel, and zero-width characters.
const FILLER_PATTERN = /\u200D|[\u00AD\u0640\u200C\u2060\uFEFF]/g;

/** Lower-case letters that Unicode does not decompose into a base letter and an accent. */
const LETTER_REPLACEMENTS: Record<string, string> = {
  æ: 'ae',
  ð: 'd',
  đ: 'd',
  ħ: 'h',
  ı: 'i',
  ł: 'l',
  ø: 'o',
  œ: 'oe',
  ß: 'ss',
  þ: 'th',
  ŧ: 't',
  ς: 'σ',
  ʼ: "'",
};
const REPLACED_LETTER_PATTERN = new RegExp(`[${Object.keys(LETTER_REPLACEMENTS).join('')}]`, 'g');

/** Removes differences of case, accent, width and ligature, in every script. */
export function foldText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(ACCENT_PATTERN, '')
    .replace(FILLER_PATTERN, '')
    .replace(REPLACED_LETTER_PATTERN, (letter) => LETTER_REPLACEMENTS[letter] ?? letter);
}

export function collapseWhitespace(text: string): string {
  return text.replace(/\s+/g, ' ').trim();
}

export function trimToNull(text: string): string | null {
  const trimmedText = text.trim();
  return trimmedText === '' ? null : trimmedText;
}

/** Keeps the `items` whose name contains `query`, ignoring case and accents. */
export function filterByName<Item extends { name: string }>(
  items: readonly Item[],
  query: string,
): Item[] {
  const foldedQuery = foldText(query.trim());
  return items.filter(({ name }) => foldText(name).includes(foldedQuery));
}
