import { Asset } from 'expo-asset';
import { totalMemory } from 'expo-device';
import { loadTensorflowModel, type TfliteModel } from 'react-native-fast-tflite';

import { createLazyLoader } from '@/domain/embedding/createLazyLoader';
import { MODEL_INPUT_LENGTH, MODEL_OUTPUTS } from '@/domain/embedding/modelShape';
import type { EmbeddingModel } from '@/services/EmbeddingModel';

import modelAssetId from '../../assets/model/embedding.tflite';

/** The model, its vocabulary and a large library's index take about 50 MB together. */
export const MIN_DEVICE_MEMORY_BYTES = 1024 ** 3;

async function loadModel(): Promise<TfliteModel> {
  // In an Android release build, fast-tflite cannot open an asset id, so it gets a file URL.
  const { localUri } = await Asset.fromModule(modelAssetId).downloadAsync();
  if (localUri === null) throw new Error('The embedding model asset has no localUri');
  return loadTensorflowModel({ url: localUri }, []);
}

export function createTfliteEmbeddingModel(): EmbeddingModel {
  const getModel = createLazyLoader(loadModel);
  return {
    isSupported: totalMemory === null || totalMemory >= MIN_DEVICE_MEMORY_BYTES,

    async run(tokenIds, outputName) {
      // fast-tflite ignores an input of the wrong size and returns the previous output.
      if (tokenIds.length !== MODEL_INPUT_LENGTH) {
        throw new Error(`tokenIds has length ${tokenIds.length}, expected ${MODEL_INPUT_LENGTH}`);
      }
      const model = await getModel();
      // The asynchronous run has no lock, so concurrent calls would share the input tensor.
      const output = model.runSync([tokenIds.buffer])[MODEL_OUTPUTS.indexOf(outputName)];
      if (!output) throw new Error(`The embedding model has no output ${outputName}`);
      // runSync reuses its output buffer, so the result is copied.
      return new Float32Array(output).slice();
    },
  };
}
