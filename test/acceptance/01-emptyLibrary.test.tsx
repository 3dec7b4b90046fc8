import { screen } from '@testing-library/react-native';

import { renderApp } from '@test/renderApp';

it('shows the empty state and three ways to add a book on a fresh install', async () => {
  await renderApp();

  expect(await screen.findByText('No books yet')).toBeOnTheScreen();
  const labels = screen.getAllByRole('button').map((button) => button.props.accessibilityLabel);
  expect(labels).toEqual(['Scan', 'Add manually', 'Import']);
});
