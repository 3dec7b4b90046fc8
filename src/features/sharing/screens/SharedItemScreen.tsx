import { useMemo, type ReactElement } from 'react';
import { useSharedValue } from 'react-native-reanimated';

import { Button } from '@/components/controls/Button';
import { Screen } from '@/components/layout/Screen';
import { CoverBackdrop } from '@/features/library/components/detail/CoverBackdrop';
import type { ScreenProps } from '@/navigation/routes';

import { LinkProblem } from '../components/LinkProblem';
import { SharedBookPreview } from '../components/SharedBookPreview';
import { SharedItemFooter } from '../components/SharedItemFooter';
import { SharedQuotePreview } from '../components/SharedQuotePreview';
import { useSharedItem } from '../hooks/useSharedItem';
import { decodePayload } from '../link/payload';
import type { SharedItem } from '../link/sharedItem';

function SharedItemContent({ item }: { item: SharedItem }): ReactElement {
  const state = useSharedItem(item);
  const backdropOffset = useSharedValue(0);
  const match = state.match.data;

  if (item.quote) {
    return (
      <Screen
        kind="form"
        title="Shared quote"
        footer={<SharedItemFooter type="quote" {...state} />}
      >
        <SharedQuotePreview quote={item.quote} book={item.book} match={match} />
      </Screen>
    );
  }

  const cover = match?.book ?? item.book;
  return (
    <Screen
      kind="form"
      title="Shared book"
      backdrop={<CoverBackdrop book={cover} scrollOffset={backdropOffset} />}
      footer={<SharedItemFooter type="book" {...state} />}
    >
      <SharedBookPreview book={item.book} cover={cover} />
    </Screen>
  );
}

export function SharedItemScreen({ navigation, route }: ScreenProps<'SharedItem'>): ReactElement {
  const { payload } = route.params;
  const decoded = useMemo(() => decodePayload(payload), [payload]);
  if (decoded.kind === 'valid') return <SharedItemContent key={payload} item={decoded.item} />;

  return (
    <Screen kind="form" title="Shared link">
      <LinkProblem problem={decoded.kind}>
        <Button label="Back to your notebook" onPress={navigation.goBack} />
      </LinkProblem>
    </Screen>
  );
}
