import { buildClippings, buildGoodreadsCsv, getImportFixturePath } from '../importFiles';
import { scene } from './scene';

function createFile(name: string, content: string) {
  return { name, mimeType: 'text/plain', buffer: Buffer.from(content) };
}

scene('import', async ({ app, captureState }) => {
  await app.openPreview();
  await app.pressButton('Import');
  await captureState('import-sources');
  await app.chooseFile(/^Goodreads, /, getImportFixturePath('goodreads/no-title-column.csv'));
  await app.getText('Unrecognised file format').waitFor();
  await captureState('import-refused');
  await app.chooseFile('Choose another file', getImportFixturePath('goodreads/isbn-forms.csv'));
  await app.getText('Books in this file').waitFor();
  await captureState('import-preview-books');
  await app.pressButton('Import');
  await app.getText('Import finished').waitFor();
  await captureState('import-result-errors');

  await app.pressButton('Import another file');
  await app.chooseFile(/^Kindle highlights, /, getImportFixturePath('clippings/english-forms.txt'));
  await app.getText('Books in this file').waitFor();
  await captureState('import-preview-clippings');
  await app.pressButton('Show details');
  await captureState('import-preview-details');
  await app.pressButton('Import');
  await app.getText('Import finished').waitFor();
  await captureState('import-result');

  await app.pressButton('Import another file');
  await app.pressButton('Undo import of isbn-forms.csv');
  await captureState('import-undo-dialog');
  await app.pressButton('Undo import');
  await app.getText(/^Undone on/).scrollIntoViewIfNeeded();
  await captureState('import-history');
});

scene('import questions', async ({ app, captureState }) => {
  const file = createFile(
    'my books.csv',
    buildGoodreadsCsv([{ 'Date Added': '04/03/2026' }, { Title: 'Tide Tables' }]),
  );
  await app.openPreview();
  await app.pressButton('Import');
  await app.chooseFile(/^Calibre, /, file);
  await app.getText('Books in this file').waitFor();
  await captureState('import-date-question');
  await app.pressControl('radio', '4 March 2026');
  await app.pressButton('Import');
  await app.pressButton('Done');

  await app.pressButton(/^The Salt Road/);
  await app.pressButton('More actions');
  await app.pressButton(/^Delete/);
  await app.pressButton('Delete');
  await app.pressButton('Add to your library');
  await app.pressButton(/^Import, /);
  await app.chooseFile(
    /^Kindle highlights, /,
    createFile('My Clippings.txt', buildClippings([{}, { header: 'Tide Tables (Imogen Harte)' }])),
  );
  await app.getControl('button', 'Restore The Salt Road').waitFor();
  await captureState('import-deleted-book');
});

scene('import progress', async ({ app, captureState }) => {
  const entries = Array.from({ length: 60_000 }, (_, index) => ({ location: String(index + 1) }));
  await app.openPreview();
  await app.pressButton('Import');
  await app.chooseFile(
    /^Kindle highlights, /,
    createFile('My Clippings.txt', buildClippings(entries)),
  );
  await app.pressButton('Import');
  await app.getText(/^[1-9]\d?%/).waitFor();
  await captureState('import-progress');
});
