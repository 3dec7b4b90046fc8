import { readFile } from 'node:fs/promises';

import type { AppDriver } from './AppDriver';

/** Presses a button that shares a file, which the preview downloads. */
export async function downloadFile(app: AppDriver, buttonName: string | RegExp) {
  const [download] = await Promise.all([
    app.page.waitForEvent('download'),
    app.pressButton(buttonName),
  ]);
  const buffer = await readFile(await download.path());
  return { name: download.suggestedFilename(), mimeType: 'application/octet-stream', buffer };
}
