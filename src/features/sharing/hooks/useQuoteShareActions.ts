import Copy01Icon from '@hugeicons/core-free-icons/Copy01Icon';
import Image01Icon from '@hugeicons/core-free-icons/Image01Icon';
import Link04Icon from '@hugeicons/core-free-icons/Link04Icon';

import type { SheetAction } from '@/components/overlays/ActionSheet';
import { getRecord } from '@/database/readRecords';
import { formatCount } from '@/domain/formatting';
import type { BookSummary, Quote } from '@/domain/records';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useAppNavigation } from '@/navigation/useAppNavigation';

import { useCopyText } from './useCopyText';
import { useShareLink } from './useShareLink';
import { createSharedItem } from '../link/createSharedItem';
import type { SharedItem } from '../link/sharedItem';
import { ELLIPSIS } from '../link/truncateText';
import { formatQuoteWithCitation } from '../shareMessages';

function describeLink(item: SharedItem | null | undefined): string {
  if (!item?.quote?.isTruncated) return 'Your comment and tags stay private';
  const keptLength = Array.from(item.quote.text).length - ELLIPSIS.length;
  return `Only the first ${formatCount(keptLength, 'character')} of this quote fit in a link`;
}

export function useQuoteShareActions(quote: Quote, book: BookSummary): SheetAction[] {
  const navigation = useAppNavigation();
  const shareLink = useShareLink();
  const copyText = useCopyText('Quote copied');
  const { data: item } = useDatabaseQuery(['sharedQuote', quote], async (database) => {
    const bookRecord = await getRecord(database, 'book', quote.bookId);
    return bookRecord && createSharedItem(bookRecord, quote);
  });

  return [
    {
      icon: Link04Icon,
      title: 'Share link',
      caption: describeLink(item),
      disabled: !item,
      onPress: () => item && shareLink.run(item),
    },
    {
      icon: Image01Icon,
      title: 'Share as image',
      caption: 'A card with the quote and its book',
      onPress: () => navigation.navigate('QuoteImage', { quoteId: quote.id }),
    },
    {
      icon: Copy01Icon,
      title: 'Copy with citation',
      caption: 'The full text, author, title and page',
      trailing: null,
      onPress: () => copyText.run(formatQuoteWithCitation(quote, book)),
    },
  ];
}
