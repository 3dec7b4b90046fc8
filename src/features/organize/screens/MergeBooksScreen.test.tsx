import { screen } from '@testing-library/react-native';

import { buildBook } from '@test/builders';
import { fillField, pressButton, pressControl, pressTab, renderApp } from '@test/renderApp';

async function openDuplicateBooks() {
  await renderApp({
    records: [buildBook({ title: 'Salt' }), buildBook({ title: 'Salt: A History' })],
  });
  await pressTab('Settings');
  await pressButton(/^Duplicate books/);
}

it('stops offering a pair once it is merged', async () => {
  await openDuplicateBooks();

  await pressButton(/^Compare/);
  await pressButton('Merge');

  expect(await screen.findByText('No duplicates found')).toBeOnTheScreen();
});

it('stops offering a pair that the reader keeps as two books', async () => {
  await openDuplicateBooks();

  await pressButton(/^Keep both/);

  expect(await screen.findByText('No duplicates found')).toBeOnTheScreen();
});

async function openAnchor() {
  await renderApp({ records: [buildBook({ title: 'Anchor' }), buildBook({ title: 'Zenith' })] });
  await pressButton(/^Anchor/);
}

async function chooseZenithAsSurvivor() {
  await pressButton('More actions');
  await pressButton('Merge with another book');
  await pressButton(/^Zenith/);
  await pressControl('radio', /^Zenith/);
}

it('returns to the surviving book when the open book is merged away', async () => {
  await openAnchor();
  await chooseZenithAsSurvivor();

  await pressButton('Merge');

  expect(await screen.findByRole('heading', { name: 'Zenith' })).toBeOnTheScreen();
});

it('does not merge away a book that has an unsaved draft', async () => {
  await openAnchor();
  await pressButton('Add note');
  await fillField('Note (required)', 'Half a thought');
  await pressButton('Close');

  await chooseZenithAsSurvivor();

  expect(await screen.findByText(/has a draft note/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Merge' })).toBeDisabled();
});
