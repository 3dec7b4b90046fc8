import AlertCircleIcon from '@hugeicons/core-free-icons/AlertCircleIcon';
import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { ListCard } from '@/components/layout/Card';
import { ListRow } from '@/components/layout/ListRow';
import { findDuplicateInLibrary } from '@/database/bookRepository';
import { resolveChipsInput } from '@/domain/chipsInput';
import { formatBookTitle } from '@/domain/formatting';
import { parseIsbn } from '@/domain/isbn';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useAppNavigation } from '@/navigation/useAppNavigation';

import type { BookFormControl } from '../../hooks/useBookForm';

const DUPLICATE_MESSAGE = 'Already in your library';

interface DuplicateWarningProps {
  control: BookFormControl;
  editedBookId: string | null;
}

export function DuplicateWarning({
  control,
  editedBookId,
}: DuplicateWarningProps): ReactElement | null {
  const navigation = useAppNavigation();
  const [title, authors, isbn] = useWatch({ control, name: ['title', 'authors', 'isbn'] });
  const candidate = {
    title,
    authors: resolveChipsInput(authors),
    isbn13: parseIsbn(isbn)?.isbn13 ?? null,
  };
  const { data: duplicate } = useDatabaseQuery(
    ['duplicateBook', candidate, editedBookId],
    (database) => findDuplicateInLibrary(database, candidate, editedBookId),
    { keepsPreviousData: true, enabled: useIsFocused() },
  );
  useAnnouncement(duplicate && DUPLICATE_MESSAGE);

  if (!duplicate) return null;
  return (
    <ListCard>
      <ListRow
        icon={AlertCircleIcon}
        title={DUPLICATE_MESSAGE}
        caption={`Open ${formatBookTitle(duplicate)}`}
        numberOfLines={1}
        onPress={() => navigation.push('BookDetail', { bookId: duplicate.id })}
      />
    </ListCard>
  );
}
