import type {
  Book,
  CrossRef,
  DeletionReason,
  Note,
  Quote,
  RecordContent,
  ResearchLink,
} from './records';

type NewFields<Content extends RecordContent, RequiredKey extends keyof Content> = Partial<
  Omit<Content, 'type'>
> &
  Pick<Content, 'id' | 'createdAt' | RequiredKey>;

const NOT_DELETED = { deleted: false, deletionReason: null, purged: false } as const;

export function createBookContent(
  fields: NewFields<RecordContent<Book>, 'title' | 'source'>,
): RecordContent<Book> {
  return {
    type: 'book',
    ...NOT_DELETED,
    authors: [],
    isbn13: null,
    isbn10: null,
    year: null,
    publisher: null,
    pages: null,
    coverUri: null,
    coverSource: 'auto',
    status: 'want',
    rating: null,
    tags: [],
    themes: [],
    finishedAt: null,
    importJobId: null,
    mergedIntoId: null,
    ...fields,
  };
}

export function createNoteContent(
  fields: NewFields<RecordContent<Note>, 'bookId' | 'text'>,
): RecordContent<Note> {
  return { type: 'note', ...NOT_DELETED, location: null, tags: [], importJobId: null, ...fields };
}

export function createQuoteContent(
  fields: NewFields<RecordContent<Quote>, 'bookId' | 'text' | 'origin'>,
): RecordContent<Quote> {
  return {
    type: 'quote',
    ...NOT_DELETED,
    location: null,
    tags: [],
    comment: null,
    favorite: false,
    importJobId: null,
    ...fields,
  };
}

export function createCrossRefContent(
  fields: NewFields<RecordContent<CrossRef>, 'fromBookId' | 'toBookId'>,
): RecordContent<CrossRef> {
  return { type: 'crossRef', ...NOT_DELETED, comment: null, ...fields };
}

export function createResearchLinkContent(
  fields: NewFields<RecordContent<ResearchLink>, 'name' | 'template' | 'order'>,
): RecordContent<ResearchLink> {
  return { type: 'researchLink', ...NOT_DELETED, enabled: true, ...fields };
}

export function markDeleted<Content extends RecordContent>(
  record: Content,
  deletionReason: DeletionReason,
): Content {
  return { ...record, deleted: true, deletionReason };
}

export function markRestored<Content extends RecordContent>(record: Content): Content {
  return { ...record, ...NOT_DELETED };
}

export function listReferencedBookIds(record: RecordContent): string[] {
  if (record.type === 'crossRef') return [record.fromBookId, record.toBookId];
  return 'bookId' in record ? [record.bookId] : [];
}
