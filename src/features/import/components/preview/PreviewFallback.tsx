import type { ReactElement } from 'react';

import { Button } from '@/components/controls/Button';
import { EmptyState } from '@/components/feedback/EmptyState';
import { ErrorState } from '@/components/feedback/ErrorState';
import { SkeletonCards } from '@/components/feedback/Skeleton';
import { PickedFileCard } from '@/components/layout/PickedFileCard';
import { Screen } from '@/components/layout/Screen';
import { useAnnouncement } from '@/hooks/useAnnouncement';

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
  useAnnouncement(state.status === 'rejected' ? state.error.message : null);
  return (
    <Screen title="Import">
      <PickedFileCard document={selection.document} onChangeFile={onChangeFile} />
      {state.status === 'loading' && <SkeletonCards />}
      {state.status === 'failed' && (
        <ErrorState title="This file could not be read" onRetry={state.retry} />
      )}
      {state.status === 'rejected' && (
        <EmptyState
          illustration="inkBlot"
          title={state.error.title}
          message={state.error.explanation}
        >
          <Button label="Choose another file" onPress={onChangeFile} />
        </EmptyState>
      )}
    </Screen>
  );
}
