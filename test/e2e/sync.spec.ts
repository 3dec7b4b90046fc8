import { expect } from '@playwright/test';

import { AppDriver, test } from './AppDriver';
import { editSampleNote, syncDevices } from './syncSteps';

test('an edit and a deletion travel between two devices', async ({ app: phone, context }) => {
  const tablet = new AppDriver(await context.newPage());
  await phone.openPreview({ library: 'sample' });
  await tablet.openPreview({ device: '2' });
  await syncDevices(phone, tablet);

  await test.step('an edit on the tablet reaches the phone', async () => {
    await editSampleNote(tablet, 'The table is bare by the last chapter.');
    await syncDevices(tablet, phone);

    await phone.pressButton(/^The Salt Regent/);
    await phone.pressTab(/^Notes/);
    await expect(phone.getText('The table is bare by the last chapter.')).toBeVisible();
  });

  await test.step('a deletion on the phone reaches the tablet', async () => {
    await phone.pressButton('More actions');
    await phone.pressButton('Delete book');
    await phone.pressButton('Delete');
    await syncDevices(phone, tablet);

    await expect(tablet.getControl('button', /^The Salt Regent/)).toBeHidden();
    await tablet.pressTab('Settings');
    await tablet.pressButton('Recently deleted');
    await expect(
      tablet.getControl('button', /^The Salt Regent.*2 notes and 3 quotes/),
    ).toBeVisible();
  });
});
