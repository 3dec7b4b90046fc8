import type { ReactElement } from 'react';

import { RecordFallbackScreen } from '@/components/layout/RecordFallbackScreen';
import { useBookSummary } from '@/hooks/useBookSummary';
import { useFirstValue } from '@/hooks/useFirstValue';
import type { ScreenProps } from '@/navigation/routes';

import type { EditorTarget } from '../annotationDraft';
import { AnnotationForm } from '../components/AnnotationForm';
import { useAnnotation } from '../hooks/useAnnotation';

function NewAnnotationForm({ target }: { target: EditorTarget }): ReactElement {
  const query = useBookSummary(target.bookId);
  const book = useFirstValue(query.data);
  if (!book) return <RecordFallbackScreen query={query} recordName="book" />;
  return <AnnotationForm target={target} book={book} annotation={null} />;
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
