import { scene } from './scene';

scene('selection', async ({ app, captureState }) => {
  await app.openPreview({ library: 'sample' });
  await app.pressButton('Select books');
  await app.pressControl('checkbox', /^The Salt Regent/);
  await app.pressControl('checkbox', /^Low Tide/);
  await captureState('selection');
  await app.pressButton('Set status');
  await captureState('selection-status');
  await app.pressButton('Close sheet');
  await app.pressButton('Add a tag or theme');
  await captureState('selection-labels');
  await app.pressButton('Close sheet');
  await app.pressButton('Delete books');
  await captureState('selection-delete');
  await app.pressButton('Cancel');
  await app.pressButton('Merge two books');
  await captureState('merge-books');
});

scene('labels', async ({ app, captureState }) => {
  await app.openPreview({ library: 'sample' });
  await app.pressTab('Settings');
  await app.pressButton(/^Tags and themes/);
  await captureState('labels');
  await app.pressButton(/^historical,/);
  await captureState('labels-menu');
  await app.pressButton('Merge into another tag');
  await app.getText('Merge “historical” into').waitFor();
  await captureState('labels-merge');
  await app.pressButton('Close sheet');
  await app.pressButton(/^historical,/);
  await app.pressButton('Rename');
  await app.fillField('Name', 'history');
  await captureState('labels-rename');
});

scene('no labels', async ({ app, captureState }) => {
  await app.openPreview();
  await app.pressTab('Settings');
  await app.pressButton(/^Tags and themes/);
  await app.getText('No tags yet').waitFor();
  await captureState('labels-empty');
});

scene('duplicate books', async ({ app, captureState }) => {
  await app.openPreview({ library: 'sample' });
  await app.pressButton('Add to your library');
  await app.pressButton(/^Manual/);
  await app.fillField('Title (required)', 'Low Tide: A Novel');
  await app.fillField('Authors', 'Søren Vestergaard');
  await app.pressButton('Save');
  await app.pressButton('More actions');
  await captureState('book-menu');
  await app.pressButton('Merge with another book');
  await app.getText('Likely the same').waitFor();
  await captureState('merge-picker');
  await app.pressButton('Close');
  await app.pressButton('Back');
  await app.pressTab('Settings');
  await app.pressButton(/^Duplicate books/);
  await captureState('duplicate-books');
  await app.pressButton(/^Keep both/);
  await captureState('duplicate-books-empty');
});
