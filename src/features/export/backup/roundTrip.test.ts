import fc from 'fast-check';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { storeRecords } from '@/database/writeRecords';
import { USER_COVER_DIRECTORY } from '@/domain/coverPaths';
import {
  addBookWithCover,
  createArchive,
  createDevice,
  listAllRecords,
  restoreArchive,
} from '@test/backups';
import { generateLibrary } from '@test/generatedLibrary';
import { libraryRecordsArbitrary } from '@test/recordArbitraries';

import type { BackupContext } from './BackupContext';

function readFixture(name: string) {
  return readFileSync(path.join(__dirname, '../../../../test/fixtures/backup', name));
}

async function readDeviceContent(device: BackupContext) {
  const covers: Record<string, string> = {};
  for (const coverPath of await device.fileSystem.listFiles(USER_COVER_DIRECTORY)) {
    covers[coverPath] = Buffer.from(await device.fileSystem.readFile(coverPath)).toString('base64');
  }
  return { records: await listAllRecords(device), covers };
}

async function restoreOnEmptyDevice(archive: Uint8Array) {
  const device = await createDevice([], 'device-b');
  await restoreArchive(device, archive);
  return readDeviceContent(device);
}

it('restores every field of every record, and every cover', async () => {
  const coversArbitrary = fc.array(fc.uint8Array({ minLength: 1 }), { maxLength: 3 });

  const property = fc.asyncProperty(
    libraryRecordsArbitrary,
    coversArbitrary,
    async (records, covers) => {
      const source = await createDevice();
      await source.database.runTransaction((transaction) =>
        storeRecords(transaction, records, { isPending: false }),
      );
      for (const bytes of covers) await addBookWithCover(source, bytes);

      expect(await restoreOnEmptyDevice(await createArchive(source))).toEqual(
        await readDeviceContent(source),
      );
    },
  );
  await fc.assert(property, { numRuns: 50 });
});

it('restores a library that spans several record files', async () => {
  const { books, annotations } = generateLibrary({ bookCount: 300, annotationCount: 2000 });
  const source = await createDevice([...books, ...annotations]);

  expect(await restoreOnEmptyDevice(await createArchive(source))).toEqual(
    await readDeviceContent(source),
  );
});

// Readers keep old backups, so the archive of this fixture must never be regenerated.
it('restores the whole of a backup written in version 1', async () => {
  const expected = JSON.parse(readFixture('v1-expected.json').toString());

  expect(await restoreOnEmptyDevice(readFixture('v1.zip'))).toEqual(expected);
});
