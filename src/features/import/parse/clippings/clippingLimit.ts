import type { ClippingEntry } from './entries';
import { listKindleKeywords } from '../../sources/kindleLanguages';

const BRACKETED_TEXT_PATTERN = /^<[^<>=\n]{10,200}>$/;
const MARKUP_TAG_PATTERN = /^<(?:[!?].*|[\w/.:-]+ ?\/?)>$/;

/** True for a highlight that is one bracketed sentence, whatever its language. */
export function isLimitMessage({ metadata, text }: ClippingEntry): boolean {
  return (
    metadata.kind === 'highlight' &&
    text.startsWith('<') &&
    BRACKETED_TEXT_PATTERN.test(text) &&
    !MARKUP_TAG_PATTERN.test(text)
  );
}

/** Returns the known messages and those that fill a whole highlight among `entries`. */
export function listLimitMessages(entries: readonly ClippingEntry[]): string[] {
  const messagesInFile = entries.filter(isLimitMessage).map(({ text }) => text);
  return [...new Set([...listKindleKeywords('limitMessage'), ...messagesInFile])];
}

/** The highlight that crosses the quota is cut short, and has the message appended. */
export function removeLimitMessage(text: string, limitMessages: readonly string[]): string {
  if (!text.endsWith('>')) return text;
  const message = limitMessages.find((candidate) => text.endsWith(candidate));
  return message ? text.slice(0, -message.length).trimEnd() : text;
}
