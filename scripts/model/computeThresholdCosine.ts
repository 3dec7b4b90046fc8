import { tokenizeText, type Vocabulary } from '@/domain/embedding/tokenizer';
import { computeDotProduct, normalizeVector } from '@/domain/embedding/vectors';

import { getRow, sumVectors, type Matrix } from './matrix';
import { getPercentile } from '../bench/timing';
import type { EvaluationDocument, EvaluationQuery } from '../search/evaluationFiles';

export interface CalibrationSet {
  documents: EvaluationDocument[];
  queries: EvaluationQuery[];
}

const FALSE_POSITIVE_RATE = 0.05;

/** Returns the cosine that FALSE_POSITIVE_RATE of the unrelated query and document pairs reach. */
export function computeThresholdCosine(
  tokenVectors: Matrix,
  vocabulary: Vocabulary,
  { documents, queries }: CalibrationSet,
): number {
  const computeEmbedding = (text: string): Float32Array =>
    normalizeVector(sumVectors(tokenizeText(text, vocabulary), (id) => getRow(tokenVectors, id)));
  const embeddedDocuments = documents.map(({ id, text }) => ({
    id,
    embedding: computeEmbedding(text),
  }));

  const unrelatedCosines = queries.flatMap(({ query, relevantIds }) => {
    const queryEmbedding = computeEmbedding(query);
    return embeddedDocuments
      .filter(({ id }) => !relevantIds.includes(id))
      .map(({ embedding }) => computeDotProduct(queryEmbedding, embedding));
  });
  return Number(getPercentile(unrelatedCosines, 1 - FALSE_POSITIVE_RATE).toFixed(4));
}
