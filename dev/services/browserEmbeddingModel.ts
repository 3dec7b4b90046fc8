import { Asset } from 'expo-asset';

import type { EmbeddingModel } from '@/services/EmbeddingModel';
import {
  failingEmbeddingModel,
  unsupportedEmbeddingModel,
} from '@test/fakes/failingEmbeddingModel';
import { createLiteRtEmbeddingModel, loadRuntime } from '@test/fakes/liteRtEmbeddingModel';

import modelAssetId from '../../assets/model/embedding.tflite';

/** Where the dev server serves the `wasm` directory of @litertjs/core. */
const RUNTIME_URL = '/vendor/litert/';

const CONDITION_PARAMETER = 'model';

/** The conditions that ?model= can simulate, with their names in the dev panel. */
export const MODEL_CONDITIONS = {
  available: 'Available',
  unsupported: 'Too little memory',
  failing: 'Fails to load',
};

export function getModelCondition(): string {
  return new URLSearchParams(location.search).get(CONDITION_PARAMETER) ?? 'available';
}

export function reloadWithModelCondition(condition: string): void {
  const parameters = new URLSearchParams(location.search);
  parameters.set(CONDITION_PARAMETER, condition);
  location.search = parameters.toString();
}

export function createBrowserEmbeddingModel(): EmbeddingModel {
  const condition = getModelCondition();
  if (condition === 'unsupported') return unsupportedEmbeddingModel;
  if (condition === 'failing') return failingEmbeddingModel;
  return createLiteRtEmbeddingModel(async () => {
    await loadRuntime(RUNTIME_URL);
    return Asset.fromModule(modelAssetId).uri;
  });
}
