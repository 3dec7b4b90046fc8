import { screen } from '@testing-library/react-native';

import { selectRecords } from '@/database/readRecords';
import { buildBook } from '@test/builders';
import fixtures from '@test/fixtures/sharing/v1-links.json';
import { renderApp } from '@test/renderApp';

it('shows "Already in your library" for a link to a stored book, and makes no copy', async () => {
  const book = buildBook({ isbn13: fixtures.book.item.book.isbn13 });
  const { services, database } = await renderApp({ records: [book] });

  services.links.openUrl(fixtures.book.url);

  expect(await screen.findByText('Already in your library')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Add to library' })).toBeNull();
  expect(await selectRecords(database, 'book', '')).toMatchObject([{ id: book.id }]);
});
