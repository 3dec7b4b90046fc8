import type { UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';

import { listLabelUsages, type LabelUsage } from '@/database/organizeRepository';
import type { LabelKind } from '@/domain/labels';
import { foldText } from '@/domain/text';
import { libraryViewStore, NO_FILTER } from '@/features/library/libraryViewStore';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useUndoableChanges } from '@/hooks/useUndoableChanges';
import { usePersistedStore } from '@/stores/persistedStore';

import { planLabelReplacement } from '../labelChanges';

export interface LabelManager {
  kind: LabelKind;
  setKind: (kind: LabelKind) => void;
  searchText: string;
  setSearchText: (text: string) => void;
  query: UseQueryResult;
  labels: LabelUsage[];
  matchingLabels: LabelUsage[];
  /** A null `newName` removes the label. */
  replaceLabel: (name: string, newName: string | null) => void;
}

export function filterLabels(labels: readonly LabelUsage[], searchText: string): LabelUsage[] {
  const foldedText = foldText(searchText.trim());
  return labels.filter(({ name }) => foldText(name).includes(foldedText));
}

export function useLabelManager(): LabelManager {
  const [kind, setKind] = useState<LabelKind>('tag');
  const [searchText, setSearchText] = useState('');
  const [, updateLibraryView] = usePersistedStore(libraryViewStore);
  const query = useDatabaseQuery(['labelUsages', kind], (database) =>
    listLabelUsages(database, kind),
  );
  // The Library may be filtered by the name that no longer exists.
  const changeLabels = useUndoableChanges(() => updateLibraryView({ filter: NO_FILTER }));
  const labels = query.data ?? [];

  function replaceLabel(name: string, newName: string | null): void {
    const message = newName === null ? `Removed “${name}”` : `“${name}” is now “${newName}”`;
    changeLabels.run(
      (transaction) => planLabelReplacement(transaction, kind, name, newName),
      message,
    );
  }

  return {
    kind,
    setKind,
    searchText,
    setSearchText,
    query,
    labels,
    matchingLabels: filterLabels(labels, searchText),
    replaceLabel,
  };
}
