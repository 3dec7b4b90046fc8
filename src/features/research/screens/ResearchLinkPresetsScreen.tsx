import Globe02Icon from '@hugeicons/core-free-icons/Globe02Icon';
import LibraryIcon from '@hugeicons/core-free-icons/LibraryIcon';
import type { ReactElement } from 'react';

import { ListCard } from '@/components/layout/Card';
import { ListRow } from '@/components/layout/ListRow';
import { Screen } from '@/components/layout/Screen';
import { Section } from '@/components/layout/Section';
import { ActionSheet } from '@/components/overlays/ActionSheet';
import { useDisclosure } from '@/hooks/useDisclosure';
import type { ScreenProps } from '@/navigation/routes';

import { CATALOG_SYSTEMS } from '../catalogSystems';
import { PresetRow } from '../components/PresetRow';
import { LINK_PRESETS } from '../linkPresets';

export function ResearchLinkPresetsScreen({
  navigation,
}: ScreenProps<'ResearchLinkPresets'>): ReactElement {
  const systemSheet = useDisclosure();

  function openEditor(systemId?: string): void {
    navigation.navigate('ResearchLinkEditor', { systemId });
  }

  const systemActions = [
    ...CATALOG_SYSTEMS.map(({ id, name, urlMarker }) => ({
      title: name,
      caption: `Its address has “${urlMarker}”`,
      onPress: () => openEditor(id),
    })),
    { title: 'Another catalogue', caption: 'Or if you are not sure', onPress: () => openEditor() },
  ];

  return (
    <Screen title="Add link">
      <Section title="Your own">
        <ListCard>
          <ListRow
            icon={LibraryIcon}
            title="Your library’s catalogue"
            caption="Public or university"
            onPress={systemSheet.open}
          />
          <ListRow
            icon={Globe02Icon}
            title="Any other site"
            caption="From the address of a search"
            onPress={() => openEditor()}
          />
        </ListCard>
      </Section>
      <Section title="Ready to add">
        <ListCard>
          {LINK_PRESETS.map((preset) => (
            <PresetRow key={preset.name} preset={preset} />
          ))}
        </ListCard>
      </Section>
      <ActionSheet
        title="Which catalogue?"
        actions={systemActions}
        isOpen={systemSheet.isOpen}
        onClose={systemSheet.close}
      />
    </Screen>
  );
}
