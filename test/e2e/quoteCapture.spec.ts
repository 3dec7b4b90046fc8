import { expect } from '@playwright/test';

import { test } from './AppDriver';

const RECOGNITION_TIMEOUT_MS = 90_000;

test('recognises a quote that runs over two rendered pages', async ({ app }) => {
  await app.openPreview({ library: 'sample' });
  await app.pressButton(/^The Salt Regent/);
  await app.pressTab(/^Quotes/);
  await app.pressButton('Scan from page');

  await app.pressButton('Take photo');
  await app.getControl('checkbox', /^A harbour/).click({ timeout: RECOGNITION_TIMEOUT_MS });
  await app.pressControl('checkbox', /keep remem-$/);
  await app.pressButton('Select between');
  await app.pressButton('Continue on the next page');

  await app.getControl('combobox', 'Camera sees').selectOption('followingPage');
  await app.pressButton('Take photo');
  await app.getControl('checkbox', /^bering/).click({ timeout: RECOGNITION_TIMEOUT_MS });
  await app.pressButton('Use 14 lines');

  await expect(app.getControl('textbox', 'Quote (required)')).toHaveValue(
    'A harbour is a promise made deliberately, in stone, to people who have not yet been born. ' +
      'Its builders need the self-control to finish what they will never use themselves.\n\n' +
      'Maren understood this only after the winter of the long tides, when the lamplighter fell ' +
      'ill and she climbed the tower in his stead. From there the town was small enough to ' +
      'forgive. She counted the windows as they brightened, one after another, and thought that ' +
      'to govern a place was mostly to keep remembering who was still out on the water.',
  );
  await expect(app.getControl('textbox', 'Page or location')).toHaveValue('108–109');
  await app.pressButton('Save');
  await expect(app.getText('Quote saved')).toBeVisible();
});
