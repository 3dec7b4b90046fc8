import {
  getCrossRefsWithBooks,
  getLabelledBooks,
  getPassages,
  type CrossRefWithBooks,
  type LabelledBook,
  type SearchableType,
} from '@/database/searchRepository';
import { formatBookTitle, formatList, joinDetails, STATUS_NAMES } from '@/domain/formatting';
import { formatLocation } from '@/domain/locations';
import type { AnnotationType, AnnotationWithBook, BookSummary } from '@/domain/records';
import type { SqlReader } from '@/services/SqlDatabase';

import {
  createExcerpt,
  createPlainText,
  hasHighlight,
  highlightList,
  highlightText,
  joinTexts,
  type RangeFinder,
  type TextWithHighlights,
} from './highlights';

const EXCERPT_LENGTH = 150;
const DETAIL_EXCERPT_LENGTH = 80;

/** A field that a result shows only because it matched. */
export interface MatchedField {
  kind: 'tag' | 'theme' | 'comment' | 'isbn' | 'author';
  content: TextWithHighlights;
}

interface ResultContent {
  /** The id of the matching record. */
  id: string;
  book: BookSummary;
  excerpt: TextWithHighlights;
  caption: TextWithHighlights;
  matchedFields: MatchedField[];
}

export type SearchResult = ResultContent &
  ({ type: 'book' } | { type: AnnotationType } | { type: 'crossRef'; otherBookId: string });

export interface SearchGroup {
  type: SearchableType;
  totalCount: number;
  /** The best matches, which can be fewer than totalCount. */
  results: SearchResult[];
}

function createMatchedFields(
  kind: MatchedField['kind'],
  parts: readonly TextWithHighlights[],
): MatchedField[] {
  const content = joinTexts(parts.filter(hasHighlight), ', ');
  if (!hasHighlight(content)) return [];
  return [{ kind, content: createExcerpt(content, DETAIL_EXCERPT_LENGTH) }];
}

export function formatPassageSource({ annotation, book }: AnnotationWithBook): string {
  const { location } = annotation;
  return joinDetails([formatBookTitle(book), location && formatLocation(location)]);
}

export function createBookResult(book: LabelledBook, findRanges: RangeFinder): SearchResult {
  const { authors, isbn13, tags, themes } = book;
  const authorsAndIsbn = highlightList([...authors, isbn13 ?? ''], findRanges);
  const labels = highlightList([...tags, ...themes], findRanges);
  const authorNames = createExcerpt(
    joinTexts(authorsAndIsbn.slice(0, -1), ', '),
    DETAIL_EXCERPT_LENGTH,
  );
  const status = createPlainText(STATUS_NAMES[book.status]);
  return {
    type: 'book',
    id: book.id,
    book,
    excerpt: createExcerpt(highlightText(formatBookTitle(book), findRanges), EXCERPT_LENGTH),
    caption: authors.length === 0 ? status : joinTexts([authorNames, status], ' · '),
    matchedFields: [
      ...createMatchedFields('tag', labels.slice(0, tags.length)),
      ...createMatchedFields('theme', labels.slice(tags.length)),
      ...createMatchedFields('isbn', authorsAndIsbn.slice(-1)),
    ],
  };
}

export function createPassageResult(
  passage: AnnotationWithBook,
  findRanges: RangeFinder,
): SearchResult {
  const { annotation, book } = passage;
  const comments = annotation.type === 'quote' && annotation.comment ? [annotation.comment] : [];
  return {
    type: annotation.type,
    id: annotation.id,
    book,
    excerpt: createExcerpt(highlightText(annotation.text, findRanges), EXCERPT_LENGTH),
    caption: createPlainText(formatPassageSource(passage)),
    matchedFields: [
      ...createMatchedFields('comment', highlightList(comments, findRanges)),
      ...createMatchedFields('tag', highlightList(annotation.tags, findRanges)),
    ],
  };
}

export function addMatchedAuthors(result: SearchResult, findRanges: RangeFinder): SearchResult {
  const fields = createMatchedFields('author', highlightList(result.book.authors, findRanges));
  return { ...result, matchedFields: [...fields, ...result.matchedFields] };
}

function createCrossRefResult(
  { crossRef, book, otherBook }: CrossRefWithBooks,
  findRanges: RangeFinder,
): SearchResult {
  return {
    type: 'crossRef',
    id: crossRef.id,
    book,
    otherBookId: otherBook.id,
    excerpt: createExcerpt(highlightText(crossRef.comment ?? '', findRanges), EXCERPT_LENGTH),
    caption: createPlainText(formatList([book, otherBook].map(formatBookTitle))),
    matchedFields: [],
  };
}

/** Reads the records with `rowIds`, in that order, and highlights them with `findRanges`. */
export async function readSearchResults(
  reader: SqlReader,
  type: SearchableType,
  rowIds: readonly number[],
  findRanges: RangeFinder,
): Promise<SearchResult[]> {
  if (type === 'book') {
    const books = await getLabelledBooks(reader, rowIds);
    return books.map((book) => createBookResult(book, findRanges));
  }
  if (type === 'crossRef') {
    const crossRefs = await getCrossRefsWithBooks(reader, rowIds);
    return crossRefs.map((crossRef) => createCrossRefResult(crossRef, findRanges));
  }
  const passages = await getPassages(reader, type, rowIds);
  return passages.map((passage) => createPassageResult(passage, findRanges));
}
