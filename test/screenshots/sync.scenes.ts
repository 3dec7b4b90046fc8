import { scene } from './scene';
import { AppDriver } from '../e2e/AppDriver';
import { editSampleNote, syncDevices } from '../e2e/syncSteps';

const BADGES = {
  signedOut: 'Signed out',
  newerFormat: 'Update needed',
};

async function rateSampleBook(device: AppDriver, rating: string) {
  await device.pressButton(/^The Salt Regent/);
  await device.pressControl('radio', rating);
  await device.pressButton('Back');
}

scene('iCloud sync', async ({ app, captureState }) => {
  await app.openPreview({ library: 'sample' });
  await app.pressTab('Settings');
  await app.getText(/^Synced$/).waitFor();
  await captureState('sync-up-to-date');
  for (const [cloudState, badge] of Object.entries(BADGES)) {
    await app.selectDevOption('Cloud state', cloudState);
    await app.getText(new RegExp(`^${badge}$`)).waitFor();
    await captureState(`sync-${cloudState}`);
  }
  await app.setOffline(true);
  await captureState('sync-offline');
  await app.pressControl('switch', 'Sync with iCloud');
  await captureState('sync-off');
});

scene('failed writes', async ({ app, captureState }) => {
  await app.openPreview({ library: 'sample' });
  await app.selectDevOption('Cloud state', 'storageFull');
  await rateSampleBook(app, '2 stars');
  await app.pressTab('Settings');
  await app.getText(/^Your storage is full/).waitFor();
  await captureState('sync-storage-full');
  await app.selectDevOption('Cloud state', 'failedWrites');
  await app.getText(/^Not synced$/).waitFor();
  await captureState('sync-failed');
});

scene('Android backup', async ({ app, captureState }) => {
  await app.openPreview({ library: 'sample', cloud: 'android' });
  await app.pressTab('Settings');
  await app.getText(/^Ready$/).waitFor();
  await captureState('auto-backup-ready');
  await app.selectDevOption('Cloud state', 'nearlyFull');
  await app.getText(/^Nearly full$/).waitFor();
  await captureState('auto-backup-nearly-full');
  await app.pressControl('switch', 'Google backup');
  await captureState('auto-backup-turn-off');
  await app.pressButton('Cancel');
  await app.getText('Turn off backup?').waitFor({ state: 'hidden' });
  await app.pressButton(/^Choose a folder/);
  await captureState('auto-backup-location-sheet');
  await app.pressControl('radio', /^A folder you choose/);
  await app.getText(/^Synced$/).waitFor();
  await captureState('sync-directory');
  await app.selectDevOption('Cloud state', 'directoryUnavailable');
  await app.getText(/^No folder$/).waitFor();
  await captureState('sync-directory-unavailable');
});

scene('recently deleted', async ({ app, captureState }) => {
  await app.openPreview({ library: 'sample' });
  await app.pressButton(/^The Salt Regent/);
  await app.pressTab(/^Notes/);
  await app.pressButton(/^The old king/);
  await app.pressButton('Delete note');
  await app.pressTab(/^Quotes/);
  await app.pressButton(/^A throne is only/);
  await app.pressButton('Delete quote');
  await app.pressButton('More actions');
  await app.pressButton('Delete book');
  await app.pressButton('Delete');
  await app.pressTab('Settings');
  await app.pressButton('Recently deleted');
  await app.getControl('button', 'Delete all').waitFor();
  await captureState('recently-deleted');
  await app.pressButton(/^A throne is only/);
  await captureState('recently-deleted-quote');
  await app.pressButton('Close sheet');
  await app.pressButton(/^The Salt Regent/);
  await captureState('recently-deleted-book');
  await app.pressButton('Delete forever');
  await app.getText('Delete forever?').waitFor();
  await captureState('recently-deleted-confirm');
  await app.pressButton('Cancel');
  await app.pressButton('Delete all');
  await app.pressButton('Delete');
  await app.getText('Nothing deleted').waitFor();
  await captureState('recently-deleted-empty');
});

scene('conflict', async ({ app: phone, context, captureState }) => {
  const tablet = new AppDriver(await context.newPage());
  await phone.openPreview({ library: 'sample' });
  await phone.pressTab('Settings');
  await phone.getText(/^Synced$/).waitFor();
  await phone.setOffline(true);
  await phone.pressTab('Library');
  await tablet.openPreview({ device: '2' });

  await editSampleNote(phone, 'Each meal is smaller than the one before.');
  await rateSampleBook(phone, '2 stars');
  await rateSampleBook(tablet, '3 stars');
  await editSampleNote(tablet, 'The table is bare by the last chapter.');
  await syncDevices(tablet);
  await phone.setOffline(false);

  await phone.getText(/^Changed on two devices/).waitFor();
  await captureState('sync-conflict-toast');
  await phone.pressTab('Settings');
  await phone.pressButton('Recently deleted');
  await phone.pressButton(/^Each meal/);
  await captureState('recently-deleted-conflict');
  await phone.pressButton('Close sheet');
  await phone.pressButton(/^The Salt Regent, 2 stars/);
  await captureState('recently-deleted-book-conflict');
});
