import BookOpen01Icon from '@hugeicons/core-free-icons/BookOpen01Icon';
import Books02Icon from '@hugeicons/core-free-icons/Books02Icon';
import ChartHistogramIcon from '@hugeicons/core-free-icons/ChartHistogramIcon';
import ComputerIcon from '@hugeicons/core-free-icons/ComputerIcon';
import HighlighterIcon from '@hugeicons/core-free-icons/HighlighterIcon';
import type { ReactElement } from 'react';

import { Notice } from '@/components/feedback/Notice';
import type { IconSource } from '@/components/Icon';
import { ListCard } from '@/components/layout/Card';
import { ListRow } from '@/components/layout/ListRow';
import { Section } from '@/components/layout/Section';
import { Stack } from '@/components/layout/Stack';
import type { ImportSourceType } from '@/domain/importJob';
import { useLayout } from '@/themes/layout';

import { SOURCE_DESCRIPTIONS } from '../../importMessages';

const SOURCE_OPTIONS: { source: ImportSourceType; icon: IconSource; instructions: string }[] = [
  {
    source: 'goodreads',
    icon: BookOpen01Icon,
    instructions: 'On the website: My Books, Import and export, Export Library.',
  },
  {
    source: 'storygraph',
    icon: ChartHistogramIcon,
    instructions: 'Open Manage Account, then Export StoryGraph Library.',
  },
  {
    source: 'librarything',
    icon: Books02Icon,
    instructions: 'Open More, Import/Export. Choose tab-delimited text or JSON.',
  },
  {
    source: 'calibre',
    icon: ComputerIcon,
    instructions: 'Under Convert books, choose Create a catalog, as CSV.',
  },
  {
    source: 'clippings',
    icon: HighlighterIcon,
    instructions: 'Plug in your Kindle and copy My Clippings.txt from “documents”.',
  },
];

export interface SourceListProps {
  onSelectSource: (source: ImportSourceType) => void;
}

export function SourceList({ onSelectSource }: SourceListProps): ReactElement {
  const { isLargeText } = useLayout();
  return (
    <Stack>
      <Section title="Choose a source">
        <ListCard>
          {SOURCE_OPTIONS.map(({ source, icon, instructions }) => (
            <ListRow
              key={source}
              icon={isLargeText ? undefined : icon}
              title={SOURCE_DESCRIPTIONS[source].name}
              caption={instructions}
              onPress={() => onSelectSource(source)}
            />
          ))}
        </ListCard>
      </Section>
      <Notice message="The file is read on this phone, and you see a preview before anything is added." />
    </Stack>
  );
}
