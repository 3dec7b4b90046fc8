import { z } from 'zod';

export const READING_STATUSES = ['want', 'reading', 'read', 'abandoned'] as const;
export const BOOK_STATUSES = [...READING_STATUSES, 'pendingLookup'] as const;
export const MAX_RATING = 5;

const recordIdSchema = z.string().min(1).max(64);

/** Fields of every record. Timestamps are milliseconds since the Unix epoch. */
const baseRecordSchema = z.object({
  id: recordIdSchema,
  createdAt: z.int(),
  /** Orders versions. Automatic writes count up from 1, so it is not always a date. */
  updatedAt: z.int().nonnegative(),
  /** The installId that wrote this version; breaks a tie in updatedAt. */
  updatedBy: z.string(),
  /** Write count by installId; distinguishes concurrent edits from sequential ones. */
  versionVector: z.record(z.string(), z.int().positive()),
  deleted: z.boolean(),
  deletionReason: z.enum(['user', 'cascade', 'importUndo', 'merge', 'conflict']).nullable(),
  /** True for a tombstone whose content was removed for good. */
  purged: z.boolean(),
});

export const bookSchema = baseRecordSchema.extend({
  type: z.literal('book'),
  /** Empty until the lookup of a scanned ISBN finds a title or the reader types one. */
  title: z.string(),
  authors: z.array(z.string()),
  isbn13: z.string().nullable(),
  isbn10: z.string().nullable(),
  year: z.int().nullable(),
  publisher: z.string().nullable(),
  pages: z.int().nullable(),
  /** A path in app storage when coverSource is "user"; the provider's URL when it is "auto". */
  coverUri: z.string().nullable(),
  coverSource: z.enum(['auto', 'user']),
  status: z.enum(BOOK_STATUSES),
  rating: z.int().min(0).max(MAX_RATING).nullable(),
  tags: z.array(z.string()),
  themes: z.array(z.string()),
  source: z.enum(['manual', 'scan', 'import', 'share', 'recommendation']),
  finishedAt: z.int().nullable(),
  importJobId: recordIdSchema.nullable(),
  mergedIntoId: recordIdSchema.nullable(),
});

const baseAnnotationSchema = baseRecordSchema.extend({
  bookId: recordIdSchema,
  text: z.string(),
  location: z.string().nullable(),
  tags: z.array(z.string()),
  importJobId: recordIdSchema.nullable(),
});

export const noteSchema = baseAnnotationSchema.extend({ type: z.literal('note') });

export const quoteSchema = baseAnnotationSchema.extend({
  type: z.literal('quote'),
  origin: z.enum(['typed', 'ocr', 'clippings', 'share']),
  comment: z.string().nullable(),
  favorite: z.boolean(),
});

export const crossRefSchema = baseRecordSchema.extend({
  type: z.literal('crossRef'),
  fromBookId: recordIdSchema,
  toBookId: recordIdSchema,
  comment: z.string().nullable(),
});

export const researchLinkSchema = baseRecordSchema.extend({
  type: z.literal('researchLink'),
  name: z.string(),
  template: z.string(),
  enabled: z.boolean(),
  order: z.int(),
});

export const libraryRecordSchema = z.discriminatedUnion('type', [
  bookSchema,
  noteSchema,
  quoteSchema,
  crossRefSchema,
  researchLinkSchema,
]);

export type Book = z.infer<typeof bookSchema>;
export type Note = z.infer<typeof noteSchema>;
export type Quote = z.infer<typeof quoteSchema>;
export type CrossRef = z.infer<typeof crossRefSchema>;
export type ResearchLink = z.infer<typeof researchLinkSchema>;
export type LibraryRecord = z.infer<typeof libraryRecordSchema>;
export type Annotation = Note | Quote;

export type RecordType = LibraryRecord['type'];
export type AnnotationType = Annotation['type'];
export type RecordOfType<Type extends RecordType> = Extract<LibraryRecord, { type: Type }>;
export type BookStatus = Book['status'];
export type ReadingStatus = (typeof READING_STATUSES)[number];
export type DeletionReason = NonNullable<LibraryRecord['deletionReason']>;

export const RECORD_TYPES: readonly RecordType[] = [
  'book',
  'note',
  'quote',
  'crossRef',
  'researchLink',
];

export type RecordVersion = Pick<LibraryRecord, 'updatedAt' | 'updatedBy' | 'versionVector'>;

/** A record without its version, which the write path stamps. */
export type RecordContent<Stored extends LibraryRecord = LibraryRecord> = Stored extends unknown
  ? Omit<Stored, keyof RecordVersion>
  : never;

/** The fields that lists show for a book. */
export interface BookSummary extends Pick<
  Book,
  'id' | 'title' | 'authors' | 'isbn13' | 'status' | 'rating'
> {
  /** Path in app storage of the reader's own cover or the cached one. */
  coverPath: string | null;
}

export interface AnnotationWithBook<Item extends Annotation = Annotation> {
  annotation: Item;
  book: BookSummary;
}
