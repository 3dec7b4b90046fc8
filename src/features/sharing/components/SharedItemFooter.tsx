import Add01Icon from '@hugeicons/core-free-icons/Add01Icon';
import CheckmarkCircle02Icon from '@hugeicons/core-free-icons/CheckmarkCircle02Icon';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/controls/Button';
import { Notice } from '@/components/feedback/Notice';
import { Skeleton, SkeletonBlock } from '@/components/feedback/Skeleton';
import { Icon } from '@/components/Icon';
import { Row } from '@/components/layout/Stack';
import { Text } from '@/components/Text';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { TOUCH_TARGET_SIZE } from '@/themes/tokens';

import type { SharedItemState } from '../hooks/useSharedItem';

const WORDING = {
  book: { save: 'Add to library', saved: 'Added to your library', open: 'Open book' },
  quote: { save: 'Save quote', saved: 'Quote saved', open: 'Open quote' },
};

function StoredStatus({ message }: { message: string }): ReactElement {
  useAnnouncement(message);
  return (
    <Row style={styles.status}>
      <Icon source={CheckmarkCircle02Icon} size={20} color="success" isInline />
      <Text variant="bodyMedium" color="success" maxScale={1.5} style={styles.message}>
        {message}
      </Text>
    </Row>
  );
}

interface SharedItemFooterProps extends SharedItemState {
  type: keyof typeof WORDING;
}

export function SharedItemFooter({
  type,
  match,
  save,
  wasSaved,
}: SharedItemFooterProps): ReactElement {
  const navigation = useAppNavigation();
  const wording = WORDING[type];

  function openRecord(id: string): void {
    if (type === 'book') navigation.replace('BookDetail', { bookId: id });
    else navigation.replace('AnnotationDetail', { type, annotationId: id });
  }

  if (match.isError) {
    return (
      <>
        <Notice tone="error" message="Your library could not be checked." />
        <Button variant="outlined" label="Try again" onPress={() => void match.refetch()} />
      </>
    );
  }
  if (match.isPending) {
    return (
      <Skeleton>
        <SkeletonBlock height={TOUCH_TARGET_SIZE} />
      </Skeleton>
    );
  }

  const recordId = type === 'book' ? match.data.book?.id : match.data.quoteId;
  if (!recordId) {
    return (
      <Button label={wording.save} icon={Add01Icon} isBusy={save.isRunning} onPress={save.run} />
    );
  }
  return (
    <>
      <StoredStatus message={wasSaved ? wording.saved : 'Already in your library'} />
      <Button variant="outlined" label={wording.open} onPress={() => openRecord(recordId)} />
    </>
  );
}

const styles = StyleSheet.create({
  status: { justifyContent: 'center' },
  message: { flexShrink: 1 },
});
