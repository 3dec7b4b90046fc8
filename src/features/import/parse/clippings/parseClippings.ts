import { processItems, processSlowItems, type LongTask } from '@/domain/longTask';

import type { ImportIssue, IssueReason } from '../../importIssues';
import { createBookCollector, hasOverlongDetails, isOverlongText } from '../bookCollector';
import type { BookDetails, ParsedBook, ParsedFile } from '../ParsedFile';
import { isLimitMessage, listLimitMessages, removeLimitMessage } from './clippingLimit';
import { collapseVersions } from './collapseVersions';
import { parseEntry, splitEntries, type ClippingEntry } from './entries';
import { parseHeaderLine } from './headerLine';
import { hasUnreadableCharacters } from '../values/text';

function createBookDetails({ headerLine, metadata }: ClippingEntry): BookDetails {
  return {
    ...parseHeaderLine(headerLine),
    isbn13: null,
    year: null,
    publisher: null,
    pages: null,
    status: null,
    rating: null,
    tags: [],
    themes: [],
    finishedAt: null,
    createdAt: metadata.createdAt,
  };
}

function findSkipReason(entry: ClippingEntry): IssueReason | null {
  if (entry.metadata.kind === 'bookmark') return 'bookmarks';
  if (entry.metadata.kind === 'article') return 'articleClips';
  if (entry.text === '') return 'empty';
  return isLimitMessage(entry) ? 'limit' : null;
}

/** Creates a book only for entries that are kept. Appends to `issues`. */
async function groupEntriesByBook(
  entries: readonly ClippingEntry[],
  issues: ImportIssue[],
  task: LongTask,
): Promise<ParsedBook[]> {
  const limitMessages = listLimitMessages(entries);
  const collector = createBookCollector();
  const detailsByHeader = new Map<string, BookDetails>();
  const booksByDetails = new Map<BookDetails, ParsedBook>();

  await processItems(entries, task, (entry) => {
    const { lineNumber: rowNumber, headerLine } = entry;
    const { kind, position, createdAt } = entry.metadata;
    const details = detailsByHeader.get(headerLine) ?? createBookDetails(entry);
    detailsByHeader.set(headerLine, details);
    const reportIssue = (reason: IssueReason): void => {
      issues.push({ reason, rowNumber, subject: details.title });
    };

    const skipReason = findSkipReason(entry);
    if (skipReason) return reportIssue(skipReason);
    if (isOverlongText(entry.text)) return reportIssue('tooLong');
    if (!booksByDetails.has(details) && hasOverlongDetails(details)) return reportIssue('tooLong');

    const type = kind === 'note' ? 'note' : 'quote';
    const text = type === 'note' ? entry.text : removeLimitMessage(entry.text, limitMessages);
    if (text !== entry.text) reportIssue('truncatedHighlight');
    if (createdAt === null) reportIssue('unreadableDate');
    if (hasUnreadableCharacters(headerLine) || hasUnreadableCharacters(text))
      reportIssue('unreadableCharacters');

    const book = booksByDetails.get(details) ?? collector.addBook(rowNumber, details);
    booksByDetails.set(details, book);
    book.annotations.push({ type, rowNumber, text, position, createdAt, earlierVersions: [] });
  });
  return collector.books;
}

/** `text` has LF line ends. */
export async function parseClippings(text: string, task: LongTask): Promise<ParsedFile> {
  const issues: ImportIssue[] = [];
  const entries: ClippingEntry[] = [];
  const allEntryLines = await splitEntries(text, task);
  await processItems(allEntryLines, task, (entryLines) => {
    const entry = parseEntry(entryLines);
    const { lineNumber: rowNumber, lines } = entryLines;
    if (entry) entries.push(entry);
    else issues.push({ reason: 'malformedEntry', rowNumber, subject: lines[0] ?? '' });
  });
  const books: ParsedBook[] = [];
  await processSlowItems(await groupEntriesByBook(entries, issues, task), task, async (book) => {
    books.push(await collapseVersions(book, issues, task));
  });

  return {
    source: 'clippings',
    rowUnit: 'Line',
    entryCount: allEntryLines.length,
    books,
    issues,
    ambiguousDate: null,
    ignoredColumns: [],
  };
}
