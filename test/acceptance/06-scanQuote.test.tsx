import { screen } from '@testing-library/react-native';

import { selectRecords } from '@/database/readRecords';
import { buildBook } from '@test/builders';
import { buildRecognizedLines } from '@test/fakes/fakeTextRecognizer';
import { fillField, pressButton, pressControl, pressTab, renderApp } from '@test/renderApp';

it('makes the text of a photographed page editable, and saves it with origin "ocr"', async () => {
  const { services, database } = await renderApp({ records: [buildBook()] });
  services.textRecognizer.recognizeLines.mockResolvedValue(
    buildRecognizedLines([
      '108         THE SALT REGENT',
      '',
      'Nobody on the quay asked for news.',
      '  A harbour is a promise made delib-',
      'erately, in st0ne.',
    ]),
  );
  await pressButton(/^The Salt Road/);
  await pressTab(/^Quotes/);
  await pressButton('Add quote');
  await screen.findByLabelText('Quote (required)');
  await pressButton('Scan from page');
  await pressButton('Take photo');
  await pressControl('checkbox', /^A harbour/);
  await pressControl('checkbox', /^erately/);
  await pressButton('Use 2 lines');
  expect(await screen.findByLabelText('Quote (required)')).toHaveDisplayValue(
    'A harbour is a promise made deliberately, in st0ne.',
  );

  const correctedText = 'A harbour is a promise made deliberately, in stone.';
  await fillField('Quote (required)', correctedText);
  await pressButton('Save');
  expect(await screen.findByText(`“${correctedText}”`)).toBeOnTheScreen();
  expect(await selectRecords(database, 'quote', '')).toMatchObject([
    { text: correctedText, location: '108', origin: 'ocr' },
  ]);
});
