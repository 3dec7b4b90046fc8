import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import type { RecordContent } from '@/domain/records';
import { buildBook, buildCrossRef, buildNote, buildQuote } from '@test/builders';
import { fillField, pressButton, pressTab, renderApp, restartApp } from '@test/renderApp';

const SEARCH_FIELD = 'Search books, notes and quotes';
const book = buildBook();
const bookId = book.id;
const note = buildNote({ bookId, text: 'The Café by the harbour' });

async function openSearch(records: RecordContent[]) {
  const app = await renderApp({ records: [book, ...records] });
  await pressTab('Search');
  await screen.findByRole('button', { name: /^Favourites, \w/ });
  return app;
}

async function submitAndClearQuery(query: string) {
  await fillField(SEARCH_FIELD, query);
  fireEvent(screen.getByLabelText(SEARCH_FIELD), 'submitEditing');
  await pressButton('Clear search');
}

describe('keyword results', () => {
  it('highlights the match in its original spelling', async () => {
    await openSearch([note]);
    await fillField(SEARCH_FIELD, 'cafe');
    expect(await screen.findByTestId('highlight')).toHaveTextContent('Café');
  });

  it('does not render the results again until the query changes', async () => {
    await openSearch([note]);
    await fillField(SEARCH_FIELD, 'cafe');
    const { style } = (await screen.findByTestId('highlight')).props;
    await fillField(SEARCH_FIELD, 'cafe ');
    expect(screen.getByTestId('highlight').props.style).toBe(style);
  });

  it('keeps the highlight of a quote inside its quotation marks', async () => {
    await openSearch([buildQuote({ bookId, text: 'Tides turn' })]);
    await fillField(SEARCH_FIELD, 'tide');
    expect(await screen.findByTestId('highlight')).toHaveTextContent('Tides');
  });

  it('shows "No matches" when nothing matches', async () => {
    await openSearch([note]);
    await fillField(SEARCH_FIELD, 'zeppelin');
    expect(await screen.findByText('No matches')).toBeOnTheScreen();
  });

  it('opens the note of a result', async () => {
    await openSearch([note]);
    await fillField(SEARCH_FIELD, 'harb');
    await pressButton(/^The Café/);
    expect(await screen.findByRole('button', { name: 'Edit note' })).toBeOnTheScreen();
  });

  it('opens the cross-reference of a matching comment', async () => {
    const otherBook = buildBook({ title: 'Fjord' });
    const crossRef = buildCrossRef({
      fromBookId: bookId,
      toBookId: otherBook.id,
      comment: 'Exile',
    });
    await openSearch([otherBook, crossRef]);
    await fillField(SEARCH_FIELD, 'exile');
    await pressButton(/^Exile/);
    expect(await screen.findByDisplayValue('Exile')).toBeOnTheScreen();
  });

  it('lists every matching note after See all', async () => {
    const notes = [1, 2, 3, 4, 5].map((index) => buildNote({ bookId, text: `Tide ${index}` }));
    await openSearch([...notes, buildQuote({ bookId, text: 'Tide' })]);
    await fillField(SEARCH_FIELD, 'tide');
    await pressButton('See all 5 notes');
    expect(await screen.findAllByRole('button', { name: /^Tide/ })).toHaveLength(5);
  });

  it('lists every matching book after See all', async () => {
    const books = [1, 2, 3, 4].map((index) => buildBook({ title: `Harbour ${index}` }));
    await openSearch([...books, note]);
    await fillField(SEARCH_FIELD, 'harbour');
    await pressButton('See all 4 books');
    expect(await screen.findAllByRole('button', { name: /^Harbour/ })).toHaveLength(4);
  });

  it('announces the counts', async () => {
    await openSearch([note]);
    await fillField(SEARCH_FIELD, 'the');
    await waitFor(() =>
      expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenCalledWith(
        'Found 1 book and 1 note',
        { queue: true },
      ),
    );
  });

  it('recovers from a database error with Try again', async () => {
    const { services } = await openSearch([note]);
    const connection = await services.openSqlDatabase();
    const querySpy = jest.spyOn(connection, 'query').mockRejectedValue(new Error('disk I/O error'));
    await fillField(SEARCH_FIELD, 'cafe');
    await screen.findByText('This could not be loaded');
    querySpy.mockRestore();
    await pressButton('Try again');
    expect(await screen.findByText('Notes · 1')).toBeOnTheScreen();
  });
});

describe('recent searches', () => {
  it('repeats a submitted search', async () => {
    await openSearch([note]);
    await submitAndClearQuery('cafe');
    await pressButton('cafe');
    expect(await screen.findByText('Notes · 1')).toBeOnTheScreen();
  });

  it('keeps the search of an opened result across a restart', async () => {
    const { services } = await openSearch([note]);
    await fillField(SEARCH_FIELD, 'harb');
    await pressButton(/^The Café/);
    await restartApp(services);
    await pressTab('Search');
    expect(await screen.findByRole('button', { name: 'harb' })).toBeOnTheScreen();
  });

  it.each(['Remove cafe from recent searches', 'Clear all recent searches'])(
    'removes the search with "%s"',
    async (buttonName) => {
      await openSearch([note]);
      await submitAndClearQuery('cafe');
      await pressButton(buttonName);
      expect(screen.queryByText('cafe')).toBeNull();
    },
  );
});

describe('From your notebook', () => {
  it('shows a different quote after Another', async () => {
    await openSearch(['Moon', 'Tide'].map((text) => buildQuote({ bookId, text })));
    await screen.findByText(/Moon|Tide/);
    const otherText = screen.queryByText('“Moon”') ? '“Tide”' : '“Moon”';
    await pressButton('Another quote');
    expect(await screen.findByText(otherText)).toBeOnTheScreen();
  });

  it('offers no Another with a single quote', async () => {
    await openSearch([buildQuote({ bookId, text: 'Moon' })]);
    await screen.findByText('“Moon”');
    expect(screen.queryByText('Another')).toBeNull();
  });

  it('explains itself without quotes', async () => {
    await openSearch([]);
    expect(await screen.findByText('A quote a day')).toBeOnTheScreen();
  });
});
