import type { ReactElement } from 'react';

import { FiguresCard } from '@/components/layout/FiguresCard';
import type { ImportCounts, ImportSourceType } from '@/domain/importJob';

interface CountsCardProps {
  counts: ImportCounts;
  source: ImportSourceType;
}

export function CountsCard({ counts, source }: CountsCardProps): ReactElement {
  const figures = [
    { count: counts.added, name: 'New book' },
    { count: counts.duplicates, name: 'Duplicate' },
    source === 'clippings'
      ? { count: counts.quotes, name: 'Highlight' }
      : { count: counts.notes, name: 'Note' },
  ];
  return <FiguresCard figures={figures} />;
}
