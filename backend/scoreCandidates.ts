import { DESCRIPTOR_KEYS, type DescriptorKey } from '@/domain/recommendations/descriptors';

import { MAX_MATRIX_WEIGHT, type Shortlist } from './buildCatalogIndex';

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

export function sumImportance(interests: readonly Interest[]): number {
  return interests.reduce((sum, { importance }) => sum + importance, 0);
}

/** Lists the penalties for the audiences, forms and categories that were not requested. */
export function getPenalties(interests: readonly Interest[]): Penalty[] {
  const fictionImportance = interests.reduce(
    (sum, { shortlist, importance }) => sum + importance * shortlist.fictionShare,
    0,
  );
  const fictionShare = fictionImportance / sumImportance(interests);
  const penalties: Penalty[] = [
    ...AUDIENCE_AND_FORM_PENALTIES,
    { key: 'fiction', share: MAX_CATEGORY_PENALTY * (1 - fictionShare) },
    { key: 'non-fiction', share: MAX_CATEGORY_PENALTY * fictionShare },
  ];
  return penalties.filter((penalty) => !interests.some(({ key }) => key === penalty.key));
}

/** Scores the first `maxCount` candidates: the base score times the match with all `interests`. */
export function scoreCandidates(
  { baseScores, weightMatrix }: Shortlist,
  maxCount: number,
  interests: readonly Interest[],
  penalties: readonly Penalty[],
): number[] {
  const columnCount = baseScores.length;
  const scores = baseScores.slice(0, maxCount).fill(0);

  for (const { key, importance } of interests) {
    const rowOffset = (ROW_INDEXES.get(key) ?? 0) * columnCount;
    for (let index = 0; index < scores.length; index += 1) {
      const weight = weightMatrix[rowOffset + index];
      if (!weight) continue;
      scores[index] = (scores[index] ?? 0) + importance * weight * (baseScores[index] ?? 0);
    }
  }
  for (const { key, share } of penalties) {
    const rowOffset = (ROW_INDEXES.get(key) ?? 0) * columnCount;
    const sharePerWeight = share / MAX_MATRIX_WEIGHT;
    for (let index = 0; index < scores.length; index += 1) {
      const weight = weightMatrix[rowOffset + index];
      if (!weight) continue;
      scores[index] = (scores[index] ?? 0) * (1 - sharePerWeight * weight);
    }
  }
  return scores;
}
