import { act, screen, waitFor } from '@testing-library/react-native';

import type { Database } from '@/database/Database';
import type { Book } from '@/domain/records';
import { buildBook } from '@test/builders';
import { createTestServices } from '@test/createTestServices';
import { SAMPLE_CODES } from '@test/fakes/sampleCodes';
import { fillField, pressButton, renderApp, waitUntilGone } from '@test/renderApp';
import { buildPendingBook, listStoredBooks } from '@test/scanning';

const TITLE_FIELD = 'Title (required)';

async function openAddForm() {
  const app = await renderApp();
  await pressButton('Add manually');
  return app;
}

async function openEditForm(book: Book, { isOnline = true } = {}) {
  const services = createTestServices();
  services.networkMonitor.setOnline(isOnline);
  const app = await renderApp({ services, records: [book] });
  await pressButton(/, (Pending lookup|Want to read)$/);
  await pressButton('Edit book');
  await screen.findByLabelText(TITLE_FIELD);
  return app;
}

async function saveForm() {
  await pressButton('Save');
  await screen.findByText('No notes yet');
}

function waitForFetchedCover(database: Database) {
  return waitFor(async () =>
    expect(await listStoredBooks(database)).toMatchObject([
      { coverSource: 'auto', coverUri: expect.any(String) },
    ]),
  );
}

describe('an ISBN in the form', () => {
  it('fills in the details and the cover', async () => {
    const { database } = await openAddForm();

    await fillField('ISBN', SAMPLE_CODES.tier2);
    await screen.findByRole('button', { name: 'Remove cover' });
    await saveForm();

    expect(await listStoredBooks(database)).toMatchObject([
      {
        title: 'The Glass Meridian',
        authors: ['Vera Ashdown'],
        year: 2019,
        publisher: 'Larkspur Press',
        pages: 312,
        coverUri: expect.stringContaining(SAMPLE_CODES.tier2),
      },
    ]);
  });

  it('replaces the details that an earlier ISBN filled in', async () => {
    await openAddForm();
    await fillField('ISBN', SAMPLE_CODES.tier2);
    await screen.findByDisplayValue('The Glass Meridian');

    await fillField('ISBN', SAMPLE_CODES.tier3);

    expect(await screen.findByDisplayValue('A Winter Almanac')).toBeOnTheScreen();
  });

  it('clears the details of an earlier ISBN when no tier knows it', async () => {
    await openAddForm();
    await fillField('ISBN', SAMPLE_CODES.tier2);
    await screen.findByDisplayValue('Larkspur Press');

    await fillField('ISBN', SAMPLE_CODES.unknown);

    await waitFor(() => expect(screen.getByLabelText('Publisher')).toHaveDisplayValue(''));
  });

  it('keeps a typed title that equals the title of an earlier ISBN', async () => {
    await openAddForm();
    await fillField(TITLE_FIELD, 'The Glass Meridian');
    await fillField('ISBN', SAMPLE_CODES.tier2);
    await screen.findByDisplayValue('Larkspur Press');

    await fillField('ISBN', SAMPLE_CODES.tier3);
    await screen.findByDisplayValue('Heron Books');

    expect(screen.getByLabelText(TITLE_FIELD)).toHaveDisplayValue('The Glass Meridian');
  });

  it('gets its cover back after Remove cover', async () => {
    const { database } = await openAddForm();
    await fillField('ISBN', SAMPLE_CODES.tier2);
    await pressButton('Remove cover');

    await pressButton('Fetch the cover');
    await saveForm();

    expect(await listStoredBooks(database)).toMatchObject([{ coverUri: expect.any(String) }]);
  });

  it('does not replace a cover that the reader chose', async () => {
    const { services, database } = await openAddForm();
    services.imagePicker.pickImage.mockResolvedValue('file:///photos/cover.jpg');
    await pressButton('Choose from photos');

    await fillField('ISBN', SAMPLE_CODES.tier2);
    await waitFor(() => expect(services.coverDownloader.downloadCover).toHaveBeenCalled());
    await saveForm();

    expect(await listStoredBooks(database)).toMatchObject([{ coverSource: 'user' }]);
  });

  it('gets its cover on reconnect when it was saved offline', async () => {
    const { services } = await openAddForm();
    act(() => services.networkMonitor.setOnline(false));
    await fillField('ISBN', SAMPLE_CODES.tier1);
    await screen.findByText(/The cover will be fetched later/);
    await saveForm();

    act(() => services.networkMonitor.setOnline(true));

    await waitFor(() => expect(services.coverDownloader.downloadCover).toHaveBeenCalled());
  });

  it('can be scanned from the field', async () => {
    const { services } = await openAddForm();

    await pressButton('Scan the barcode');
    await services.camera.emitBarcode(SAMPLE_CODES.tier1);

    expect(await screen.findByLabelText('ISBN')).toHaveDisplayValue(SAMPLE_CODES.tier1);
  });
});

describe('a suggested title', () => {
  it('fills in the work, but not the ISBN of an edition', async () => {
    const { database } = await openAddForm();

    await fillField(TITLE_FIELD, 'middlem');
    await pressButton(/^Middlemarch, George Eliot/);
    await saveForm();

    expect(await listStoredBooks(database)).toMatchObject([
      { title: 'Middlemarch', authors: ['George Eliot'], isbn13: null },
    ]);
  });

  it('gets its cover on reconnect when it was saved offline', async () => {
    const { services, database } = await openAddForm();
    act(() => services.networkMonitor.setOnline(false));
    await fillField(TITLE_FIELD, 'middlem');
    await pressButton(/^Middlemarch, George Eliot/);
    await saveForm();

    act(() => services.networkMonitor.setOnline(true));

    await waitForFetchedCover(database);
  });

  it('gives no cover to a book whose title is then replaced', async () => {
    const { database } = await openAddForm();
    await fillField(TITLE_FIELD, 'middlem');
    await pressButton(/^Middlemarch, George Eliot/);
    await screen.findByText('Remove cover');

    await fillField(TITLE_FIELD, 'Romola');
    await waitUntilGone('Remove cover');
    await saveForm();

    expect(await listStoredBooks(database)).toMatchObject([{ coverUri: null }]);
  });
});

describe('a stored book', () => {
  const importedBook = buildBook({ source: 'import', isbn13: SAMPLE_CODES.tier2 });

  it('is not looked up by opening and saving its form', async () => {
    const { services } = await openEditForm(importedBook);

    await fillField('Year', '2001');
    await saveForm();

    expect(services.lookupProviders[0].lookupIsbn).not.toHaveBeenCalled();
  });

  it('gets a cover with Fetch the cover, even after its cover was removed', async () => {
    const { database } = await openEditForm({ ...importedBook, coverSource: 'user' });

    await pressButton('Fetch the cover');
    await screen.findByRole('button', { name: 'Remove cover' });
    await saveForm();

    expect(await listStoredBooks(database)).toMatchObject([
      { coverSource: 'auto', coverUri: expect.any(String) },
    ]);
  });

  it('gets a cover on reconnect when Fetch the cover followed its removal offline', async () => {
    const book: Book = { ...importedBook, coverSource: 'user' };
    const { services, database } = await openEditForm(book, { isOnline: false });
    await pressButton('Fetch the cover');
    await saveForm();

    act(() => services.networkMonitor.setOnline(true));

    await waitForFetchedCover(database);
  });

  it('keeps the typed title when a reconnect completes it during an edit', async () => {
    const book = buildPendingBook(SAMPLE_CODES.tier2);
    const { services, database } = await openEditForm(book, { isOnline: false });
    await fillField(TITLE_FIELD, 'My own title');

    act(() => services.networkMonitor.setOnline(true));
    await screen.findByRole('button', { name: 'Remove Vera Ashdown' });
    await saveForm();

    expect(await listStoredBooks(database)).toMatchObject([
      { title: 'My own title', authors: ['Vera Ashdown'], status: 'want' },
    ]);
  });

  it('stops being pending when its ISBN is removed', async () => {
    const book = buildPendingBook(SAMPLE_CODES.tier2, { title: 'The Salt Road' });
    const { database } = await openEditForm(book, { isOnline: false });

    await fillField('ISBN', '');
    await saveForm();

    expect(await listStoredBooks(database)).toMatchObject([{ status: 'want' }]);
  });
});
