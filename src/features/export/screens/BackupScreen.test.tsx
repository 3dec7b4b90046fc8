import { screen } from '@testing-library/react-native';

import { countLibrary } from '@/database/exportRepository';
import { markDeleted } from '@/domain/recordContent';
import type { RecordContent } from '@/domain/records';
import { createArchive, createDevice, editManifest, readArchive } from '@test/backups';
import { buildBook, buildQuote } from '@test/builders';
import { createPickedDocument } from '@test/fakes/fakePickedDocument';
import { pressButton, pressControl, pressTab, renderApp } from '@test/renderApp';
import { waitForSharedFile } from '@test/sharedFiles';

const book = buildBook();
const quote = buildQuote({ bookId: book.id });
let archive: Uint8Array;

beforeAll(async () => {
  archive = await createArchive(await createDevice([book, quote]));
});

async function openBackupScreen(records: RecordContent[] = []) {
  const app = await renderApp({ records });
  await pressTab('Settings');
  await pressButton('Back up and restore');
  return app;
}

async function chooseBackup(bytes: Uint8Array, records: RecordContent[] = []) {
  const app = await openBackupScreen(records);
  app.services.documentPicker.pickDocument.mockResolvedValue(
    createPickedDocument('backup.zip', bytes),
  );
  await pressButton('Choose a backup');
  return app;
}

it('shares a backup that holds the library', async () => {
  const { services } = await openBackupScreen([book]);

  await pressButton('Back up now');

  const { records } = await readArchive((await waitForSharedFile(services)).bytes);
  expect(records).toContainEqual(expect.objectContaining({ id: book.id }));
});

it('says how many covers a backup omits', async () => {
  await openBackupScreen([
    buildBook({ coverSource: 'user', coverUri: `covers/${'0'.repeat(32)}.jpg` }),
  ]);

  await pressButton('Back up now');

  expect(await screen.findByText(/everything except 1 cover\./)).toBeVisible();
});

it('previews a backup without writing it', async () => {
  const { database } = await chooseBackup(archive);

  expect(await screen.findByText('1 book and 1 quote')).toBeVisible();
  expect(await countLibrary(database)).toMatchObject({ book: 0 });
});

it('shows restored books in the library', async () => {
  await chooseBackup(archive);

  await pressButton('Restore');
  await pressButton('Done');

  expect(await screen.findByRole('button', { name: /^The Salt Road/ })).toBeVisible();
});

it('leads to Duplicate books when a restored book was also added on this device', async () => {
  await chooseBackup(archive, [buildBook()]);
  await pressButton('Restore');

  await pressButton('Review duplicates');

  expect(await screen.findByRole('button', { name: 'Compare, The Salt Road' })).toBeVisible();
});

it('keeps a later deletion by default', async () => {
  await chooseBackup(archive, [book, markDeleted(quote, 'user')]);

  await pressButton('Restore');

  expect(await screen.findByText('Nothing new to restore')).toBeVisible();
});

it('reverts a later deletion when the switch is on', async () => {
  const { database } = await chooseBackup(archive, [book, markDeleted(quote, 'user')]);

  await pressControl('switch', 'Bring back what was deleted');
  await pressButton('Restore');

  await screen.findByText('Backup restored');
  expect(await countLibrary(database)).toMatchObject({ quote: 1 });
});

it('says why a newer backup is refused', async () => {
  await chooseBackup(editManifest(archive, { version: 99 }));

  expect(await screen.findByText('This backup needs a newer Endleaf')).toBeVisible();
});

it('returns from the preview to the overview on Back', async () => {
  await chooseBackup(archive);
  await screen.findByText('1 book and 1 quote');

  await pressButton('Back');

  expect(await screen.findByRole('button', { name: 'Back up now' })).toBeVisible();
});
