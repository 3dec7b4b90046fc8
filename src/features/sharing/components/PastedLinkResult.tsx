import { useMemo, type ReactElement } from 'react';
import { Keyboard } from 'react-native';

import { QuoteSlip } from '@/components/annotations/QuoteSlip';
import { BookRow } from '@/components/books/BookRow';
import { Button } from '@/components/controls/Button';
import { ListCard } from '@/components/layout/Card';
import { Stack } from '@/components/layout/Stack';
import { useAppNavigation } from '@/navigation/useAppNavigation';

import { LinkProblem } from './LinkProblem';
import { decodePayload } from '../link/payload';

interface PastedLinkResultProps {
  payload: string;
  onOpened: () => void;
}

/** What Search shows in place of results when its field holds a share link. */
export function PastedLinkResult({ payload, onOpened }: PastedLinkResultProps): ReactElement {
  const navigation = useAppNavigation();
  const decoded = useMemo(() => decodePayload(payload), [payload]);
  if (decoded.kind !== 'valid') return <LinkProblem problem={decoded.kind} isCompact />;

  function openItem(): void {
    Keyboard.dismiss();
    navigation.navigate('SharedItem', { payload });
    onOpened();
  }

  const { book, quote } = decoded.item;
  // The button comes first, where the open keyboard cannot cover it.
  return (
    <Stack>
      <Button label={quote ? 'Open shared quote' : 'Open shared book'} onPress={openItem} />
      {quote && <QuoteSlip text={quote.text} numberOfLines={4} />}
      <ListCard>
        <BookRow book={book} />
      </ListCard>
    </Stack>
  );
}
