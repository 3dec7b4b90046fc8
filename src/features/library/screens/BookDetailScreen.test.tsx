import { screen, waitFor } from '@testing-library/react-native';

import { deleteBooks } from '@/database/bookDeletion';
import { getRecord } from '@/database/readRecords';
import type { RecordContent } from '@/domain/records';
import { buildBook, buildCrossRef, buildNote, buildQuote } from '@test/builders';
import { fillField, pressButton, pressControl, pressTab, renderApp } from '@test/renderApp';

const book = buildBook({ title: 'Anchor', status: 'reading', rating: 3, tags: ['poetry'] });

async function openBook(otherRecords: RecordContent[] = []) {
  const app = await renderApp({ records: [book, ...otherRecords] });
  await pressButton(/^Anchor/);
  return app;
}

it.each([
  ['5 stars', 5],
  ['3 stars', null],
])('changes a rating of 3 in place when "%s" is pressed', async (label, rating) => {
  const { database } = await openBook();

  await pressControl('radio', label);

  await waitFor(async () =>
    expect(await getRecord(database, 'book', book.id)).toMatchObject({ rating }),
  );
});

it('shows the finish date once a book that is being read is marked Read', async () => {
  await openBook();

  await pressButton('Status: Reading');
  await pressControl('radio', 'Read');

  expect(await screen.findByLabelText(/^Finished/)).toBeOnTheScreen();
});

describe('the finish date', () => {
  async function openFinishDate() {
    const finishedAt = new Date(2020, 0, 2).getTime();
    await renderApp({ records: [{ ...book, status: 'read', finishedAt }] });
    await pressButton(/^Anchor/);
    await pressButton('Finished 2 Jan 2020');
  }

  it('can be corrected', async () => {
    await openFinishDate();

    await fillField('Finished on', '2021-06-07');
    await pressButton('Save');

    expect(await screen.findByLabelText('Finished 7 Jun 2021')).toBeOnTheScreen();
  });

  it('can be removed', async () => {
    await openFinishDate();

    await pressButton('Remove');

    expect(await screen.findByLabelText('Add date finished')).toBeOnTheScreen();
  });
});

it('lists quotes in page order', async () => {
  await openBook(
    ['100', 'xii', '9'].map((location) =>
      buildQuote({ bookId: book.id, location, text: `At ${location}` }),
    ),
  );

  const texts = (await screen.findAllByText(/^“At/)).map((element) => element.props.children);

  expect(texts).toEqual(['“At xii”', '“At 9”', '“At 100”']);
});

it('filters the Library by a tag that is pressed', async () => {
  await openBook();

  await pressButton('Books tagged poetry');

  expect(await screen.findByRole('checkbox', { name: 'poetry, tag' })).toBeChecked();
});

it('names what will be deleted with the book', async () => {
  await openBook([buildNote({ bookId: book.id }), buildQuote({ bookId: book.id })]);

  await pressButton('More actions');
  await pressButton('Delete book');

  expect(
    await screen.findByText(/^Its 1 note and 1 quote will be deleted with it/),
  ).toBeOnTheScreen();
});

it('restores a deleted book and its notes on Undo', async () => {
  await openBook([buildNote({ bookId: book.id, text: 'Worth keeping' })]);
  await pressButton('More actions');
  await pressButton('Delete book');
  await pressButton('Delete');
  await screen.findByText('No books yet');

  await pressButton('Undo');

  await pressButton(/^Anchor/);
  expect(await screen.findByText('Worth keeping')).toBeOnTheScreen();
});

describe('a cross-reference made from another book', () => {
  const otherBook = buildBook({ title: 'Zenith' });

  async function openLinkEditor() {
    const app = await openBook([
      otherBook,
      buildCrossRef({ fromBookId: otherBook.id, toBookId: book.id, comment: 'First thought' }),
    ]);
    await pressTab('Cross-refs 1');
    await pressButton('Edit link to Zenith');
    return app;
  }

  it('takes a new comment', async () => {
    await openLinkEditor();

    await fillField('Comment', 'Second thought');
    await pressButton('Save');

    expect(await screen.findByText('Second thought')).toBeOnTheScreen();
  });

  it('saves a comment typed while the other book was deleted', async () => {
    const { database } = await openLinkEditor();
    await fillField('Comment', 'Second thought');
    await database.runTransaction((transaction) => deleteBooks(transaction, [otherBook.id]));

    await pressButton('Save');

    expect(await screen.findByText('Second thought')).toBeOnTheScreen();
  });

  it('refuses a comment of more than 100,000 characters', async () => {
    await openLinkEditor();

    await fillField('Comment', 'a'.repeat(100_001));

    expect(await screen.findByText('Use at most 100,000 characters')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });

  it('asks before discarding an edited comment', async () => {
    await openLinkEditor();

    await fillField('Comment', 'Second thought');
    await pressButton('Close');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('can be removed', async () => {
    await openLinkEditor();

    await pressButton('Remove link');

    expect(await screen.findByText('No cross-references yet')).toBeOnTheScreen();
  });
});
