import { screen } from '@testing-library/react-native';

import { fillField, pressButton, renderApp } from '@test/renderApp';

it('shows "Not a valid ISBN" when 9780000000001 is typed', async () => {
  await renderApp();
  await pressButton('Add manually');

  await fillField('ISBN', '9780000000001');

  expect(await screen.findByText('Not a valid ISBN')).toBeOnTheScreen();
});
