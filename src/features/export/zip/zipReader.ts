// fflate's unzipSync cannot read one entry without scanning all the others, and cannot stop inside
// a block that exceeds the declared size. This module locates the entries, and fflate inflates them.
import { Inflate, strFromU8 } from 'fflate';

import { DEFLATE_METHOD } from './zipWriter';

const STORE_METHOD = 0;
const MAX_COMMENT_LENGTH = 0xffff;
/** DEFLATE expands by at most 1,032 times, so one chunk yields at most 17 MB. */
const INFLATE_CHUNK_LENGTH = 16 * 1024;

// Each structure has its signature, its fixed length, and the offsets of the fields that are read.
const END_RECORD = { signature: 0x06054b50, length: 22, entryCount: 10, directoryOffset: 16 };
const DIRECTORY_HEADER = {
  signature: 0x02014b50,
  length: 46,
  method: 10,
  compressedSize: 20,
  size: 24,
  nameLength: 28,
  extraLength: 30,
  commentLength: 32,
  localHeaderOffset: 42,
};
const LOCAL_HEADER = { signature: 0x04034b50, length: 30, nameLength: 26, extraLength: 28 };

export interface ZipEntry {
  path: string;
  method: number;
  /** The uncompressed size that the archive declares. */
  byteCount: number;
  compressedBytes: Uint8Array;
}

export class InvalidZipError extends Error {}

function readUint(archive: Uint8Array, offset: number, byteCount: 2 | 4): number {
  if (offset + byteCount > archive.length) {
    throw new InvalidZipError(
      `offset ${offset} is outside the ${archive.length} bytes of the archive`,
    );
  }
  return archive
    .subarray(offset, offset + byteCount)
    .reduceRight((value, byte) => value * 256 + byte, 0);
}

export function hasZipSignature(bytes: Uint8Array): boolean {
  return bytes.length >= LOCAL_HEADER.length && readUint(bytes, 0, 4) === LOCAL_HEADER.signature;
}

function findEndRecord(archive: Uint8Array): number {
  const maxOffset = archive.length - END_RECORD.length;
  for (let offset = maxOffset; offset >= Math.max(0, maxOffset - MAX_COMMENT_LENGTH); offset -= 1) {
    if (readUint(archive, offset, 4) === END_RECORD.signature) return offset;
  }
  throw new InvalidZipError('The archive has no end of central directory record');
}

function findEntryData(archive: Uint8Array, localHeaderOffset: number): number {
  const nameLength = readUint(archive, localHeaderOffset + LOCAL_HEADER.nameLength, 2);
  const extraLength = readUint(archive, localHeaderOffset + LOCAL_HEADER.extraLength, 2);
  return localHeaderOffset + LOCAL_HEADER.length + nameLength + extraLength;
}

/** Reads the central directory, and decompresses nothing. Throws InvalidZipError. */
export function listZipEntries(archive: Uint8Array): ZipEntry[] {
  const endOffset = findEndRecord(archive);
  const entryCount = readUint(archive, endOffset + END_RECORD.entryCount, 2);
  const entries: ZipEntry[] = [];
  let header = archive.subarray(readUint(archive, endOffset + END_RECORD.directoryOffset, 4));

  while (entries.length < entryCount) {
    if (readUint(header, 0, 4) !== DIRECTORY_HEADER.signature) {
      throw new InvalidZipError(`Entry ${entries.length} has no central directory header`);
    }
    const nameEnd = DIRECTORY_HEADER.length + readUint(header, DIRECTORY_HEADER.nameLength, 2);
    const dataStart = findEntryData(
      archive,
      readUint(header, DIRECTORY_HEADER.localHeaderOffset, 4),
    );
    const dataEnd = dataStart + readUint(header, DIRECTORY_HEADER.compressedSize, 4);
    entries.push({
      path: strFromU8(header.subarray(DIRECTORY_HEADER.length, nameEnd)),
      method: readUint(header, DIRECTORY_HEADER.method, 2),
      byteCount: readUint(header, DIRECTORY_HEADER.size, 4),
      compressedBytes: archive.subarray(dataStart, dataEnd),
    });
    const extraLength = readUint(header, DIRECTORY_HEADER.extraLength, 2);
    const commentLength = readUint(header, DIRECTORY_HEADER.commentLength, 2);
    header = header.subarray(nameEnd + extraLength + commentLength);
  }
  return entries;
}

function inflateEntry({ byteCount, compressedBytes }: ZipEntry): Uint8Array {
  const output = new Uint8Array(byteCount);
  let outputLength = 0;
  const inflate = new Inflate((chunk) => {
    // Throws a RangeError as soon as the data exceeds byteCount.
    output.set(chunk, outputLength);
    outputLength += chunk.length;
  });
  try {
    for (let start = 0; start < compressedBytes.length; start += INFLATE_CHUNK_LENGTH) {
      const end = start + INFLATE_CHUNK_LENGTH;
      inflate.push(compressedBytes.subarray(start, end), end >= compressedBytes.length);
    }
  } catch (cause) {
    throw new InvalidZipError(`The entry does not inflate to byteCount ${byteCount}`, { cause });
  }
  return output.subarray(0, outputLength);
}

/** Returns exactly entry.byteCount bytes, or throws InvalidZipError. It does not check the CRC. */
export function readZipEntry(entry: ZipEntry): Uint8Array {
  if (entry.method !== STORE_METHOD && entry.method !== DEFLATE_METHOD) {
    throw new InvalidZipError(`Compression method ${entry.method} is not supported`);
  }
  const bytes = entry.method === STORE_METHOD ? entry.compressedBytes.slice() : inflateEntry(entry);
  if (bytes.length !== entry.byteCount) {
    throw new InvalidZipError(`The entry has ${bytes.length} bytes, expected ${entry.byteCount}`);
  }
  return bytes;
}
