import { readFileSync } from 'node:fs';
import path from 'node:path';
import Papa from 'papaparse';
import { z } from 'zod';

import {
  descriptorKeySchema,
  recommendedBookSchema,
} from '@/domain/recommendations/recommendationSchemas';

export const SEED_CATALOG_PATH = path.join(__dirname, '../data/seed-catalog.csv');

const MAX_POPULARITY_GRADE = 5;
const MAX_WEIGHT_GRADE = 9;

const seedBookSchema = recommendedBookSchema.extend({
  year: z.number().int(),
  popularity: z.number().min(0).max(1),
  descriptorWeights: z.partialRecord(descriptorKeySchema, z.number().positive().max(1)),
});

export type SeedBook = z.infer<typeof seedBookSchema>;

type SeedRow = Record<
  'isbn13' | 'title' | 'authors' | 'year' | 'popularity' | 'descriptors',
  string
>;

/** Parses space-separated `key:grade` pairs, such as `gothic:9 love:6`. */
function parseDescriptorWeights(text: string): Record<string, number> {
  const pairs = text.split(' ').map((pair) => pair.split(':'));
  return Object.fromEntries(pairs.map(([key, grade]) => [key, Number(grade) / MAX_WEIGHT_GRADE]));
}

/** Reads the committed catalog, with popularity and weights scaled to at most 1. */
export function readSeedCatalog(filePath = SEED_CATALOG_PATH): SeedBook[] {
  const { data: rows } = Papa.parse<SeedRow>(readFileSync(filePath, 'utf8'), {
    header: true,
    skipEmptyLines: true,
  });
  return rows.map((row) =>
    seedBookSchema.parse({
      isbn13: row.isbn13,
      title: row.title,
      authors: row.authors.split('|'),
      year: Number(row.year),
      popularity: Number(row.popularity) / MAX_POPULARITY_GRADE,
      descriptorWeights: parseDescriptorWeights(row.descriptors),
    }),
  );
}
