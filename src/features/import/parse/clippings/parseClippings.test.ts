import fc from 'fast-check';

import { buildClippings, type ClippingFields } from '@test/importFiles';
import { readContent } from '@test/importPipeline';

import { parseMetadataLine } from './metadataLine';
import { formatPosition, parseStoredPosition } from './position';
import { filterIssues } from '../../importIssues';
import { MAX_TEXT_LENGTH } from '../bookCollector';

async function readTexts(entries: ClippingFields[]) {
  const { books } = await readContent(buildClippings(entries));
  return books.flatMap(({ annotations }) => annotations.map(({ text }) => text));
}

describe('parseClippings', () => {
  it('keeps markup and entities in a highlight as they are', async () => {
    const text = 'Write <b>&amp;</b>  with   two spaces';

    expect(await readTexts([{ text }])).toEqual([text]);
  });

  it('keeps a highlight that is one markup tag', async () => {
    expect(await readTexts([{ text: '<!DOCTYPE html>' }])).toEqual(['<!DOCTYPE html>']);
  });

  it('removes an appended limit message that fills another highlight of the file', async () => {
    const message = '<Sie haben das Limit erreicht>';

    const texts = await readTexts([
      { text: `Die Leiter ${message}` },
      { text: message, location: '500' },
    ]);

    expect(texts).toEqual(['Die Leiter']);
  });

  it.each([
    '<このアイテムのクリップの上限に達しました>',
    '<Вы достигли максимального количества элементов буфера обмена для этого содержимого>',
  ])('removes the appended limit message %s', async (message) => {
    expect(await readTexts([{ text: `The ladder ${message}` }])).toEqual(['The ladder']);
  });

  it('separates two files that were joined without a line break', async () => {
    const content = buildClippings([{}]).trimEnd() + buildClippings([{ header: 'Embers (A)' }]);

    const { books } = await readContent(content);

    expect(books.map(({ details }) => details.title)).toEqual(['The Salt Road', 'Embers']);
  });

  it('reports a highlight that exceeds MAX_TEXT_LENGTH', async () => {
    const file = await readContent(buildClippings([{ text: 'a'.repeat(MAX_TEXT_LENGTH + 1) }]));

    expect(file).toMatchObject({ books: [], issues: [{ reason: 'tooLong' }] });
  });

  it('groups entries whose headers spell one book differently', async () => {
    const content = buildClippings([
      { header: 'The Salt Road (Harte, Imogen)' },
      { header: 'The salt road (Imogen Harte)', location: '500' },
    ]);

    expect((await readContent(content)).books).toHaveLength(1);
  });

  it('keeps the text of any highlight exactly', async () => {
    const unit = fc.oneof(
      fc.constantFrom('\n', '|', '- ', '===', ' '),
      fc.string({ unit: 'grapheme' }),
    );

    await fc.assert(
      fc.asyncProperty(fc.string({ unit }), async (middle) => {
        const text = `From ${middle} on.`;

        expect(await readTexts([{ text }])).toEqual([text]);
      }),
    );
  });

  it('either keeps or reports every entry', async () => {
    const entryArbitrary = fc.record({
      header: fc.constantFrom('Embers (A)', 'Ashes (B)'),
      kind: fc.constantFrom('Highlight', 'Note', 'Bookmark'),
      location: fc.constantFrom('10', '10-12', '12-20', '90-91'),
      text: fc.string({ unit: fc.constantFrom('a', 'b'), maxLength: 3 }),
    });

    await fc.assert(
      fc.asyncProperty(
        fc.array(entryArbitrary, { minLength: 1, size: 'medium' }),
        async (entries) => {
          const { books, issues } = await readContent(buildClippings(entries));
          const keptCount = books.flatMap(({ annotations }) => annotations).length;

          expect(keptCount + filterIssues(issues, 'skipped').length).toBe(entries.length);
        },
      ),
    );
  });
});

describe('parseMetadataLine', () => {
  it.each([
    ['the newer Spanish noun', '- Tu resaltado en la página 12 | posición 1180-1182 | Añadido el'],
    [
      'two languages',
      '- Your Highlight on Location na página 12 | posição 1180-1182 | Adicionado:',
    ],
    ['thousands separators', '- Your Highlight on page 12 | Location 1,180-1,182 | Added on'],
    ['an unknown noun and a range', '- Your Selection on page 12 | Location 1180-1182 | Added on'],
  ])('reads a highlight with %s', (_, line) => {
    expect(parseMetadataLine(line)).toMatchObject({
      kind: 'highlight',
      position: { page: '12', range: { start: 1180, end: 1182 } },
    });
  });
});

it('parses every formatted position back', () => {
  const locationArbitrary = fc.integer({ min: 1, max: 99_999 });
  const positionArbitrary = fc.record({
    page: fc.option(fc.constantFrom('7', '308', 'xiv', 'V')),
    range: fc.option(fc.record({ start: locationArbitrary, end: fc.option(locationArbitrary) })),
  });

  fc.assert(
    fc.property(positionArbitrary, (position) => {
      expect(parseStoredPosition(formatPosition(position))).toEqual(position);
    }),
  );
});
