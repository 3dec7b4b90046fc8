import type { ReactElement } from 'react';

import { RecordFallbackScreen } from '@/components/layout/RecordFallbackScreen';
import { useBookSummary } from '@/hooks/useBookSummary';
import { useFirstValue } from '@/hooks/useFirstValue';
import type { ScreenProps } from '@/navigation/routes';

import type { EditorTarget } from '../annotationDraft';
import { AnnotationForm } from '../components/AnnotationForm';
import { useAnnotation } from '../hooks/useAnnotation';

function NewAnnotationForm(props: {
  target: EditorTarget;
  startsWithScan?: boolean;
}): ReactElement {
  const query = useBookSummary(props.target.bookId);
  const book = useFirstValue(query.data);
  if (!book) return <RecordFallbackScreen query={query} recordName="book" />;
  return <AnnotationForm {...props} book={book} annotation={null} />;
}

function StoredAnnotationForm({ target }: { target: Required<EditorTarget> }): ReactElement {
  const query = useAnnotation(target.type, target.annotationId);
  const entry = useFirstValue(query.data);
  if (!entry) return <RecordFallbackScreen query={query} recordName={target.type} />;
  return <AnnotationForm target={target} {...entry} />;
}

export function AnnotationEditorScreen({ route }: ScreenProps<'AnnotationEditor'>): ReactElement {
  const { type, bookId, annotationId } = route.params;
  if (annotationId === undefined) return <NewAnnotationForm target={{ type, bookId }} />;
  return <StoredAnnotationForm target={{ type, bookId, annotationId }} />;
}

/** The editor of a new quote, opened on the camera. */
export function QuoteScanScreen({ route }: ScreenProps<'QuoteScan'>): ReactElement {
  return (
    <NewAnnotationForm target={{ type: 'quote', bookId: route.params.bookId }} startsWithScan />
  );
}
