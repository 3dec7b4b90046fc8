import { screen } from '@testing-library/react-native';

import { SAMPLE_CODES } from '@test/fakes/sampleCodes';
import { pressButton, renderApp } from '@test/renderApp';

async function scanBook() {
  const { services } = await renderApp();
  await pressButton('Scan');
  await services.camera.emitBarcode(SAMPLE_CODES.tier1);
}

it('pre-fills the form with the title, author and cover of a scanned book', async () => {
  await scanBook();

  expect(await screen.findByLabelText('Title (required)')).toHaveDisplayValue('Middlemarch');
  expect(screen.getByRole('button', { name: 'Remove George Eliot' })).toBeOnTheScreen();
  expect(
    await screen.findByTestId('cover-image', { includeHiddenElements: true }),
  ).toBeOnTheScreen();
});

it('shows a scanned book in the library once it is saved', async () => {
  await scanBook();

  await pressButton('Save');
  await pressButton('Back');

  expect(
    await screen.findByRole('button', { name: 'Middlemarch, George Eliot, Want to read' }),
  ).toBeOnTheScreen();
});
