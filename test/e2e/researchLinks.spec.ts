import { expect } from '@playwright/test';

import { test } from './AppDriver';

const LONG_PRESS_MS = 1000;

test('keeps the order of dragged research links after a reload', async ({ app, page }) => {
  async function openLinks() {
    await app.pressTab('Settings');
    await app.pressButton(/^Research links/);
  }
  const firstSwitch = page.getByRole('switch').first();
  await app.openPreview();
  await openLinks();

  await app.getControl('button', /^Open Library,/).hover();
  const target = await app
    .getControl('button', /^WorldCat,/)
    .evaluate((row) => row.getBoundingClientRect());
  await page.mouse.down();
  await page.waitForTimeout(LONG_PRESS_MS);
  await page.mouse.move(target.x + target.width / 2, target.bottom, { steps: 20 });
  await page.mouse.up();
  await expect(firstSwitch).toHaveAccessibleName('Show WorldCat');

  await app.pressButton('Back');
  await app.openPreview();
  await openLinks();
  await expect(firstSwitch).toHaveAccessibleName('Show WorldCat');
});
