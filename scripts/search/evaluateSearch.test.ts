import { evaluateSearch } from './evaluateSearch';
import { readDocuments, readQueries } from './evaluationFiles';
import type { SearchMetrics } from './metrics';

describe('the bundled model on the concept notes', () => {
  let metrics: SearchMetrics;

  beforeAll(async () => {
    metrics = await evaluateSearch(
      readDocuments('test/fixtures/thematic/notes.json'),
      readQueries('test/fixtures/thematic/note-concepts.json'),
    );
  });

  it('has an nDCG@10 of at least 0.5', () => {
    expect(metrics.ndcgAt10).toBeGreaterThanOrEqual(0.5);
  });

  it('has a recall of at least 0.45', () => {
    expect(metrics.recall).toBeGreaterThanOrEqual(0.45);
  });

  it('has a falsePositiveRate of at most 0.05', () => {
    expect(metrics.falsePositiveRate).toBeLessThanOrEqual(0.05);
  });
});
