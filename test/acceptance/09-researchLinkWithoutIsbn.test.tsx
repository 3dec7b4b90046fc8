import { screen } from '@testing-library/react-native';

import { buildBook, buildResearchLink } from '@test/builders';
import { pressButton, renderApp } from '@test/renderApp';

it('disables an {isbn} link on a book with no ISBN, and explains why', async () => {
  const link = buildResearchLink({
    name: 'Town library',
    template: 'https://library.example/isbn/{isbn}',
  });
  await renderApp({ records: [buildBook({ title: 'The Salt Road', isbn13: null }), link] });

  await pressButton(/^The Salt Road/);

  expect(await screen.findByRole('button', { name: 'Town library' })).toBeDisabled();
  expect(screen.getByText('Town library needs this book’s ISBN.')).toBeOnTheScreen();
});
