import path from 'node:path';

import { scene } from './scene';
import type { AppDriver } from '../e2e/AppDriver';
import { downloadFile } from '../e2e/downloadFile';

const BACKUP_FIXTURE_PATH = path.join(__dirname, '../fixtures/backup/v1.zip');

async function openBackupScreen(app: AppDriver) {
  await app.pressTab('Settings');
  await app.pressButton('Back up and restore');
}

scene('export and back up', async ({ app, captureState }) => {
  await app.openPreview({ library: 'sample' });
  await app.pressTab('Settings');
  await app.getControl('button', 'About').scrollIntoViewIfNeeded();
  await captureState('export-settings');
  await app.pressButton('Export CSV');
  await captureState('export-csv-sheet');
  await downloadFile(app, /^Books, /);

  await app.pressButton('Back up and restore');
  const backup = await downloadFile(app, 'Back up now');
  await captureState('backup-overview');
  await app.chooseFile('Choose a backup', { ...backup, buffer: backup.buffer.subarray(0, -100) });
  await app.getText('This backup is damaged').waitFor();
  await captureState('restore-refused');
});

scene('restore', async ({ app, captureState }) => {
  await app.openPreview();
  await openBackupScreen(app);
  await app.chooseFile('Choose a backup', BACKUP_FIXTURE_PATH);
  await app.getText('Restoring will').waitFor();
  await captureState('restore-preview');
  await app.pressButton('Restore');
  await app.getText('Backup restored').waitFor();
  await captureState('restore-result');
  await app.pressButton('Done');

  await app.pressButton(/^Tide Tables/);
  await app.pressButton('More actions');
  await app.pressButton('Delete book');
  await app.pressButton('Delete');
  await app.pressButton(/^The Salt Road/);
  await app.pressButton('Edit book');
  await app.fillField(/^Title/, 'The Salt Roads');
  await app.pressButton(/^Save/);
  await app.pressButton('Back');
  await openBackupScreen(app);
  await app.chooseFile('Choose a backup', BACKUP_FIXTURE_PATH);
  await app.pressControl('switch', 'Bring back earlier versions');
  await captureState('restore-preview-changed-since');
});

scene('restore duplicates', async ({ app, captureState }) => {
  await app.openPreview();
  await app.pressButton('Add manually');
  await app.fillField(/^Title/, 'Tide Tables');
  await app.pressButton(/^Save/);
  await app.pressButton('Back');
  await openBackupScreen(app);
  await app.chooseFile('Choose a backup', BACKUP_FIXTURE_PATH);
  await app.pressButton('Restore');
  await app.getControl('button', 'Review duplicates').waitFor();
  await captureState('restore-result-duplicates');
});

scene('backup progress', async ({ app, captureState }) => {
  await app.openPreview({ library: 'sample' });
  await openBackupScreen(app);
  // The backup is suspended at the hash of its second file.
  await app.page.evaluate(() => {
    const digests = [new ArrayBuffer(32)];
    crypto.subtle.digest = async () => digests.pop() ?? new Promise(() => undefined);
  });
  await app.pressButton('Back up now');
  await app.getControl('progressbar', 'Backing up').waitFor();
  await captureState('backup-progress');
});
