import { screen, userEvent } from '@testing-library/react-native';

import type { RecordContent } from '@/domain/records';
import { buildBook } from '@test/builders';
import { createPickedDocument } from '@test/fakes/fakePickedDocument';
import { buildClippings, buildGoodreadsCsv, readImportFixture } from '@test/importFiles';
import { getOnlyRecord, listLiveRecords } from '@test/importPipeline';
import { chooseImportFile, openImportScreen } from '@test/importScreens';
import { pressButton, pressControl, renderApp } from '@test/renderApp';

const AMBIGUOUS_DATE_CSV = buildGoodreadsCsv([{ 'Date Added': '04/03/2026' }]);

async function openPreview(content: string | Uint8Array, records: RecordContent[] = []) {
  const app = await renderApp({ records });
  await openImportScreen();
  await chooseImportFile(app.services, 'Goodreads', content);
  return app;
}

describe('the preview', () => {
  it('shows the counts of new books, duplicates and highlights', async () => {
    const book = buildBook({ title: 'Slow Rivers', authors: ['Tobias Vennick'] });

    await openPreview(readImportFixture('clippings/basic.txt'), [book]);

    expect(await screen.findByLabelText('1 new book')).toBeVisible();
    expect(screen.getByLabelText('1 duplicate')).toBeVisible();
    expect(screen.getByLabelText('3 highlights')).toBeVisible();
  });

  it('writes nothing', async () => {
    const { database } = await openPreview(buildGoodreadsCsv([{}]));

    await screen.findByText('Books in this file');

    expect(await listLiveRecords(database, 'book')).toEqual([]);
  });

  it('says so when the file belongs to another source', async () => {
    await openPreview(readImportFixture('calibre/all-fields.csv'));

    expect(await screen.findByText(/This looks like a Calibre catalogue/)).toBeVisible();
  });

  it('lists a rounded rating with its row', async () => {
    await openPreview(readImportFixture('storygraph/ratings-and-uids.csv'));

    await pressButton('Show details');

    expect(await screen.findByText('Row 2 · 3.75 becomes 4')).toBeVisible();
  });

  it('names the cause when the file is refused', async () => {
    await openPreview('');

    expect(await screen.findByText('Unrecognised file format')).toBeVisible();
    expect(screen.getByText('This file is empty.')).toBeVisible();
  });

  it('reads the file again after a read error', async () => {
    const { services } = await renderApp();
    const document = createPickedDocument('books.csv', buildGoodreadsCsv([{}]));
    jest.spyOn(document, 'readBytes').mockRejectedValueOnce(new Error('EIO'));
    services.documentPicker.pickDocument.mockResolvedValueOnce(document);
    await openImportScreen();
    await pressButton(/^Goodreads, /);

    await pressButton('Try again');

    expect(await screen.findByLabelText('1 new book')).toBeVisible();
  });

  it('returns to the sources on Back', async () => {
    await openPreview(buildGoodreadsCsv([{}]));
    await screen.findByText('Books in this file');

    await pressButton('Back');

    expect(await screen.findByText('Choose a source')).toBeVisible();
  });

  it('disables Import until the date question is answered', async () => {
    await openPreview(AMBIGUOUS_DATE_CSV);

    await screen.findByText(/Which day is 04\/03\/2026/);

    expect(screen.getByRole('button', { name: 'Import' })).toBeDisabled();
  });
});

describe('the import', () => {
  it('stores dates in the order that the reader chose', async () => {
    const { database } = await openPreview(AMBIGUOUS_DATE_CSV);

    await pressControl('radio', '3 April 2026');
    await pressButton('Import');

    await screen.findByText('Import finished');
    expect((await getOnlyRecord(database, 'book')).createdAt).toBe(
      new Date(2026, 3, 3, 12).getTime(),
    );
  });

  it('restores a deleted book that the reader chose to restore', async () => {
    const book = buildBook({ deleted: true, deletionReason: 'user' });
    const { database } = await openPreview(buildClippings([{}]), [book]);

    await pressButton('Restore The Salt Road');
    await pressButton('Import');

    await screen.findByText('Added 1 book and 1 highlight.');
    expect((await getOnlyRecord(database, 'book')).id).toBe(book.id);
  });

  it('lists a bad row with its number and cause in the result', async () => {
    await openPreview(readImportFixture('goodreads/isbn-forms.csv'));

    await pressButton('Import');

    expect(await screen.findByText('1 entry with no title')).toBeVisible();
    expect(screen.getByText('Row 7')).toBeVisible();
  });

  it('adds nothing when it is cancelled', async () => {
    const { services, database } = await openPreview(buildGoodreadsCsv([{}]));
    await screen.findByText('Books in this file');
    const connection = await services.openSqlDatabase();
    const runStatement = connection.run;
    let resumeWrites = () => {};
    const writesResumed = new Promise<void>((resolve) => (resumeWrites = resolve));
    connection.run = (...args) => writesResumed.then(() => runStatement(...args));

    await pressButton('Import');
    await pressButton('Cancel import');
    resumeWrites();

    expect(await screen.findByText('Import cancelled. Nothing was added.')).toBeOnTheScreen();
    expect(await listLiveRecords(database, 'book')).toEqual([]);
  });

  it('can be undone from the list of past imports', async () => {
    const { database } = await openPreview(buildGoodreadsCsv([{}]));
    await pressButton('Import');
    await pressButton('Import another file');

    await pressButton('Undo import of export.txt');
    await userEvent.press(await screen.findByLabelText('Undo import'));

    expect(await screen.findByText(/^Undone on/)).toBeVisible();
    expect(await listLiveRecords(database, 'book')).toEqual([]);
  });
});
