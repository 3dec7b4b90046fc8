import { nodeEmbeddingModel } from '@test/fakes/nodeEmbeddingModel';

import { DESCRIPTOR_ALIASES } from './descriptorAliases';
import { mapLabel } from './mapLabel';

describe('mapLabel without a model', () => {
  it.each([
    ['Sci-Fi', 'science-fiction'],
    ['coming of age', 'coming-of-age'],
    ['Children’s', 'childrens'],
    ['cosy mysteries', 'cosy-mystery'],
    ['books about dogs', 'animals'],
    ['fantasy-to-read', 'fantasy'],
    ['historical romance', 'romance'],
    ['short-stories-to-read', 'short-stories'],
    ['product design', 'design'],
    ['booker-winners', 'literary-fiction'],
    ['science fiction books', 'science-fiction'],
    ['19th-century fiction', 'nineteenth-century'],
  ])('maps %s to %s', async (label, expectedKey) => {
    expect(await mapLabel(null, label)).toBe(expectedKey);
  });

  it('maps every alias to its own descriptor', async () => {
    const mappedAliases = await Promise.all(
      DESCRIPTOR_ALIASES.map(async ({ text }) => ({ text, key: await mapLabel(null, text) })),
    );

    expect(mappedAliases).toEqual(DESCRIPTOR_ALIASES);
  });

  it('returns null for a compound that ends in an ambiguous alias', async () => {
    expect(await mapLabel(null, 'second chance')).toBeNull();
  });

  it('returns null for a label that is not an alias', async () => {
    expect(await mapLabel(null, 'bereavement')).toBeNull();
  });
});

describe('mapLabel with the model', () => {
  it('maps a label that is not an alias to the nearest descriptor', async () => {
    expect(await mapLabel(nodeEmbeddingModel, 'bereavement')).toBe('grief');
  });

  it('returns null when no alias reaches MIN_DESCRIPTOR_SIMILARITY', async () => {
    expect(await mapLabel(nodeEmbeddingModel, 'umbrella')).toBeNull();
  });

  it('returns null for a label with a word that the model does not know', async () => {
    expect(await mapLabel(nodeEmbeddingModel, 'legend-of-drizzt')).toBeNull();
  });

  it.each([
    'to-read',
    'read',
    'kindle',
    'owned',
    '2023',
    'gift from my sister',
    '★★★',
    'library',
    'library books',
    'new',
    'all-time-favourites',
    'books-i-love',
    'read-in-high-school',
    'read-in-german',
    'newbery-award-winners',
  ])('returns null for the non-topic label %s', async (label) => {
    expect(await mapLabel(nodeEmbeddingModel, label)).toBeNull();
  });
});
