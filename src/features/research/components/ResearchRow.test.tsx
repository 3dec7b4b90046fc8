import { act, screen } from '@testing-library/react-native';

import type { ResearchLink } from '@/domain/records';
import { buildBook, buildResearchLink } from '@test/builders';
import { pressButton, renderApp } from '@test/renderApp';

async function openBook(links: ResearchLink[] = []) {
  const { services } = await renderApp({ records: [buildBook(), ...links] });
  await pressButton(/^The Salt Road/);
  await screen.findByText('WorldCat');
  return services;
}

it('opens a link with the values of the book', async () => {
  const services = await openBook();
  await pressButton('Open Library');
  expect(services.openWebPage).toHaveBeenCalledWith(
    'https://openlibrary.org/search?title=The%20Salt%20Road&author=Imogen%20Harte',
  );
});

it('omits a link that is not enabled', async () => {
  await openBook([buildResearchLink({ enabled: false })]);
  expect(screen.queryByText('Town library')).toBeNull();
});

it('disables a stored link whose template is invalid', async () => {
  await openBook([buildResearchLink({ template: 'sms:{title}' })]);
  expect(screen.getByRole('button', { name: 'Town library' })).toBeDisabled();
  expect(screen.getByText('Town library needs a valid address.')).toBeOnTheScreen();
});

it('gives one reason for links that lack the same field', async () => {
  await renderApp({ records: [buildBook({ authors: [] })] });
  await pressButton(/^The Salt Road/);
  expect(
    await screen.findByText('Open Library and WorldCat need this book’s author.'),
  ).toBeOnTheScreen();
});

it('shows a message instead of the browser when offline', async () => {
  const services = await openBook();
  act(() => services.networkMonitor.setOnline(false));
  await pressButton('Open Library');
  expect(await screen.findByText('Research links need a connection')).toBeOnTheScreen();
  expect(services.openWebPage).not.toHaveBeenCalled();
});

it('shows an error when the browser fails to open', async () => {
  const services = await openBook();
  services.openWebPage.mockRejectedValue(new Error('No browser is installed'));
  await pressButton('Open Library');
  expect(await screen.findByText('That page could not be opened. Try again.')).toBeOnTheScreen();
});
