import { DESCRIPTOR_KEYS, type DescriptorKey } from '@/domain/recommendations/descriptors';
import type { RecommendedBook } from '@/domain/recommendations/recommendationSchemas';
import { foldText } from '@/domain/text';

import type { CatalogBook } from './CatalogBook';

/** The prior of a book with popularity 0; popularity 1 has prior 1. */
const MIN_PRIOR = 0.7;

/** A request scores only shortlists, so its cost is independent of the catalog size. */
const SHORTLIST_LENGTH = 50;

export const MAX_MATRIX_WEIGHT = 255;

/** A book that can be recommended. Every shortlist that holds the book shares this object. */
export interface Candidate {
  book: CatalogBook;
  /** The book's entry in a reply. Serializing it for each request would cost as much as ranking. */
  replyJson: string;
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
   * Weights from 0 to MAX_MATRIX_WEIGHT: a row for each of DESCRIPTOR_KEYS and a column for each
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

function createCandidate(book: CatalogBook): Candidate {
  const { isbn13, title, authors, year } = book;
  const replyEntry: RecommendedBook = { isbn13, title, authors, year };
  return { book, replyJson: JSON.stringify(replyEntry), authorKeys: authors.map(createAuthorKey) };
}

function createWeightMatrix(candidates: readonly Candidate[]): Uint8Array {
  const weights = DESCRIPTOR_KEYS.flatMap((key) =>
    candidates.map(({ book }) => book.descriptorWeights[key] ?? 0),
  );
  return Uint8Array.from(weights, (weight) => Math.round(weight * MAX_MATRIX_WEIGHT));
}

function getBaseScore({ book }: Candidate, key: DescriptorKey): number {
  return (book.descriptorWeights[key] ?? 0) * (MIN_PRIOR + (1 - MIN_PRIOR) * book.popularity);
}

export function buildCatalogIndex(catalog: readonly CatalogBook[]): CatalogIndex {
  const candidates = catalog.filter((book) => !book.isLaterVolume).map(createCandidate);
  const index = new Map<DescriptorKey, Shortlist>();

  for (const key of DESCRIPTOR_KEYS) {
    const matches = candidates.filter(({ book }) => key in book.descriptorWeights);
    if (matches.length === 0) continue;
    const fictionCount = matches.filter(({ book }) => 'fiction' in book.descriptorWeights).length;
    const bestMatches = matches
      .sort((left, right) => getBaseScore(right, key) - getBaseScore(left, key))
      .slice(0, SHORTLIST_LENGTH);
    index.set(key, {
      rarity: Math.log((candidates.length + 1) / matches.length),
      fictionShare: fictionCount / matches.length,
      candidates: bestMatches,
      baseScores: bestMatches.map((candidate) => getBaseScore(candidate, key)),
      weightMatrix: createWeightMatrix(bestMatches),
    });
  }
  return index;
}
