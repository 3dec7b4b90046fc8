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

scene('long title', async ({ app, captureState }) => {
  const title =
    'A True and Faithful Account of the Voyage of the Schooner Meridian to the Salt Islands, with ' +
    'Observations on the Manners of the Inhabitants, and an Appendix of Tides, Birds and Useful Plants, Corrected';
  await app.openPreview({ library: 'sample' });
  await app.pressButton('Add to your library');
  await app.pressButton(/^Manual/);
  await app.fillField('Title (required)', title);
  await app.fillField('Authors', 'Wilhelmina Featherstonehaugh-Cholmondeley');
  await app.fillField('Tags', 'books to read again on a long winter voyage by sea');
  await app.pressControl('radio', 'Read');
  await app.pressButton('Save');
  await app.getControl('button', 'More actions').waitFor();
  await captureState('long-title-detail');
  await app.pressButton('Add date finished');
  await app.fillField('Finished on', '2021-06-07');
  await app.pressButton('Save');
  await app.getText('Date finished').waitFor({ state: 'detached' });
  await app.pressButton('Finished 7 Jun 2021');
  await captureState('finish-date');
  await app.pressButton('Close sheet');
  await app.pressButton('Back');
  await captureState('long-title-library');
});
