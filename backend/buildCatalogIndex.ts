import { DESCRIPTOR_KEYS, type DescriptorKey } from '@/domain/recommendations/descriptors';
import type { RecommendedBook } from '@/domain/recommendations/recommendationSchemas';
import { foldText } from '@/domain/text';

import type { CatalogBook } from './CatalogBook';

/** The prior of a book with popularity 0; popularity 1 has prior 1. */
const MIN_PRIOR = 0.7;

/** A request scores only shortlists, so its cost is independent of the catalog size. */
const SHORTLIST_LENGTH = 50;

export interface Candidate {
  book: RecommendedBook;
  authorKeys: string[];
}

/** The best books of one descriptor. */
export interface Shortlist {
  /** Inverse document frequency: high for a descriptor that few books have. */
  rarity: number;
  /** The share of the descriptor's books that are fiction. */
  fictionShare: number;
  candidates: Candidate[];
  /** Each candidate's weight for this descriptor times its prior. */
  baseScores: number[];
  /**
   * Weights as percentages: a row for each of DESCRIPTOR_KEYS and a column for each
   * candidate. Scoring is bound by cache misses, so this is one array of bytes.
   */
  weightMatrix: Uint8Array;
}

/** Holds only the descriptors that at least one book has. */
export type CatalogIndex = ReadonlyMap<DescriptorKey, Shortlist>;

/** Gives "J. K. Rowling" and "J.K. Rowling" the same key. */
function createAuthorKey(author: string): string {
  return foldText(author).replace(/[\s.]/g, '');
}

function createCandidate({ isbn13, title, authors, year }: CatalogBook): Candidate {
  return { book: { isbn13, title, authors, year }, authorKeys: authors.map(createAuthorKey) };
}

function createWeightMatrix(books: readonly CatalogBook[]): Uint8Array {
  const rows = DESCRIPTOR_KEYS.map((key) => books.map((book) => book.descriptorWeights[key] ?? 0));
  return Uint8Array.from(rows.flat(), (weight) => Math.round(weight * 100));
}

function getBaseScore(book: CatalogBook, key: DescriptorKey): number {
  return (book.descriptorWeights[key] ?? 0) * (MIN_PRIOR + (1 - MIN_PRIOR) * book.popularity);
}

export function buildCatalogIndex(catalog: readonly CatalogBook[]): CatalogIndex {
  const books = catalog.filter((book) => !book.isLaterVolume);
  const index = new Map<DescriptorKey, Shortlist>();

  for (const key of DESCRIPTOR_KEYS) {
    const matches = books.filter((book) => key in book.descriptorWeights);
    if (matches.length === 0) continue;
    const fictionCount = matches.filter((book) => 'fiction' in book.descriptorWeights).length;
    const bestMatches = matches
      .sort((left, right) => getBaseScore(right, key) - getBaseScore(left, key))
      .slice(0, SHORTLIST_LENGTH);
    index.set(key, {
      rarity: Math.log((books.length + 1) / matches.length),
      fictionShare: fictionCount / matches.length,
      candidates: bestMatches.map(createCandidate),
      baseScores: bestMatches.map((book) => getBaseScore(book, key)),
      weightMatrix: createWeightMatrix(bestMatches),
    });
  }
  return index;
}
