import type { ReactElement } from 'react';

import { FiguresCard } from '@/components/layout/FiguresCard';
import type { LibraryCounts } from '@/database/exportRepository';

export function LibraryFigures({ counts }: { counts: LibraryCounts }): ReactElement {
  const figures = [
    { count: counts.book, name: 'Book' },
    { count: counts.note, name: 'Note' },
    { count: counts.quote, name: 'Quote' },
  ];
  return <FiguresCard figures={figures} />;
}
