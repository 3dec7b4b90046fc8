import { crc32 } from '@exodus/bytes/crc.js';
import { Zip, type ZipInputFile } from 'fflate';

import { concatenateBytes } from '../concatenateBytes';

export const ZIP_MIME_TYPE = 'application/zip';
export const DEFLATE_METHOD = 8;
export const MAX_BLOCK_LENGTH = 0xffff;

export interface ZipWriter {
  addFile(path: string, bytes: Uint8Array): void;
  finishArchive(): Uint8Array;
}

/**
 * Returns DEFLATE data without compression (RFC 1951, section 3.2.4). Without a JIT, compression
 * takes several times as long as the rest of an export, and fflate's level 0 copies byte by byte.
 */
function encodeStoredBlocks(bytes: Uint8Array): Uint8Array<ArrayBuffer> {
  const blockCount = Math.max(1, Math.ceil(bytes.length / MAX_BLOCK_LENGTH));
  const chunks: Uint8Array[] = [];
  for (let index = 0; index < blockCount; index += 1) {
    const block = bytes.subarray(index * MAX_BLOCK_LENGTH, (index + 1) * MAX_BLOCK_LENGTH);
    const { length } = block;
    const finalFlag = Number(index === blockCount - 1);
    chunks.push(Uint8Array.of(finalFlag, length, length >> 8, ~length, ~length >> 8), block);
  }
  return concatenateBytes(chunks);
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
      // ZipDeflate would keep its buffers until the archive ends: hundreds of megabytes for a few
      // thousand files. The method is DEFLATE, which streaming zip readers need to find the end.
      const file: ZipInputFile = {
        filename: path,
        size: bytes.length,
        crc: crc32(bytes),
        compression: DEFLATE_METHOD,
      };
      zip.add(file);
      file.ondata?.(null, encodeStoredBlocks(bytes), true);
    },

    finishArchive() {
      zip.end();
      return concatenateBytes(chunks);
    },
  };
}
