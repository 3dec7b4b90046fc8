import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { CheckMark } from '@/components/controls/CheckMark';
import { Touchable } from '@/components/controls/Touchable';
import { formatBookTitle, STATUS_NAMES } from '@/domain/formatting';
import type { BookSummary } from '@/domain/records';
import type { BookSelection } from '@/features/organize/hooks/useBookSelection';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { useTheme } from '@/themes/theme';
import { RADII } from '@/themes/tokens';

export interface CollectionRowProps {
  books: BookSummary[];
  selection: BookSelection;
}

interface BookButtonProps {
  book: BookSummary;
  selection: BookSelection;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The touch target of one book. It opens the book, or is a checkbox in selection mode. */
export function BookButton({ book, selection, style, children }: BookButtonProps): ReactElement {
  const navigation = useAppNavigation();
  const { colors } = useTheme();
  const isChecked = selection.bookIds?.has(book.id);
  const isSelecting = isChecked !== undefined;
  const toggleBook = (): void => selection.toggleBook(book.id);
  const openBook = (): void => navigation.navigate('BookDetail', { bookId: book.id });

  return (
    <Touchable
      role={isSelecting ? 'checkbox' : 'button'}
      label={[formatBookTitle(book), ...book.authors, STATUS_NAMES[book.status]].join(', ')}
      aria-checked={isChecked}
      onPress={isSelecting ? toggleBook : openBook}
      onLongPress={toggleBook}
      style={style}
    >
      {children}
      {isSelecting && (
        <View style={[styles.checkMark, { backgroundColor: colors.surface }]}>
          <CheckMark isChecked={isChecked} shape="round" />
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  checkMark: { position: 'absolute', top: 5, left: 5, padding: 2, borderRadius: RADII.full },
});
