import { execFileSync } from 'node:child_process';
import { readdirSync } from 'node:fs';
import path from 'node:path';

import { tokenizeText, type Vocabulary } from '@/domain/embedding/tokenizer';

/** Text `index` is `tokenIds` from `offsets[index]` up to `offsets[index + 1]`. */
export interface TokenizedTexts {
  tokenIds: Int32Array;
  offsets: Int32Array;
}

const MAX_FILE_BYTES = 500 * 1024 ** 2;

/** Returns the lines of every `.txt.xz` file in `corpusDirectory`, by file name. */
export function readCorpus(corpusDirectory: string): Map<string, string[]> {
  const fileNames = readdirSync(corpusDirectory).filter((name) => name.endsWith('.txt.xz'));
  if (fileNames.length === 0) throw new Error(`${corpusDirectory} contains no .txt.xz file`);
  return new Map(
    fileNames.sort().map((fileName) => {
      const text = execFileSync(
        'xz',
        ['--decompress', '--stdout', path.resolve(corpusDirectory, fileName)],
        {
          encoding: 'utf8',
          maxBuffer: MAX_FILE_BYTES,
        },
      );
      return [fileName, text.split('\n').filter((line) => line !== '')];
    }),
  );
}

/** The result is in shared memory, so worker threads read it without a copy. */
export function tokenizeTexts(
  texts: string[],
  vocabulary: Vocabulary,
  maxTokenCount = Infinity,
): TokenizedTexts {
  const tokenLists = texts.map((text) =>
    Int32Array.from(tokenizeText(text, vocabulary).slice(0, maxTokenCount)),
  );
  const byteCount = tokenLists.reduce((sum, list) => sum + list.byteLength, 0);
  const tokenIds = new Int32Array(new SharedArrayBuffer(byteCount));
  const offsets = new Int32Array(texts.length + 1);
  let offset = 0;
  tokenLists.forEach((list, index) => {
    tokenIds.set(list, offset);
    offset += list.length;
    offsets[index + 1] = offset;
  });
  return { tokenIds, offsets };
}

/** Returns the index of the text that contains `tokenIds[position]`. */
export function findTextIndex({ offsets }: TokenizedTexts, position: number): number {
  let low = 0;
  let high = offsets.length - 1;
  while (high - low > 1) {
    const middle = (low + high) >> 1;
    if ((offsets[middle] ?? 0) <= position) low = middle;
    else high = middle;
  }
  return low;
}

/** Returns each token's share of all tokens in `texts`. */
export function computeFrequencies(texts: TokenizedTexts, tokenCount: number): Float32Array {
  const counts = new Int32Array(tokenCount);
  for (const tokenId of texts.tokenIds) counts[tokenId] = (counts[tokenId] ?? 0) + 1;
  return Float32Array.from(counts, (count) => count / texts.tokenIds.length);
}

/** Smooth inverse frequency: near 1 for a rare token, and 0.5 at the frequency `smoothing`. */
export function computeFrequencyWeights(
  frequencies: Float32Array,
  smoothing: number,
): Float32Array {
  return frequencies.map((frequency) => smoothing / (smoothing + frequency));
}
