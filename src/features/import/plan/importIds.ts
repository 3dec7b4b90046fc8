import { createBookIdentity, type BookIdentity } from '@/domain/duplicates';
import { mapBatches, processItems, type LongTask } from '@/domain/longTask';
import { createUuidV5 } from '@/domain/uuid';

import { formatPosition } from '../parse/clippings/position';
import type {
  AnnotationVersion,
  ParsedAnnotation,
  ParsedBook,
  ParsedFile,
} from '../parse/ParsedFile';

export interface FileAnnotation extends ParsedAnnotation {
  id: string;
  earlierVersionIds: string[];
}

export interface FileBook extends ParsedBook {
  id: string;
  identity: BookIdentity;
  annotations: FileAnnotation[];
}

export type ImportFile = ParsedFile<FileBook>;

// Ids derive from what the file says, so every device and every later import computes the same
// ones. Changing a name below would bring back what readers have deleted or corrected.
function createBookKey({ isbn13, titleKey, seriesNumber, surnameKey }: BookIdentity): string {
  return isbn13 ?? [titleKey, seriesNumber, surnameKey].join('|');
}

function createAnnotationId(book: FileBook, { type, position, text }: AnnotationVersion): string {
  return createUuidV5(
    [type, createBookKey(book.identity), formatPosition(position), text].join('\n'),
  );
}

function identifyBook(book: ParsedBook): FileBook {
  const identity = createBookIdentity(book.details);
  return {
    ...book,
    id: createUuidV5(`book\n${createBookKey(identity)}`),
    identity,
    annotations: [],
  };
}

export async function assignImportIds(file: ParsedFile, task: LongTask): Promise<ImportFile> {
  const bookPairs = await mapBatches(file.books, task, (batch) =>
    batch.map((parsedBook) => ({ parsedBook, book: identifyBook(parsedBook) })),
  );
  // One book can hold most of a file, so the work is batched by annotation.
  const annotationPairs = bookPairs.flatMap(({ parsedBook, book }) =>
    parsedBook.annotations.map((annotation) => ({ book, annotation })),
  );
  await processItems(annotationPairs, task, ({ book, annotation }) => {
    book.annotations.push({
      ...annotation,
      id: createAnnotationId(book, annotation),
      earlierVersionIds: annotation.earlierVersions.map((version) =>
        createAnnotationId(book, version),
      ),
    });
  });
  return { ...file, books: bookPairs.map(({ book }) => book) };
}
