import { screen } from '@testing-library/react-native';

import type { EmbeddingModel } from '@/services/EmbeddingModel';
import { buildBook, buildNote } from '@test/builders';
import { createTestServices } from '@test/createTestServices';
import { enterThematicQuery } from '@test/enterThematicQuery';
import {
  failingEmbeddingModel,
  unsupportedEmbeddingModel,
} from '@test/fakes/failingEmbeddingModel';
import { nodeEmbeddingModel } from '@test/fakes/nodeEmbeddingModel';
import { pressButton, pressTab, renderApp } from '@test/renderApp';

const book = buildBook();
const records = [book, buildNote({ bookId: book.id, text: 'Одиночество' })];

function renderWithModel(embeddingModel: EmbeddingModel) {
  return renderApp({ records, services: { ...createTestServices(), embeddingModel } });
}

it('shows "No matches" when nothing reaches the threshold', async () => {
  await renderApp({ records });
  await enterThematicQuery('jealousy');
  expect(await screen.findByText('No matches')).toBeOnTheScreen();
});

it('does not run the model for the first letter of a word', async () => {
  const run = jest.fn(nodeEmbeddingModel.run);
  await renderApp({
    services: { ...createTestServices(), embeddingModel: { isSupported: true, run } },
  });
  await enterThematicQuery('a');
  expect(run).not.toHaveBeenCalled();
});

it('explains a query with no known word', async () => {
  await renderApp({ records });
  await enterThematicQuery('одиночество');
  expect(await screen.findByText('Thematic search works in English')).toBeOnTheScreen();
});

it('repeats a query with no known word as a keyword search', async () => {
  await renderApp({ records });
  await enterThematicQuery('одиночество');
  await pressButton('Search by keyword');
  expect(await screen.findByRole('button', { name: /^Одиночество/ })).toBeOnTheScreen();
});

it.each([
  ['the device is unsupported', unsupportedEmbeddingModel, /needs more memory/],
  ['the model fails to load', failingEmbeddingModel, /could not start/],
])('disables the toggle with an explanation when %s', async (_condition, model, explanation) => {
  await renderWithModel(model);
  await pressTab('Search');
  await screen.findByText(explanation);
  expect(screen.getByRole('tab', { name: 'Thematic' })).toBeDisabled();
});

it('explains the keyword results that replace a failed thematic search', async () => {
  await renderApp({ services: { ...createTestServices(), embeddingModel: failingEmbeddingModel } });
  await enterThematicQuery('jealousy');
  await screen.findByText('No matches');
  expect(screen.getByText(/could not start/)).toBeOnTheScreen();
});

it('enables the toggle after a successful retry', async () => {
  const run = jest.fn(nodeEmbeddingModel.run).mockImplementationOnce(failingEmbeddingModel.run);
  await renderWithModel({ isSupported: true, run });
  await pressTab('Search');

  await pressButton('Try thematic search again');

  expect(await screen.findByRole('tab', { name: 'Thematic', disabled: false })).toBeOnTheScreen();
});
