import { screen } from '@testing-library/react-native';

import { buildBook } from '@test/builders';
import { fillField, pressButton, pressTab, renderApp } from '@test/renderApp';

it('shows a cross-reference on both books, and removes it from A when B is deleted', async () => {
  await renderApp({ records: [buildBook({ title: 'Book A' }), buildBook({ title: 'Book B' })] });
  await pressButton(/^Book A/);
  await pressTab('Cross-refs');
  await pressButton('Link a book');
  await pressButton(/^Book B/);
  await fillField('Comment', 'Same argument');
  await pressButton('Save');
  expect(await screen.findByRole('button', { name: 'Edit link to Book B' })).toBeOnTheScreen();
  expect(screen.getByText('Same argument')).toBeOnTheScreen();

  await pressButton(/^Book B/);
  await pressTab('Cross-refs 1');
  expect(await screen.findByRole('button', { name: 'Edit link to Book A' })).toBeOnTheScreen();
  expect(screen.getByText('Same argument')).toBeOnTheScreen();

  await pressButton('More actions');
  await pressButton('Delete book');
  await pressButton('Delete');
  expect(await screen.findByText('No cross-references yet')).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'Book A' })).toBeOnTheScreen();
});
