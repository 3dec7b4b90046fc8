import { listLabels } from '@/database/labelRepository';
import type { LabelKind } from '@/domain/labels';

import { useDatabaseQuery } from './useDatabaseQuery';

/** The tags or themes in use on any record, most used first. */
export function useLabelSuggestions(kind: LabelKind): string[] {
  const { data = [] } = useDatabaseQuery(['labelSuggestions', kind], (database) =>
    listLabels(database, kind, ['book', 'note', 'quote']),
  );
  return data.map((label) => label.name);
}
