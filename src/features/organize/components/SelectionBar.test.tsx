import { screen, userEvent } from '@testing-library/react-native';

import { buildBook } from '@test/builders';
import { generateLibrary } from '@test/generatedLibrary';
import { fillField, pressButton, pressControl, pressTab, renderApp } from '@test/renderApp';

const records = ['Anchor', 'Meadow', 'Zenith'].map((title) => buildBook({ title }));

async function selectTwoBooks() {
  const app = await renderApp({ records });
  await pressButton('Select books');
  await pressControl('checkbox', /^Anchor/);
  await pressControl('checkbox', /^Zenith/);
  return app;
}

async function markSelectionRead() {
  await pressButton('Set status');
  await pressControl('radio', 'Read');
}

it('starts a selection on a long press', async () => {
  await renderApp({ records });

  await userEvent.longPress(await screen.findByLabelText(/^Anchor/), { duration: 700 });

  expect(await screen.findByText('1 selected')).toBeOnTheScreen();
});

it('selects books beyond the loaded page with Select all', async () => {
  await renderApp({ records: generateLibrary({ bookCount: 200, annotationCount: 0 }).books });
  await pressButton('Select books');

  await pressButton('Select all');

  expect(await screen.findByText('200 selected')).toBeOnTheScreen();
});

it('keeps the books selected under another filter on Select all', async () => {
  await renderApp({ records: [...records, buildBook({ status: 'read' })] });
  await pressButton('Select books');
  await pressControl('checkbox', /^Anchor/);
  await pressTab('Read, 1 book');

  await pressButton('Select all');

  expect(await screen.findByText('2 selected')).toBeOnTheScreen();
});

it('shows progress until the change is committed', async () => {
  const { database } = await selectTwoBooks();
  void database.runTransaction(() => new Promise(() => {}));

  await markSelectionRead();

  expect(await screen.findByText('Updating 2 books…')).toBeOnTheScreen();
});

it('sets the status of the selected books', async () => {
  await selectTwoBooks();

  await markSelectionRead();

  expect(await screen.findByLabelText('Read, 2 books')).toBeOnTheScreen();
});

it('restores the statuses on Undo', async () => {
  await selectTwoBooks();
  await markSelectionRead();
  await screen.findByLabelText('Read, 2 books');

  await pressButton('Undo');

  expect(await screen.findByLabelText('Want to read, 3 books')).toBeOnTheScreen();
});

it.each([
  ['Tags', 'sea, tag'],
  ['Themes', 'sea, theme'],
])('adds %s to the selected books', async (fieldLabel, expectedChip) => {
  await selectTwoBooks();

  await pressButton('Add a tag or theme');
  await fillField(fieldLabel, 'sea');
  await pressButton('Save');

  expect(await screen.findByLabelText(expectedChip)).toBeOnTheScreen();
});

it('deletes the selected books', async () => {
  await selectTwoBooks();

  await pressButton('Delete books');
  await screen.findByText('Delete 2 books?');
  await pressButton('Delete');

  expect(await screen.findByLabelText('All, 1 book')).toBeOnTheScreen();
});

it('merges the two selected books', async () => {
  await selectTwoBooks();

  await pressButton('Merge two books');
  await pressButton('Merge');

  expect(await screen.findByLabelText('All, 2 books')).toBeOnTheScreen();
});
