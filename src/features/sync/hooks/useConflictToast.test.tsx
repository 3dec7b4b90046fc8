import { act, screen } from '@testing-library/react-native';

import { markDeleted } from '@/domain/recordContent';
import type { RecordContent } from '@/domain/records';
import { buildBook, buildNote } from '@test/builders';
import { pressButton, renderApp } from '@test/renderApp';
import { createTestAccount } from '@test/sync/TestDevice';

import { getSyncController } from './useSyncController';

const book = buildBook();
const note = buildNote({ bookId: book.id, text: 'Typed here' });
const remoteNote = { ...note, text: 'Typed on the tablet' };

async function renderWithRemoteRecords(records: RecordContent[], remoteRecords: RecordContent[]) {
  const { services, database } = await renderApp({ records });
  const { tablet, storage } = await createTestAccount(services.personalCloud.defaultStorage);
  await tablet.saveRecords(...remoteRecords);
  await tablet.runSync();
  return { storage, syncApp: () => act(() => getSyncController(database, services).requestSync()) };
}

it('opens the losing version from the toast', async () => {
  const { syncApp } = await renderWithRemoteRecords([book, note], [remoteNote]);
  await syncApp();

  await pressButton('View');

  expect(await screen.findByText('Typed on the tablet')).toBeOnTheScreen();
});

it('reports a conflict when the run then fails to push', async () => {
  const { storage, syncApp } = await renderWithRemoteRecords([book, note], [remoteNote]);
  storage.setFault('storageFull');

  await syncApp();

  expect(await screen.findByText(/^Changed on two devices/)).toBeOnTheScreen();
});

it('reports a note whose book another device deleted', async () => {
  const { syncApp } = await renderWithRemoteRecords([note], [markDeleted(book, 'user')]);

  await syncApp();

  expect(await screen.findByText(/^Changed on two devices/)).toBeOnTheScreen();
});

it('does not report the old conflicts that a new phone downloads', async () => {
  const { syncApp } = await renderWithRemoteRecords([], [book, markDeleted(note, 'conflict')]);

  await syncApp();

  expect(screen.queryByText(/^Changed on two devices/)).toBeNull();
});
