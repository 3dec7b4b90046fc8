import { screen } from '@testing-library/react-native';

import { readImportFixture } from '@test/importFiles';
import { chooseImportFile, openImportScreen } from '@test/importScreens';
import { fillField, pressButton, pressTab, renderApp } from '@test/renderApp';
import { scanPage } from '@test/scanPage';

import { findControlProblems } from './findControlProblems';
import { RECORDS } from './routeCases';

async function showEmptyLibrary() {
  await renderApp();
  await screen.findByText('No books yet');
}

async function showBookSelection() {
  await renderApp({ records: RECORDS });
  await pressButton('Select books');
  await screen.findByText('0 selected');
}

async function showSearchResults() {
  await renderApp({ records: RECORDS });
  await pressTab('Search');
  await fillField('Search books, notes and quotes', 'salt');
  await screen.findAllByRole('button', { name: /A Novel/ });
}

async function showImportPreview() {
  const { services } = await renderApp();
  await openImportScreen();
  await chooseImportFile(services, 'Kindle highlights', readImportFixture('clippings/basic.txt'));
  await screen.findByRole('button', { name: 'Import', disabled: false });
}

async function showImportResult() {
  await showImportPreview();
  await pressButton('Import');
  await screen.findByText('Import another file');
}

it.each([
  ['the empty Library', showEmptyLibrary],
  ['the selection of books', showBookSelection],
  ['search results', showSearchResults],
  ['an import preview', showImportPreview],
  ['an import result', showImportResult],
  ['the lines of a scanned page', () => scanPage(['Salt keeps.'])],
])('has only accessible controls in %s', async (_stateName, showState) => {
  await showState();

  expect(findControlProblems()).toEqual([]);
});
