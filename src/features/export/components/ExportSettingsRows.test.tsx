import { screen } from '@testing-library/react-native';

import type { RecordContent } from '@/domain/records';
import { buildBook, buildQuote } from '@test/builders';
import { pressButton, pressTab, renderApp } from '@test/renderApp';
import { parseCsvFile, waitForSharedFile } from '@test/sharedFiles';

const book = buildBook();
const quote = buildQuote({ bookId: book.id, text: 'Salt keeps.' });

async function openSettings(records: RecordContent[]) {
  const { services } = await renderApp({ records });
  await pressTab('Settings');
  return services;
}

it.each([
  ['Books, 1 book', { Title: 'The Salt Road' }],
  ['Notes and quotes, 1 quote', { Text: 'Salt keeps.' }],
])('shares the CSV file of the row "%s"', async (rowName, expectedRow) => {
  const services = await openSettings([book, quote]);

  await pressButton('Export CSV');
  await pressButton(rowName);

  expect(parseCsvFile(await waitForSharedFile(services))).toMatchObject([expectedRow]);
});

it('shares the library as zipped Markdown', async () => {
  const services = await openSettings([book]);

  await pressButton('Export Markdown');

  expect((await waitForSharedFile(services)).name).toMatch(/^endleaf-markdown-.*\.zip$/);
});

it('shares one book as Markdown from its menu', async () => {
  const { services } = await renderApp({ records: [book] });
  await pressButton(/^The Salt Road/);
  await pressButton('More actions');

  await pressButton('Export as Markdown');

  expect((await waitForSharedFile(services)).name).toBe('The Salt Road.md');
});

it('explains that an empty library has nothing to export', async () => {
  await openSettings([]);

  await pressButton('Export CSV');

  expect(await screen.findByText(/^Nothing to export yet/)).toBeOnTheScreen();
});

it('reports a file that cannot be written', async () => {
  const services = await openSettings([book]);
  services.shareSheet.shareFile.mockRejectedValue(new Error('ENOSPC'));

  await pressButton('Export CSV');

  expect(await screen.findByText(/^The file could not be made/)).toBeOnTheScreen();
});
