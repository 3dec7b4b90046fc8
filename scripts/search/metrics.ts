import type { DocumentId, EvaluationQuery } from './evaluationFiles';

export interface RankedDocument {
  id: DocumentId;
  passesThreshold: boolean;
}

export interface QueryRanking extends EvaluationQuery {
  /** Best first. A document without an embedding is absent. */
  ranking: RankedDocument[];
}

export interface SearchMetrics {
  /** The mean over queries, on the full ranking. */
  ndcgAt10: number;
  /** The share of all relevant query and document pairs that pass the threshold. */
  recall: number;
  /** The share of all other pairs that pass it. */
  falsePositiveRate: number;
}

const NDCG_DEPTH = 10;

function computeDiscountedGain(relevances: boolean[]): number {
  return relevances
    .slice(0, NDCG_DEPTH)
    .reduce((gain, isRelevant, rank) => gain + Number(isRelevant) / Math.log2(rank + 2), 0);
}

function divideOrZero(numerator: number, denominator: number): number {
  return denominator === 0 ? 0 : numerator / denominator;
}

export function computeMetrics(documentIds: DocumentId[], queries: QueryRanking[]): SearchMetrics {
  const totals = { ndcg: 0, relevant: 0, unrelated: 0, truePositives: 0, falsePositives: 0 };
  for (const query of queries) {
    const excludedIds = new Set(query.excludedIds);
    const isRelevant = (id: DocumentId): boolean => query.relevantIds.includes(id);
    const candidateIds = documentIds.filter((id) => !excludedIds.has(id));
    const relevantIds = candidateIds.filter(isRelevant);
    const ranking = query.ranking.filter(({ id }) => !excludedIds.has(id));
    const positiveIds = ranking.filter((entry) => entry.passesThreshold).map(({ id }) => id);

    totals.ndcg += divideOrZero(
      computeDiscountedGain(ranking.map(({ id }) => isRelevant(id))),
      computeDiscountedGain(relevantIds.map(isRelevant)),
    );
    totals.relevant += relevantIds.length;
    totals.unrelated += candidateIds.length - relevantIds.length;
    totals.truePositives += positiveIds.filter(isRelevant).length;
    totals.falsePositives += positiveIds.filter((id) => !isRelevant(id)).length;
  }
  return {
    ndcgAt10: divideOrZero(totals.ndcg, queries.length),
    recall: divideOrZero(totals.truePositives, totals.relevant),
    falsePositiveRate: divideOrZero(totals.falsePositives, totals.unrelated),
  };
}
