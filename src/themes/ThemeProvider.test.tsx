import { waitFor } from '@testing-library/react-native';

import { pressButton, pressControl, pressTab, renderApp } from '@test/renderApp';

import { DARK_COLORS } from './colors';

it('applies the chosen appearance to the native interface', async () => {
  const { nativeAppearance } = (await renderApp()).services;
  await pressTab('Settings');
  await pressButton(/^Appearance/);

  await pressControl('radio', 'Dark');

  await waitFor(() => expect(nativeAppearance.setColorScheme).toHaveBeenLastCalledWith('dark'));
  expect(nativeAppearance.setWindowColor).toHaveBeenLastCalledWith(DARK_COLORS.background);
});
