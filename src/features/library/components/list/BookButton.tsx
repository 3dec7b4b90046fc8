import type { ReactElement, ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { Touchable } from '@/components/controls/Touchable';
import { formatBookTitle, STATUS_NAMES } from '@/domain/formatting';
import type { BookSummary } from '@/domain/records';

export interface CollectionRowProps {
  books: BookSummary[];
  onOpenBook: (bookId: string) => void;
}

interface BookButtonProps extends Pick<CollectionRowProps, 'onOpenBook'> {
  book: BookSummary;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The touch target of one book, in the grid and in the list. */
export function BookButton({ book, onOpenBook, ...touchableProps }: BookButtonProps): ReactElement {
  const label = [formatBookTitle(book), ...book.authors, STATUS_NAMES[book.status]].join(', ');
  return <Touchable label={label} onPress={() => onOpenBook(book.id)} {...touchableProps} />;
}
