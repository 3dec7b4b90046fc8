import fc from 'fast-check';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { buildBook, buildNote } from '@test/builders';
import { createTestAccount } from '@test/sync/TestDevice';

import { decodeRecordFile, encodeRecordFile, MAX_FILE_RECORD_COUNT } from './fileFormat';

const FIXTURE_DIRECTORY = path.join(__dirname, '../../../../test/fixtures/sync');

it('still opens the committed version 1 file', async () => {
  const { phone, storage } = await createTestAccount();
  for (const name of readdirSync(FIXTURE_DIRECTORY)) {
    await storage.writeFile(name, readFileSync(path.join(FIXTURE_DIRECTORY, name)));
  }

  await phone.runSync();

  const records = (await phone.listRecords()).filter(({ id }) => id.startsWith('fixture'));
  expect(records).toMatchObject([
    { type: 'book', title: 'The Salt Road', tags: ['travel'], rating: 4 },
    { type: 'book', title: 'Marées', deleted: false },
    { type: 'note', text: 'The road is the narrator.', location: '12' },
    { type: 'quote', text: 'Salt keeps what water forgets.', comment: 'The opening line' },
    { type: 'crossRef', comment: 'The same coast' },
    { type: 'researchLink', name: 'Town library' },
    { type: 'note', text: '', deleted: true, purged: true },
  ]);
});

it('round-trips any text', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary' }), (text) => {
      const note = buildNote({ bookId: 'book-a', text });
      expect(decodeRecordFile(encodeRecordFile([note]))).toEqual([note]);
    }),
  );
});

it('returns null for arbitrary bytes', () => {
  fc.assert(fc.property(fc.uint8Array(), (bytes) => decodeRecordFile(bytes) === null));
});

it('returns null when a record fails its schema', () => {
  expect(decodeRecordFile(encodeRecordFile([buildBook({ rating: 9 })]))).toBeNull();
});

it('returns null for more than MAX_FILE_RECORD_COUNT records', () => {
  const records = Array(MAX_FILE_RECORD_COUNT + 1).fill(buildBook());

  expect(decodeRecordFile(encodeRecordFile(records))).toBeNull();
});
