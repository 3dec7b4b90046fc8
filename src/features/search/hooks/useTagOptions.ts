import { listPassageTags, type PassageFilter } from '@/database/passageRepository';
import { createLabelKey } from '@/domain/labels';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';

export interface TagOption {
  name: string;
  isSelected: boolean;
}

/** The tags of `filter`, then the other tags on the passages that pass it, most used first. */
export function useTagOptions(filter: PassageFilter): TagOption[] {
  const { data: availableTags = [] } = useDatabaseQuery(
    ['passageTags', filter],
    (database) => listPassageTags(database, filter),
    { keepsPreviousData: true },
  );
  const selectedTags = filter.tags ?? [];
  const selectedKeys = new Set(selectedTags.map(createLabelKey));
  return [
    ...selectedTags.map((name) => ({ name, isSelected: true })),
    ...availableTags
      .filter(({ name }) => !selectedKeys.has(createLabelKey(name)))
      .map(({ name }) => ({ name, isSelected: false })),
  ];
}
