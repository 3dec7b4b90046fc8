import { build } from 'esbuild';
import { cp } from 'node:fs/promises';
import path from 'node:path';

const VENDOR_DIRECTORY = 'dev/public/vendor';

/** Files that Metro cannot bundle: path under node_modules by served path. */
const VENDOR_FILES: Record<string, string> = {
  litert: '@litertjs/core/wasm',
  'sqlite/sqlite3.mjs': '@sqlite.org/sqlite-wasm/sqlite-wasm/jswasm/sqlite3.mjs',
  'sqlite/sqlite3.wasm': '@sqlite.org/sqlite-wasm/sqlite-wasm/jswasm/sqlite3.wasm',
  'tesseract/worker.min.js': 'tesseract.js/dist/worker.min.js',
  'tesseract/core.wasm.js': 'tesseract.js-core/tesseract-core-simd-lstm.wasm.js',
  'tesseract/eng.traineddata.gz': '@tesseract.js-data/eng/4.0.0_best_int/eng.traineddata.gz',
  'zxing/zxing_full.wasm': 'zxing-wasm/dist/full/zxing_full.wasm',
};

/** Puts the WebAssembly libraries and the SQLite worker where the preview serves them. */
export async function prepareVendorFiles(): Promise<void> {
  for (const [servedPath, modulePath] of Object.entries(VENDOR_FILES)) {
    await cp(path.join('node_modules', modulePath), path.join(VENDOR_DIRECTORY, servedPath), {
      recursive: true,
    });
  }
  await build({
    entryPoints: ['dev/services/sqlWorker.ts'],
    outdir: VENDOR_DIRECTORY,
    bundle: true,
    format: 'esm',
  });
}
