import type { UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';

import { listLabelUsages, type LabelUsage } from '@/database/organizeRepository';
import type { LabelKind } from '@/domain/labels';
import { filterByName } from '@/domain/text';
import { replaceFilterLabel } from '@/features/library/libraryFilters';
import { libraryViewStore } from '@/features/library/libraryViewStore';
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
  isSaving: boolean;
  /** A null `newName` removes the label. */
  replaceLabel: (name: string, newName: string | null) => void;
}

export function useLabelManager(): LabelManager {
  const [kind, setKind] = useState<LabelKind>('tag');
  const [searchText, setSearchText] = useState('');
  const [{ filter }, updateLibraryView] = usePersistedStore(libraryViewStore);
  const query = useDatabaseQuery(['labelUsages', kind], (database) =>
    listLabelUsages(database, kind),
  );
  const changeLabels = useUndoableChanges();
  const labels = query.data ?? [];

  function replaceLabel(name: string, newName: string | null): void {
    changeLabels.run({
      planChanges: (transaction) => planLabelReplacement(transaction, kind, name, newName),
      message: newName === null ? `Removed “${name}”` : `“${name}” is now “${newName}”`,
      onApplied: () =>
        updateLibraryView({ filter: replaceFilterLabel(filter, kind, name, newName) }),
      onReverted: () => updateLibraryView({ filter }),
    });
  }

  return {
    kind,
    setKind,
    searchText,
    setSearchText,
    query,
    labels,
    matchingLabels: filterByName(labels, searchText),
    isSaving: changeLabels.isRunning,
    replaceLabel,
  };
}
