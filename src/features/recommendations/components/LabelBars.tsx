import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ProgressBar } from '@/components/feedback/ProgressBar';
import { Row, Stack } from '@/components/layout/Stack';
import { Text } from '@/components/Text';
import { formatCount } from '@/domain/formatting';
import { useLayout } from '@/themes/layout';

import type { PortraitLabel } from '../portrait/buildPortrait';

/** Upper bound of a caption's mean character width; it sizes the column of counts. */
const CHARACTER_WIDTH = 8;

/** One bar for each label, relative to the label with most books. */
export function LabelBars({ labels }: { labels: readonly PortraitLabel[] }): ReactElement {
  const { isLargeText, fontScale } = useLayout();
  const maxBookCount = Math.max(...labels.map(({ bookCount }) => bookCount));
  const countStyle = {
    minWidth: formatCount(maxBookCount, 'book').length * CHARACTER_WIDTH * fontScale,
  };

  return (
    <Stack gap="sm">
      {labels.map(({ name, bookCount }) => {
        const countText = formatCount(bookCount, 'book');
        const bar = (
          <View aria-hidden style={!isLargeText && styles.bar}>
            <ProgressBar label={name} progress={bookCount / maxBookCount} />
          </View>
        );
        return (
          <Stack key={name} gap="xs" accessible aria-label={`${name}, ${countText}`}>
            <Row>
              <Text
                variant="caption"
                numberOfLines={2}
                style={[styles.name, !isLargeText && styles.nameColumn]}
              >
                {name}
              </Text>
              {!isLargeText && bar}
              <Text variant="caption" color="onSurfaceVariant" align="right" style={countStyle}>
                {countText}
              </Text>
            </Row>
            {isLargeText && bar}
          </Stack>
        );
      })}
    </Stack>
  );
}

const styles = StyleSheet.create({
  name: { flex: 4 },
  nameColumn: { maxWidth: 160 },
  bar: { flex: 5 },
});
