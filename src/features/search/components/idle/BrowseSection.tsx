import FavouriteIcon from '@hugeicons/core-free-icons/FavouriteIcon';
import Note01Icon from '@hugeicons/core-free-icons/Note01Icon';
import QuoteDownIcon from '@hugeicons/core-free-icons/QuoteDownIcon';
import type { ReactElement } from 'react';

import { ListCard } from '@/components/layout/Card';
import { ListRow } from '@/components/layout/ListRow';
import { Section } from '@/components/layout/Section';
import type { PassageCounts } from '@/database/passageRepository';
import { formatCount, formatNumber } from '@/domain/formatting';
import { useAppNavigation } from '@/navigation/useAppNavigation';

import { usePassageCounts } from '../../hooks/usePassageCounts';
import {
  COLLECTION_NAMES,
  PASSAGE_COLLECTIONS,
  type CollectionName,
} from '../../passageCollections';

const ICONS = { quotes: QuoteDownIcon, notes: Note01Icon, favorites: FavouriteIcon };
/** A no-break space keeps the row's height until its counts have loaded. */
const BLANK_CAPTION = '\u00A0';

function formatCaption(
  collection: CollectionName,
  { passageCount, bookCount }: PassageCounts,
): string {
  if (passageCount === 0) return 'None yet';
  if (collection === 'favorites') return formatCount(passageCount, 'quote');
  return `${formatNumber(passageCount)} from ${formatCount(bookCount, 'book')}`;
}

function CollectionRow({ collection }: { collection: CollectionName }): ReactElement {
  const navigation = useAppNavigation();
  const { title, filter } = PASSAGE_COLLECTIONS[collection];
  const { data: counts } = usePassageCounts(filter);
  return (
    <ListRow
      icon={ICONS[collection]}
      title={title}
      caption={counts ? formatCaption(collection, counts) : BLANK_CAPTION}
      onPress={() => navigation.navigate('Passages', { collection })}
    />
  );
}

export function BrowseSection(): ReactElement {
  return (
    <Section title="Browse">
      <ListCard>
        {COLLECTION_NAMES.map((collection) => (
          <CollectionRow key={collection} collection={collection} />
        ))}
      </ListCard>
    </Section>
  );
}
