/** Token ids in one run of the model. A longer text takes several runs. */
export const MODEL_INPUT_LENGTH = 64;

/** Values in one embedding. It is a multiple of 32, so that its sign bits fill whole integers. */
export const EMBEDDING_LENGTH = 256;

/** The output tensors in order: the sum of the input's token vectors, and each of those vectors. */
export const MODEL_OUTPUTS = ['sum', 'tokenVectors'] as const;

export type ModelOutput = (typeof MODEL_OUTPUTS)[number];
