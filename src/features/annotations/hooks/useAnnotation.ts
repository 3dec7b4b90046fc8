import type { UseQueryResult } from '@tanstack/react-query';

import { attachBooks } from '@/database/annotationRepository';
import { getRecord } from '@/database/readRecords';
import type { AnnotationType, AnnotationWithBook } from '@/domain/records';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';

/** The data is null when the annotation or its book is deleted. */
export function useAnnotation(
  type: AnnotationType,
  annotationId: string,
): UseQueryResult<AnnotationWithBook | null> {
  return useDatabaseQuery(['annotation', type, annotationId], async (database) => {
    const annotation = await getRecord(database, type, annotationId);
    const [entry] = await attachBooks(
      database,
      annotation && !annotation.deleted ? [annotation] : [],
    );
    return entry ?? null;
  });
}
