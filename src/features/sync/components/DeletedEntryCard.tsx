import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { QuoteSlip } from '@/components/annotations/QuoteSlip';
import { BookCover } from '@/components/books/BookCover';
import { Card } from '@/components/layout/Card';
import { Row, Stack } from '@/components/layout/Stack';
import { Text } from '@/components/Text';
import { joinDetails } from '@/domain/formatting';
import { useLayout } from '@/themes/layout';

import type { DeletedEntry } from '../deleted/deletedEntries';
import { describeEntry } from '../deleted/describeEntry';

const COVER_WIDTH = 52;

interface DeletedEntryCardProps {
  entry: DeletedEntry;
  numberOfLines?: number;
}

export function DeletedEntryCard({ entry, numberOfLines }: DeletedEntryCardProps): ReactElement {
  const { isLargeText } = useLayout();
  const { noun, reason, text, details } = describeEntry(entry);
  const captionColor = entry.record.type === 'quote' ? 'onQuoteSurfaceVariant' : 'onSurfaceVariant';
  const captions = (
    <Stack gap="xs">
      {details !== '' && (
        <Text variant="caption" color={captionColor} numberOfLines={numberOfLines}>
          {details}
        </Text>
      )}
      <Text variant="smallStrong" color={captionColor}>
        {joinDetails([noun, reason])}
      </Text>
    </Stack>
  );

  if (entry.kind === 'book') {
    return (
      <Card>
        <Row gap="lg">
          {!isLargeText && (
            <BookCover book={{ ...entry.record, coverPath: entry.coverPath }} width={COVER_WIDTH} />
          )}
          <Stack gap="xs" style={styles.bookText}>
            <Text variant="bodyStrong" numberOfLines={numberOfLines}>
              {text}
            </Text>
            {captions}
          </Stack>
        </Row>
      </Card>
    );
  }
  if (entry.record.type === 'quote') {
    return (
      <QuoteSlip text={text} comment={entry.record.comment} numberOfLines={numberOfLines}>
        {captions}
      </QuoteSlip>
    );
  }
  return (
    <Card>
      <Text numberOfLines={numberOfLines}>{text}</Text>
      {captions}
    </Card>
  );
}

const styles = StyleSheet.create({ bookText: { flex: 1 } });
