import { groupByKey } from '@/domain/collections';
import type { Annotation } from '@/domain/records';

import type { IssueReason } from '../importIssues';
import { isOverlapping, NO_POSITION, parseStoredPosition } from '../parse/clippings/position';
import { createVersionIndex } from '../parse/clippings/versions';
import type { AnnotationVersion } from '../parse/ParsedFile';
import { isEditedByReader, isReplaced } from '../recordStates';
import type { FileAnnotation } from './importIds';

export type AnnotationDecision =
  { action: 'skip'; reason: IssueReason } | { action: 'add'; replacedRecords: Annotation[] };

interface StoredVersion extends AnnotationVersion {
  record: Annotation;
}

function convertToVersion(record: Annotation): StoredVersion {
  // A page that the reader typed belongs to their own copy, so it is not comparable to a Kindle's.
  const position = record.importJobId === null ? NO_POSITION : parseStoredPosition(record.location);
  return { type: record.type, text: record.text, position, record };
}

function hasPosition({ position }: AnnotationVersion): boolean {
  return position.page !== null || position.range !== null;
}

/** Equal texts are one note or quote, unless both have positions and those are apart. */
function isIdentical(first: AnnotationVersion, second: AnnotationVersion): boolean {
  if (first.type !== second.type || first.text !== second.text) return false;
  return (
    !hasPosition(first) || !hasPosition(second) || isOverlapping(first.position, second.position)
  );
}

function getSkipReason(record: Annotation): IssueReason {
  if (isReplaced(record)) return 'superseded';
  return record.deleted ? 'deletedByReader' : 'alreadyInLibrary';
}

/** `versions` are stored records of the same highlight or note, with another text. */
function decideAmongVersions(
  annotation: FileAnnotation,
  versions: Annotation[],
): AnnotationDecision {
  if (versions.some(({ deleted }) => deleted)) return { action: 'skip', reason: 'deletedByReader' };
  if (versions.some(isEditedByReader)) return { action: 'skip', reason: 'editedByReader' };
  const isLatest = versions.every(
    ({ id, createdAt }) =>
      annotation.earlierVersionIds.includes(id) || (annotation.createdAt ?? 0) > createdAt,
  );
  return isLatest
    ? { action: 'add', replacedRecords: versions }
    : { action: 'skip', reason: 'superseded' };
}

/**
 * Returns a function that decides what becomes of each entry of one book. `records` are the stored
 * notes and quotes of that book, and any others that have the id of one of its entries.
 */
export function createAnnotationMatcher(
  records: readonly Annotation[],
): (annotation: FileAnnotation) => AnnotationDecision {
  const recordsById = new Map(records.map((record) => [record.id, record]));
  const storedVersions = [...recordsById.values()]
    .filter((record) => !isReplaced(record) && record.deletionReason !== 'conflict')
    .map(convertToVersion);
  const versionsByText = groupByKey(storedVersions, ({ text }) => text);
  const versionIndex = createVersionIndex<StoredVersion>();
  storedVersions.filter(({ record }) => !record.purged).forEach(versionIndex.addItem);

  return (annotation) => {
    const identicalRecord =
      recordsById.get(annotation.id) ??
      versionsByText.get(annotation.text)?.find((version) => isIdentical(version, annotation))
        ?.record;
    if (identicalRecord) return { action: 'skip', reason: getSkipReason(identicalRecord) };

    const versions = new Set([
      ...annotation.earlierVersionIds.flatMap((id) => recordsById.get(id) ?? []),
      ...versionIndex.findVersions(annotation).map(({ record }) => record),
    ]);
    return decideAmongVersions(
      annotation,
      [...versions].filter((record) => !isReplaced(record)),
    );
  };
}
