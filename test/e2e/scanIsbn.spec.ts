import { expect } from '@playwright/test';

import { test } from './AppDriver';

test('decodes a barcode image and adds the book with its cover', async ({ app }) => {
  await app.openPreview();
  await app.pressButton('Scan');

  await app.getControl('combobox', 'Camera sees').selectOption('tier1');
  await app.getControl('button', 'Remove cover').waitFor();
  await app.pressButton('Save');
  await app.pressButton('Back');

  const book = app.getControl('button', 'Middlemarch, George Eliot, Want to read');
  await expect(book.locator('img')).toHaveJSProperty('naturalWidth', 400);
});

test('finds a book in tier 3 after a malformed reply from tier 2', async ({ app }) => {
  await app.openPreview();
  await app.selectDevOption('Tier 2', 'malformed');
  await app.pressButton('Scan');

  await app.getControl('combobox', 'Camera sees').selectOption('tier3');

  await expect(app.getControl('textbox', 'Title (required)')).toHaveValue('A Winter Almanac');
});
