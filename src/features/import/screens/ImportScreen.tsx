import type { ReactElement } from 'react';

import { FileImport } from '../components/FileImport';
import { SourceStep } from '../components/source/SourceStep';
import { useFileSelection } from '../hooks/useFileSelection';

export function ImportScreen(): ReactElement {
  const { selection, pickFile, clearSelection } = useFileSelection();
  if (!selection) return <SourceStep onSelectSource={pickFile} />;
  return (
    <FileImport
      key={selection.id}
      selection={selection}
      onChangeFile={() => pickFile(selection.selectedSource)}
      onClose={clearSelection}
    />
  );
}
