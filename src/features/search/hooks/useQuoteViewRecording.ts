import { useEffect } from 'react';

import { recordQuoteView } from '@/database/quoteViewRepository';
import type { AnnotationType } from '@/domain/records';
import { useDatabase } from '@/hooks/useDatabase';
import { useServices } from '@/services/useServices';

/** Records that a quote is on screen, so that it is the last to become the daily quote. */
export function useQuoteViewRecording(type: AnnotationType, annotationId: string): void {
  const database = useDatabase();
  const { crashReporter } = useServices();
  useEffect(() => {
    if (type !== 'quote') return;
    database
      .runTransaction((transaction) => recordQuoteView(transaction, annotationId))
      .catch((error: unknown) => crashReporter.reportError(error));
  }, [type, annotationId, database, crashReporter]);
}
