import GitMergeIcon from '@hugeicons/core-free-icons/GitMergeIcon';
import type { ReactElement } from 'react';

import { Button } from '@/components/controls/Button';
import { formatCount } from '@/domain/formatting';
import type { LibraryRecord } from '@/domain/records';
import { useLikelyPairs } from '@/features/organize/hooks/useLikelyPairs';
import { PromptCard } from '@/features/scanner/components/PromptCard';
import { useAppNavigation } from '@/navigation/useAppNavigation';

interface DuplicateBooksCardProps {
  addedRecords: LibraryRecord[];
}

/** Restore matches by id, so a book that was added separately on two phones is there twice. */
export function DuplicateBooksCard({ addedRecords }: DuplicateBooksCardProps): ReactElement | null {
  const navigation = useAppNavigation();
  const { pairs } = useLikelyPairs();
  const addedBookIds = new Set(
    addedRecords.filter(({ type }) => type === 'book').map(({ id }) => id),
  );
  const pairCount = pairs.filter(
    ([first, second]) => addedBookIds.has(first.id) !== addedBookIds.has(second.id),
  ).length;
  if (pairCount === 0) return null;

  return (
    <PromptCard
      icon={GitMergeIcon}
      title={`${formatCount(pairCount, 'book')} may be here twice`}
      message="Merging keeps every note and quote. You can also do it later, from Duplicate books in Settings."
    >
      <Button
        variant="outlined"
        label="Review duplicates"
        onPress={() => navigation.navigate('DuplicateBooks')}
      />
    </PromptCard>
  );
}
