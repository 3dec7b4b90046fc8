import { getImportFixturePath } from '../importFiles';
import { test } from './AppDriver';

test('an imported highlight appears in its book', async ({ app }) => {
  await app.openPreview();
  await app.pressButton('Import');
  await app.chooseFile(/^Kindle highlights, /, getImportFixturePath('clippings/basic.txt'));
  await app.getText('Books in this file').waitFor();
  await app.pressButton('Import');
  await app.pressButton('Done');

  await app.pressButton(/^Slow Rivers/);
  await app.pressTab(/^Quotes/);

  await test.expect(app.getText('Walk at the pace of the water.')).toBeVisible();
});
