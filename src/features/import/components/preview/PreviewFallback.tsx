import type { ReactElement } from 'react';

import { ErrorState } from '@/components/feedback/ErrorState';
import { RejectedFileState } from '@/components/feedback/RejectedFileState';
import { SkeletonCards } from '@/components/feedback/Skeleton';
import { PickedFileCard } from '@/components/layout/PickedFileCard';
import { Screen } from '@/components/layout/Screen';

import type { FileSelection } from '../../hooks/useFileSelection';
import type { PreviewState, ReadyPreview } from '../../hooks/useImportPreview';

interface PreviewFallbackProps {
  state: Exclude<PreviewState, ReadyPreview>;
  selection: FileSelection;
  onChangeFile: () => void;
}

/** The preview while its file is being read, or when that file cannot be imported. */
export function PreviewFallback({
  state,
  selection,
  onChangeFile,
}: PreviewFallbackProps): ReactElement {
  return (
    <Screen title="Import">
      <PickedFileCard
        document={selection.document}
        description={state.status === 'loading' ? 'Reading the file' : undefined}
        onChangeFile={onChangeFile}
      />
      {state.status === 'loading' && <SkeletonCards />}
      {state.status === 'failed' && (
        <ErrorState title="This file could not be read" onRetry={state.retry} />
      )}
      {state.status === 'rejected' && (
        <RejectedFileState
          title={state.error.title}
          message={state.error.explanation}
          onChangeFile={onChangeFile}
        />
      )}
    </Screen>
  );
}
