export interface LocationRange {
  start: number;
  /** Null when the file gives a single location. */
  end: number | null;
}

/** Where a Kindle entry is in its book. */
export interface Position {
  /** Decimal or roman. */
  page: string | null;
  range: LocationRange | null;
}

export const NO_POSITION: Position = { page: null, range: null };

const STORED_POSITION_PATTERN = /^(?:p\. (\w+))?(?:, )?(?:loc\. (\d+)(?:-(\d+))?)?$/i;

/** Returns the `location` of a note or quote, such as "p. 12, loc. 180-182". */
export function formatPosition({ page, range }: Position): string | null {
  if (range === null) return page === null ? null : `p. ${page}`;
  const rangeText = range.end === null ? range.start : `${range.start}-${range.end}`;
  return page === null ? `Loc. ${rangeText}` : `p. ${page}, loc. ${rangeText}`;
}

/** The inverse of formatPosition. Any other `location` gives NO_POSITION. */
export function parseStoredPosition(location: string | null): Position {
  const [, page = null, start, end] = STORED_POSITION_PATTERN.exec(location ?? '') ?? [];
  return { page, range: start ? { start: Number(start), end: end ? Number(end) : null } : null };
}

/** Compares location ranges, or pages when either position has no range. */
export function isOverlapping(first: Position, second: Position): boolean {
  if (!first.range || !second.range) return first.page !== null && first.page === second.page;
  return (
    first.range.start <= (second.range.end ?? second.range.start) &&
    second.range.start <= (first.range.end ?? first.range.start)
  );
}
