import { usePreventRemove } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { FileSelection } from '../hooks/useFileSelection';
import { useImportCommit } from '../hooks/useImportCommit';
import { useImportPreview } from '../hooks/useImportPreview';
import { PreviewFallback } from './preview/PreviewFallback';
import { PreviewStep } from './preview/PreviewStep';
import { ProgressStep } from './ProgressStep';
import { ResultStep } from './ResultStep';

interface FileImportProps {
  selection: FileSelection;
  onChangeFile: () => void;
  /** Returns to the list of sources. */
  onClose: () => void;
}

/** The steps for one file: preview, progress and result. */
export function FileImport({ selection, onChangeFile, onClose }: FileImportProps): ReactElement {
  const { run: startImport, cancel: cancelImport, isRunning, progress, result } = useImportCommit();
  const preview = useImportPreview(selection, !isRunning && result === null);
  // Until there is a result, going back returns to the previous step.
  usePreventRemove(result === null, isRunning ? cancelImport : onClose);

  if (preview.status !== 'ready') {
    return <PreviewFallback state={preview} selection={selection} onChangeFile={onChangeFile} />;
  }
  if (result) {
    return <ResultStep result={result} rowUnit={preview.file.rowUnit} onImportAnother={onClose} />;
  }
  if (isRunning) {
    return (
      <ProgressStep
        fileName={selection.document.name}
        progress={progress}
        onCancel={cancelImport}
      />
    );
  }
  return (
    <PreviewStep
      preview={preview}
      selection={selection}
      onChangeFile={onChangeFile}
      onImport={startImport}
    />
  );
}
