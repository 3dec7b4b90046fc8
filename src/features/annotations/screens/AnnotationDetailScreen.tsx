import Delete02Icon from '@hugeicons/core-free-icons/Delete02Icon';
import PencilEdit02Icon from '@hugeicons/core-free-icons/PencilEdit02Icon';
import Tag01Icon from '@hugeicons/core-free-icons/Tag01Icon';
import type { ReactElement } from 'react';

import { AnnotationCard } from '@/components/annotations/AnnotationCard';
import { BookRow } from '@/components/books/BookRow';
import { Chip, ChipGroup } from '@/components/controls/Chip';
import { IconButton } from '@/components/controls/IconButton';
import { ListCard } from '@/components/layout/Card';
import { RecordFallbackScreen } from '@/components/layout/RecordFallbackScreen';
import { Screen } from '@/components/layout/Screen';
import { Section } from '@/components/layout/Section';
import { Stack } from '@/components/layout/Stack';
import { useQuoteViewRecording } from '@/features/search/hooks/useQuoteViewRecording';
import { RelatedPassages } from '@/features/search/thematic/components/RelatedPassages';
import { CopyNoteButton } from '@/features/sharing/components/CopyNoteButton';
import { ShareQuoteButton } from '@/features/sharing/components/ShareQuoteButton';
import { useUndoableDelete } from '@/hooks/useUndoableDelete';
import type { ScreenProps } from '@/navigation/routes';

import { DraftNotice } from '../components/DraftNotice';
import { useAnnotation } from '../hooks/useAnnotation';
import { useAnnotationDraft } from '../hooks/useAnnotationDraft';

const TITLES = { note: 'Note', quote: 'Quote' };

export function AnnotationDetailScreen({
  navigation,
  route,
}: ScreenProps<'AnnotationDetail'>): ReactElement {
  const { type, annotationId } = route.params;
  const query = useAnnotation(type, annotationId);
  const deleteAnnotation = useUndoableDelete(type, `${TITLES[type]} deleted`, navigation.goBack);
  const hasDraft = useAnnotationDraft({ type, annotationId }).draft !== null;
  useQuoteViewRecording(type, annotationId);
  if (!query.data) return <RecordFallbackScreen query={query} recordName={type} />;

  const { annotation, book } = query.data;
  const openEditor = (): void =>
    navigation.navigate('AnnotationEditor', { type, annotationId, bookId: book.id });
  const actions = (
    <>
      {annotation.type === 'quote' ? (
        <ShareQuoteButton quote={annotation} book={book} />
      ) : (
        <CopyNoteButton note={annotation} />
      )}
      <IconButton icon={PencilEdit02Icon} label={`Edit ${type}`} onPress={openEditor} />
      <IconButton
        icon={Delete02Icon}
        label={`Delete ${type}`}
        onPress={() => deleteAnnotation.run(annotationId)}
      />
    </>
  );

  return (
    <Screen title={TITLES[type]} actions={actions}>
      <Stack gap="md">
        {hasDraft && (
          <DraftNotice title="Unsaved changes" actionLabel="Continue" onPress={openEditor} />
        )}
        <AnnotationCard annotation={annotation} />
        {annotation.tags.length > 0 && (
          <ChipGroup>
            {annotation.tags.map((tag) => (
              <Chip
                key={tag}
                label={tag}
                icon={Tag01Icon}
                accessibilityLabel={`All ${type}s tagged ${tag}`}
                onPress={() => navigation.push('Passages', { collection: `${type}s`, tag })}
              />
            ))}
          </ChipGroup>
        )}
      </Stack>
      <Section title="From">
        <ListCard>
          <BookRow book={book} onPress={() => navigation.push('BookDetail', { bookId: book.id })} />
        </ListCard>
      </Section>
      <RelatedPassages annotation={annotation} />
    </Screen>
  );
}
