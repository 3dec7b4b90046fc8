import { nodeEmbeddingModel } from '@test/fakes/nodeEmbeddingModel';

import { evaluateMapping, TAG_SET_NAMES } from './evaluateMapping';

describe.each(TAG_SET_NAMES)('portrait mapping on the %s tags', (tagSetName) => {
  it('is correct for at least 90% of kept mappings', async () => {
    const { correctCount, keptCount } = await evaluateMapping(nodeEmbeddingModel, tagSetName);

    expect(correctCount / keptCount).toBeGreaterThanOrEqual(0.9);
  });

  it('keeps at least 80% of meaningful tags', async () => {
    const { keptMeaningfulCount, meaningfulCount } = await evaluateMapping(
      nodeEmbeddingModel,
      tagSetName,
    );

    expect(keptMeaningfulCount / meaningfulCount).toBeGreaterThanOrEqual(0.8);
  });
});
