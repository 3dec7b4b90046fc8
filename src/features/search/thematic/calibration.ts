import calibration from '../../../../assets/model/calibration.json';

/** A hash of the model file and its vocabulary. */
export const MODEL_VERSION: string = calibration.modelVersion;

export const MIN_THEMATIC_SIMILARITY = 0.35;

/**
 * Rescales `cosine` linearly: 1 stays 1, and the cosine that only 5% of unrelated texts reach
 * becomes MIN_THEMATIC_SIMILARITY.
 */
export function calibrateCosine(cosine: number): number {
  return 1 - ((1 - cosine) * (1 - MIN_THEMATIC_SIMILARITY)) / (1 - calibration.thresholdCosine);
}
