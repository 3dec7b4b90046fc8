import Tick02Icon from '@hugeicons/core-free-icons/Tick02Icon';
import type { ReactElement, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { Touchable } from '@/components/controls/Touchable';
import { Icon } from '@/components/Icon';
import { formatBookTitle, STATUS_NAMES } from '@/domain/formatting';
import type { BookSummary } from '@/domain/records';
import type { BookSelection } from '@/features/organize/hooks/useBookSelection';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { applyOpacity } from '@/themes/colors';
import { createThemedStyles } from '@/themes/theme';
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
  const styles = useStyles();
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
        <View style={[styles.checkMark, isChecked && styles.checkedMark]}>
          {isChecked && <Icon source={Tick02Icon} size={18} color="onPrimary" />}
        </View>
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  checkMark: {
    position: 'absolute',
    top: 4,
    left: 4,
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.full,
    borderWidth: 1.5,
    borderColor: colors.onPrimary,
    backgroundColor: applyOpacity(colors.onQuoteSurface, 0.5),
    boxShadow: `0 0 3px ${colors.scrim}`,
  },
  checkedMark: { backgroundColor: colors.primary },
}));
