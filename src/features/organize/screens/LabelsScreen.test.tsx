import { screen } from '@testing-library/react-native';

import { buildBook, buildQuote } from '@test/builders';
import {
  fillField,
  pressButton,
  pressControl,
  pressTab,
  renderApp,
  waitUntilGone,
} from '@test/renderApp';

async function openLabels() {
  const book = buildBook({ tags: ['scifi'], themes: ['exile'] });
  const app = await renderApp({
    records: [
      book,
      buildBook({ tags: ['sci-fi', 'scifi'] }),
      buildQuote({ bookId: book.id, tags: ['scifi'] }),
    ],
  });
  await pressTab('Settings');
  await pressButton(/^Tags and themes/);
  return app;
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

it.each([
  ['contains a comma', 'ships, stars', 'Use a name without commas'],
  ['is too long', 'a'.repeat(201), 'Use at most 200 characters'],
])('refuses a name that %s', async (_description, name, expectedMessage) => {
  await openLabels();

  await pressButton(/^scifi,/);
  await pressButton('Rename');
  await fillField('Name', name);

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

it('accepts no second change until the first is committed', async () => {
  const { database } = await openLabels();
  await pressButton(/^scifi,/);
  await pressButton('Remove tag');
  void database.runTransaction(() => new Promise(() => {}));

  await pressButton('Remove');

  await screen.findByText('Updating your tags…');
  expect(screen.getByRole('button', { name: /^sci-fi,/ })).toBeDisabled();
});

it('sorts an accented tag with its base letter', async () => {
  await renderApp({ records: [buildBook({ tags: ['zen', 'éthique'] })] });

  await pressTab('Settings');
  await pressButton(/^Tags and themes/);

  const [firstRow] = await screen.findAllByLabelText(/^(zen|éthique), 1 book/);
  expect(firstRow).toHaveAccessibleName('éthique, 1 book');
});

describe('a Library filtered by a tag that is renamed', () => {
  async function renameFilteredTag() {
    await renderApp({ records: [buildBook({ tags: ['scifi'], themes: ['exile'] })] });
    await pressControl('checkbox', 'scifi, tag');
    await pressControl('checkbox', 'exile, theme');
    await pressTab('Settings');
    await pressButton(/^Tags and themes/);
    await pressButton(/^scifi, 1 book/);
    await pressButton('Rename');
    await fillField('Name', 'space');
    await pressButton('Save');
    await screen.findByLabelText('space, 1 book');
  }

  async function findLibraryChip(name: string) {
    await pressButton('Back');
    await pressTab('Library');
    return screen.findByRole('checkbox', { name });
  }

  it.each(['space, tag', 'exile, theme'])('has "%s" selected', async (chipLabel) => {
    await renameFilteredTag();

    expect(await findLibraryChip(chipLabel)).toBeChecked();
  });

  it('returns to the old name on Undo', async () => {
    await renameFilteredTag();

    await pressButton('Undo');

    expect(await findLibraryChip('scifi, tag')).toBeChecked();
  });
});
