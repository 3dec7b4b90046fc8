import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { buildBook, buildQuote } from '@test/builders';
import { fillField, pressButton, pressControl, pressTab, renderApp } from '@test/renderApp';

const saltBook = buildBook({ title: 'Salt' });
const moonBook = buildBook({ title: 'Moon' });
const records = [
  saltBook,
  moonBook,
  buildQuote({ bookId: saltBook.id, createdAt: 3, text: 'High tide', tags: ['sea'] }),
  buildQuote({ bookId: saltBook.id, createdAt: 2, text: 'Dry land', favorite: true }),
  buildQuote({ bookId: moonBook.id, createdAt: 1, text: 'Low tide', tags: ['night', 'sky'] }),
];

async function openCollection(name: RegExp) {
  await renderApp({ records });
  await pressTab('Search');
  await pressButton(name);
}

function expectQuotes(expectedTexts: string[]) {
  return waitFor(() => {
    const texts = screen.queryAllByText(/^“/).map((element) => element.props.children);
    expect(texts).toEqual(expectedTexts.map((text) => `“${text}”`));
  });
}

describe('PassagesScreen', () => {
  it('lists every quote, newest first', async () => {
    await openCollection(/^All quotes/);
    await expectQuotes(['High tide', 'Dry land', 'Low tide']);
  });

  it('filters by book', async () => {
    await openCollection(/^All quotes/);
    await pressButton(/^Filter by book/);
    await pressControl('radio', /^Moon/);
    await expectQuotes(['Low tide']);
  });

  it('filters by tag', async () => {
    await openCollection(/^All quotes/);
    await pressControl('checkbox', 'sea, tag');
    await expectQuotes(['High tide']);
  });

  it('filters by a tag found in the tag sheet', async () => {
    await openCollection(/^All quotes/);
    await pressButton('Filter by tags');
    await fillField('Find a tag', 'NIG');
    await userEvent.press(screen.getAllByRole('checkbox').at(-1));
    await pressButton('Done');
    await expectQuotes(['Low tide']);
  });

  it('searches within the filter', async () => {
    await openCollection(/^All quotes/);
    await pressControl('checkbox', 'sea, tag');
    await fillField('Search quotes', 'tide');
    expect(await screen.findByText('1 match')).toBeOnTheScreen();
  });

  it('does not render the matches again until the query changes', async () => {
    await openCollection(/^All quotes/);
    await fillField('Search quotes', 'land');
    await screen.findByText('1 match');
    const { style } = (await screen.findByTestId('highlight')).props;
    await fillField('Search quotes', 'land ');
    expect(screen.getByTestId('highlight').props.style).toBe(style);
  });

  it('widens a search without matches with Clear filters', async () => {
    await openCollection(/^All quotes/);
    await pressControl('checkbox', 'sea, tag');
    await fillField('Search quotes', 'land');
    await pressButton('Clear filters');
    expect(await screen.findByText('1 match')).toBeOnTheScreen();
  });

  it('shows the empty state after the last favourite is removed', async () => {
    await openCollection(/^Favourites/);
    await pressButton('Remove from favourites');
    expect(await screen.findByText('No favourites yet')).toBeOnTheScreen();
  });
});
