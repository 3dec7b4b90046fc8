import { act, fireEvent, screen } from '@testing-library/react-native';
import { TextInput } from 'react-native';

import { selectRecords } from '@/database/readRecords';
import { markDeleted } from '@/domain/recordContent';
import { buildBook, buildNote } from '@test/builders';
import { seedRecords } from '@test/fakes/inMemoryDatabase';
import { fillField, pressButton, pressTab, renderApp, restartApp } from '@test/renderApp';

const NOTE_FIELD = 'Note (required)';
const book = buildBook();
const note = buildNote({ bookId: book.id, text: 'Original' });

async function openEditor(buttonName: string) {
  await pressButton(/^The Salt Road/);
  await pressTab(/^Notes/);
  await pressButton(buttonName);
}

async function typeNewNote(text: string) {
  const app = await renderApp({ records: [book] });
  await openEditor('Add note');
  await fillField(NOTE_FIELD, text);
  return app;
}

async function editStoredNote() {
  const app = await renderApp({ records: [book, note] });
  await pressButton(/^The Salt Road/);
  await pressButton(/^Original/);
  await pressButton('Edit note');
  await screen.findByLabelText(NOTE_FIELD);
  return app;
}

async function saveAndWait() {
  await pressButton('Save');
  await screen.findByText(/^(Note|Quote) saved$/);
}

describe('a draft', () => {
  it('survives closing the editor', async () => {
    await typeNewNote('Half a thought');
    await pressButton('Close');
    await pressButton('Continue draft');
    expect(await screen.findByLabelText(NOTE_FIELD)).toHaveDisplayValue('Half a thought');
  });

  it('is announced when the editor closes', async () => {
    await typeNewNote('Half a thought');
    await pressButton('Close');
    expect(await screen.findByText('Kept as a draft')).toBeOnTheScreen();
  });

  it('survives the app being killed', async () => {
    const { services } = await typeNewNote('Half a thought');
    await restartApp(services);
    await openEditor('Continue draft');
    expect(await screen.findByLabelText(NOTE_FIELD)).toHaveDisplayValue('Half a thought');
  });

  it('comes back when discarding it is undone', async () => {
    await typeNewNote('Half a thought');
    await pressButton('Close');
    await pressButton('Continue draft');
    await pressButton('Discard draft');
    expect(screen.getByLabelText(NOTE_FIELD)).toHaveDisplayValue('');
    await pressButton('Undo');
    expect(screen.getByLabelText(NOTE_FIELD)).toHaveDisplayValue('Half a thought');
  });

  it('is removed by saving', async () => {
    await typeNewNote('A whole thought');
    await saveAndWait();
    await pressButton('Add note');
    expect(await screen.findByLabelText(NOTE_FIELD)).toHaveDisplayValue('');
  });
});

describe('Save', () => {
  it('asks for text when there is only white space', async () => {
    await typeNewNote('  ');
    await pressButton('Save');
    expect(await screen.findByText('Enter the text of the note')).toBeOnTheScreen();
  });

  it('focuses the text field when it is empty', async () => {
    await typeNewNote('');
    const focus = jest.spyOn(TextInput.prototype, 'focus').mockClear();
    await pressButton('Save');
    expect(focus).toHaveBeenCalledTimes(1);
  });

  it('writes one note on a double tap', async () => {
    const { database } = await typeNewNote('Once');
    const saveButton = screen.getByRole('button', { name: 'Save' });
    act(() => {
      fireEvent.press(saveButton);
      fireEvent.press(saveButton);
    });
    await screen.findByText('Note saved');
    expect(await selectRecords(database, 'note', '')).toHaveLength(1);
  });

  it('keeps the text when the write fails', async () => {
    const { services } = await typeNewNote('Not lost');
    const connection = await services.openSqlDatabase();
    await connection.executeScript(
      "CREATE TRIGGER failInsert BEFORE INSERT ON notes BEGIN SELECT RAISE(ABORT, 'disk full'); END",
    );
    await pressButton('Save');
    await screen.findByText('The note could not be saved. Your text is still here.');
    expect(screen.getByLabelText(NOTE_FIELD)).toHaveDisplayValue('Not lost');
  });

  it('includes a tag that was typed but not confirmed', async () => {
    const { database } = await typeNewNote('Tagged');
    await fillField('Tags', 'tides');
    await saveAndWait();
    expect(await selectRecords(database, 'note', '')).toMatchObject([{ tags: ['tides'] }]);
  });

  it('stores every field of a typed quote', async () => {
    const { database } = await renderApp({ records: [book] });
    await pressButton(/^The Salt Road/);
    await pressTab(/^Quotes/);
    await pressButton('Add quote');
    await fillField('Quote (required)', ' A promise in stone ');
    await fillField('Page or location', '42');
    await fillField('Comment', 'On harbours');
    await pressButton('Add to favourites');
    await saveAndWait();
    expect(await selectRecords(database, 'quote', '')).toMatchObject([
      {
        text: 'A promise in stone',
        location: '42',
        comment: 'On harbours',
        favorite: true,
        origin: 'typed',
      },
    ]);
  });
});

describe('while the editor is open', () => {
  it('a remote edit does not replace the typed text', async () => {
    const { database } = await editStoredNote();
    await fillField(NOTE_FIELD, 'Local');
    await seedRecords(database, [{ ...note, text: 'Remote' }]);
    await saveAndWait();
    expect(await screen.findByText('Local')).toBeOnTheScreen();
  });

  it('a remote edit of another field is kept', async () => {
    const { database } = await editStoredNote();
    await seedRecords(database, [{ ...note, location: '77' }]);
    await fillField(NOTE_FIELD, 'Local');
    await saveAndWait();
    expect(await screen.findByText(/^p\. 77/)).toBeOnTheScreen();
  });

  it('a remote deletion is undone by saving', async () => {
    const { database } = await editStoredNote();
    await fillField(NOTE_FIELD, 'Local');
    await seedRecords(database, [markDeleted(note, 'user')]);
    await saveAndWait();
    expect(await screen.findByText('Local')).toBeOnTheScreen();
  });
});
