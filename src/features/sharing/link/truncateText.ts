export const ELLIPSIS = '…';

// A flag, or a code point with the marks, skin tones, tags and joined emoji that follow it. This
// approximates a grapheme cluster, since Hermes has no Intl.Segmenter.
const CHARACTER_PATTERN =
  /[\u{1F1E6}-\u{1F1FF}]{2}|.(?:\p{M}|[\u{1F3FB}-\u{1F3FF}]|[\u{E0020}-\u{E007F}]|\u200D.)*/gsu;

/** Limits `text` to `maxLength` code points, the ellipsis included, without splitting a character. */
export function truncateText(text: string, maxLength: number): string {
  // A code point has at most two code units, so a longer prefix cannot affect the result.
  const prefix = text.slice(0, 2 * (maxLength + 1));
  if (Array.from(prefix).length <= maxLength) return text;

  let keptText = '';
  let codePointCount = ELLIPSIS.length;
  for (const character of prefix.match(CHARACTER_PATTERN) ?? []) {
    codePointCount += Array.from(character).length;
    if (codePointCount > maxLength) break;
    keptText += character;
  }
  return keptText.trimEnd() + ELLIPSIS;
}
