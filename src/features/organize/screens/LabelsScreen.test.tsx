import { screen } from '@testing-library/react-native';

import { buildBook, buildQuote } from '@test/builders';
import { fillField, pressButton, pressTab, renderApp, waitUntilGone } from '@test/renderApp';

async function openLabels() {
  const book = buildBook({ tags: ['scifi'], themes: ['exile'] });
  await renderApp({
    records: [
      book,
      buildBook({ tags: ['sci-fi', 'scifi'] }),
      buildQuote({ bookId: book.id, tags: ['scifi'] }),
    ],
  });
  await pressTab('Settings');
  await pressButton(/^Tags and themes/);
}

async function removeTag() {
  await pressButton(/^scifi,/);
  await pressButton('Remove tag');
  await pressButton('Remove');
  await screen.findByText('Removed “scifi”');
  await waitUntilGone('scifi');
}

it('renames a tag on books and quotes', async () => {
  await openLabels();

  await pressButton(/^scifi,/);
  await pressButton('Rename');
  await fillField('Name', 'space');
  await pressButton('Save');

  expect(await screen.findByLabelText('space, 2 books and 1 quote')).toBeOnTheScreen();
});

it('renames a theme', async () => {
  await openLabels();

  await pressTab('Themes');
  await pressButton(/^exile,/);
  await pressButton('Rename');
  await fillField('Name', 'Exile');
  await pressButton('Save');

  expect(await screen.findByLabelText('Exile, 1 book')).toBeOnTheScreen();
});

it('merges two tags, counting a book that had both once', async () => {
  await openLabels();

  await pressButton(/^scifi,/);
  await pressButton('Merge into another tag');
  await pressButton('Merge into sci-fi');

  expect(await screen.findByLabelText('sci-fi, 2 books and 1 quote')).toBeOnTheScreen();
});

it('removes one tag and keeps the others', async () => {
  await openLabels();

  await removeTag();

  expect(screen.getByLabelText('sci-fi, 1 book')).toBeOnTheScreen();
});

it('restores a removed tag on Undo', async () => {
  await openLabels();
  await removeTag();

  await pressButton('Undo');

  expect(await screen.findByLabelText('scifi, 2 books and 1 quote')).toBeOnTheScreen();
});
