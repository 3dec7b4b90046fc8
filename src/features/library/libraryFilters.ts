import { countBooksByStatus, type BookFilter, type StatusCounts } from '@/database/bookRepository';
import { listLabels } from '@/database/labelRepository';
import { createLabelKey, normalizeLabels, replaceLabel, type LabelKind } from '@/domain/labels';
import type { SqlReader } from '@/services/SqlDatabase';

const FILTER_FIELDS = { tag: 'tags', theme: 'themes' } as const;

/** What the library can be filtered by. Labels are most used first. */
export interface LibraryFacets {
  hasBooks: boolean;
  /** Counts of the books that have the selected tags and themes. */
  statusCounts: StatusCounts;
  tags: string[];
  themes: string[];
}

export interface LabelOption {
  kind: LabelKind;
  name: string;
  isSelected: boolean;
}

export async function readLibraryFacets(
  reader: SqlReader,
  filter: BookFilter,
): Promise<LibraryFacets> {
  const totalCounts = await countBooksByStatus(reader);
  const tags = await listLabels(reader, 'tag', ['book']);
  const themes = await listLabels(reader, 'theme', ['book']);
  return {
    hasBooks: Object.values(totalCounts).some((count) => count > 0),
    statusCounts: await countBooksByStatus(reader, filter),
    tags: tags.map(({ name }) => name),
    themes: themes.map(({ name }) => name),
  };
}

/** Includes a selected label that no book has any more, so that it can be deselected. */
export function listLabelOptions(
  kind: LabelKind,
  facets: LibraryFacets,
  filter: BookFilter,
): LabelOption[] {
  const field = FILTER_FIELDS[kind];
  const selectedKeys = new Set(filter[field].map(createLabelKey));
  return normalizeLabels([...facets[field], ...filter[field]]).map((name) => ({
    kind,
    name,
    isSelected: selectedKeys.has(createLabelKey(name)),
  }));
}

export function toggleFilterLabel(filter: BookFilter, kind: LabelKind, name: string): BookFilter {
  const field = FILTER_FIELDS[kind];
  const otherNames = filter[field].filter(
    (selectedName) => createLabelKey(selectedName) !== createLabelKey(name),
  );
  const wasSelected = otherNames.length < filter[field].length;
  return { ...filter, [field]: wasSelected ? otherNames : [...otherNames, name] };
}

/** A null `newName` removes the label from `filter`. */
export function replaceFilterLabel(
  filter: BookFilter,
  kind: LabelKind,
  name: string,
  newName: string | null,
): BookFilter {
  const field = FILTER_FIELDS[kind];
  return { ...filter, [field]: replaceLabel(filter[field], name, newName) };
}
