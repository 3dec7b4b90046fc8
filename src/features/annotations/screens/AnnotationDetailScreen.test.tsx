import { screen } from '@testing-library/react-native';

import { getRecord } from '@/database/readRecords';
import { buildBook, buildQuote } from '@test/builders';
import { fillField, pressButton, pressTab, renderApp } from '@test/renderApp';

const book = buildBook();
const quote = buildQuote({
  bookId: book.id,
  text: 'A promise in stone',
  comment: 'On harbours',
  tags: ['tides'],
});

async function openQuote() {
  const app = await renderApp({ records: [book, quote] });
  await pressButton(/^The Salt Road/);
  await pressTab(/^Quotes/);
  await pressButton(/^A promise in stone/);
  await screen.findByRole('button', { name: 'Edit quote' });
  return app;
}

it('shows the quote with its comment and tags', async () => {
  await openQuote();
  expect(screen.getByText('“A promise in stone”')).toBeOnTheScreen();
  expect(screen.getByText('On harbours')).toBeOnTheScreen();
  expect(screen.getByText('tides')).toBeOnTheScreen();
});

it('shows the new text after an edit', async () => {
  await openQuote();
  await pressButton('Edit quote');
  await fillField('Quote (required)', 'A promise in granite');
  await pressButton('Save');
  expect(await screen.findByText('“A promise in granite”')).toBeOnTheScreen();
});

it('offers to continue an edit that was not saved', async () => {
  await openQuote();
  await pressButton('Edit quote');
  await fillField('Quote (required)', 'A promise in granite');
  await pressButton('Close');
  await pressButton(/^Continue draft/);
  expect(await screen.findByLabelText('Quote (required)')).toHaveDisplayValue(
    'A promise in granite',
  );
});

it('marks the quote as a favourite', async () => {
  const { database } = await openQuote();
  await pressButton('Add to favourites');
  await screen.findByRole('button', { name: 'Remove from favourites' });
  expect(await getRecord(database, 'quote', quote.id)).toMatchObject({ favorite: true });
});

it('returns to the book after deleting the quote', async () => {
  await openQuote();
  await pressButton('Delete quote');
  expect(await screen.findByText('No quotes yet')).toBeOnTheScreen();
});

it('restores a deleted quote with Undo', async () => {
  await openQuote();
  await pressButton('Delete quote');
  await screen.findByText('No quotes yet');
  await pressButton('Undo');
  expect(await screen.findByText('“A promise in stone”')).toBeOnTheScreen();
});
