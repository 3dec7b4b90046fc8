import { buildBook } from '@test/builders';
import { createSyncedAccount } from '@test/sync/TestDevice';

import { listDeletedEntries } from './deletedEntries';
import { describeEntry } from './describeEntry';

it('describes a conflict copy of a book by the details that the book lacks', async () => {
  const book = buildBook({ year: 1987, tags: ['travel'] });
  const { phone, tablet, syncDevices } = await createSyncedAccount(book);
  await phone.editRecord(book, { status: 'read', rating: 5, tags: ['travel', 'sea'] });
  await tablet.editRecord(book, { pages: 312 });
  await syncDevices();

  const entries = await listDeletedEntries(phone.database);

  expect(entries.map(describeEntry)).toMatchObject([{ details: 'Read · 5 stars · sea' }]);
});
