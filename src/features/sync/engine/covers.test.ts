import { buildBook } from '@test/builders';
import { saveBookWithCover } from '@test/sync/saveBookWithCover';
import { createTestAccount, readCloudText } from '@test/sync/TestDevice';

import { GRACE_PERIOD_MS } from './compaction';

it('carries the reader’s own cover to another device', async () => {
  const { phone, tablet, syncDevices } = await createTestAccount();
  const { path, bytes } = await saveBookWithCover(phone);

  await syncDevices();

  expect(await tablet.fileSystem.readFile(path)).toEqual(bytes);
});

it('does not store a cover that fails its hash', async () => {
  const { phone, tablet, storage } = await createTestAccount();
  const { path, bytes, fileName } = await saveBookWithCover(phone);
  await phone.runSync();
  await storage.writeFile(fileName, bytes.slice(1));

  await tablet.runSync();

  expect(await tablet.fileSystem.hasFile(path)).toBe(false);
});

it('replaces a cover that an interrupted write left truncated', async () => {
  const { phone, storage } = await createTestAccount();
  const { bytes, fileName } = await saveBookWithCover(phone);
  await storage.writeFile(fileName, bytes.slice(1));

  await phone.runSync();

  expect(await storage.readFile(fileName)).toEqual(bytes);
});

it('uploads no file that coverUri names outside the cover directory', async () => {
  const { phone, storage } = await createTestAccount();
  await phone.fileSystem.writeFile('drafts.txt', Buffer.from('An unsaved draft'));
  await phone.saveRecords(buildBook({ coverSource: 'user', coverUri: 'drafts.txt' }));

  await phone.runSync();

  expect(await readCloudText(storage)).not.toContain('An unsaved draft');
});

it('deletes the cover of a purged book from the cloud', async () => {
  const { phone, storage, advanceTime } = await createTestAccount();
  const { book, fileName } = await saveBookWithCover(phone);
  await phone.runSync();
  await phone.deleteRecord(book);
  await phone.purgeEntry(book);
  await phone.runSync();
  advanceTime(GRACE_PERIOD_MS);

  await phone.runSync();

  expect(await storage.listFiles()).not.toContain(fileName);
});
