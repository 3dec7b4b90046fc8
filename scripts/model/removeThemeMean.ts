import { addScaledVector, computeDotProduct, normalizeVector } from '@/domain/embedding/vectors';

import type { Lexicon } from './lexicon';
import { getRow, sumVectors, type Matrix } from './matrix';
import { computeSenseShare, THEME_CATEGORIES } from './wordnet';

/**
 * Projects out the direction that all theme words share. Otherwise a passage about any feeling or
 * virtue would match a query for every other one.
 */
export function removeThemeMean(
  tokenVectors: Matrix,
  lexicon: Lexicon,
  frequencies: Float32Array,
): Matrix {
  const themeSum = sumVectors(
    lexicon.senses.entries(),
    ([tokenId]) => normalizeVector(getRow(tokenVectors, tokenId).slice()),
    ([tokenId, senses]) =>
      computeSenseShare(senses, THEME_CATEGORIES) * Math.sqrt(frequencies[tokenId] ?? 0),
  );
  const themeDirection = normalizeVector(themeSum);
  return tokenVectors.map((vector) => {
    const projection = vector.slice();
    addScaledVector(projection, themeDirection, -computeDotProduct(vector, themeDirection));
    return projection;
  });
}
