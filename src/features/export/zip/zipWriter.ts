import { deflateSync, Zip, ZipPassThrough } from 'fflate';

import { concatenateBytes } from '../concatenateBytes';

export const ZIP_MIME_TYPE = 'application/zip';
export const DEFLATE_METHOD = 8;

export interface ZipWriter {
  addFile(path: string, bytes: Uint8Array): void;
  finishArchive(): Uint8Array;
}

/**
 * Takes its file as one chunk. ZipDeflate keeps its buffers until the archive ends, which is
 * hundreds of megabytes for a few thousand files.
 */
class WholeFileDeflate extends ZipPassThrough {
  override compression = DEFLATE_METHOD;

  protected override process(chunk: Uint8Array, isFinal: boolean): void {
    // Level 0 copies the bytes: compression without a JIT takes several times as long as the rest
    // of an export. The method is still DEFLATE, which streaming zip readers need to find the end.
    this.ondata(null, deflateSync(chunk, { level: 0 }), isFinal);
  }
}

/** Encodes each file as it is added, so the caller can yield between files. */
export function createZipWriter(): ZipWriter {
  const chunks: Uint8Array[] = [];
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    chunks.push(chunk);
  });

  return {
    addFile(path, bytes) {
      const file = new WholeFileDeflate(path);
      zip.add(file);
      file.push(bytes, true);
    },

    finishArchive() {
      zip.end();
      return concatenateBytes(chunks);
    },
  };
}
