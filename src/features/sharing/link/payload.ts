import { fromBase64url, toBase64url } from '@exodus/bytes/base64.js';
import { crc32 } from '@exodus/bytes/crc.js';
import { deflateSync, inflateSync, strFromU8, strToU8 } from 'fflate';

import { sharedItemSchema, type SharedItem } from './sharedItem';

const FORMAT_VERSION = 1;
/** A payload is ASCII, so its length is its size in bytes. */
export const MAX_SHARE_PAYLOAD_BYTES = 2048;
export const MAX_JSON_BYTES = 16 * 1024;

/** <version>.<base64url of the deflated JSON>.<CRC-32 of that base64url text> */
const PAYLOAD_PATTERN = /^(\d+)\.(?:([\w-]+)\.([0-9a-f]{8}))?/;

export type PayloadProblem = 'damaged' | 'oversized' | 'newerVersion';
export type DecodedPayload = { kind: 'valid'; item: SharedItem } | { kind: PayloadProblem };

function computeChecksum(data: string): string {
  return crc32(strToU8(data)).toString(16).padStart(8, '0');
}

export function encodeJson(json: string): string {
  const data = toBase64url(deflateSync(strToU8(json), { level: 9 }));
  return `${FORMAT_VERSION}.${data}.${computeChecksum(data)}`;
}

/** Null and false are omitted, because sharedItemSchema restores them as defaults. */
export function encodePayload(item: SharedItem): string {
  return encodeJson(
    JSON.stringify(item, (_key, value: unknown) =>
      value === null || value === false ? undefined : value,
    ),
  );
}

function decodeData(data: string): DecodedPayload {
  try {
    // fflate never grows `out`, so a full buffer means that the JSON exceeds MAX_JSON_BYTES.
    const bytes = inflateSync(fromBase64url(data), { out: new Uint8Array(MAX_JSON_BYTES + 1) });
    if (bytes.length > MAX_JSON_BYTES) return { kind: 'oversized' };
    return { kind: 'valid', item: sharedItemSchema.parse(JSON.parse(strFromU8(bytes))) };
  } catch {
    return { kind: 'damaged' };
  }
}

export function decodePayload(payload: string): DecodedPayload {
  const [, version, data, checksum] = PAYLOAD_PATTERN.exec(payload) ?? [];
  if (Number(version) > FORMAT_VERSION) return { kind: 'newerVersion' };
  if (payload.length > MAX_SHARE_PAYLOAD_BYTES) return { kind: 'oversized' };
  if (Number(version) !== FORMAT_VERSION || data === undefined) return { kind: 'damaged' };
  return checksum === computeChecksum(data) ? decodeData(data) : { kind: 'damaged' };
}
