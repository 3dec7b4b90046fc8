import { getGlobalLiteRtPromise, loadAndCompile, loadLiteRt, Tensor } from '@litertjs/core';

import { createLazyLoader } from '@/domain/embedding/createLazyLoader';
import { MODEL_OUTPUTS } from '@/domain/embedding/modelShape';
import type { EmbeddingModel } from '@/services/EmbeddingModel';

/** The runtime writes its information lines to the error stream too. */
function printRuntimeError(message: string): void {
  if (!/^(INFO|WARNING)/.test(message)) console.error(message);
}

/** Loads the WebAssembly runtime from `runtimeDirectory`, unless it has been loaded already. */
export async function loadRuntime(runtimeDirectory: string): Promise<void> {
  // Emscripten reads its options from the global Module.
  Object.assign(globalThis, { Module: { printErr: printRuntimeError } });
  await (getGlobalLiteRtPromise() ?? loadLiteRt(runtimeDirectory));
}

/**
 * Runs the phone's model file through LiteRT.js. `prepare` is called on the first run: it loads
 * the runtime, and returns the URL or the bytes of the file.
 */
export function createLiteRtEmbeddingModel(
  prepare: () => Promise<string | Uint8Array>,
): EmbeddingModel {
  const getModel = createLazyLoader(async () =>
    loadAndCompile(await prepare(), { accelerator: 'wasm' }),
  );
  return {
    isSupported: true,

    async run(tokenIds, outputName) {
      const model = await getModel();
      const input = new Tensor(tokenIds, [1, tokenIds.length]);
      const outputs = await model.run([input]);
      const values = outputs[MODEL_OUTPUTS.indexOf(outputName)]?.toTypedArray();
      // Tensors live in WebAssembly memory, which the garbage collector does not free.
      [input, ...outputs].forEach((tensor) => tensor.delete());
      if (!values) throw new Error(`The embedding model has no output ${outputName}`);
      return new Float32Array(values);
    },
  };
}
