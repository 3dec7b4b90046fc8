import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex } from '@noble/hashes/utils.js';

const HASH_BYTE_COUNT = 16;

export function formatContentHash(sha256Digest: Uint8Array): string {
  return bytesToHex(sha256Digest.subarray(0, HASH_BYTE_COUNT));
}

/** Returns the first 32 hexadecimal digits of the SHA-256 of `bytes`. */
export function computeContentHash(bytes: Uint8Array): string {
  return formatContentHash(sha256(bytes));
}
