import PencilEdit02Icon from '@hugeicons/core-free-icons/PencilEdit02Icon';
import type { ReactElement } from 'react';

import { Button } from '@/components/controls/Button';
import { EmptyState } from '@/components/feedback/EmptyState';
import { useAppNavigation } from '@/navigation/useAppNavigation';

export function NoBooksState(): ReactElement {
  const navigation = useAppNavigation();
  return (
    <EmptyState
      illustration="shelf"
      title="No books yet"
      message="Add a book, then keep the notes and quotes you want to remember."
    >
      <Button
        variant="outlined"
        icon={PencilEdit02Icon}
        label="Add manually"
        onPress={() => navigation.navigate('BookForm', {})}
      />
    </EmptyState>
  );
}
