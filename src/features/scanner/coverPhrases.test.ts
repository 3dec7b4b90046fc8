import { buildRecognizedLines } from '@test/fakes/fakeTextRecognizer';

import { listCoverPhrases } from './coverPhrases';

describe('listCoverPhrases', () => {
  it('lists the largest type first', () => {
    const lines = [
      ...buildRecognizedLines(['Mara Ellison'], { top: 0, fontSize: 40 }),
      ...buildRecognizedLines(['Orchard'], { top: 300, fontSize: 90 }),
      ...buildRecognizedLines(['A novel'], { top: 400, fontSize: 20 }),
    ];

    expect(listCoverPhrases(lines)).toEqual(['Orchard', 'Mara Ellison', 'A novel']);
  });

  it('joins a title that is set on several lines', () => {
    const lines = buildRecognizedLines(['The Tidal', 'Orchard']).reverse();

    expect(listCoverPhrases(lines)).toEqual(['The Tidal Orchard']);
  });

  it('keeps distant lines of one size apart', () => {
    const lines = buildRecognizedLines(['Orchard', '', 'Mara Ellison']);

    expect(listCoverPhrases(lines)).toEqual(['Orchard', 'Mara Ellison']);
  });

  it('does not mistake a long tilted line for large type', () => {
    const lines = [
      ...buildRecognizedLines(['by the author of a great many other books'], {
        rotationDegrees: 10,
      }),
      ...buildRecognizedLines(['Salt'], { top: 400, fontSize: 40, rotationDegrees: 10 }),
    ];

    expect(listCoverPhrases(lines)[0]).toBe('Salt');
  });

  it('drops ornaments that were recognised as text', () => {
    expect(listCoverPhrases(buildRecognizedLines(['* * *', '|', 'x']))).toEqual([]);
  });

  it.each([
    ['THE MILL ON THE FLOSS', 'The Mill on the Floss'],
    ['A ROOM OF ONE’S OWN', 'A Room of One’s Own'],
    ['J. A. BAKER', 'J. A. Baker'],
    ['RICHARD III', 'Richard III'],
    ['ÉMILE ZOLA', 'Émile Zola'],
    ['bell hooks', 'bell hooks'],
  ])('offers %s as %s', (text, expectedPhrase) => {
    expect(listCoverPhrases(buildRecognizedLines([text]))).toEqual([expectedPhrase]);
  });
});
