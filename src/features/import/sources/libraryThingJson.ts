import { z } from 'zod';

import { mapBatches, type LongTask } from '@/domain/longTask';

import { ImportFileError } from '../parse/ImportFileError';
import type { Table, TableRow } from '../parse/table/Table';

const textSchema = z
  .union([z.string(), z.number(), z.literal(false).transform(() => '')])
  .nullish()
  .transform((value) => String(value ?? ''));

/** A list is written as an array, as an object keyed by index, or as its only item. */
const listSchema = z
  .union([
    z.array(textSchema),
    z.record(z.string(), textSchema).transform((items) => Object.values(items)),
    textSchema.transform((item) => [item]),
  ])
  .default([]);

// A book without an author has "authors": [[]].
const authorSchema = z
  .object({ lf: textSchema, fl: textSchema, role: textSchema })
  .transform(({ lf, fl, role }) => ({ name: lf || fl, role }))
  .catch({ name: '', role: '' });

const recordSchema = z.object({
  title: textSchema,
  primaryauthor: textSchema,
  secondaryauthor: listSchema,
  secondaryauthorroles: listSchema,
  authors: z.array(authorSchema).catch([]),
  originalisbn: listSchema,
  isbn: listSchema,
  ean: listSchema,
  date: textSchema,
  publication: textSchema,
  pages: textSchema,
  tags: listSchema,
  collections: listSchema,
  rating: textSchema,
  review: textSchema,
  comment: textSchema,
  privatecomment: textSchema,
  entrydate: textSchema,
  datestarted: textSchema,
  dateread: textSchema,
});

const fileSchema = z.union([
  z.array(z.unknown()),
  z.record(z.string(), z.unknown()).transform((records) => Object.values(records)),
]);
const signatureSchema = z.object({ books_id: z.union([z.string(), z.number()]) });

type BookRecord = z.infer<typeof recordSchema>;

/** Maps a record to the columns of the TSV export, so that one mapping serves both. */
function convertToCells(record: BookRecord): Record<string, string> {
  const [firstAuthor, ...otherAuthors] = record.authors;
  const secondaryAuthors = record.secondaryauthor.join('|');
  return {
    title: record.title,
    'primary author': record.primaryauthor || (firstAuthor?.name ?? ''),
    'secondary author': secondaryAuthors || otherAuthors.map(({ name }) => name).join('|'),
    'secondary author roles': secondaryAuthors
      ? record.secondaryauthorroles.join('|')
      : otherAuthors.map(({ role }) => role).join('|'),
    isbns: [...record.isbn, ...record.originalisbn, ...record.ean].join(','),
    date: record.date,
    publication: record.publication,
    'page count': record.pages,
    tags: record.tags.join(','),
    collections: record.collections.join(','),
    rating: record.rating,
    review: record.review,
    comment: record.comment,
    'private comment': record.privatecomment,
    'entry date': record.entrydate,
    'date started': record.datestarted,
    'date read': record.dateread,
  };
}

function convertToRow([index, value]: [number, unknown]): TableRow {
  const { data: record } = recordSchema.safeParse(value);
  return record
    ? { rowNumber: index + 1, cells: Object.values(convertToCells(record)) }
    : { rowNumber: index + 1, cells: [JSON.stringify(value)], defect: 'malformedEntry' };
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    throw new ImportFileError('This JSON file is damaged or incomplete. Export it again.');
  }
}

export async function readLibraryThingJson(text: string, task: LongTask): Promise<Table> {
  const records = fileSchema.safeParse(parseJson(text)).data ?? [];
  if (!records.some((record) => signatureSchema.safeParse(record).success)) {
    throw new ImportFileError('This JSON file has no LibraryThing books in it.');
  }
  return {
    rowUnit: 'Record',
    columnNames: Object.keys(convertToCells(recordSchema.parse({}))),
    rows: await mapBatches([...records.entries()], task, (batch) => batch.map(convertToRow)),
  };
}
