import { DESCRIPTOR_KEYS, type DescriptorKey } from '@/domain/recommendations/descriptors';

import type { Shortlist } from './buildCatalogIndex';

/** A requested descriptor. `importance` is the reader's weight times the descriptor's rarity. */
export interface Interest {
  key: DescriptorKey;
  shortlist: Shortlist;
  importance: number;
}

/** A book loses `share` of its score when it has `key` at full weight. */
interface Penalty {
  key: DescriptorKey;
  share: number;
}

const AUDIENCE_AND_FORM_PENALTIES: Penalty[] = [
  { key: 'childrens', share: 0.8 },
  { key: 'young-adult', share: 0.5 },
  { key: 'graphic-novels', share: 0.4 },
  { key: 'plays', share: 0.3 },
  { key: 'poetry', share: 0.3 },
];

/** The penalty for fiction when every interest is a non-fiction subject, and conversely. */
const MAX_CATEGORY_PENALTY = 0.6;

const ROW_INDEXES = new Map(DESCRIPTOR_KEYS.map((key, index) => [key, index]));

/** Lists the penalties for the audiences, forms and categories that were not requested. */
export function getPenalties(interests: readonly Interest[]): Penalty[] {
  let fictionImportance = 0;
  let totalImportance = 0;
  for (const { shortlist, importance } of interests) {
    fictionImportance += importance * shortlist.fictionShare;
    totalImportance += importance;
  }
  const fictionShare = fictionImportance / totalImportance;
  const penalties: Penalty[] = [
    ...AUDIENCE_AND_FORM_PENALTIES,
    { key: 'fiction', share: MAX_CATEGORY_PENALTY * (1 - fictionShare) },
    { key: 'non-fiction', share: MAX_CATEGORY_PENALTY * fictionShare },
  ];
  return penalties.filter((penalty) => !interests.some(({ key }) => key === penalty.key));
}

/** Scores each candidate of `shortlist`: its base score times its match with all `interests`. */
export function scoreCandidates(
  { baseScores, weightMatrix }: Shortlist,
  interests: readonly Interest[],
  penalties: readonly Penalty[],
): Float64Array {
  const candidateCount = baseScores.length;
  const scores = new Float64Array(candidateCount);
  for (const { key, importance } of interests) {
    const rowOffset = (ROW_INDEXES.get(key) ?? 0) * candidateCount;
    for (let index = 0; index < candidateCount; index += 1) {
      const weight = (weightMatrix[rowOffset + index] ?? 0) / 100;
      scores[index] = (scores[index] ?? 0) + importance * weight * (baseScores[index] ?? 0);
    }
  }
  for (const { key, share } of penalties) {
    const rowOffset = (ROW_INDEXES.get(key) ?? 0) * candidateCount;
    for (let index = 0; index < candidateCount; index += 1) {
      const weight = (weightMatrix[rowOffset + index] ?? 0) / 100;
      scores[index] = (scores[index] ?? 0) * (1 - share * weight);
    }
  }
  return scores;
}
