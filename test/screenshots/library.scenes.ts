import { scene } from './scene';

scene('library', async ({ app, captureState }) => {
  await app.openPreview({ library: 'sample' });
  await app.getControl('button', /^The Salt Regent/).waitFor();
  await captureState('library-grid');
  await app.pressButton('Add to your library');
  await captureState('library-add-sheet');
  await app.pressButton('Close sheet');
  await app.pressButton('Show as list');
  await captureState('library-list');
  await app.pressButton('Sort and filter');
  await app.pressControl('checkbox', 'poetry, tag');
  await app.pressControl('checkbox', 'power, theme');
  await captureState('library-filter-sheet');
  await app.pressButton('Done');
  await captureState('library-no-match');
});

scene('first book', async ({ app, captureState }) => {
  await app.openPreview();
  await app.getText('No books yet').waitFor();
  await captureState('library-empty');
  await app.pressButton('Add manually');
  await app.fillField('Title (required)', 'The Glass Meridian');
  await app.fillField('Authors', 'Vera Ashdown');
  await app.pressButton('Add to authors');
  await app.fillField('ISBN', '9780000000001');
  await captureState('book-form-invalid-isbn');
  await app.pressButton('Close');
  await captureState('book-form-discard');
  await app.pressButton('Keep editing');
  await app.getText('Discard your changes?').waitFor({ state: 'detached' });
  await app.fillField('ISBN', '');
  await app.pressButton('Save');
  await app.getText('No notes yet').waitFor();
  await captureState('book-detail-empty');
});
