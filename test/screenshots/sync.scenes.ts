import { scene } from './scene';

const BADGES = {
  signedOut: 'Signed out',
  newerFormat: 'Update needed',
};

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
  await app.pressButton(/^Choose a folder/);
  await captureState('auto-backup-location-sheet');
  await app.pressControl('radio', /^A folder you choose/);
  await app.getText(/^Synced$/).waitFor();
  await captureState('sync-directory');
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
