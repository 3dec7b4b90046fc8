import type { ReactElement } from 'react';

import { QuoteSlip } from '@/components/annotations/QuoteSlip';
import { BookRow } from '@/components/books/BookRow';
import { Notice } from '@/components/feedback/Notice';
import { ListCard } from '@/components/layout/Card';
import { Section } from '@/components/layout/Section';
import { Stack } from '@/components/layout/Stack';
import { Text } from '@/components/Text';
import { formatLocation } from '@/domain/locations';

import type { SharedBook, SharedQuote } from '../link/sharedItem';
import type { LibraryMatch } from '../saveSharedItem';

interface SharedQuotePreviewProps {
  quote: SharedQuote;
  book: SharedBook;
  /** Undefined while the library is being read. */
  match: LibraryMatch | undefined;
}

export function SharedQuotePreview({ quote, book, match }: SharedQuotePreviewProps): ReactElement {
  return (
    <>
      <Stack gap="md">
        <QuoteSlip text={quote.text}>
          {quote.location !== null && (
            <Text variant="caption" color="onQuoteSurfaceVariant">
              {formatLocation(quote.location)}
            </Text>
          )}
        </QuoteSlip>
        {quote.isTruncated && <Notice message="This quote was shortened to fit in a link." />}
      </Stack>
      <Section title="From">
        <ListCard>
          <BookRow book={match?.book ?? book} />
        </ListCard>
        {match?.book === null && (
          <Notice message="Saving the quote also adds this book to your library." />
        )}
      </Section>
    </>
  );
}
