import { sha1 } from '@noble/hashes/legacy.js';
import { bytesToHex, hexToBytes } from '@noble/hashes/utils.js';

const APP_NAMESPACE = hexToBytes('b5e1f0a27c4d4e8f9a363d1c0e7b52a4');
const textEncoder = new TextEncoder();

/** Returns the name-based UUID of RFC 9562: one `name` always gives the same id. */
export function createUuidV5(name: string, namespace: Uint8Array = APP_NAMESPACE): string {
  const hex = bytesToHex(sha1.create().update(namespace).update(textEncoder.encode(name)).digest());
  const variant = ((parseInt(hex.charAt(16), 16) & 0b0011) | 0b1000).toString(16);
  return [
    hex.slice(0, 8),
    hex.slice(8, 12),
    `5${hex.slice(13, 16)}`,
    `${variant}${hex.slice(17, 20)}`,
    hex.slice(20, 32),
  ].join('-');
}
