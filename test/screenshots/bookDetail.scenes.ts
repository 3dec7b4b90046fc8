import { scene } from './scene';

scene('book detail', async ({ app, captureState }) => {
  await app.openPreview({ library: 'sample' });
  await app.pressButton(/^The Salt Regent/);
  await app.pressTab(/^Cross-refs/);
  await captureState('book-detail-cross-refs');
  await app.pressButton(/^Edit link to/);
  await captureState('cross-ref-editor');
  await app.pressButton('Close');
  await app.pressButton('Link a book');
  await captureState('cross-ref-picker');
  await app.pressButton('Close');
  await app.pressTab(/^Quotes/);
  await captureState('book-detail-quotes');
  await app.pressButton(/^A throne is only/);
  await captureState('quote-detail');
  await app.pressButton('Edit quote');
  await captureState('quote-editor');
  await app.pressButton('Close');
  await app.pressButton('Back');
  await app.pressButton('More actions');
  await app.pressButton('Delete book');
  await app.getText('Delete this book?').waitFor();
  await captureState('book-delete-dialog');
  await app.pressButton('Delete');
  await app.getText('Book deleted').waitFor();
  await captureState('library-undo-toast');
});
