import fc from 'fast-check';
import { strToU8, unzipSync, zipSync } from 'fflate';

import {
  addBookWithCover,
  createArchive,
  createDevice,
  editArchive,
  editManifest,
  hashContent,
  readArchive,
} from '@test/backups';

import {
  BACKUP_LIMITS,
  BACKUP_VERSION,
  BackupRejectedError,
  createRecordFilePath,
  MAX_ARCHIVE_BYTES,
} from './backupFormat';
import { readBackup } from './readBackup';

let archive: Uint8Array;
let coverPath: string;

beforeAll(async () => {
  const device = await createDevice();
  coverPath = (await addBookWithCover(device)).path;
  archive = await createArchive(device);
});

function renameFiles(rename: (path: string) => string) {
  return Object.fromEntries(
    Object.entries(unzipSync(archive)).map(([path, bytes]) => [rename(path), bytes]),
  );
}

async function getRejectionReason(reading: Promise<unknown>) {
  const outcome = await reading.catch((error: unknown) => error);
  return outcome instanceof BackupRejectedError ? outcome.reason : outcome;
}

it('reads a backup that Finder zipped again', async () => {
  const rezipped = zipSync({
    ...renameFiles((path) => `__MACOSX/backup 2/${path.replace(/[^/]+$/, '._$&')}`),
    'backup 2/': new Uint8Array(),
    'backup 2/.DS_Store': Uint8Array.of(0),
    ...renameFiles((path) => `backup 2/${path}`),
  });

  expect((await readArchive(rezipped)).records).toEqual((await readArchive(archive)).records);
});

it('reads a backup with Windows path separators', async () => {
  const rezipped = zipSync(renameFiles((path) => `backup/${path}`.replaceAll('/', '\\')));

  expect((await readArchive(rezipped)).records).toEqual((await readArchive(archive)).records);
});

it.each([
  ['an empty file', new Uint8Array()],
  ['a text file', strToU8('Title,Authors\r\nThe Salt Road,Imogen Harte\r\n')],
  ['a zip without a manifest', zipSync({ 'Walden.md': strToU8('# Walden') })],
  [
    'a zip with a manifest of another format',
    zipSync({ 'manifest.json': strToU8('{"version":9}') }),
  ],
])('rejects %s as notBackup', async (_name, bytes) => {
  expect(await getRejectionReason(readArchive(bytes))).toBe('notBackup');
});

it('rejects a newer version, whatever its other fields are', async () => {
  const newer = editManifest(archive, { version: BACKUP_VERSION + 1, coverHashes: null });

  expect(await getRejectionReason(readArchive(newer))).toBe('newerVersion');
});

it('rejects a truncated archive as damaged', async () => {
  expect(await getRejectionReason(readArchive(archive.slice(0, -30)))).toBe('damaged');
});

it('rejects an archive that lacks a listed file as damaged', async () => {
  const incomplete = editArchive(archive, (files) => delete files[coverPath]);

  expect(await getRejectionReason(readArchive(incomplete))).toBe('damaged');
});

it('rejects a file that does not match its hash as damaged', async () => {
  const altered = editArchive(archive, (files) => (files[coverPath] = Uint8Array.of(7)));

  expect(await getRejectionReason(readArchive(altered))).toBe('damaged');
});

it('rejects a record that fails the schema as damaged', async () => {
  const bytes = strToU8('{"records":[{"type":"book"}]}');
  const contentHash = await hashContent(bytes);
  const withFile = editArchive(
    archive,
    (files) => (files[createRecordFilePath(contentHash)] = bytes),
  );
  const invalid = editManifest(withFile, { recordFileHashes: [contentHash] });

  expect(await getRejectionReason(readArchive(invalid))).toBe('damaged');
});

it('rejects a file over MAX_ARCHIVE_BYTES without reading it', async () => {
  const document = { name: 'backup.zip', byteCount: MAX_ARCHIVE_BYTES + 1, readBytes: jest.fn() };

  const reading = readBackup({ hashContent, limits: BACKUP_LIMITS }, document);

  expect(await getRejectionReason(reading)).toBe('tooLarge');
  expect(document.readBytes).not.toHaveBeenCalled();
});

it.each([{ maxFileCount: 2 }, { maxFileBytes: 400 }, { maxTotalBytes: 900 }])(
  'rejects content past %j as tooLarge',
  async (limit) => {
    expect(await getRejectionReason(readArchive(archive, { ...BACKUP_LIMITS, ...limit }))).toBe(
      'tooLarge',
    );
  },
);

it('never returns altered records when one byte of the archive is changed', async () => {
  const { records } = await readArchive(archive);
  const byteChange = fc.tuple(fc.nat(archive.length - 1), fc.integer({ min: 1, max: 255 }));

  const property = fc.asyncProperty(byteChange, async ([changedIndex, mask]) => {
    const changed = archive.map((byte, index) => (index === changedIndex ? byte ^ mask : byte));

    await readArchive(changed).then(
      (backup) => expect(backup.records).toEqual(records),
      (error) => expect(error).toBeInstanceOf(BackupRejectedError),
    );
  });
  await fc.assert(property, { numRuns: 500 });
});
