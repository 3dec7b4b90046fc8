import { distance as measureEditDistance } from 'fastest-levenshtein';

import type { AnnotationVersion } from '../ParsedFile';
import { isOverlapping, type Position } from './position';

const MAX_DRAFT_DISTANCE_RATIO = 0.2;
/** Edit distance takes quadratic time, so longer notes are compared by prefix only. */
const MAX_EDIT_DISTANCE_LENGTH = 5000;
const LOCATIONS_PER_BUCKET = 16;
/** These two bound the work on a file with absurd ranges, or with every entry at one position. */
const MAX_BUCKETS_PER_ENTRY = 64;
const MAX_BUCKET_SIZE = 200;

function isNoteDraft(first: string, second: string): boolean {
  if (first.startsWith(second) || second.startsWith(first)) return true;
  const longerLength = Math.max(first.length, second.length);
  return (
    longerLength <= MAX_EDIT_DISTANCE_LENGTH &&
    measureEditDistance(first, second) <= longerLength * MAX_DRAFT_DISTANCE_RATIO
  );
}

/** True for one highlight before and after resizing, or one note before and after editing. */
function isVersionOf(first: AnnotationVersion, second: AnnotationVersion): boolean {
  if (first.type !== second.type || !isOverlapping(first.position, second.position)) return false;
  return first.type === 'note'
    ? isNoteDraft(first.text, second.text)
    : first.text.includes(second.text) || second.text.includes(first.text);
}

function listBucketKeys({ page, range }: Position): (string | number)[] {
  if (range === null) return page === null ? [] : [page];
  const lastKey = Math.floor((range.end ?? range.start) / LOCATIONS_PER_BUCKET);
  const keys: number[] = [];
  let key = Math.floor(range.start / LOCATIONS_PER_BUCKET);
  for (; key <= lastKey && keys.length < MAX_BUCKETS_PER_ENTRY; key += 1) keys.push(key);
  return keys;
}

/** Holds the notes and quotes of one book by position. */
export interface VersionIndex<Item> {
  addItem(item: Item): void;
  findVersions(annotation: AnnotationVersion): Item[];
}

export function createVersionIndex<Item extends AnnotationVersion>(): VersionIndex<Item> {
  const buckets = new Map<string | number, Item[]>();

  return {
    addItem(item) {
      for (const key of listBucketKeys(item.position)) {
        const bucket = buckets.get(key) ?? [];
        if (bucket.length === MAX_BUCKET_SIZE) bucket.shift();
        bucket.push(item);
        buckets.set(key, bucket);
      }
    },

    findVersions(annotation) {
      const versions: Item[] = [];
      for (const key of listBucketKeys(annotation.position)) {
        buckets.get(key)?.forEach((item) => {
          if (isVersionOf(annotation, item) && !versions.includes(item)) versions.push(item);
        });
      }
      return versions;
    },
  };
}
