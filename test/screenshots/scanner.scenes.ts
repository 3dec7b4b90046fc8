import { scene } from './scene';
import type { AppDriver } from '../e2e/AppDriver';

async function openScanner(app: AppDriver) {
  await app.pressButton('Scan');
  await app.getControl('heading', 'Scan ISBN').waitFor();
}

async function selectCameraSample(app: AppDriver, sampleName: string) {
  await app.getControl('combobox', 'Camera sees').selectOption(sampleName);
}

scene('scan one book', async ({ app, captureState }) => {
  await app.openPreview();
  await openScanner(app);
  await app.pressControl('switch', 'Torch');
  await captureState('scanner');
  await selectCameraSample(app, 'notIsbn');
  await app.getText('Not a valid ISBN').waitFor();
  await captureState('scanner-invalid');
  await app.pressButton('Type the ISBN instead');
  await app.fillField('ISBN', '0-451-52917-0');
  await captureState('scanner-typed');
  await app.pressButton('Look up');
  await app.getText('Remove cover').waitFor();
  await captureState('book-form-confirm');
});

scene('keep scanning', async ({ app, captureState }) => {
  await app.openPreview();
  await openScanner(app);
  await app.pressControl('switch', 'Keep scanning');
  for (const [index, sampleName] of ['tier1', 'tier3', 'unknown', 'tier2'].entries()) {
    await selectCameraSample(app, sampleName);
    await app.getText(new RegExp(`${index + 1} books? added`)).waitFor();
  }
  await captureState('scanner-batch');
  await selectCameraSample(app, 'notIsbn');
  await app.getText('Not a valid ISBN').waitFor();
  await captureState('scanner-batch-invalid');
});

scene('unknown ISBN', async ({ app, captureState }) => {
  await app.openPreview();
  await openScanner(app);
  await selectCameraSample(app, 'unknown');
  await app.getText(/No details found/).waitFor();
  await captureState('book-form-not-found');
  await app.pressButton('Photograph the cover');
  await selectCameraSample(app, 'cover');
  // A trial click waits until the shutter is enabled, without pressing it.
  await app.getControl('button', 'Take photo').click({ trial: true });
  await captureState('cover-camera');
  await app.pressButton('Take photo');
  await app.getControl('radio', 'Use The Tidal Orchard as the title').click({ timeout: 120_000 });
  await captureState('book-form-cover-text');
});

scene('title suggestions', async ({ app, captureState }) => {
  await app.openPreview();
  await app.pressButton('Add manually');
  await app.fillField('Title (required)', 'The Gr');
  await app.getText('The Great Gatsby').waitFor();
  await captureState('book-form-suggestions');
});

scene('pending lookup', async ({ app, captureState }) => {
  await app.openPreview();
  await app.setOffline(true);
  await openScanner(app);
  await selectCameraSample(app, 'unknown');
  await app.getText('Saved while offline').waitFor();
  await captureState('book-detail-pending');
  await app.setOffline(false);
  await app.getText('This book needs a title').waitFor();
  await captureState('book-detail-untitled');
});

scene('slow lookup', async ({ app, captureState }) => {
  await app.openPreview();
  await app.selectDevOption('Tier 2', 'timeout');
  await app.selectDevOption('Tier 3', 'timeout');
  await openScanner(app);
  await selectCameraSample(app, 'tier2');
  await app.getText('Looking up this book…').waitFor();
  await captureState('scanner-looking-up');
  await app.getText('The lookup did not finish.').waitFor();
  await captureState('book-form-lookup-failed');
});

scene('camera permission', async ({ app, captureState }) => {
  await app.openPreview();
  for (const permission of ['undetermined', 'denied', 'blocked']) {
    await app.selectDevOption('Camera permission', permission);
    await openScanner(app);
    await captureState(`camera-${permission}`);
    await app.pressButton('Close');
  }
});

scene('missing covers', async ({ app, captureState }) => {
  await app.openPreview();
  await app.setOffline(true);
  await app.pressButton('Add manually');
  await app.fillField('ISBN', '0-451-52917-0');
  await app.getText(/Found by its ISBN/).waitFor();
  await app.pressButton('Save');
  await app.pressButton('Back');
  await app.pressTab('Settings');
  await app.getText('Covers need a connection').waitFor();
  // Each layout moves the covers card, which is just above About.
  await app.getControl('button', 'About').evaluate((row) => {
    setInterval(() => row.scrollIntoView(), 100);
  });
  await captureState('covers-offline');
  await app.pressButton('Stop fetching covers');
  await captureState('covers-question');
  await app.setOffline(false);
  await app.selectDevOption('Tier 2', 'timeout');
  await app.selectDevOption('Tier 3', 'timeout');
  await app.pressButton('Fetch covers');
  await captureState('covers-progress');
  await app.getText('1 cover could not be fetched').waitFor();
  await captureState('covers-failed');
});
