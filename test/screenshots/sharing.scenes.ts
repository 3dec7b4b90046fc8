import { scene } from './scene';
import { SAMPLE_LINKS } from '../sampleLinks';

scene('shared items', async ({ app, captureState }) => {
  await app.openPreview();
  await app.selectDevOption('Sample link', 'shortened');
  await app.getControl('button', 'Save quote').waitFor();
  await captureState('shared-quote');
  await app.selectDevOption('Sample link', 'book');
  await app.getControl('button', 'Add to library').waitFor();
  await captureState('shared-book');
  await app.pressButton('Add to library');
  await app.getText('Added to your library').waitFor();
  await captureState('shared-book-added');
  await app.selectDevOption('Sample link', 'quote');
  await app.pressButton('Save quote');
  await app.getText('Quote saved').waitFor();
  await captureState('shared-quote-saved');
  await app.selectDevOption('Sample link', 'book');
  await captureState('shared-book-duplicate');
  for (const problem of ['damaged', 'oversized', 'newer']) {
    await app.selectDevOption('Sample link', problem);
    await captureState(`shared-link-${problem}`);
  }
});

scene('sharing a quote', async ({ app, captureState }) => {
  await app.openPreview();
  await app.selectDevOption('Sample link', 'quote');
  await app.pressButton('Save quote');
  await app.pressButton('Open quote');
  await app.pressButton('Share quote');
  await captureState('quote-share-sheet');
  await app.pressButton(/^Share as image/);
  for (const style of ['Paper', 'Cloth', 'Ink']) {
    await app.pressTab(style);
    await captureState(`quote-image-${style.toLowerCase()}`);
  }
  await app.selectDevOption('Sample link', 'shortened');
  await app.pressButton('Save quote');
  await app.pressButton('Open quote');
  await app.pressButton('Share quote');
  await app.pressButton(/^Share as image/);
  await app.getControl('button', 'Share image').waitFor();
  await captureState('quote-image-long');
});

scene('pasted link', async ({ app, captureState }) => {
  await app.openPreview();
  await app.pressTab('Search');
  await app.fillField('Search books, notes and quotes', SAMPLE_LINKS.quote);
  await app.getControl('button', 'Open shared quote').waitFor();
  await captureState('search-pasted-link');
});
