import ImageDownloadIcon from '@hugeicons/core-free-icons/ImageDownloadIcon';
import type { ReactElement } from 'react';

import { Button } from '@/components/controls/Button';
import { ButtonRow } from '@/components/controls/ButtonRow';
import { Notice } from '@/components/feedback/Notice';
import { ProgressBar } from '@/components/feedback/ProgressBar';
import { Card } from '@/components/layout/Card';
import { formatCount } from '@/domain/formatting';

import { PromptCard } from './PromptCard';
import { useCoverFetching } from '../hooks/useCoverFetching';

/** Asks before ISBNs are sent for covers, then shows the progress. Empty when none is missing. */
export function FetchCoversCard({ importJobId }: { importJobId?: string }): ReactElement | null {
  const { state, startFetching, stopFetching, retryFetching } = useCoverFetching(
    importJobId ?? null,
  );
  const stopButton = (
    <Button
      variant="outlined"
      label="Stop"
      accessibilityLabel="Stop fetching covers"
      onPress={stopFetching}
    />
  );

  switch (state.kind) {
    case 'idle':
      return null;
    case 'asking':
      return (
        <PromptCard
          icon={ImageDownloadIcon}
          title={`Fetch covers for ${formatCount(state.bookCount, 'book')}?`}
          message="This sends each ISBN to the book lookup service, and nothing else."
        >
          <Button variant="outlined" label="Fetch covers" onPress={startFetching} />
        </PromptCard>
      );
    case 'fetching':
      return (
        <PromptCard
          icon={ImageDownloadIcon}
          title="Fetching covers"
          message={`${formatCount(state.bookCount, 'book')} to go. You can leave this screen.`}
        >
          <ProgressBar label="Fetching covers" progress={state.progress} />
          {stopButton}
        </PromptCard>
      );
    case 'offline':
      return (
        <PromptCard
          icon={ImageDownloadIcon}
          title="Covers need a connection"
          message={`${formatCount(state.bookCount, 'cover')} will be fetched when you are back online.`}
        >
          {stopButton}
        </PromptCard>
      );
    case 'stalled':
      return (
        <PromptCard
          icon={ImageDownloadIcon}
          title={`${formatCount(state.bookCount, 'cover')} could not be fetched`}
          message="The book lookup service did not answer. Endleaf will try again later."
        >
          <ButtonRow>
            {stopButton}
            <Button variant="outlined" label="Try again" onPress={retryFetching} />
          </ButtonRow>
        </PromptCard>
      );
    case 'finished':
      return (
        <Card>
          <Notice
            tone="success"
            message={
              state.unavailableCount === 0
                ? 'Covers fetched.'
                : `Finished. No cover was found for ${formatCount(state.unavailableCount, 'book')}.`
            }
          />
        </Card>
      );
  }
}
