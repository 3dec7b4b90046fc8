import { screen } from '@testing-library/react-native';

import { DARK_COLORS } from '@/themes/colors';
import { createTestServices } from '@test/createTestServices';
import { createInMemoryBookIndex } from '@test/fakes/seedBookIndex';
import {
  fillField,
  pressButton,
  pressControl,
  pressTab,
  renderApp,
  restartApp,
} from '@test/renderApp';

async function openSetting(name: RegExp, services = createTestServices()) {
  await renderApp({ services });
  await pressTab('Settings');
  await pressButton(name);
  return services;
}

describe('Appearance', () => {
  it('applies the dark colours at once', async () => {
    await openSetting(/^Appearance/);
    await pressControl('radio', 'Dark');
    expect(screen.getByRole('heading', { name: 'Appearance' })).toHaveStyle({
      color: DARK_COLORS.onSurface,
    });
  });

  it('scales the sample with the text size', async () => {
    await openSetting(/^Appearance/);
    await pressControl('radio', 'Largest text');
    expect(screen.getByText(/Some books are to be tasted/)).toHaveStyle({ fontSize: 17 * 1.5 });
  });

  it('keeps the choices after a restart', async () => {
    const services = await openSetting(/^Appearance/);
    await pressControl('radio', 'Dark');
    await pressControl('radio', 'Large text');
    await restartApp(services);
    await pressTab('Settings');
    expect(await screen.findByText('Dark · Large text')).toBeOnTheScreen();
  });
});

describe('About', () => {
  it('shows the credit stored in the book index', async () => {
    const bookIndex = createInMemoryBookIndex([], { credit: 'Records from the town library' });
    await openSetting(/^About/, { ...createTestServices(), bookIndex });
    await pressButton(/^Credits/);
    expect(await screen.findByText('Records from the town library')).toBeOnTheScreen();
  });

  it('shows the license text of a font', async () => {
    await openSetting(/^About/);
    await pressButton(/^Licences/);
    await fillField('Search licences', 'Lora');
    await pressButton(/fonts\/lora/);
    expect(await screen.findByText(/SIL OPEN FONT LICENSE/)).toBeOnTheScreen();
  });

  it('shows an empty state when no package matches the search', async () => {
    await openSetting(/^About/);
    await pressButton(/^Licences/);
    await fillField('Search licences', 'no such package');
    expect(await screen.findByText('No matches')).toBeOnTheScreen();
  });
});
