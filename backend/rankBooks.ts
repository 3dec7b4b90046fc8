import {
  MAX_RECOMMENDED_BOOK_COUNT,
  type RecommendedBook,
  type WeightedDescriptor,
} from '@/domain/recommendations/recommendationSchemas';

import type { Candidate, CatalogIndex } from './buildCatalogIndex';
import { getPenalties, scoreCandidates, type Interest } from './scoreCandidates';

const MAX_BOOKS_PER_AUTHOR = 2;

/** Replaces the score of a candidate that has left its queue. Real scores are never negative. */
const REMOVED_SCORE = -1;

interface CandidateQueue {
  importance: number;
  candidates: readonly Candidate[];
  scores: Float64Array;
  selectedCount: number;
}

function getInterests(index: CatalogIndex, descriptors: readonly WeightedDescriptor[]): Interest[] {
  const indexedDescriptors = descriptors.filter(({ key }) => index.has(key));
  // Dividing by maxWeight keeps sums finite for weights of any magnitude.
  const maxWeight = Math.max(...indexedDescriptors.map(({ weight }) => weight));
  const interests: Interest[] = [];
  for (const { key, weight } of descriptors) {
    const shortlist = index.get(key);
    if (!shortlist) continue;
    interests.push({ key, shortlist, importance: (weight / maxWeight) * shortlist.rarity });
  }
  return interests;
}

function createQueues(interests: readonly Interest[]): CandidateQueue[] {
  const penalties = getPenalties(interests);
  return interests.map(({ shortlist, importance }) => ({
    importance,
    candidates: shortlist.candidates,
    scores: scoreCandidates(shortlist, interests, penalties),
    selectedCount: 0,
  }));
}

/** The Sainte-Laguë quotient, which gives each queue results in proportion to its importance. */
function getPriority({ importance, selectedCount }: CandidateQueue): number {
  return importance / (2 * selectedCount + 1);
}

// A queue yields only a few of its candidates, so a scan is cheaper than a sort.
function removeBestCandidate({ candidates, scores }: CandidateQueue): Candidate | undefined {
  let bestIndex = -1;
  let bestScore = REMOVED_SCORE;
  for (let index = 0; index < scores.length; index += 1) {
    const score = scores[index] ?? REMOVED_SCORE;
    if (score > bestScore) {
      bestIndex = index;
      bestScore = score;
    }
  }
  if (bestIndex === -1) return undefined;
  scores[bestIndex] = REMOVED_SCORE;
  return candidates[bestIndex];
}

/** Ranks the catalog for one reader. The interests take turns, so that each is represented. */
export function rankBooks(
  index: CatalogIndex,
  descriptors: readonly WeightedDescriptor[],
): RecommendedBook[] {
  let queues = createQueues(getInterests(index, descriptors));
  const booksByIsbn = new Map<string, RecommendedBook>();
  const bookCountsByAuthor = new Map<string, number>();

  while (queues.length > 0 && booksByIsbn.size < MAX_RECOMMENDED_BOOK_COUNT) {
    const queue = queues.reduce((best, next) =>
      getPriority(next) > getPriority(best) ? next : best,
    );
    const candidate = removeBestCandidate(queue);
    if (!candidate) {
      queues = queues.filter((otherQueue) => otherQueue !== queue);
      continue;
    }
    const { book, authorKeys } = candidate;
    if (booksByIsbn.has(book.isbn13)) continue;
    if (authorKeys.some((key) => (bookCountsByAuthor.get(key) ?? 0) >= MAX_BOOKS_PER_AUTHOR))
      continue;

    booksByIsbn.set(book.isbn13, book);
    queue.selectedCount += 1;
    for (const key of authorKeys)
      bookCountsByAuthor.set(key, (bookCountsByAuthor.get(key) ?? 0) + 1);
  }
  return [...booksByIsbn.values()];
}
