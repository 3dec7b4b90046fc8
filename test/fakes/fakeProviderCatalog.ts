import type { Edition } from '@/database/bookIndex';
import type { BookMeta } from '@/domain/bookMeta';

import { SAMPLE_CODES } from './sampleCodes';
import { readSeedEditions } from '../../scripts/data/writeBookIndex';

export type ProviderName = 'tier2' | 'tier3';

/** Each provider knows one book that no other tier knows. */
const EXCLUSIVE_EDITIONS: Record<ProviderName, Edition> = {
  tier2: {
    isbn13: SAMPLE_CODES.tier2,
    title: 'The Glass Meridian',
    authors: ['Vera Ashdown'],
    year: 2019,
    publisher: 'Larkspur Press',
    pages: 312,
  },
  tier3: {
    isbn13: SAMPLE_CODES.tier3,
    title: 'A Winter Almanac',
    authors: ['Tomas Okonjo'],
    year: 2022,
    publisher: 'Heron Books',
    pages: 184,
  },
};

let seedEditions: Edition[] | undefined;

/** What the fake provider knows: its exclusive book and the seed catalog, each with a cover. */
export function findProviderBook(
  providerName: ProviderName,
  isbn13: string,
  origin: string,
): BookMeta | null {
  seedEditions ??= readSeedEditions();
  const edition = [EXCLUSIVE_EDITIONS[providerName], ...seedEditions].find(
    (candidate) => candidate.isbn13 === isbn13,
  );
  if (!edition) return null;
  const { title, authors, year, publisher, pages } = edition;
  const coverUrl = `${origin}/covers/${providerName}/${isbn13}`;
  return { title, authors, year, publisher, pages, coverUrl };
}
