import { decode } from 'html-entities';

import { collapseWhitespace } from '@/domain/text';

const LINE_BREAK_PATTERN =
  /<\/?br\s*\/?>|<\/(?:p|div|li|blockquote|h[1-6])>|<haml:newline\s*\/?>|\[return\]/gi;
// Attributes need an equals sign, so that "<long sigh>" and "<me@example.org>" remain text.
const TAG_PATTERN = /<\/?[a-z][a-z0-9:-]*(?:\s[^<>=]*=[^<>]*|\s*\/?)>/gi;
// Goodreads exports a link to a book or an author as "[b:Text|id|…]" or "[a:Text|id|…]".
const GOODREADS_LINK_PATTERN = /\[[ab]:([^|[\]]+)\|\d+(?:\|[^[\]]*)?\]/g;

function decodeEntities(text: string): string {
  // The strict scope requires the semicolon, which keeps "?a=1&copy=2" in a link intact.
  return text.includes('&') ? decode(text, { level: 'html5', scope: 'strict' }) : text;
}

/** For titles, names and tags. */
export function cleanLine(text: string): string {
  return collapseWhitespace(decodeEntities(text));
}

/** For reviews and private notes. */
export function convertMarkupToText(markup: string): string {
  const text = markup
    .replace(LINE_BREAK_PATTERN, '\n')
    .replace(TAG_PATTERN, '')
    .replace(GOODREADS_LINK_PATTERN, '$1');
  return decodeEntities(text).trim();
}

export function splitList(text: string, separator: string | RegExp = ','): string[] {
  return cleanLine(text)
    .split(separator)
    .map((item) => item.trim())
    .filter((item) => item !== '');
}

/** The decoder writes U+FFFD for bytes that are not UTF-8. */
export function hasUnreadableCharacters(text: string): boolean {
  return text.includes('\uFFFD');
}
