import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { selectRecords } from '@/database/readRecords';
import { buildBook } from '@test/builders';
import { createTestServices, type TestServices } from '@test/createTestServices';
import { createFakeCamera } from '@test/fakes/fakeCamera';
import { buildRecognizedLines } from '@test/fakes/fakeTextRecognizer';
import {
  fillField,
  pressButton,
  pressControl,
  pressTab,
  renderApp,
  restartApp,
} from '@test/renderApp';

const QUOTE_FIELD = 'Quote (required)';
const FIRST_PAGE = buildRecognizedLines([
  '108       THE SALT REGENT',
  '',
  'in his stead. The town was small',
  'enough to forgive. To govern it',
  'was, she thought, to keep remem-',
]);
const NEXT_PAGE = buildRecognizedLines([
  '     THE LONG TIDES        109',
  '',
  'bering who was out on the water.',
  '  In the morning the council sent',
  'for the ledgers and the lamp oil.',
]);

const book = buildBook();
let services: TestServices;

beforeEach(() => {
  services = createTestServices();
  services.textRecognizer.recognizeLines.mockResolvedValue(FIRST_PAGE);
});

async function openQuotesTab() {
  await pressButton(/^The Salt Road/);
  await pressTab(/^Quotes/);
}

async function openCamera() {
  const app = await renderApp({ records: [book], services });
  await openQuotesTab();
  await pressButton('Scan from page');
  return app;
}

async function photographFirstPage() {
  const app = await openCamera();
  await pressButton('Take photo');
  return app;
}

async function openCameraForNextPage() {
  await photographFirstPage();
  await pressControl('checkbox', /^was, she thought/);
  services.textRecognizer.recognizeLines.mockResolvedValue(NEXT_PAGE);
  await pressButton('Continue on the next page');
}

async function openCameraAfterTyping(text: string) {
  await renderApp({ records: [book], services });
  await openQuotesTab();
  await pressButton('Add quote');
  await fillField(QUOTE_FIELD, text);
  await pressButton('Scan from page');
}

describe('choosing lines', () => {
  it('previews the selection with its page number', async () => {
    await photographFirstPage();
    await pressControl('checkbox', /^in his stead/);
    expect(screen.getByText('“in his stead. The town was small”')).toBeOnTheScreen();
    expect(screen.getByText('p. 108')).toBeOnTheScreen();
  });

  it.each(['longPress', 'accessibilityAction'])('selects a range with %s', async (eventName) => {
    await photographFirstPage();
    await pressControl('checkbox', /^in his stead/);
    fireEvent(screen.getByRole('checkbox', { name: /^was, she thought/ }), eventName);
    expect(screen.getByText('3 of 4 lines selected')).toBeOnTheScreen();
  });

  it('selects the lines between two selected lines', async () => {
    await photographFirstPage();
    await pressControl('checkbox', /^in his stead/);
    await pressControl('checkbox', /^was, she thought/);
    await pressButton('Select between');
    expect(screen.getByText('3 of 4 lines selected')).toBeOnTheScreen();
  });

  it('trims the passage to whole sentences', async () => {
    await photographFirstPage();
    await pressButton('Select all');
    await pressButton('Trim to sentences');
    await pressButton('Use 3 lines');
    expect(await screen.findByLabelText(QUOTE_FIELD)).toHaveDisplayValue(
      'The town was small enough to forgive.',
    );
  });
});

describe('a second photo', () => {
  it('continues the quote over the page', async () => {
    await openCameraForNextPage();
    await pressButton('Take photo');
    await pressControl('checkbox', /^bering/);
    await pressButton('Use 2 lines');
    expect(await screen.findByLabelText(QUOTE_FIELD)).toHaveDisplayValue(
      'was, she thought, to keep remembering who was out on the water.',
    );
  });

  it('can be cancelled without losing the first selection', async () => {
    await openCameraForNextPage();
    await pressButton('Close');
    expect(await screen.findByText('1 of 4 lines selected')).toBeOnTheScreen();
  });

  it('can be replaced by typing after the first selection', async () => {
    await openCameraForNextPage();
    await pressButton('Type instead');
    expect(await screen.findByLabelText(QUOTE_FIELD)).toHaveDisplayValue(/^was, she thought/);
  });
});

describe('without a result', () => {
  it('offers Retake when no text is found', async () => {
    services.textRecognizer.recognizeLines.mockResolvedValueOnce([]);
    await photographFirstPage();
    await screen.findByText('No text found');
    await pressButton('Retake');
    await pressButton('Take photo');
    expect(await screen.findByText('0 of 4 lines selected')).toBeOnTheScreen();
  });

  it('offers typing when recognition fails', async () => {
    services.textRecognizer.recognizeLines.mockRejectedValue(new Error('Could not load image'));
    await photographFirstPage();
    await screen.findByText('The page could not be read');
    await pressButton('Type instead');
    expect(await screen.findByLabelText(QUOTE_FIELD)).toHaveDisplayValue('');
  });

  it('offers typing when the camera permission is blocked', async () => {
    services.camera = createFakeCamera('blocked');
    await openCamera();
    await pressButton('Type instead');
    expect(await screen.findByLabelText(QUOTE_FIELD)).toHaveDisplayValue('');
  });
});

describe('the photo', () => {
  async function waitUntilPhotoDeleted() {
    await waitFor(() => expect(services.camera.deletePhoto).toHaveBeenCalled());
  }

  it.each([
    ['finds text', async () => FIRST_PAGE],
    ['finds no text', async () => []],
    ['fails', () => Promise.reject(new Error('Could not load image'))],
  ])('is deleted when recognition %s', async (_outcome, recognizeLines) => {
    services.textRecognizer.recognizeLines.mockImplementation(recognizeLines);
    await photographFirstPage();
    await waitUntilPhotoDeleted();
    expect(services.camera.storedPhotoUris.size).toBe(0);
  });

  it('is deleted when the screen closes during recognition', async () => {
    let finishRecognition = () => {};
    services.textRecognizer.recognizeLines.mockReturnValue(
      new Promise((resolve) => (finishRecognition = () => resolve(FIRST_PAGE))),
    );
    await photographFirstPage();
    await pressButton('Close');
    finishRecognition();
    await waitUntilPhotoDeleted();
    expect(services.camera.storedPhotoUris.size).toBe(0);
  });
});

describe('the editor', () => {
  it('keeps typed text when the camera is closed', async () => {
    await openCameraAfterTyping('Typed first.');
    await screen.findByRole('button', { name: 'Take photo' });
    await pressButton('Close');
    expect(await screen.findByLabelText(QUOTE_FIELD)).toHaveDisplayValue('Typed first.');
  });

  it('adds scanned text after typed text', async () => {
    await openCameraAfterTyping('She climbed the tower');
    await pressButton('Take photo');
    await pressControl('checkbox', /^in his stead/);
    await pressButton('Use 1 line');
    expect(await screen.findByLabelText(QUOTE_FIELD)).toHaveDisplayValue(
      'She climbed the tower in his stead. The town was small',
    );
  });

  it('keeps the origin "ocr" when the app is killed before saving', async () => {
    await photographFirstPage();
    await pressButton('Select all');
    await pressButton('Use 3 lines');
    const { database } = await restartApp(services);
    await openQuotesTab();
    await pressButton('Continue draft');
    await pressButton('Save');
    await screen.findByText('Quote saved');
    expect(await selectRecords(database, 'quote', '')).toMatchObject([{ origin: 'ocr' }]);
  });
});

describe('Scan quote in the add sheet', () => {
  it('saves the quote to the chosen book', async () => {
    const { database } = await renderApp({
      records: [buildBook({ title: 'Other' }), book],
      services,
    });
    await pressButton(/^Add to/);
    await pressButton(/^Scan quote/);
    await screen.findByText('Which book is it from?');
    await pressButton(/^The Salt Road/);
    await pressButton('Take photo');
    await pressButton('Select all');
    await pressButton('Use 3 lines');
    await pressButton('Save');
    await screen.findByText('Quote saved');
    expect(await selectRecords(database, 'quote', '')).toMatchObject([{ bookId: book.id }]);
  });
});
