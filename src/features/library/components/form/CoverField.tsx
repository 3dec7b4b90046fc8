import Delete02Icon from '@hugeicons/core-free-icons/Delete02Icon';
import Image01Icon from '@hugeicons/core-free-icons/Image01Icon';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { BookCover } from '@/components/books/BookCover';
import { Button } from '@/components/controls/Button';
import { Row } from '@/components/layout/Stack';
import { resolveChipsInput } from '@/domain/chipsInput';

import type { BookFormControl } from '../../hooks/useBookForm';
import type { CoverChoice } from '../../hooks/useCoverChoice';

interface CoverFieldProps {
  control: BookFormControl;
  cover: CoverChoice;
  storedCoverPath: string | null;
}

export function CoverField({ control, cover, storedCoverPath }: CoverFieldProps): ReactElement {
  const [title, authors] = useWatch({ control, name: ['title', 'authors'] });
  const coverPath = cover.change.kind === 'unchanged' ? storedCoverPath : null;
  const previewUri = cover.change.kind === 'photo' ? cover.change.uri : null;

  return (
    <Row gap="lg">
      <BookCover
        book={{ title: title.trim(), authors: resolveChipsInput(authors), coverPath }}
        previewUri={previewUri}
        width={76}
      />
      <View style={styles.actions}>
        <Button
          variant="text"
          icon={Image01Icon}
          label="Choose from photos"
          onPress={cover.pickPhoto.run}
        />
        {(previewUri ?? coverPath) !== null && (
          <Button
            variant="text"
            icon={Delete02Icon}
            label="Remove cover"
            onPress={cover.removeCover}
          />
        )}
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({ actions: { flex: 1, alignItems: 'flex-start' } });
