import { readFileSync } from 'node:fs';
import path from 'node:path';
import Papa from 'papaparse';

import { mapLabel } from '@/features/recommendations/portrait/mapLabel';
import type { EmbeddingModel } from '@/services/EmbeddingModel';

export const TAG_SET_NAMES = ['development', 'held-out'] as const;

export type TagSetName = (typeof TAG_SET_NAMES)[number];

/** Stands for "no descriptor" in the tag sets. A tag that does not accept it is meaningful. */
const NO_DESCRIPTOR = 'none';

interface TagResult {
  tag: string;
  acceptedKeys: string[];
  actualKey: string;
}

export interface MappingEvaluation {
  keptCount: number;
  correctCount: number;
  meaningfulCount: number;
  keptMeaningfulCount: number;
  failures: TagResult[];
}

function readTagSet(name: TagSetName): { tag: string; acceptedKeys: string }[] {
  const csvText = readFileSync(
    path.join(__dirname, `../../data/portrait-${name}-tags.csv`),
    'utf8',
  );
  return Papa.parse<{ tag: string; acceptedKeys: string }>(csvText, {
    header: true,
    skipEmptyLines: true,
  }).data;
}

function isCorrect({ acceptedKeys, actualKey }: TagResult): boolean {
  return acceptedKeys.includes(actualKey);
}

/** Maps and scores one set of model-labelled tags. With a null `model`, only aliases map. */
export async function evaluateMapping(
  model: EmbeddingModel | null,
  tagSetName: TagSetName,
): Promise<MappingEvaluation> {
  const results: TagResult[] = [];
  for (const { tag, acceptedKeys } of readTagSet(tagSetName)) {
    results.push({
      tag,
      acceptedKeys: acceptedKeys.split(' '),
      actualKey: (await mapLabel(model, tag)) ?? NO_DESCRIPTOR,
    });
  }

  const mappedResults = results.filter(({ actualKey }) => actualKey !== NO_DESCRIPTOR);
  const meaningful = results.filter(({ acceptedKeys }) => !acceptedKeys.includes(NO_DESCRIPTOR));
  return {
    keptCount: mappedResults.length,
    correctCount: mappedResults.filter(isCorrect).length,
    meaningfulCount: meaningful.length,
    keptMeaningfulCount: meaningful.filter((result) => mappedResults.includes(result)).length,
    failures: results.filter((result) => !isCorrect(result)),
  };
}
