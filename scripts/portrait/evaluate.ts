import { nodeEmbeddingModel } from '@test/fakes/nodeEmbeddingModel';

import { evaluateMapping, TAG_SET_NAMES, type MappingEvaluation } from './evaluateMapping';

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
  // The held-out set's failures are not printed, so that nobody tunes the mapping on them.
  const { failures } = await evaluateMapping(nodeEmbeddingModel, 'development');
  for (const { tag, acceptedKeys, actualKey } of failures) {
    console.log(`${tag}: expected ${acceptedKeys.join(' or ')}, actual ${actualKey}`);
  }

  const scores: Record<string, Record<string, string>> = {};
  for (const name of TAG_SET_NAMES) {
    scores[name] = formatScores(await evaluateMapping(nodeEmbeddingModel, name));
    scores[`${name}, without the model`] = formatScores(await evaluateMapping(null, name));
  }
  console.table(scores);
}

void printEvaluation();
