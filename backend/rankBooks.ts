import {
  MAX_RECOMMENDED_BOOK_COUNT,
  type WeightedDescriptor,
} from '@/domain/recommendations/recommendationSchemas';

import type { Candidate, CatalogIndex } from './buildCatalogIndex';
import { getPenalties, scoreCandidates, sumImportance, type Interest } from './scoreCandidates';

const MAX_BOOKS_PER_AUTHOR = 2;

/** Each interest scores this many candidates, plus its share of SHARED_CANDIDATE_COUNT. */
const MIN_CANDIDATE_COUNT = 10;
const SHARED_CANDIDATE_COUNT = 160;

/** Replaces the score of a candidate that has left its queue. Real scores are never negative. */
const REMOVED_SCORE = -1;

interface CandidateQueue {
  importance: number;
  candidates: readonly Candidate[];
  scores: number[];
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
  const totalImportance = sumImportance(interests);
  return interests.map(({ shortlist, importance }) => {
    const share = importance / totalImportance;
    const candidateCount = MIN_CANDIDATE_COUNT + Math.round(share * SHARED_CANDIDATE_COUNT);
    return {
      importance,
      candidates: shortlist.candidates,
      scores: scoreCandidates(shortlist, candidateCount, interests, penalties),
      selectedCount: 0,
    };
  });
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

/** Returns the most books that any author of the candidate has among the results. */
function getAuthorBookCount(
  { authorKeys }: Candidate,
  bookCountsByAuthor: ReadonlyMap<string, number>,
): number {
  return authorKeys.reduce((max, key) => Math.max(max, bookCountsByAuthor.get(key) ?? 0), 0);
}

/**
 * Ranks the catalog for one reader. The interests take turns, so that each is represented, and
 * every author's first book precedes any author's second.
 */
export function rankBooks(
  index: CatalogIndex,
  descriptors: readonly WeightedDescriptor[],
): Candidate[] {
  const queues = createQueues(getInterests(index, descriptors));
  const results: Candidate[] = [];
  const repeatedAuthorResults: Candidate[] = [];
  const bookCountsByAuthor = new Map<string, number>();

  while (queues.length > 0 && results.length < MAX_RECOMMENDED_BOOK_COUNT) {
    const queue = queues.reduce((best, next) =>
      getPriority(next) > getPriority(best) ? next : best,
    );
    const candidate = removeBestCandidate(queue);
    if (!candidate) {
      queues.splice(queues.indexOf(queue), 1);
      continue;
    }
    const authorBookCount = getAuthorBookCount(candidate, bookCountsByAuthor);
    if (authorBookCount >= MAX_BOOKS_PER_AUTHOR || results.includes(candidate)) continue;

    results.push(candidate);
    if (authorBookCount > 0) repeatedAuthorResults.push(candidate);
    queue.selectedCount += 1;
    for (const key of candidate.authorKeys) {
      bookCountsByAuthor.set(key, (bookCountsByAuthor.get(key) ?? 0) + 1);
    }
  }
  return results
    .filter((candidate) => !repeatedAuthorResults.includes(candidate))
    .concat(repeatedAuthorResults);
}
