import { render, screen } from '@testing-library/react-native';

import { App } from '@/App';
import { selectRecords } from '@/database/readRecords';
import type { RecordContent } from '@/domain/records';
import { buildBook } from '@test/builders';
import { createTestServices } from '@test/createTestServices';
import fixtures from '@test/fixtures/sharing/v1-links.json';
import { fillField, pressButton, pressTab, renderApp } from '@test/renderApp';
import { SAMPLE_LINKS } from '@test/sampleLinks';

import { formatShareMessage } from '../shareMessages';

const { book, quote } = fixtures.quote.item;
const SEARCH_LABEL = 'Search books, notes and quotes';

async function openLink(url: string, records: RecordContent[] = []) {
  const app = await renderApp({ records });
  app.services.links.openUrl(url);
  return app;
}

function launchWithLink(url: string) {
  const services = createTestServices();
  services.links.openUrl(url);
  render(<App services={services} />);
}

it('shows the book of the link that launched the app', async () => {
  launchWithLink(SAMPLE_LINKS.book);
  expect(await screen.findByRole('heading', { name: book.title })).toBeOnTheScreen();
});

it('closes to the library after a link launched the app', async () => {
  launchWithLink(SAMPLE_LINKS.book);
  await pressButton('Close');
  expect(await screen.findByText('No books yet')).toBeOnTheScreen();
});

it('writes no record when a link opens', async () => {
  const { database } = await openLink(SAMPLE_LINKS.quote);
  await screen.findByRole('button', { name: 'Save quote' });
  expect(await database.query('SELECT id FROM books UNION SELECT id FROM quotes')).toEqual([]);
});

it('adds a shared book with one tap', async () => {
  const { database } = await openLink(SAMPLE_LINKS.book);
  await pressButton('Add to library');
  await screen.findByText('Added to your library');
  expect(await selectRecords(database, 'book', '')).toMatchObject([{ ...book, source: 'share' }]);
});

it('opens the copy that the library already has', async () => {
  await openLink(SAMPLE_LINKS.book, [buildBook(book)]);
  await pressButton('Open book');
  expect(await screen.findByRole('button', { name: 'Edit book' })).toBeOnTheScreen();
});

it('opens a quote after saving it', async () => {
  await openLink(SAMPLE_LINKS.quote);
  await pressButton('Save quote');
  await pressButton('Open quote');
  await screen.findByRole('button', { name: 'Edit quote' });
  expect(screen.getByText(`“${quote.text}”`)).toBeOnTheScreen();
});

it('replaces the open item when a second link arrives', async () => {
  const { services } = await openLink(SAMPLE_LINKS.book);
  await screen.findByRole('button', { name: 'Add to library' });
  services.links.openUrl(SAMPLE_LINKS.quote);
  expect(await screen.findByRole('button', { name: 'Save quote' })).toBeOnTheScreen();
});

it.each([
  ['shortened', 'This quote was shortened to fit in a link.'],
  ['damaged', 'This link is damaged'],
  ['oversized', 'This link is too long'],
  ['newer', 'Update Endleaf to open this link'],
] as const)('explains the %s link', async (name, expectedText) => {
  await openLink(SAMPLE_LINKS[name]);
  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it('returns to an open editor with its unsaved text', async () => {
  const { services } = await renderApp({ records: [buildBook()] });
  await pressButton(/^The Salt Road/);
  await pressTab(/^Quotes/);
  await pressButton('Add quote');
  await fillField('Quote (required)', 'Half a sentence');

  services.links.openUrl(SAMPLE_LINKS.quote);
  await pressButton('Save quote');
  await screen.findByText('Quote saved');
  await pressButton('Close');

  expect(await screen.findByLabelText('Quote (required)')).toHaveDisplayValue('Half a sentence');
});

it('opens a whole message that is pasted into Search', async () => {
  await renderApp();
  await pressTab('Search');
  await fillField(SEARCH_LABEL, formatShareMessage(fixtures.quote.item, SAMPLE_LINKS.quote));
  await pressButton('Open shared quote');
  expect(await screen.findByRole('button', { name: 'Save quote' })).toBeOnTheScreen();
});

it('explains a damaged link that is pasted into Search', async () => {
  await renderApp();
  await pressTab('Search');
  await fillField(SEARCH_LABEL, SAMPLE_LINKS.damaged);
  expect(await screen.findByText('This link is damaged')).toBeOnTheScreen();
});
