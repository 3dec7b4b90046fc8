import type { LinkedBook } from '@/database/crossRefRepository';
import type { AnnotatedBook } from '@/database/exportRepository';
import { formatAuthors, formatBookTitle, joinDetails, STATUS_NAMES } from '@/domain/formatting';
import { formatLocation } from '@/domain/locations';
import { mapBatches } from '@/domain/longTask';
import type { Annotation, Book, Note, Quote } from '@/domain/records';

import type { BookFileNamer } from './bookFileNames';
import {
  escapeInlineMarkdown,
  escapeMarkdown,
  formatBlockQuote,
  formatFrontMatter,
} from './markdownText';
import { formatIsoDate } from '../exportFormatting';

function joinBlocks(blocks: readonly (string | null)[]): string {
  return blocks.filter(Boolean).join('\n\n');
}

function formatSection(heading: string, entries: readonly string[]): string | null {
  return entries.length === 0 ? null : `## ${heading}\n\n${entries.join('\n\n---\n\n')}`;
}

function formatProperties(book: Book): string {
  return formatFrontMatter({
    title: formatBookTitle(book),
    authors: book.authors,
    isbn: book.isbn13,
    year: book.year,
    publisher: book.publisher,
    pages: book.pages,
    status: STATUS_NAMES[book.status],
    rating: book.rating,
    // Notes apps allow no space in a tag.
    tags: book.tags.map((tag) => tag.replace(/\s+/g, '-')),
    themes: book.themes,
    added: formatIsoDate(book.createdAt),
    finished: book.finishedAt === null ? null : formatIsoDate(book.finishedAt),
  });
}

function formatCaption(annotation: Annotation): string {
  const caption = joinDetails([
    annotation.location && formatLocation(annotation.location),
    formatIsoDate(annotation.createdAt),
    annotation.type === 'quote' && annotation.favorite && 'Favourite',
    annotation.tags.length > 0 && `Tags: ${annotation.tags.join(', ')}`,
  ]);
  return `*${escapeInlineMarkdown(caption)}*`;
}

function formatQuote(quote: Quote): string {
  const comment = quote.comment && escapeMarkdown(quote.comment);
  return joinBlocks([formatBlockQuote(quote.text), comment, formatCaption(quote)]);
}

function formatNote(note: Note): string {
  return joinBlocks([escapeMarkdown(note.text), formatCaption(note)]);
}

function formatLinkedBook({ book, crossRef }: LinkedBook, getFileName?: BookFileNamer): string {
  const title = escapeInlineMarkdown(formatBookTitle(book));
  const label = getFileName ? `[${title}](<${getFileName(book)}>)` : `**${title}**`;
  return joinBlocks([
    joinDetails([label, escapeInlineMarkdown(formatAuthors(book.authors))]),
    crossRef.comment && escapeMarkdown(crossRef.comment),
  ]);
}

/** With `getFileName`, each cross-reference links to the file of the other book. */
export async function formatBookMarkdown(
  { book, quotes, notes }: AnnotatedBook,
  linkedBooks: readonly LinkedBook[],
  getFileName?: BookFileNamer,
): Promise<string> {
  // One book can have thousands of quotes.
  const quoteEntries = await mapBatches(quotes, {}, (batch) => batch.map(formatQuote));
  const noteEntries = await mapBatches(notes, {}, (batch) => batch.map(formatNote));
  const crossRefs = linkedBooks.map((linkedBook) => formatLinkedBook(linkedBook, getFileName));
  const markdown = joinBlocks([
    formatProperties(book),
    `# ${escapeInlineMarkdown(formatBookTitle(book))}`,
    escapeInlineMarkdown(formatAuthors(book.authors)),
    formatSection('Quotes', quoteEntries),
    formatSection('Notes', noteEntries),
    formatSection('Cross-references', crossRefs),
  ]);
  return `${markdown}\n`;
}
