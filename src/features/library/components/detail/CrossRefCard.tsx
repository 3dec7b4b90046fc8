import PencilEdit02Icon from '@hugeicons/core-free-icons/PencilEdit02Icon';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { BookRow } from '@/components/books/BookRow';
import { IconButton } from '@/components/controls/IconButton';
import { ListCard } from '@/components/layout/Card';
import { Row } from '@/components/layout/Stack';
import { Text } from '@/components/Text';
import type { LinkedBook } from '@/database/crossRefRepository';
import { formatBookTitle } from '@/domain/formatting';
import { SPACING } from '@/themes/tokens';

interface CrossRefCardProps {
  link: LinkedBook;
  onOpen: () => void;
  onEdit: () => void;
}

export function CrossRefCard({
  link: { book, crossRef },
  onOpen,
  onEdit,
}: CrossRefCardProps): ReactElement {
  return (
    <ListCard>
      <Row>
        <View style={styles.book}>
          <BookRow book={book} trailing={null} onPress={onOpen} />
        </View>
        <IconButton
          icon={PencilEdit02Icon}
          label={`Edit link to ${formatBookTitle(book)}`}
          color="onSurfaceVariant"
          onPress={onEdit}
          style={styles.editButton}
        />
      </Row>
      {crossRef.comment !== null && <Text style={styles.comment}>{crossRef.comment}</Text>}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  book: { flex: 1 },
  editButton: { marginRight: -SPACING.md },
  comment: { marginVertical: SPACING.md },
});
