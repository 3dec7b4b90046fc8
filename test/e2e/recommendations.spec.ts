import { expect } from '@playwright/test';

import { test } from './AppDriver';

test('adds a suggestion from the real backend to the library', async ({ app }) => {
  await app.openPreview({ library: 'sample' });
  await app.pressTab('Recommendations');
  await app.pressButton('Get recommendations');

  await app
    .getControl('button', /^Add to want-to-read/)
    .first()
    .click();
  await app.pressButton(/^Open /);

  await expect(app.getText('No notes yet')).toBeVisible();
});
