import Link01Icon from '@hugeicons/core-free-icons/Link01Icon';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/controls/Button';
import { Notice } from '@/components/feedback/Notice';
import { formatBookTitle } from '@/domain/formatting';
import { TOUCH_TARGET_SIZE } from '@/themes/tokens';

import { SearchResultCard } from '../../components/SearchResultCard';
import type { RelatedPassage } from '../findRelatedPassages';

interface RelatedPassageCardProps {
  passage: RelatedPassage;
  onLink: () => void;
}

export function RelatedPassageCard({ passage, onLink }: RelatedPassageCardProps): ReactElement {
  const footer = passage.isLinked ? (
    <View style={styles.status}>
      <Notice tone="success" message="Books linked" />
    </View>
  ) : (
    <Button
      variant="text"
      icon={Link01Icon}
      label="Link these books"
      accessibilityLabel={`Link these books, ${formatBookTitle(passage.book)}`}
      onPress={onLink}
      style={styles.button}
    />
  );
  return <SearchResultCard result={passage.result} footer={footer} />;
}

const styles = StyleSheet.create({
  status: { minHeight: TOUCH_TARGET_SIZE, justifyContent: 'center' },
  button: { justifyContent: 'flex-start' },
});
