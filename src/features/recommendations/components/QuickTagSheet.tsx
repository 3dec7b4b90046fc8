import type { ReactElement } from 'react';

import { Button } from '@/components/controls/Button';
import { ButtonRow } from '@/components/controls/ButtonRow';
import { ChipGroup } from '@/components/controls/Chip';
import { Section } from '@/components/layout/Section';
import { Sheet } from '@/components/overlays/Sheet';
import { useActionAfterClose } from '@/components/overlays/useActionAfterClose';
import { formatBookTitle } from '@/domain/formatting';
import type { BookSummary } from '@/domain/records';
import { useAppNavigation } from '@/navigation/useAppNavigation';

import { CheckboxChip } from './CheckboxChip';
import { useQuickTags } from '../hooks/useQuickTags';
import { QUICK_TAGS } from '../quickTags';

interface QuickTagSheetProps {
  book: BookSummary;
  isOpen: boolean;
  onClose: () => void;
}

export function QuickTagSheet({ book, isOpen, onClose }: QuickTagSheetProps): ReactElement {
  const navigation = useAppNavigation();
  const { tagKeys, toggleTag } = useQuickTags(book.id);
  const { closeThenRun, runPendingAction } = useActionAfterClose(onClose);
  const openBookForm = (): void => navigation.navigate('BookForm', { bookId: book.id });

  const footer = (
    <ButtonRow>
      <Button variant="outlined" label="Type your own" onPress={() => closeThenRun(openBookForm)} />
      <Button label="Done" onPress={onClose} />
    </ButtonRow>
  );

  return (
    <Sheet
      title={formatBookTitle(book)}
      isOpen={isOpen}
      onClose={onClose}
      onClosed={runPendingAction}
      footer={footer}
    >
      {Object.entries(QUICK_TAGS).map(([title, tags]) => (
        <Section key={title} title={title}>
          <ChipGroup>
            {tags.map((tag) => {
              const isSelected = tagKeys.includes(tag);
              return (
                <CheckboxChip
                  key={tag}
                  label={tag}
                  isSelected={isSelected}
                  onPress={() => toggleTag(tag)}
                />
              );
            })}
          </ChipGroup>
        </Section>
      ))}
    </Sheet>
  );
}
