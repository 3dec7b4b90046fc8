import { act, fireEvent, screen } from '@testing-library/react-native';

import { getSyncController } from '@/features/sync/hooks/useSyncController';

import { buildBook, buildNote } from '../builders';
import { pressButton, renderApp } from '../renderApp';
import { createTestAccount } from './TestDevice';

const book = buildBook();
const note = buildNote({ bookId: book.id, text: 'Original' });

async function receiveEditWhileTyping() {
  const { services, database } = await renderApp({ records: [book, note] });
  const { tablet } = await createTestAccount(services.personalCloud.defaultStorage);
  const syncApp = () => act(() => getSyncController(database, services).requestSync());
  await syncApp();
  await tablet.runSync();
  await pressButton(/^The Salt Road/);
  await pressButton(/^Original/);
  await pressButton('Edit note');
  fireEvent.changeText(await screen.findByDisplayValue('Original'), 'Typed here');

  await tablet.editRecord(note, { text: 'Typed on the tablet' });
  await tablet.runSync();
  await syncApp();
  return { tablet, syncApp };
}

it('leaves the text in an open editor when a remote edit arrives', async () => {
  await receiveEditWhileTyping();

  expect(screen.getByDisplayValue('Typed here')).toBeOnTheScreen();
});

it('puts the remote edit in Recently deleted when the editor saves over it', async () => {
  const { tablet, syncApp } = await receiveEditWhileTyping();

  await pressButton('Save');
  await screen.findByText('Note saved');
  await syncApp();
  await tablet.runSync();

  expect(await tablet.listDeletedTexts()).toEqual(['Typed on the tablet']);
});
