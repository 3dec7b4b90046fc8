import InformationCircleIcon from '@hugeicons/core-free-icons/InformationCircleIcon';
import PaintBoardIcon from '@hugeicons/core-free-icons/PaintBoardIcon';
import type { ReactElement } from 'react';

import { ListCard } from '@/components/layout/Card';
import { ListRow } from '@/components/layout/ListRow';
import { Screen } from '@/components/layout/Screen';
import { Section } from '@/components/layout/Section';
import { ResearchLinksSettingsRow } from '@/features/research/components/ResearchLinksSettingsRow';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { appearanceStore } from '@/stores/appearanceStore';
import { usePersistedStore } from '@/stores/persistedStore';

import { describeAppearance } from '../appearanceOptions';

export function SettingsScreen(): ReactElement {
  const navigation = useAppNavigation();
  const [appearanceSettings] = usePersistedStore(appearanceStore);
  return (
    <Screen kind="tab" title="Settings">
      <Section title="Notebook">
        <ListCard>
          <ListRow
            icon={PaintBoardIcon}
            title="Appearance"
            caption={describeAppearance(appearanceSettings)}
            onPress={() => navigation.navigate('Appearance')}
          />
          <ResearchLinksSettingsRow />
        </ListCard>
      </Section>
      <Section title="Endleaf">
        <ListCard>
          <ListRow
            icon={InformationCircleIcon}
            title="About"
            onPress={() => navigation.navigate('About')}
          />
        </ListCard>
      </Section>
    </Screen>
  );
}
