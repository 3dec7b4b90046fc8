import fc from 'fast-check';

import { DESCRIPTOR_KEYS } from '@/domain/recommendations/descriptors';
import type { Book } from '@/domain/records';
import type { EmbeddingModel } from '@/services/EmbeddingModel';
import { buildBook } from '@test/builders';
import { createSeededDatabase } from '@test/fakes/inMemoryDatabase';
import { nodeEmbeddingModel } from '@test/fakes/nodeEmbeddingModel';

import { buildPortrait } from './buildPortrait';
import { DESCRIPTOR_ALIASES } from './descriptorAliases';

const MODEL_ERROR = new Error('model failed to load');
const failingModel: EmbeddingModel = { isSupported: true, run: () => Promise.reject(MODEL_ERROR) };

function throwError(error: unknown): void {
  throw error;
}

async function buildPortraitOf(
  books: Partial<Book>[],
  embeddingModel = nodeEmbeddingModel,
  reportError = throwError,
) {
  const database = await createSeededDatabase(books.map((book) => buildBook(book)));
  return buildPortrait(database, { embeddingModel, crashReporter: { reportError } });
}

describe('buildPortrait', () => {
  it('weights each descriptor by its book count, relative to the largest', async () => {
    const portrait = await buildPortraitOf([
      { tags: ['poems'], themes: ['loss'] },
      { themes: ['loss'] },
    ]);

    expect(portrait.descriptors).toEqual([
      { key: 'grief', weight: 1 },
      { key: 'poetry', weight: 0.5 },
    ]);
  });

  it('counts a book once for two labels of one descriptor', async () => {
    const portrait = await buildPortraitOf([{ tags: ['sci-fi', 'science fiction', 'poems'] }]);

    expect(portrait.descriptors.map(({ weight }) => weight)).toEqual([1, 1]);
  });

  it('keeps the 12 descriptors with most books', async () => {
    const tags = DESCRIPTOR_KEYS.slice(0, 15);

    const portrait = await buildPortraitOf([{ tags }, { tags: tags.slice(3) }]);

    expect(new Set(portrait.descriptors.map(({ key }) => key))).toEqual(new Set(tags.slice(3)));
  });

  it('does not read an author shelf as ordinary words', async () => {
    const book = { authors: ['Jack London'], tags: ['jack-london'] };

    expect((await buildPortraitOf([book, book])).descriptors).toEqual([]);
  });

  it('maps an exact alias that is only on the books of one author', async () => {
    const book = { authors: ['Jack London'], tags: ['dogs'] };

    const portrait = await buildPortraitOf([book, book]);

    expect(portrait.descriptors).toEqual([{ key: 'animals', weight: 1 }]);
  });

  it.each([
    ['different authors', ['Jack London'], ['Sara Wheeler']],
    ['no author', [], []],
  ])('applies the model to a label on books with %s', async (_description, ...authorLists) => {
    const portrait = await buildPortraitOf(
      authorLists.map((authors) => ({ authors, tags: ['bereavement'] })),
    );

    expect(portrait.descriptors).toEqual([{ key: 'grief', weight: 1 }]);
  });

  it('merges a tag and a theme of one name in topLabels', async () => {
    const portrait = await buildPortraitOf([
      { tags: ['power'], themes: ['power'] },
      { themes: ['power'] },
    ]);

    expect(portrait.topLabels).toEqual([{ name: 'power', bookCount: 2 }]);
  });

  it('omits non-topic shelves from topLabels', async () => {
    const portrait = await buildPortraitOf([{ tags: ['to-read', '2023', 'umbrella'] }]);

    expect(portrait.topLabels).toEqual([{ name: 'umbrella', bookCount: 1 }]);
  });

  it('counts only labelled books that are not deleted', async () => {
    const portrait = await buildPortraitOf([
      { tags: ['poems', 'war'] },
      { themes: ['loss'] },
      { tags: [] },
      { tags: ['poems'], deleted: true, deletionReason: 'user' },
    ]);

    expect(portrait.labelledBookCount).toBe(2);
  });

  it('maps exact aliases when the model fails', async () => {
    const portrait = await buildPortraitOf(
      [{ tags: ['sci-fi', 'bereavement'] }],
      failingModel,
      jest.fn(),
    );

    expect(portrait.descriptors).toEqual([{ key: 'science-fiction', weight: 1 }]);
  });

  it('reports a model failure', async () => {
    const reportError = jest.fn();

    await buildPortraitOf([{ tags: ['bereavement'] }], failingModel, reportError);

    expect(reportError).toHaveBeenCalledWith(MODEL_ERROR);
  });

  it('does not run an unsupported model', async () => {
    const run = jest.fn();

    await buildPortraitOf([{ tags: ['bereavement'] }], { isSupported: false, run });

    expect(run).not.toHaveBeenCalled();
  });

  it('serializes to at most 12 listed keys with numbers, whatever the labels', async () => {
    const entry = `\\{"key":"(${DESCRIPTOR_KEYS.join('|')})","weight":(1|0\\.\\d\\d?)\\}`;
    const descriptorsPattern = new RegExp(`^\\[(${entry},?){0,12}\\]$`);
    const alias = fc.constantFrom(...DESCRIPTOR_ALIASES.map(({ text }) => text));
    const text = fc.oneof(fc.string(), fc.string({ unit: 'grapheme' }), fc.lorem());
    const labels = fc.array(
      fc.oneof(
        alias,
        text,
        fc.tuple(alias, text).map((parts) => parts.join(' ')),
      ),
    );

    await fc.assert(
      fc.asyncProperty(
        fc.array(fc.record({ tags: labels, themes: labels }), { maxLength: 3 }),
        async (books) => {
          const { descriptors } = await buildPortraitOf(books);
          expect(JSON.stringify(descriptors)).toMatch(descriptorsPattern);
        },
      ),
    );
  });
});
