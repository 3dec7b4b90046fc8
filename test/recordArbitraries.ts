import fc from 'fast-check';

import {
  BOOK_STATUSES,
  bookSchema,
  MAX_RATING,
  quoteSchema,
  type Book,
  type CrossRef,
  type LibraryRecord,
  type Note,
  type Quote,
  type ResearchLink,
} from '@/domain/records';

const id = fc.uuid();
const text = fc.oneof(fc.string(), fc.string({ unit: 'grapheme' }), fc.string({ unit: 'binary' }));
const texts = fc.array(text, { maxLength: 3 });
const timestamp = fc.integer({ min: 0, max: Date.UTC(2100, 0) });

const baseFields = {
  id,
  createdAt: timestamp,
  updatedAt: timestamp,
  updatedBy: id,
  versionVector: fc.dictionary(id, fc.integer({ min: 1 }), { maxKeys: 2 }),
  deleted: fc.boolean(),
  deletionReason: fc.option(fc.constantFrom(...bookSchema.shape.deletionReason.unwrap().options)),
  purged: fc.boolean(),
};

const annotationFields = {
  ...baseFields,
  bookId: id,
  text,
  location: fc.option(text),
  tags: texts,
  importJobId: fc.option(id),
};

const book: fc.Arbitrary<Book> = fc.record({
  ...baseFields,
  type: fc.constant('book'),
  title: text,
  authors: texts,
  isbn13: fc.option(text),
  isbn10: fc.option(text),
  year: fc.option(fc.integer()),
  publisher: fc.option(text),
  pages: fc.option(fc.nat()),
  coverUri: fc.option(text),
  coverSource: fc.constantFrom(...bookSchema.shape.coverSource.options),
  status: fc.constantFrom(...BOOK_STATUSES),
  rating: fc.option(fc.nat(MAX_RATING)),
  tags: texts,
  themes: texts,
  source: fc.constantFrom(...bookSchema.shape.source.options),
  finishedAt: fc.option(timestamp),
  importJobId: fc.option(id),
  mergedIntoId: fc.option(id),
});

const note: fc.Arbitrary<Note> = fc.record({ ...annotationFields, type: fc.constant('note') });

const quote: fc.Arbitrary<Quote> = fc.record({
  ...annotationFields,
  type: fc.constant('quote'),
  origin: fc.constantFrom(...quoteSchema.shape.origin.options),
  comment: fc.option(text),
  favorite: fc.boolean(),
});

const crossRef: fc.Arbitrary<CrossRef> = fc.record({
  ...baseFields,
  type: fc.constant('crossRef'),
  fromBookId: id,
  toBookId: id,
  comment: fc.option(text),
});

const researchLink: fc.Arbitrary<ResearchLink> = fc.record({
  ...baseFields,
  type: fc.constant('researchLink'),
  name: text,
  template: text,
  enabled: fc.boolean(),
  order: fc.integer(),
});

/** Records of every type with unique ids, and any field values that the schemas allow. */
export const libraryRecordsArbitrary: fc.Arbitrary<LibraryRecord[]> = fc.uniqueArray(
  fc.oneof(book, note, quote, crossRef, researchLink),
  { selector: (record) => record.id, maxLength: 30, size: 'max' },
);
