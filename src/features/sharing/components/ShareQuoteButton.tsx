import Share03Icon from '@hugeicons/core-free-icons/Share03Icon';
import type { ReactElement } from 'react';

import { IconButton } from '@/components/controls/IconButton';
import { ActionSheet } from '@/components/overlays/ActionSheet';
import type { BookSummary, Quote } from '@/domain/records';
import { useDisclosure } from '@/hooks/useDisclosure';

import { useQuoteShareActions } from '../hooks/useQuoteShareActions';

interface ShareQuoteButtonProps {
  quote: Quote;
  book: BookSummary;
}

export function ShareQuoteButton({ quote, book }: ShareQuoteButtonProps): ReactElement {
  const sheet = useDisclosure();
  const actions = useQuoteShareActions(quote, book);
  return (
    <>
      <IconButton icon={Share03Icon} label="Share quote" onPress={sheet.open} />
      <ActionSheet
        title="Share this quote"
        actions={actions}
        isOpen={sheet.isOpen}
        onClose={sheet.close}
      />
    </>
  );
}
