import { nodeEmbeddingModel } from '@test/fakes/nodeEmbeddingModel';

import { evaluateMapping } from './evaluateMapping';

describe('portrait mapping on the evaluation tags', () => {
  it('is correct for at least 90% of kept mappings', async () => {
    const { correctCount, keptCount } = await evaluateMapping(nodeEmbeddingModel);

    expect(correctCount / keptCount).toBeGreaterThanOrEqual(0.9);
  });

  it('keeps at least 80% of meaningful tags', async () => {
    const { keptMeaningfulCount, meaningfulCount } = await evaluateMapping(nodeEmbeddingModel);

    expect(keptMeaningfulCount / meaningfulCount).toBeGreaterThanOrEqual(0.8);
  });
});
