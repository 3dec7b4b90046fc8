import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildBook } from '@test/builders';
import { buildRecognizedLines } from '@test/fakes/fakeTextRecognizer';
import { seedRecords } from '@test/fakes/inMemoryDatabase';
import { fillField, pressButton, pressControl, renderApp } from '@test/renderApp';
import { listStoredBooks, suspendCalls } from '@test/scanning';

const TITLE_FIELD = 'Title (required)';

async function openForm() {
  const app = await renderApp();
  await pressButton('Add manually');
  await fillField(TITLE_FIELD, 'The Salt Road');
  return app;
}

async function saveForm() {
  await pressButton('Save');
  await screen.findByText('No notes yet');
}

describe('saving', () => {
  it('stores every field', async () => {
    const { database } = await openForm();

    await fillField('Authors', 'Imogen Harte');
    await fillField('ISBN', '0-00-000913-X');
    await fillField('Year', '1931');
    await fillField('Pages', '228');
    await fillField('Publisher', 'Heron Books');
    await pressControl('radio', 'Reading');
    await pressControl('radio', '4 stars');
    await fillField('Tags', 'travel, sea');
    await fillField('Themes', 'exile');
    await saveForm();

    expect(await listStoredBooks(database)).toMatchObject([
      {
        title: 'The Salt Road',
        authors: ['Imogen Harte'],
        isbn13: '9780000009135',
        isbn10: '000000913X',
        year: 1931,
        pages: 228,
        publisher: 'Heron Books',
        status: 'reading',
        rating: 4,
        tags: ['travel', 'sea'],
        themes: ['exile'],
        source: 'manual',
      },
    ]);
  });

  it.each([
    [TITLE_FIELD, '  ', 'Enter a title'],
    ['ISBN', '12345', 'Not a valid ISBN'],
    ['Year', 'soon', 'Enter a year, such as 1931'],
    ['Pages', '-3', 'Enter a number of pages'],
  ])('is refused when %s is "%s"', async (label, text, expectedError) => {
    const { database } = await openForm();

    await fillField(label, text);
    await pressButton('Save');

    expect(await screen.findByText(expectedError)).toBeOnTheScreen();
    expect(await listStoredBooks(database)).toEqual([]);
  });

  it('adds one book for a double tap', async () => {
    const { database } = await openForm();
    const saveButton = screen.getByRole('button', { name: 'Save' });

    act(() => {
      fireEvent.press(saveButton);
      fireEvent.press(saveButton);
    });
    await screen.findByText('No notes yet');

    expect(await listStoredBooks(database)).toHaveLength(1);
  });

  it('warns about a book that is already in the library', async () => {
    const { database } = await openForm();
    await seedRecords(database, [buildBook({ title: 'The Salt Road', authors: ['Imogen Harte'] })]);

    await fillField('Authors', 'I. Harte');

    expect(await screen.findByText('Already in your library')).toBeOnTheScreen();
  });
});

describe('closing', () => {
  it('keeps the input after Keep editing', async () => {
    await openForm();

    await pressButton('Close');
    await pressButton('Keep editing');

    expect(await screen.findByLabelText(TITLE_FIELD)).toHaveDisplayValue('The Salt Road');
  });

  it('leaves without saving after Discard', async () => {
    await openForm();

    await pressButton('Close');
    await pressButton('Discard');

    expect(await screen.findByText('No books yet')).toBeOnTheScreen();
  });

  it('asks no question when nothing has changed', async () => {
    await openForm();
    await fillField(TITLE_FIELD, '');

    await pressButton('Close');

    expect(await screen.findByText('No books yet')).toBeOnTheScreen();
  });
});

describe('the cover', () => {
  async function photographCover() {
    await pressButton('Photograph the cover');
    await pressButton('Take photo');
    await screen.findByRole('button', { name: 'Remove cover' });
  }

  it('is stored from a chosen photo', async () => {
    const { services, database } = await openForm();
    services.imagePicker.pickImage.mockResolvedValue('file:///photos/cover.heic');
    services.imageResizer.resizeToJpeg.mockResolvedValue(Uint8Array.of(1, 2, 3));

    await pressButton('Choose from photos');
    await saveForm();

    const [{ coverUri }] = await listStoredBooks(database);
    expect(await services.fileSystem.readFile(coverUri ?? '')).toEqual(Uint8Array.of(1, 2, 3));
  });

  it('disables Save until a chosen photo is ready', async () => {
    const { services } = await openForm();
    suspendCalls(services.imagePicker.pickImage);

    await pressButton('Choose from photos');

    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });

  it('reports a photo that cannot be opened', async () => {
    const { services } = await openForm();
    services.imagePicker.pickImage.mockResolvedValue('file:///photos/cover.heic');
    services.imageResizer.resizeToJpeg.mockRejectedValue(new Error('Unsupported format'));

    await pressButton('Choose from photos');

    expect(await screen.findByText(/That photo could not be opened/)).toBeOnTheScreen();
  });

  it('offers the text of a photographed cover as title and author', async () => {
    const { services, database } = await openForm();
    services.textRecognizer.recognizeLines.mockResolvedValue(
      buildRecognizedLines(['THE TIDAL', 'ORCHARD', '', 'Mara Ellison']),
    );

    await photographCover();
    await pressControl('radio', 'Use The Tidal Orchard as the title');
    await pressButton('Add Mara Ellison');
    await saveForm();

    expect(await listStoredBooks(database)).toMatchObject([
      { title: 'The Tidal Orchard', authors: ['Mara Ellison'] },
    ]);
  });

  it('is stored from the camera even when text recognition fails', async () => {
    const { services, database } = await openForm();
    services.textRecognizer.recognizeLines.mockRejectedValue(new Error('Model missing'));

    await photographCover();
    await saveForm();

    expect(await listStoredBooks(database)).toMatchObject([
      { coverSource: 'user', coverUri: expect.any(String) },
    ]);
  });

  it('says when no text could be read from the photo', async () => {
    const { services } = await openForm();
    services.textRecognizer.recognizeLines.mockResolvedValue([]);
    await fillField(TITLE_FIELD, '');

    await photographCover();

    expect(await screen.findByText('No text could be read from the cover.')).toBeOnTheScreen();
  });

  it('leaves no temporary photo behind', async () => {
    const { services } = await openForm();

    await photographCover();

    expect(services.camera.storedPhotoUris.size).toBe(0);
  });

  it('asks for another photo when the camera fails to take one', async () => {
    const { services } = await openForm();
    services.camera.takePhoto.mockRejectedValue(new Error('Capture failed'));

    await pressButton('Photograph the cover');
    await pressButton('Take photo');

    expect(await screen.findByText('That photo could not be used. Try again.')).toBeOnTheScreen();
  });
});
