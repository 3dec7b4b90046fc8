import type { ReactElement } from 'react';

import { COVER_ASPECT_RATIO } from '@/components/books/coverDesign';
import { Skeleton, SkeletonBlock, SkeletonCards } from '@/components/feedback/Skeleton';
import { Row, Stack } from '@/components/layout/Stack';

import { useGridMetrics } from '../../hooks/useGridMetrics';

export function CollectionSkeleton({ isGrid }: { isGrid: boolean }): ReactElement {
  const { columnCount, tileWidth } = useGridMetrics();
  if (!isGrid) return <SkeletonCards />;

  const row = (
    <Row gap="lg">
      {Array.from({ length: columnCount }, (_, index) => (
        <Stack key={index} gap="md">
          <SkeletonBlock width={tileWidth} height={tileWidth / COVER_ASPECT_RATIO} />
          <SkeletonBlock />
          <SkeletonBlock width="60%" />
        </Stack>
      ))}
    </Row>
  );
  return (
    <Skeleton>
      {row}
      {row}
    </Skeleton>
  );
}
