import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import type { BookSummary } from '@/domain/records';
import { useServices } from '@/services/useServices';
import { coverRevisionStore } from '@/stores/coverRevisionStore';
import { createThemedStyles } from '@/themes/theme';
import { RADII } from '@/themes/tokens';

import { COVER_ASPECT_RATIO } from './coverDesign';
import { GeneratedCover } from './GeneratedCover';

export type CoverSubject = Pick<BookSummary, 'title' | 'authors'> &
  Partial<Pick<BookSummary, 'coverPath'>>;

export function useCoverUri({ coverPath }: CoverSubject): string | null {
  const { fileSystem } = useServices();
  return coverPath ? fileSystem.getUri(coverPath) : null;
}

interface BookCoverProps {
  book: CoverSubject;
  width: number;
}

/** Shows the generated cover when the book has no image or its image fails to load. */
export function BookCover({ book, width }: BookCoverProps): ReactElement {
  const styles = useStyles();
  const uri = useCoverUri(book);
  // A cover can sync after its book, so a failed image is tried again at each new revision.
  const loadKey = `${uri}#${useStore(coverRevisionStore)}`;
  const [failedLoadKey, setFailedLoadKey] = useState<string | null>(null);

  return (
    <View aria-hidden style={[styles.cover, { width, height: width / COVER_ASPECT_RATIO }]}>
      {uri !== null && loadKey !== failedLoadKey ? (
        <Image
          testID="cover-image"
          source={{ uri }}
          recyclingKey={uri}
          cachePolicy="memory"
          contentFit="cover"
          onError={() => setFailedLoadKey(loadKey)}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <GeneratedCover title={book.title} authors={book.authors} width={width} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  cover: {
    overflow: 'hidden',
    borderRadius: RADII.cover,
    backgroundColor: colors.outlineVariant,
    boxShadow: `0 3px 8px ${colors.shadow}`,
  },
}));
