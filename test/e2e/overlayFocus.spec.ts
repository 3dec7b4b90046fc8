import { expect } from '@playwright/test';

import { test } from './AppDriver';

const TAB_PRESS_COUNT = 10;

test('a sheet and a dialog each take the focus, keep it and return it', async ({ app, page }) => {
  async function expectFocusRoundTrip(buttonName: string) {
    const button = app.getControl('button', buttonName);
    const focusedInOverlay = page.getByRole('dialog').locator(':focus');

    await button.press('Enter');
    await expect(focusedInOverlay).toHaveCount(1);

    for (let count = 0; count < TAB_PRESS_COUNT; count++) await page.keyboard.press('Tab');
    await expect(focusedInOverlay).toHaveCount(1);

    await page.keyboard.press('Escape');
    await expect(button).toBeFocused();
  }

  await app.openPreview({ library: 'sample' });
  await expectFocusRoundTrip('Add to your library');

  await app.pressButton('Add to your library');
  await app.pressButton(/^Manual/);
  await app.fillField('Title (required)', 'Low Tide');
  await expectFocusRoundTrip('Close');
});
