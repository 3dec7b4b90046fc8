import { screen } from '@testing-library/react-native';

import { buildBook, buildNote } from '@test/builders';
import { enterThematicQuery } from '@test/enterThematicQuery';
import { renderApp } from '@test/renderApp';

beforeEach(async () => {
  const book = buildBook();
  const notes = ['the king ruled by fear', 'a recipe for lemon cake'].map((text) =>
    buildNote({ bookId: book.id, text }),
  );
  await renderApp({ records: [book, ...notes] });
});

it('finds the note "the king ruled by fear" for the query "power"', async () => {
  await enterThematicQuery('power');
  expect(await screen.findByRole('button', { name: /^the king ruled by fear/ })).toBeOnTheScreen();
});

it('leaves an unrelated note out of the results for "power"', async () => {
  await enterThematicQuery('power');
  await screen.findByRole('button', { name: /^the king ruled by fear/ });
  expect(screen.queryByText(/lemon cake/)).toBeNull();
});
