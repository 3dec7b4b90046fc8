import { expect } from '@playwright/test';

import type { AppDriver } from './AppDriver';

export async function syncDevices(...devices: AppDriver[]) {
  for (const device of devices) {
    await device.pressTab('Settings');
    await device.pressButton(/^Sync now/);
    await expect(device.getText(/^Synced$/)).toBeVisible();
    await device.pressTab('Library');
  }
}

/** Replaces the text of one note of the sample library, and returns to the Library tab. */
export async function editSampleNote(device: AppDriver, text: string) {
  await device.pressButton(/^The Salt Regent/);
  await device.pressTab(/^Notes/);
  await device.pressButton(/^Every chapter opens/);
  await device.pressButton('Edit note');
  await device.fillField(/^Note/, text);
  await device.pressButton('Save');
  await device.pressButton('Back');
  await device.pressButton('Back');
}
