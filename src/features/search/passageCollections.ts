import type { IllustrationName } from '@/components/feedback/Illustration';
import type { PassageCounts, PassageFilter } from '@/database/passageRepository';
import { formatCount } from '@/domain/formatting';
import type { AnnotationType } from '@/domain/records';

export const COLLECTION_NAMES = ['quotes', 'notes', 'favorites'] as const;
export type CollectionName = (typeof COLLECTION_NAMES)[number];

interface PassageCollection {
  title: string;
  searchLabel: string;
  filter: PassageFilter;
  emptyState: { illustration: IllustrationName; title: string; message: string };
}

export const PASSAGE_COLLECTIONS: Record<CollectionName, PassageCollection> = {
  quotes: {
    title: 'All quotes',
    searchLabel: 'Search quotes',
    filter: { type: 'quote' },
    emptyState: {
      illustration: 'quote',
      title: 'No quotes yet',
      message: 'Open a book to type or scan a passage worth keeping.',
    },
  },
  notes: {
    title: 'All notes',
    searchLabel: 'Search notes',
    filter: { type: 'note' },
    emptyState: {
      illustration: 'page',
      title: 'No notes yet',
      message: 'Open a book to write down what you want to remember.',
    },
  },
  favorites: {
    title: 'Favourites',
    searchLabel: 'Search favourites',
    filter: { type: 'quote', isFavoriteOnly: true },
    emptyState: {
      illustration: 'quote',
      title: 'No favourites yet',
      message: 'Tap the heart on any quote, and you will find it here.',
    },
  },
};

export function describeCounts(
  type: AnnotationType,
  { passageCount, bookCount }: PassageCounts,
): string {
  return `${formatCount(passageCount, type)} from ${formatCount(bookCount, 'book')}`;
}
