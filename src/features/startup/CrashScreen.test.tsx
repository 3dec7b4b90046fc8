import { render, screen } from '@testing-library/react-native';

import { App } from '@/App';
import { createTestServices } from '@test/createTestServices';
import { pressButton } from '@test/renderApp';

// React logs each error that a boundary catches.
beforeAll(() => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
});

function renderWithOpenError(error: Error) {
  const services = createTestServices();
  services.openSqlDatabase.mockRejectedValueOnce(error);
  render(<App services={services} />);
  return services;
}

it('reports an error that reaches the boundary', async () => {
  const error = new Error('disk I/O error');
  const services = renderWithOpenError(error);

  await screen.findByText('Something went wrong');

  expect(services.crashReporter.reportError).toHaveBeenCalledWith(error);
});

it('starts the app again on Try again', async () => {
  renderWithOpenError(new Error('disk I/O error'));

  await pressButton('Try again');

  expect(await screen.findByText('No books yet')).toBeOnTheScreen();
});

it('asks for an update when a later release wrote the database', async () => {
  const services = createTestServices();
  await (await services.openSqlDatabase()).executeScript('PRAGMA user_version = 999');

  render(<App services={services} />);

  expect(await screen.findByText('Update Endleaf')).toBeOnTheScreen();
});
