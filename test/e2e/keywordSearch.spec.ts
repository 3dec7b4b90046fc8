import { expect } from '@playwright/test';

import { test } from './AppDriver';

const QUOTE_TEXT = 'Every café keeps its own weather.';

test('finds a new quote by keyword after a reload', async ({ app }) => {
  await app.openPreview();
  await app.pressButton('Add manually');
  await app.fillField('Title (required)', 'The Glass Meridian');
  await app.pressButton('Save');
  await app.pressTab(/^Quotes/);
  await app.pressButton('Add quote');
  await app.fillField('Quote (required)', QUOTE_TEXT);
  await app.pressButton('Save');
  await app.getText('Quote saved').waitFor();

  await app.page.reload();
  await app.pressTab('Search');
  await app.fillField('Search books, notes and quotes', 'CAFE weath');

  const result = app.getControl('button', `${QUOTE_TEXT}, The Glass Meridian`);
  await expect(result.getByTestId('highlight')).toHaveText(['café', 'weather']);
});
