import { readFileSync } from 'node:fs';
import path from 'node:path';
import Papa from 'papaparse';

import { mapLabel } from '@/features/recommendations/portrait/mapLabel';
import type { EmbeddingModel } from '@/services/EmbeddingModel';

const EVALUATION_TAGS_PATH = path.join(__dirname, '../../data/portrait-evaluation-tags.csv');

interface TagResult {
  tag: string;
  /** Empty for a tag that must map to nothing. */
  acceptedKeys: string[];
  actualKey: string | null;
}

export interface MappingEvaluation {
  keptCount: number;
  correctCount: number;
  meaningfulCount: number;
  keptMeaningfulCount: number;
  failures: TagResult[];
}

function isCorrect({ acceptedKeys, actualKey }: TagResult): boolean {
  return actualKey === null ? acceptedKeys.length === 0 : acceptedKeys.includes(actualKey);
}

/** Maps the model-labelled evaluation tags. With a null `model`, only exact aliases map. */
export async function evaluateMapping(model: EmbeddingModel | null): Promise<MappingEvaluation> {
  const { data: rows } = Papa.parse<{ tag: string; acceptedKeys: string }>(
    readFileSync(EVALUATION_TAGS_PATH, 'utf8'),
    { header: true, skipEmptyLines: true },
  );
  const results: TagResult[] = [];
  for (const { tag, acceptedKeys } of rows) {
    results.push({
      tag,
      acceptedKeys: acceptedKeys.split(' ').filter(Boolean),
      actualKey: await mapLabel(model, tag),
    });
  }

  const kept = results.filter(({ actualKey }) => actualKey !== null);
  const meaningful = results.filter(({ acceptedKeys }) => acceptedKeys.length > 0);
  return {
    keptCount: kept.length,
    correctCount: kept.filter(isCorrect).length,
    meaningfulCount: meaningful.length,
    keptMeaningfulCount: meaningful.filter((result) => kept.includes(result)).length,
    failures: results.filter((result) => !isCorrect(result)),
  };
}
