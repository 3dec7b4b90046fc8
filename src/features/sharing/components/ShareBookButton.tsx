import Share03Icon from '@hugeicons/core-free-icons/Share03Icon';
import type { ReactElement } from 'react';

import { IconButton } from '@/components/controls/IconButton';
import type { Book } from '@/domain/records';

import { useShareLink } from '../hooks/useShareLink';
import { createSharedItem } from '../link/createSharedItem';

export function ShareBookButton({ book }: { book: Book }): ReactElement {
  const shareLink = useShareLink();
  return (
    <IconButton
      icon={Share03Icon}
      label="Share book"
      onPress={() => shareLink.run(createSharedItem(book, null))}
    />
  );
}
