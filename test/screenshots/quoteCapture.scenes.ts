import { scene } from './scene';

const RECOGNITION = { timeout: 90_000 };

scene('quote capture', async ({ app, context, captureState }) => {
  await app.openPreview({ library: 'sample' });
  await app.pressButton(/^Add to/);
  await app.pressButton(/^Scan quote/);
  await app.getText('Which book is it from?').waitFor();
  await captureState('quote-book-picker');
  await app.pressButton(/^The Salt Regent/);
  await app.getControl('button', 'Take photo').waitFor();
  await captureState('quote-camera');

  const blankPage = await context.newPage();
  const blankImage = await blankPage.screenshot();
  await blankPage.close();
  const fileChooser = app.page.waitForEvent('filechooser');
  await app.getControl('combobox', 'Camera sees').selectOption('file');
  await (
    await fileChooser
  ).setFiles({ name: 'blank.png', mimeType: 'image/png', buffer: blankImage });
  await app.page.locator('img[src^="blob:"]:visible').waitFor();
  await app.pressButton('Take photo');
  await app.getText('No text found').waitFor(RECOGNITION);
  await captureState('quote-no-text');

  await app.pressButton('Retake');
  await app.getControl('combobox', 'Camera sees').selectOption('firstPage');
  await app.pressButton('Take photo');
  await app.getText('Choose the lines to keep').waitFor(RECOGNITION);
  await captureState('quote-lines');
  await app.pressControl('checkbox', /^A harbour/);
  await app.getControl('checkbox', /^yet been born/).click({ delay: 900 });
  await captureState('quote-lines-selected');
  await app.pressButton('Trim to sentences');
  await app.pressControl('checkbox', /keep remem-$/);
  await app.pressButton('Select between');
  await app.getControl('button', 'Continue on the next page').scrollIntoViewIfNeeded();
  await captureState('quote-lines-long-passage');
  await app.pressButton(/^Use \d+ lines/);
  await captureState('quote-editor-scanned');
});

scene('recognition failure', async ({ app, captureState }) => {
  await app.openPreview({ library: 'sample' });
  await app.selectDevOption('Text recognition', 'fail');
  await app.pressButton(/^Add to/);
  await app.pressButton(/^Scan quote/);
  await app.getText('Which book is it from?').waitFor();
  await app.pressButton(/^The Salt Regent/);
  await app.pressButton('Take photo');
  await app.getText('The page could not be read').waitFor();
  await captureState('quote-recognition-failed');
});

scene('note drafts', async ({ app, captureState }) => {
  await app.openPreview({ library: 'sample' });
  await app.pressButton(/^The Salt Regent/);
  await app.pressTab(/^Notes/);
  await app.pressButton('Add note');
  await app.pressButton('Save');
  await captureState('note-editor-invalid');
  await app.pressButton('Close');

  await app.pressTab(/^Quotes/);
  await app.pressButton(/^A throne is only/);
  await app.pressButton('Edit quote');
  await app.fillField('Comment', 'Compare the harbour chapter.');
  await app.pressButton('Close');
  await captureState('quote-detail-draft');
  await app.pressButton('Continue draft');
  await captureState('quote-editor-draft');
});
