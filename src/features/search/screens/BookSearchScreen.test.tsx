import { screen } from '@testing-library/react-native';

import { buildBook, buildNote } from '@test/builders';
import { fillField, pressButton, renderApp } from '@test/renderApp';

describe('BookSearchScreen', () => {
  it('finds only the passages of its book', async () => {
    const books = [buildBook({ title: 'Salt' }), buildBook({ title: 'Moon' })];
    const notes = books.map((book) => buildNote({ bookId: book.id, text: 'Tide' }));
    await renderApp({ records: [...books, ...notes] });
    await pressButton(/^Salt/);
    await pressButton('More actions');
    await pressButton('Search this book');

    await fillField('Search this book’s notes and quotes', 'tide');

    expect(await screen.findByRole('button', { name: /^Tide/ })).toHaveAccessibleName('Tide, Salt');
  });
});
