import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { buildCatalogBook } from '@test/buildCatalogBook';

import { loadCatalog } from './loadCatalog';
import { readSeedCatalog } from './readSeedCatalog';
import type { Work } from './readWorks';

const SEED_BOOK_COUNT = readSeedCatalog().length;
const DEFAULT_FIELDS = { series: null, seriesIndex: null, fiction: null, tags: {}, source: 'gb' };
const directory = mkdtempSync(path.join(tmpdir(), 'endleaf-works-'));

function loadWorks(...works: Partial<Work>[]) {
  const lines = works.map((work) =>
    JSON.stringify({ ...buildCatalogBook({}), ...DEFAULT_FIELDS, ...work }),
  );
  writeFileSync(path.join(directory, 'works.jsonl'), `${lines.join('\n')}\n`);
  return loadCatalog(directory).slice(SEED_BOOK_COUNT);
}

afterAll(() => rmSync(directory, { recursive: true }));

describe('loadCatalog', () => {
  it('returns the whole seed catalog when there is no directory', () => {
    expect(loadCatalog(undefined)).toHaveLength(SEED_BOOK_COUNT);
  });

  it('converts tags to discounted descriptor weights', () => {
    const [book] = loadWorks({ tags: { humor: 1, sea: 0.5 } });

    expect(book.descriptorWeights).toEqual({ humour: 0.9, sea: 0.45 });
  });

  it('drops tags with a low weight or no descriptor', () => {
    const [book] = loadWorks({ tags: { sea: 0.1, reference: 1 } });

    expect(book.descriptorWeights).toEqual({});
  });

  it('skips another edition of a seed book', () => {
    expect(loadWorks({ title: 'Sapiens: A Brief History', authors: ['Yuval N. Harari'] })).toEqual(
      [],
    );
  });

  it.each([
    [{ series: 'Tides', seriesIndex: 1 }, false],
    [{ series: 'Tides', seriesIndex: 2 }, true],
    [{ series: 'Tides', seriesIndex: 0.5 }, true],
    [{ title: 'Tides, Vol. 01' }, false],
    [{ title: 'Tides, Vol. 3' }, true],
  ])('gives %j isLaterVolume %s', (work, expected) => {
    expect(loadWorks(work)[0].isLaterVolume).toBe(expected);
  });

  it('treats all but the earliest novel of an author as later volumes when series are unknown', () => {
    const novel: Partial<Work> = { source: 'ol', fiction: true, authors: ['Imogen Harte'] };

    const books = loadWorks({ ...novel, year: 2022 }, { ...novel, year: 2020 });

    expect(books.map((book) => book.isLaterVolume)).toEqual([true, false]);
  });

  it('names the line of an invalid work', () => {
    expect(() => loadWorks({}, { isbn13: 'none' })).toThrow('works.jsonl line 2');
  });
});
