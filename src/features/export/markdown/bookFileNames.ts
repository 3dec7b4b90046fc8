import { formatBookTitle } from '@/domain/formatting';
import type { BookSummary } from '@/domain/records';
import { collapseWhitespace, foldText } from '@/domain/text';

type NamedBook = Pick<BookSummary, 'id' | 'title' | 'isbn13'>;

/** A file name has at most 255 bytes, and a character at most 4. */
const MAX_STEM_CHARACTER_COUNT = 60;
// What file systems forbid, and what breaks a file URI or a link in a notes app.
const UNSAFE_CHARACTER_PATTERN = /[\p{Cc}\p{Cs}<>:"/\\|?*#%^[\]{}`]/gu;
const WINDOWS_DEVICE_PATTERN = /^(?:con|prn|aux|nul|com\d|lpt\d)(?=\.|$)/i;

function createFileStem(book: NamedBook): string {
  const title = collapseWhitespace(formatBookTitle(book).replace(UNSAFE_CHARACTER_PATTERN, ' '));
  const stem = Array.from(title)
    .slice(0, MAX_STEM_CHARACTER_COUNT)
    .join('')
    .replace(/^[. ]+|[. ]+$/g, '');
  return stem.replace(WINDOWS_DEVICE_PATTERN, '$& (book)') || 'Untitled';
}

export type BookFileNamer = (book: NamedBook) => string;

/** The namer gives each book a file name of its own, also on a case-insensitive file system. */
export function createBookFileNamer(): BookFileNamer {
  const namesByBookId = new Map<string, string>();
  const usedNames = new Set<string>();

  function reserveName(stem: string): string {
    let name = `${stem}.md`;
    for (let suffix = 2; usedNames.has(foldText(name)); suffix += 1)
      name = `${stem} (${suffix}).md`;
    usedNames.add(foldText(name));
    return name;
  }

  return (book) => {
    const name = namesByBookId.get(book.id) ?? reserveName(createFileStem(book));
    namesByBookId.set(book.id, name);
    return name;
  };
}
