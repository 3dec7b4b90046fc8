import { scene } from './scene';

scene('recommendations', async ({ app, captureState }) => {
  await app.openPreview({ library: 'sample' });
  await app.pressTab('Recommendations');
  await app.getText('Your reading portrait').waitFor();
  await captureState('recommendations-portrait');

  await app.pressButton('Adjust what is sent');
  await captureState('recommendations-descriptors');
  await app.pressButton('Done');

  await app.setOffline(true);
  await captureState('recommendations-offline');
  await app.setOffline(false);

  await app.pressButton('Get recommendations');
  await app
    .getControl('button', /^Add to want-to-read/)
    .first()
    .click();
  await app.getControl('button', /^Open /).waitFor();
  await captureState('recommendations-suggestions');

  await app.selectDevOption('Server', 'timeout');
  await app.pressButton('Get recommendations');
  await captureState('recommendations-loading');
  await app.getText('That took too long').waitFor();
  await captureState('recommendations-timeout');
});

scene('recommendations before tagging', async ({ app, captureState }) => {
  await app.openPreview();
  await app.pressTab('Recommendations');
  await app.getText('Tag a few more books').waitFor();
  await captureState('recommendations-no-books');

  await app.pressButton('Add books in Library');
  await app.pressButton('Add manually');
  await app.fillField('Title (required)', 'The Glass Meridian');
  await app.pressButton('Save');
  await app.pressButton('Back');
  await app.pressTab('Recommendations');
  await app.getText('Choose a book to tag').waitFor();
  await app.pressButton('The Glass Meridian');
  await app.pressControl('checkbox', 'fantasy');
  await captureState('recommendations-quick-tags');
  await app.pressButton('Done');
  await captureState('recommendations-too-few-tags');
});
