import type { RecordVersion } from './records';

/** "automatic" covers writes that the reader did not type: import, Undo import and lookup. */
export type WriteOrigin = 'reader' | 'automatic';

interface WriteContext {
  origin: WriteOrigin;
  installId: string;
  now: number;
}

/**
 * An automatic write advances updatedAt by 1 only, so it never wins against a newer edit from
 * another device. A reader's edit advances it even when the clock has gone backwards.
 */
export function createNextVersion(
  previous: RecordVersion | undefined,
  { origin, installId, now }: WriteContext,
): RecordVersion {
  const minUpdatedAt = (previous?.updatedAt ?? 0) + 1;
  const writeCount = (previous?.versionVector[installId] ?? 0) + 1;
  return {
    updatedAt: origin === 'reader' ? Math.max(now, minUpdatedAt) : minUpdatedAt,
    updatedBy: installId,
    versionVector: { ...previous?.versionVector, [installId]: writeCount },
  };
}
