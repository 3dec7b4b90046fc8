import { scene } from './scene';

scene('research links', async ({ app, captureState }) => {
  await app.openPreview();
  await app.pressButton('Add manually');
  await app.fillField(/^Title/, 'The Salt Road');
  await app.fillField(/^Author/, 'Imogen Harte');
  await app.pressButton('Save');
  await app.pressButton('Edit research links');
  await app.pressButton('Add link');
  await captureState('research-presets');
  await app.pressButton(/^Your library’s catalogue/);
  await captureState('research-catalog-systems');
  await app.pressButton(/^Koha/);
  await app.fillField('Catalogue address', 'library.example');
  await captureState('research-catalog-form');
  await app.pressButton('Save');
  await app.getControl('switch', 'Show My library').waitFor();
  await app.pressControl('switch', 'Show My library');
  await app.pressControl('switch', 'Show WorldCat');
  await captureState('research-links');
  await app.pressButton('More actions for WorldCat');
  await captureState('research-link-menu');
  await app.pressButton('Edit');
  await app.getText('Edit link').waitFor();
  await captureState('research-link-editor');
  await app.pressButton('Close');
  await app.pressButton('Add link');
  await app.pressButton(/^Any other site/);
  await app.pressButton('Save');
  await captureState('research-link-errors');
  await app.pressButton('Close');
  await app.pressButton(/^Book sources/);
  await app.pressButton('Back');
  await app.pressButton('Back');
  await captureState('research-row-disabled');
  await app.pressButton('Edit research links');
  for (const name of ['Open Library', 'WorldCat', 'My library', 'Book sources']) {
    await app.pressButton(`More actions for ${name}`);
    await app.pressButton('Delete');
    await app.getControl('switch', `Show ${name}`).waitFor({ state: 'detached' });
  }
  await captureState('research-links-empty');
});
