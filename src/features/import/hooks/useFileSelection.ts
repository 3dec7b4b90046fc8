import { useState } from 'react';

import type { ImportSourceType } from '@/domain/importJob';
import { useAction } from '@/hooks/useAction';
import type { PickedDocument } from '@/services/DocumentPicker';
import { useServices } from '@/services/useServices';

export interface FileSelection {
  /** Differs for every choice, also of the same file. */
  id: string;
  document: PickedDocument;
  selectedSource: ImportSourceType;
}

interface FileSelector {
  selection: FileSelection | null;
  /** Opens the document picker. Cancelling it keeps the current selection. */
  pickFile: (source: ImportSourceType) => void;
  clearSelection: () => void;
}

export function useFileSelection(): FileSelector {
  const { documentPicker, createUuid } = useServices();
  const [selection, setSelection] = useState<FileSelection | null>(null);

  const pickAction = useAction(async (selectedSource: ImportSourceType) => {
    const document = await documentPicker.pickDocument();
    if (document) setSelection({ id: createUuid(), document, selectedSource });
  }, 'That file could not be opened. Try again.');

  return { selection, pickFile: pickAction.run, clearSelection: () => setSelection(null) };
}
