import { readFileSync } from 'node:fs';
import path from 'node:path';
import { z } from 'zod';

import { recommendedBookSchema } from '@/domain/recommendations/recommendationSchemas';

import type { CatalogBook, DescriptorWeights } from './CatalogBook';
import { WORK_TAG_DESCRIPTORS } from './workTagDescriptors';

/** Lower tag weights are mostly noise. */
const MIN_TAG_WEIGHT = 0.2;

/** Discounts the tags against the seed catalog's: "gb" has readers' shelves, "ol" keyword matches. */
const SOURCE_CONFIDENCE = { gb: 0.9, ol: 0.7 };

const VOLUME_NUMBER_PATTERN = /(?:\b(?:vol\.?|volume|book|part)|#)\s*(\d+)/i;

const workSchema = recommendedBookSchema.extend({
  series: z.string().nullable(),
  seriesIndex: z.number().nullable(),
  fiction: z.boolean().nullable(),
  tags: z.record(z.string(), z.number().positive().max(1)),
  popularity: z.number().min(0).max(1),
  source: z.enum(['gb', 'ol']),
});

export type Work = z.infer<typeof workSchema>;

function parseWork(line: string, lineNumber: number): Work {
  try {
    return workSchema.parse(JSON.parse(line));
  } catch (error) {
    throw new Error(`works.jsonl line ${lineNumber} is not a valid work`, { cause: error });
  }
}

function getDescriptorWeights(work: Work): DescriptorWeights {
  const confidence = SOURCE_CONFIDENCE[work.source];
  const weights: DescriptorWeights = {};
  if (work.fiction !== null) weights[work.fiction ? 'fiction' : 'non-fiction'] = confidence;
  for (const [tag, weight] of Object.entries(work.tags)) {
    const key = WORK_TAG_DESCRIPTORS.get(tag);
    if (key === undefined || weight < MIN_TAG_WEIGHT) continue;
    weights[key] = Math.max(weights[key] ?? 0, weight * confidence);
  }
  return weights;
}

/** Returns each first author's earliest work; of one year, the most popular. */
function findEarliestWorks(works: readonly Work[]): Set<Work> {
  const getYear = (work: Work): number => work.year ?? Number.MAX_SAFE_INTEGER;
  const latestFirst = works.toSorted(
    (left, right) => getYear(right) - getYear(left) || left.popularity - right.popularity,
  );
  return new Set(new Map(latestFirst.map((work) => [work.authors[0], work])).values());
}

function isLaterVolume(work: Work, earliestWorks: ReadonlySet<Work>): boolean {
  if (work.series !== null) return work.seriesIndex !== 1;
  if (Number(VOLUME_NUMBER_PATTERN.exec(work.title)?.[1]) > 1) return true;
  // "ol" works do not name their series, so any novel but the author's earliest may be a sequel.
  return work.source === 'ol' && work.fiction !== false && !earliestWorks.has(work);
}

export function readWorks(bookDataDirectory: string): CatalogBook[] {
  const works = readFileSync(path.join(bookDataDirectory, 'works.jsonl'), 'utf8')
    .trimEnd()
    .split('\n')
    .map((line, index) => parseWork(line, index + 1));
  const earliestWorks = findEarliestWorks(works);

  return works.map((work) => ({
    isbn13: work.isbn13,
    title: work.title,
    authors: work.authors,
    year: work.year,
    popularity: work.popularity,
    descriptorWeights: getDescriptorWeights(work),
    isLaterVolume: isLaterVolume(work, earliestWorks),
  }));
}
