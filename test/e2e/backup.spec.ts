import { expect } from '@playwright/test';

import { test } from './AppDriver';
import { downloadFile } from './downloadFile';

test('a backup moves the library to another device', async ({ app }) => {
  await app.openPreview({ library: 'sample' });
  const expectedLabel = await app.getControl('tab', /^All/).getAttribute('aria-label');
  await app.pressTab('Settings');
  await app.pressButton('Back up and restore');
  const backup = await downloadFile(app, 'Back up now');

  await app.openPreview({ device: '2' });
  await app.getText('No books yet').waitFor();
  await app.pressTab('Settings');
  await app.pressButton('Back up and restore');
  await app.chooseFile('Choose a backup', backup);
  await app.pressButton('Restore');
  await app.pressButton('Done');

  await expect(app.getControl('tab', /^All/)).toHaveAttribute('aria-label', String(expectedLabel));
});
