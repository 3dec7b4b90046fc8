import { screen, waitFor } from '@testing-library/react-native';

import { buildBook, buildNote, buildQuote } from '@test/builders';
import { createTestServices, type TestServices } from '@test/createTestServices';
import { pressButton, pressTab, renderApp } from '@test/renderApp';

import { decodePayload } from '../link/payload';
import { findSharePayload } from '../link/shareUrl';

const book = buildBook();

async function openQuoteSheet(text = 'A promise in stone') {
  const quote = buildQuote({ bookId: book.id, text, location: '42', comment: 'Private remark' });
  const app = await renderApp({ records: [book, quote] });
  await pressButton(/^The Salt Road/);
  await pressTab(/^Quotes/);
  await pressButton(/^A promise/);
  await pressButton('Share quote');
  return app;
}

async function waitForSharedMessage({ shareSheet }: TestServices) {
  await waitFor(() => expect(shareSheet.shareText).toHaveBeenCalled());
  return shareSheet.shareText.mock.lastCall?.[0] ?? '';
}

async function shareBook(services: TestServices) {
  await renderApp({ records: [book], services });
  await pressButton(/^The Salt Road/);
  await pressButton('Share book');
  return waitForSharedMessage(services);
}

it('shares a book as readable text followed by its link', async () => {
  expect(await shareBook(createTestServices())).toMatch(
    /^The Salt Road by Imogen Harte\n\n.+\nendleaf:\/\/share#1\.\S+$/,
  );
});

it('uses the configured base URL', async () => {
  const services = createTestServices();
  services.links.baseUrl = 'https://links.example';
  expect(await shareBook(services)).toContain('\nhttps://links.example/share#1.');
});

it('shares a link that carries the quote and its book', async () => {
  const { services } = await openQuoteSheet();
  await pressButton(/^Share link/);
  const payload = findSharePayload(await waitForSharedMessage(services));
  expect(decodePayload(payload ?? '')).toMatchObject({
    item: { book: { title: 'The Salt Road' }, quote: { text: 'A promise in stone' } },
  });
});

it('tells the sender when a quote is too long for a link', async () => {
  await openQuoteSheet('A promise'.padEnd(1500, 'e'));
  expect(
    await screen.findByText('Only the first 999 characters of this quote fit in a link'),
  ).toBeOnTheScreen();
});

it('copies a quote with its citation', async () => {
  const { services } = await openQuoteSheet();
  await pressButton(/^Copy with citation/);
  await screen.findByText('Quote copied');
  expect(services.copyText).toHaveBeenCalledWith(
    '“A promise in stone”\n— Imogen Harte, The Salt Road, p. 42',
  );
});

it('shares the quote card as a PNG file', async () => {
  const { services } = await openQuoteSheet();
  const bytes = Uint8Array.of(1, 2, 3);
  services.viewCapturer.capturePng.mockResolvedValue(bytes);
  await pressButton(/^Share as image/);
  await pressButton('Share image');
  await waitFor(() =>
    expect(services.shareSheet.shareFile).toHaveBeenCalledWith({
      name: 'endleaf-quote.png',
      mimeType: 'image/png',
      bytes,
    }),
  );
});

it('shows an error when the card cannot be captured', async () => {
  const { services } = await openQuoteSheet();
  services.viewCapturer.capturePng.mockRejectedValue(new Error('capture failed'));
  await pressButton(/^Share as image/);
  await pressButton('Share image');
  expect(await screen.findByText('The image could not be shared. Try again.')).toBeOnTheScreen();
});

it('copies a note', async () => {
  const note = buildNote({ bookId: book.id, text: 'Reread the ending' });
  const { services } = await renderApp({ records: [book, note] });
  await pressButton(/^The Salt Road/);
  await pressTab(/^Notes/);
  await pressButton(/^Reread the ending/);
  await pressButton('Copy note');
  await screen.findByText('Note copied');
  expect(services.copyText).toHaveBeenCalledWith('Reread the ending');
});
