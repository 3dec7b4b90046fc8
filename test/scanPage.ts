import { screen } from '@testing-library/react-native';

import { buildBook } from './builders';
import { buildRecognizedLines } from './fakes/fakeTextRecognizer';
import { pressButton, renderApp } from './renderApp';

/** Starts the app, photographs a page that has `lines`, and waits for the line selector. */
export async function scanPage(lines: string[]) {
  const { services } = await renderApp({ records: [buildBook()] });
  services.textRecognizer.recognizeLines.mockResolvedValue(buildRecognizedLines(lines));
  await pressButton('Add to your library');
  await pressButton(/^Scan quote/);
  await pressButton('The Salt Road, Imogen Harte');
  await pressButton('Take photo');
  await screen.findByRole('checkbox', { name: lines[0] });
}
