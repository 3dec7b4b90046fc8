import ArrowUpRight01Icon from '@hugeicons/core-free-icons/ArrowUpRight01Icon';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { BookRow } from '@/components/books/BookRow';
import { Button } from '@/components/controls/Button';
import { ListCard } from '@/components/layout/Card';
import { Section } from '@/components/layout/Section';
import { Text } from '@/components/Text';
import type { BookSummary } from '@/domain/records';
import { SPACING } from '@/themes/tokens';

import { useOpenLink } from '../hooks/useOpenLink';
import { resolveLink } from '../resolveLink';

/** A book that nearly every catalogue holds, so that a working link finds it. */
const EXAMPLE_BOOK: BookSummary = {
  id: 'example',
  title: 'Jane Eyre',
  authors: ['Charlotte Brontë'],
  isbn13: '9780141441146',
  status: 'read',
  rating: null,
  coverPath: null,
};

export function LinkExample({ template }: { template: string }): ReactElement {
  const link = resolveLink(template, EXAMPLE_BOOK);
  const openLink = useOpenLink(link);
  const isReady = link.kind === 'ready';

  return (
    <Section
      title="Example"
      action={
        <Button
          variant="text"
          label="Try it"
          icon={ArrowUpRight01Icon}
          disabled={!isReady}
          onPress={openLink.run}
        />
      }
    >
      <ListCard>
        <BookRow book={EXAMPLE_BOOK} />
        <Text
          variant="caption"
          color={isReady ? 'onSurface' : 'onSurfaceVariant'}
          selectable={isReady}
          style={styles.url}
        >
          {isReady ? link.url : 'The link for this book appears once the address is complete.'}
        </Text>
      </ListCard>
    </Section>
  );
}

const styles = StyleSheet.create({ url: { paddingVertical: SPACING.md } });
