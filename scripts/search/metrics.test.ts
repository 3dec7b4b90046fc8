import { computeMetrics } from './metrics';

const DOCUMENT_IDS = [1, 2, 3, 4];

/** Ranks the documents in order of id; the first two pass the threshold. */
function evaluateRanking(relevantIds: number[], excludedIds: number[] = []) {
  const ranking = DOCUMENT_IDS.map((id) => ({ id, passesThreshold: id <= 2 }));
  return computeMetrics(DOCUMENT_IDS, [{ query: 'query', relevantIds, excludedIds, ranking }]);
}

it('discounts a relevant document at rank 3 by half', () => {
  expect(evaluateRanking([3]).ndcgAt10).toBe(0.5);
});

it('removes excluded documents before ranking', () => {
  expect(evaluateRanking([3], [1, 2]).ndcgAt10).toBe(1);
});

it('computes recall at the threshold', () => {
  expect(evaluateRanking([1, 4]).recall).toBe(0.5);
});

it('computes falsePositiveRate over the unrelated documents', () => {
  expect(evaluateRanking([1]).falsePositiveRate).toBeCloseTo(1 / 3);
});
