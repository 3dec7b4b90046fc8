import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { z } from 'zod';

import { createSeededRandom } from '@test/seededRandom';

import { computeThresholdCosine } from './computeThresholdCosine';
import { readCorpus } from './corpus';
import { buildLexicon } from './lexicon';
import { splitIntoRows } from './matrix';
import { refineVectors } from './refineVectors';
import { removeThemeMean } from './removeThemeMean';
import { buildTrainingData } from './trainingData';
import { trainTokenVectors } from './trainTokenVectors';
import { whitenVectors } from './whitenVectors';
import { getSynsetText, readWordNet } from './wordnet';
import { writeModelAssets } from './writeModelAssets';
import { readDocuments, readQueries } from '../search/evaluationFiles';

const USAGE = `Usage: npm run model:train -- CORPUS_DIRECTORY [options]
  --evaluation DIRECTORY  holds quotes.json and quote-topics.json (CORPUS_DIRECTORY/../evaluation)
  --threads COUNT         worker threads (one per core)
  --pairs COUNT           training pairs (40000000)
  --checkpoint FILE       stores the trained vectors; when FILE exists, training is skipped`;

const REFERENCE_FILE_NAME = 'reference.txt.xz';
const RANDOM_SEED = 1000;

const optionsSchema = z.object({
  corpusDirectory: z.string(),
  evaluation: z.string().optional(),
  threads: z.coerce.number().int().positive().default(availableParallelism()),
  pairs: z.coerce.number().int().positive().default(40_000_000),
  checkpoint: z.string().optional(),
});

function parseOptions(): z.infer<typeof optionsSchema> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      evaluation: { type: 'string' },
      threads: { type: 'string' },
      pairs: { type: 'string' },
      checkpoint: { type: 'string' },
    },
  });
  const options = optionsSchema.safeParse({ ...values, corpusDirectory: positionals[0] });
  if (!options.success) throw new Error(`${z.prettifyError(options.error)}\n${USAGE}`);
  return options.data;
}

async function restoreOrTrain(
  checkpointPath: string | undefined,
  train: () => Promise<Float32Array>,
): Promise<Float32Array> {
  if (checkpointPath && existsSync(checkpointPath)) {
    return new Float32Array(new Uint8Array(readFileSync(checkpointPath)).buffer);
  }
  const table = await train();
  if (checkpointPath) writeFileSync(checkpointPath, table);
  return table;
}

async function trainModel(): Promise<void> {
  const options = parseOptions();
  const random = createSeededRandom(RANDOM_SEED);
  // These files set the threshold only. They are read first, so a missing one fails at once.
  const evaluationDirectory =
    options.evaluation ?? path.join(options.corpusDirectory, '../evaluation');
  const calibrationSet = {
    documents: readDocuments(path.join(evaluationDirectory, 'quotes.json')),
    queries: readQueries(path.join(evaluationDirectory, 'quote-topics.json')),
  };

  console.log('Reading the corpus');
  const wordNet = readWordNet();
  const linesByFileName = readCorpus(options.corpusDirectory);
  const synsetTexts = Array.from(wordNet.synsetsById.values(), getSynsetText);
  const lines = [...linesByFileName.values(), synsetTexts].flat();
  const referenceLines = linesByFileName.get(REFERENCE_FILE_NAME) ?? [];
  const lexicon = buildLexicon(lines, wordNet);
  const data = buildTrainingData({ lines, referenceLines, wordNet, lexicon }, random);

  const table = await restoreOrTrain(options.checkpoint, () =>
    trainTokenVectors(data, { pairCount: options.pairs, threadCount: options.threads }, random),
  );

  console.log('Refining the vectors');
  const refinedVectors = refineVectors(splitIntoRows(table), {
    wordNet,
    lexicon,
    frequencies: data.frequencies,
  });
  const whitenedVectors = whitenVectors(refinedVectors, data.corpus.tokenIds);
  const tokenVectors = removeThemeMean(whitenedVectors, lexicon, data.frequencies);
  const thresholdCosine = computeThresholdCosine(tokenVectors, lexicon.vocabulary, calibrationSet);
  writeModelAssets(tokenVectors, lexicon.wordLists, thresholdCosine);
}

void trainModel();
