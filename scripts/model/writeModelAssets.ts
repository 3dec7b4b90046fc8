import { createHash } from 'node:crypto';
import { writeFileSync } from 'node:fs';
import path from 'node:path';

import type { Matrix } from './matrix';
import { encodeTfliteFile } from './tfliteFile';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../assets/model');
const VERSION_LENGTH = 16;

export function writeModelAssets(
  tokenVectors: Matrix,
  wordLists: string[],
  thresholdCosine: number,
): void {
  const modelBytes = encodeTfliteFile(tokenVectors);
  // One string costs the app's launch nothing, unlike an array with an element for each token.
  const vocabularyJson = JSON.stringify(wordLists.join('\n'));
  const hash = createHash('sha256').update(modelBytes).update(vocabularyJson).digest('hex');
  const calibration = { modelVersion: hash.slice(0, VERSION_LENGTH), thresholdCosine };

  writeFileSync(path.join(OUTPUT_DIRECTORY, 'embedding.tflite'), modelBytes);
  writeFileSync(path.join(OUTPUT_DIRECTORY, 'vocabulary.json'), `${vocabularyJson}\n`);
  writeFileSync(
    path.join(OUTPUT_DIRECTORY, 'calibration.json'),
    `${JSON.stringify(calibration, null, 2)}\n`,
  );
  console.log(`Wrote model ${calibration.modelVersion} to ${OUTPUT_DIRECTORY}`);
}
