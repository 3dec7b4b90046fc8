import { normalizeLabels } from '@/domain/labels';
import type { Book } from '@/domain/records';

import { parseEbookAuthors } from '../values/names';
import { cleanLine } from '../values/text';

/** Returns the index of the "(" that balances the final ")" of `text`, or -1. */
function findLastGroupStart(text: string): number {
  if (!text.endsWith(')')) return -1;
  let depth = 0;
  for (let index = text.length - 1; index >= 0; index -= 1) {
    if (text[index] === ')') depth += 1;
    if (text[index] === '(') depth -= 1;
    if (depth === 0) return index;
  }
  return -1;
}

/** Reads "Title (Author)". A title without an author is followed by two spaces instead. */
export function parseHeaderLine(line: string): Pick<Book, 'title' | 'authors'> {
  const text = line.trim();
  const groupStart = line.endsWith('  ') ? -1 : findLastGroupStart(text);
  if (groupStart <= 0) return { title: cleanLine(text), authors: [] };
  return {
    title: cleanLine(text.slice(0, groupStart)),
    authors: normalizeLabels(parseEbookAuthors(text.slice(groupStart + 1, -1))),
  };
}
