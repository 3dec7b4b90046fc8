import { scene } from './scene';

scene('settings', async ({ app, captureState }) => {
  await app.openPreview();
  await app.pressTab('Settings');
  await app.getText('2 enabled').waitFor();
  await captureState('settings');
  await app.pressButton(/^Appearance/);
  await captureState('appearance');
  await app.pressButton('Back');
  await app.pressButton(/^About/);
  await captureState('about');
  await app.pressButton(/^Credits/);
  await captureState('credits');
  await app.pressButton('Back');
  await app.pressButton(/^Licences/);
  await captureState('licenses');
  await app.pressButton(/fonts\/lora/);
  await captureState('license-text');
});
