import { collapseWhitespace } from './text';

/** A label is a tag or a theme. */
export type LabelKind = 'tag' | 'theme';

/** Labels that differ only in case or spacing have the same key. */
export function createLabelKey(label: string): string {
  return collapseWhitespace(label).normalize('NFC').toLowerCase();
}

/** Trims `labels` and drops empty ones and repeats, keeping the first spelling. */
export function normalizeLabels(labels: readonly string[]): string[] {
  const labelsByKey = new Map<string, string>();
  for (const label of labels) {
    const key = createLabelKey(label);
    if (key !== '' && !labelsByKey.has(key)) labelsByKey.set(key, collapseWhitespace(label));
  }
  return [...labelsByKey.values()];
}

/** An existing `newName` merges the two labels, and null removes `name`. */
export function replaceLabel(
  labels: readonly string[],
  name: string,
  newName: string | null,
): string[] {
  const key = createLabelKey(name);
  return normalizeLabels(
    labels.flatMap((label) => (createLabelKey(label) === key ? (newName ?? []) : label)),
  );
}
