import { scene } from './scene';
import type { AppDriver } from '../e2e/AppDriver';

async function addFirstSuggestion(app: AppDriver): Promise<void> {
  const addedCount = await app.getControl('button', /^Open /).count();
  await app
    .getControl('button', /^Add to want-to-read/)
    .first()
    .click();
  await app
    .getControl('button', /^Open /)
    .nth(addedCount)
    .waitFor();
}

async function saveTaggedBook(app: AppDriver, title: string, tag: string): Promise<void> {
  await app.fillField('Title (required)', title);
  await app.fillField(/^Tags/, tag);
  await app.pressButton('Add to tags');
  await app.pressButton('Save');
  await app.pressButton('Back');
}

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
  await addFirstSuggestion(app);
  await captureState('recommendations-suggestions');

  await app.selectDevOption('Server', 'timeout');
  await app.pressButton('Get recommendations');
  await captureState('recommendations-loading');
  await app.getText('That took too long').waitFor();
  await captureState('recommendations-timeout');
});

scene('recommendations without a result', async ({ app, captureState }) => {
  await app.openPreview({ library: 'sample' });
  await app.pressTab('Recommendations');
  await app.selectDevOption('Server', 'fail');
  await app.pressButton('Get recommendations');
  await app.getText('The service is having trouble').waitFor();
  await captureState('recommendations-server-error');

  await app.selectDevOption('Server', 'refuse');
  await app.pressButton('Try again');
  await app.getText('The request was declined').waitFor();
  await captureState('recommendations-refused');

  await app.selectDevOption('Server', 'fixed');
  await app.pressButton('Try again');
  do {
    await addFirstSuggestion(app);
  } while ((await app.getControl('button', /^Add to want-to-read/).count()) > 0);
  await app.pressButton('Get recommendations');
  await app.getText('No new suggestions').waitFor();
  await captureState('recommendations-nothing-new');
});

scene('recommendations without a server address', async ({ app, captureState }) => {
  await app.openPreview({ library: 'sample', recommendations: 'none' });
  await app.pressTab('Recommendations');
  await app.getText('Recommendations are not available').waitFor();
  await captureState('recommendations-no-server');
});

scene('recommendations with no mapped tag', async ({ app, captureState }) => {
  await app.openPreview();
  await app.pressButton('Add manually');
  await saveTaggedBook(app, 'The Glass Meridian', 'kindle');
  for (const title of ['A Winter Ledger', 'Salt and Lantern']) {
    await app.pressButton('Add to your library');
    await app.pressButton(/manual/i);
    await saveTaggedBook(app, title, 'to-read');
  }
  await app.pressTab('Recommendations');
  await app.getText('Say what your books are about').waitFor();
  await captureState('recommendations-no-mapped-tag');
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
