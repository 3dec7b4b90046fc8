import type { ModelOutput } from '@/domain/embedding/modelShape';

/** Runs the bundled `.tflite` model. Features call `embedText`, which tokenizes for it. */
export interface EmbeddingModel {
  /** False when the device is known not to be able to run the model. */
  readonly isSupported: boolean;
  /**
   * Returns the tensor `outputName` for `tokenIds`, whose length must be MODEL_INPUT_LENGTH.
   * The first call loads the model. A failed load rejects, and the next call loads again.
   */
  run(tokenIds: Int32Array<ArrayBuffer>, outputName: ModelOutput): Promise<Float32Array>;
}
