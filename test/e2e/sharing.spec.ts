import { expect } from '@playwright/test';

import { test } from './AppDriver';
import { downloadFile } from './downloadFile';
import { SAMPLE_LINKS } from '../sampleLinks';

test('a link launches the app, and its quote is saved and shared as a PNG', async ({
  app,
  page,
}) => {
  await app.openPreview();
  await page.goto(`/?link=${SAMPLE_LINKS.quote}`);
  await app.pressButton('Save quote');
  await app.pressButton('Open quote');
  await app.pressButton('Share quote');
  await app.pressButton(/^Share as image/);

  const { buffer } = await downloadFile(app, 'Share image');

  expect(buffer.toString('latin1', 1, 4)).toBe('PNG');
});
