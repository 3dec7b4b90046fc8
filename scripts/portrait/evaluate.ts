import { nodeEmbeddingModel } from '@test/fakes/nodeEmbeddingModel';

import { evaluateMapping, type MappingEvaluation } from './evaluateMapping';

function formatShare(count: number, total: number): string {
  return `${((100 * count) / total).toFixed(1)}% (${count}/${total})`;
}

function formatScores(evaluation: MappingEvaluation): Record<string, string> {
  return {
    'Kept mappings correct': formatShare(evaluation.correctCount, evaluation.keptCount),
    'Meaningful tags kept': formatShare(evaluation.keptMeaningfulCount, evaluation.meaningfulCount),
  };
}

async function printEvaluation(): Promise<void> {
  const evaluation = await evaluateMapping(nodeEmbeddingModel);
  for (const { tag, acceptedKeys, actualKey } of evaluation.failures) {
    console.log(`${tag}: expected ${acceptedKeys.join(' or ') || null}, actual ${actualKey}`);
  }
  console.table({
    'Aliases and model': formatScores(evaluation),
    'Aliases only': formatScores(await evaluateMapping(null)),
  });
}

void printEvaluation();
