import { listBookAnnotations } from '@/database/annotationRepository';
import { listLinkedBooks } from '@/database/crossRefRepository';
import { getRecord } from '@/database/readRecords';
import { applyChanges, revertChanges } from '@/database/undoableChanges';
import type { RecordContent } from '@/domain/records';
import { buildBook, buildCrossRef, buildNote, buildQuote } from '@test/builders';
import { createSeededDatabase } from '@test/fakes/inMemoryDatabase';
import { buildClippings } from '@test/importFiles';
import { getOnlyRecord, importContent, listLiveRecords } from '@test/importPipeline';

import { planBookMerge } from './mergeChanges';

const survivor = buildBook({ year: 1999, tags: ['history'] });
const duplicate = buildBook({
  year: 2010,
  pages: 300,
  status: 'read',
  tags: ['travel'],
  coverUri: 'covers/own.jpg',
  coverSource: 'user',
});

async function mergeBooks(otherRecords: RecordContent[] = []) {
  const database = await createSeededDatabase([survivor, duplicate, ...otherRecords]);
  const changes = await database.runTransaction((transaction) =>
    planBookMerge(transaction, survivor.id, duplicate.id),
  );
  await database.runTransaction((transaction) => applyChanges(transaction, changes));
  return { database, changes };
}

it.each([
  ["keeps the survivor's own details", { year: 1999 }],
  ["fills the survivor's gaps", { pages: 300 }],
  ['prefers Read to Want to read', { status: 'read' }],
  ['keeps the tags of both', { tags: ['history', 'travel'] }],
  ["keeps the reader's own cover", { coverUri: 'covers/own.jpg', coverSource: 'user' }],
])('%s', async (_description, expected) => {
  const { database } = await mergeBooks();

  expect(await getRecord(database, 'book', survivor.id)).toMatchObject(expected);
});

it.each([buildNote({ bookId: duplicate.id }), buildQuote({ bookId: duplicate.id })])(
  'moves a $type to the survivor',
  async (annotation) => {
    const { database } = await mergeBooks([annotation]);

    expect(await getRecord(database, annotation.type, annotation.id)).toMatchObject({
      bookId: survivor.id,
      deleted: false,
    });
  },
);

it('moves a cross-reference to the survivor', async () => {
  const thirdBook = buildBook();

  const { database } = await mergeBooks([
    thirdBook,
    buildCrossRef({ fromBookId: thirdBook.id, toBookId: duplicate.id }),
  ]);

  expect(await listLinkedBooks(database, thirdBook.id)).toMatchObject([
    { book: { id: survivor.id } },
  ]);
});

it.each([
  [null, null, [null]],
  [null, 'B', ['B']],
  ['A', null, ['A']],
  ['A', 'A', ['A']],
  ['A', 'B', ['A', 'B']],
])(
  'joins links to one book with the comments %p and %p into %p',
  async (survivorComment, duplicateComment, expectedComments) => {
    const thirdBook = buildBook();

    const { database } = await mergeBooks([
      thirdBook,
      buildCrossRef({ fromBookId: survivor.id, toBookId: thirdBook.id, comment: survivorComment }),
      buildCrossRef({
        fromBookId: thirdBook.id,
        toBookId: duplicate.id,
        comment: duplicateComment,
      }),
    ]);

    const links = await listLinkedBooks(database, survivor.id);
    expect(links.map(({ crossRef }) => crossRef.comment)).toEqual(expectedComments);
  },
);

it('turns the comment of a link between the two books into a note', async () => {
  const { database } = await mergeBooks([
    buildCrossRef({
      fromBookId: survivor.id,
      toBookId: duplicate.id,
      comment: 'A better translation',
    }),
  ]);

  expect(
    await listBookAnnotations(database, 'note', survivor.id, { offset: 0, limit: 5 }),
  ).toMatchObject([{ text: 'A better translation' }]);
});

const movedNote = buildNote({ bookId: duplicate.id });

it.each([survivor, duplicate, movedNote])(
  'restores the content of record %# on undo',
  async ({ updatedAt, versionVector, ...content }) => {
    const { database, changes } = await mergeBooks([movedNote]);

    await database.runTransaction((transaction) => revertChanges(transaction, changes));

    expect(await getRecord(database, content.type, content.id)).toMatchObject(content);
  },
);

it('sends a later import of the merged book to the survivor', async () => {
  const header = 'salt_road_final.epub (Unknown)';
  const database = await createSeededDatabase([survivor]);
  await importContent(database, buildClippings([{ header }]));
  const { bookId: importedId } = await getOnlyRecord(database, 'quote');
  await database.runTransaction(async (transaction) =>
    applyChanges(transaction, await planBookMerge(transaction, survivor.id, importedId)),
  );

  await importContent(
    database,
    buildClippings([{ header }, { header, location: '900', text: 'A new highlight.' }]),
  );

  expect(await listLiveRecords(database, 'book')).toHaveLength(1);
  expect(await listLiveRecords(database, 'quote')).toMatchObject([
    { bookId: survivor.id },
    { bookId: survivor.id },
  ]);
});
