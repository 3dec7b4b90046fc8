import { readFileSync } from 'node:fs';
import path from 'node:path';
import { TextDecoder } from 'node:util';

import type { EmbeddingModel } from '@/services/EmbeddingModel';

import { createLiteRtEmbeddingModel, loadRuntime } from './liteRtEmbeddingModel';

export const MODEL_PATH = path.join(__dirname, '../../assets/model/embedding.tflite');

/** LiteRT.js logs a warning when it finds no adapter, even for a model that runs on the CPU. */
const GPU_ADAPTER_WITHOUT_DEVICE = { limits: {}, features: new Set(), requestDevice: () => null };

/** Runs LiteRT's Emscripten loader, a classic script that declares the global ModuleFactory. */
function importScripts(scriptPath: string): void {
  const source = `${readFileSync(scriptPath, 'utf8')}\nglobalThis.ModuleFactory = ModuleFactory;`;
  // The loader decodes UTF-16, which the global TextDecoder of jest-expo cannot.
  const runScript = new Function('require', '__dirname', 'TextDecoder', source);
  runScript(require, path.dirname(scriptPath), TextDecoder);
}

/** LiteRT.js supports only pages and web workers. */
function defineWorkerGlobals(): void {
  Object.assign(globalThis, { self: globalThis, importScripts });
  // Node 21 and later define navigator with a getter only.
  Object.defineProperty(globalThis, 'navigator', {
    value: { ...globalThis.navigator, gpu: { requestAdapter: () => GPU_ADAPTER_WITHOUT_DEVICE } },
    configurable: true,
  });
}

/** The real model, for tests and scripts. It loads once per process, on its first run. */
export const nodeEmbeddingModel: EmbeddingModel = createLiteRtEmbeddingModel(async () => {
  defineWorkerGlobals();
  await loadRuntime(path.join(require.resolve('@litertjs/core/package.json'), '../wasm'));
  return new Uint8Array(readFileSync(MODEL_PATH));
});
