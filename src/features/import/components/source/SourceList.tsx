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
import { IMPORT_SOURCE_TYPES, type ImportSourceType } from '@/domain/importJob';

import { SOURCE_DESCRIPTIONS } from '../../importMessages';

const SOURCE_ICONS: Record<ImportSourceType, IconSource> = {
  goodreads: BookOpen01Icon,
  storygraph: ChartHistogramIcon,
  librarything: Books02Icon,
  calibre: ComputerIcon,
  clippings: HighlighterIcon,
};

export interface SourceListProps {
  onSelectSource: (source: ImportSourceType) => void;
}

export function SourceList({ onSelectSource }: SourceListProps): ReactElement {
  return (
    <Stack>
      <Section title="Choose a source">
        <ListCard>
          {IMPORT_SOURCE_TYPES.map((source) => (
            <ListRow
              key={source}
              icon={SOURCE_ICONS[source]}
              title={SOURCE_DESCRIPTIONS[source].name}
              caption={SOURCE_DESCRIPTIONS[source].instructions}
              onPress={() => onSelectSource(source)}
            />
          ))}
        </ListCard>
      </Section>
      <Notice message="The file is read on this phone, and you see a preview before anything is added." />
    </Stack>
  );
}
