import Clock01Icon from '@hugeicons/core-free-icons/Clock01Icon';
import PencilEdit02Icon from '@hugeicons/core-free-icons/PencilEdit02Icon';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { Button } from '@/components/controls/Button';
import type { Book } from '@/domain/records';
import { useAction } from '@/hooks/useAction';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { useServices } from '@/services/useServices';

import { PromptCard } from './PromptCard';
import { useLookupWorker } from '../hooks/useLookupWorker';

interface PendingLookupCardProps {
  book: Pick<Book, 'id' | 'title' | 'status'>;
}

/** Explains a scanned book that lacks its details. Empty for any other book. */
export function PendingLookupCard({ book }: PendingLookupCardProps): ReactElement | null {
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();
  const worker = useLookupWorker();
  const isStalled = useStore(worker.store, (state) => state.isStalled);
  const retryLookup = useAction(worker.retryTasks);
  // Without a provider, a connection adds nothing to what tier 1 answered at the scan.
  const hasProvider = useServices().lookupProviders.length > 0;

  if (book.status !== 'pendingLookup' || (!hasProvider && book.title === '')) {
    if (book.title !== '') return null;
    return (
      <PromptCard
        icon={PencilEdit02Icon}
        title="This book needs a title"
        message="No details have been found for its ISBN. Type them, or photograph the cover."
      >
        <Button
          variant="outlined"
          label="Add its title"
          onPress={() => navigation.navigate('BookForm', { bookId: book.id })}
        />
      </PromptCard>
    );
  }
  if (!isOnline) {
    return (
      <PromptCard
        icon={Clock01Icon}
        title="Saved while offline"
        message={
          hasProvider
            ? 'Its details will be filled in when you are back online.'
            : 'It becomes Want to read when you are back online.'
        }
      />
    );
  }
  return (
    <PromptCard
      icon={Clock01Icon}
      title={isStalled ? 'The lookup did not finish' : 'Looking up this book'}
      message={isStalled ? 'Endleaf will try again later.' : 'Its details will appear here.'}
    >
      {isStalled && <Button variant="outlined" label="Try again" onPress={retryLookup.run} />}
    </PromptCard>
  );
}
