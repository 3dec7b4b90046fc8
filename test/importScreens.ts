import { screen } from '@testing-library/react-native';

import type { TestServices } from './createTestServices';
import { createPickedDocument } from './fakes/fakePickedDocument';
import { pressButton } from './renderApp';

/** Goes from the Library tab to the list of import sources. */
export async function openImportScreen() {
  await screen.findByRole('button', { name: /^(Add to your library|Import)$/ });
  if (!screen.queryByText('No books yet')) await pressButton('Add to your library');
  await pressButton(/^Import/);
}

/** Presses the row of `sourceName`, and answers the document picker with `content`. */
export async function chooseImportFile(
  services: TestServices,
  sourceName: string,
  content: string | Uint8Array,
) {
  services.documentPicker.pickDocument.mockResolvedValueOnce(
    createPickedDocument('export.txt', content),
  );
  await pressButton(new RegExp(`^${sourceName}, `));
}
