import { act, screen } from '@testing-library/react-native';

import { SAMPLE_CODES } from '@test/fakes/sampleCodes';
import { pressButton, renderApp } from '@test/renderApp';

async function scanBookOffline() {
  const { services } = await renderApp();
  act(() => services.networkMonitor.setOnline(false));
  await pressButton('Scan');
  await services.camera.emitBarcode(SAMPLE_CODES.tier2);
  await screen.findByText('Saved while offline');
  await pressButton('Back');
  return services;
}

it('saves a book that is scanned offline as pending lookup', async () => {
  await scanBookOffline();

  expect(
    await screen.findByRole('button', { name: `ISBN ${SAMPLE_CODES.tier2}, Pending lookup` }),
  ).toBeOnTheScreen();
});

it('fills in the details on reconnect', async () => {
  const services = await scanBookOffline();

  act(() => services.networkMonitor.setOnline(true));

  expect(
    await screen.findByRole('button', { name: 'The Glass Meridian, Vera Ashdown, Want to read' }),
  ).toBeOnTheScreen();
});
