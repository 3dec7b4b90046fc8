import FileImportIcon from '@hugeicons/core-free-icons/FileImportIcon';
import FolderOpenIcon from '@hugeicons/core-free-icons/FolderOpenIcon';
import InformationCircleIcon from '@hugeicons/core-free-icons/InformationCircleIcon';
import PaintBoardIcon from '@hugeicons/core-free-icons/PaintBoardIcon';
import type { ReactElement } from 'react';

import { ListCard } from '@/components/layout/Card';
import { ListRow } from '@/components/layout/ListRow';
import { Screen } from '@/components/layout/Screen';
import { Section } from '@/components/layout/Section';
import {
  ExportCsvSettingsRow,
  ExportMarkdownSettingsRow,
} from '@/features/export/components/ExportSettingsRows';
import {
  DuplicateBooksSettingsRow,
  LabelsSettingsRow,
} from '@/features/organize/components/OrganizeSettingsRows';
import { ResearchLinksSettingsRow } from '@/features/research/components/ResearchLinksSettingsRow';
import { CoverSettingsSection } from '@/features/scanner/components/CoverSettingsSection';
import { RecentlyDeletedSettingsRow } from '@/features/sync/components/RecentlyDeletedSettingsRow';
import { SyncSection } from '@/features/sync/components/SyncSection';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { appearanceStore } from '@/stores/appearanceStore';
import { usePersistedStore } from '@/stores/persistedStore';

import { describeAppearance } from '../appearanceOptions';

export function SettingsScreen(): ReactElement {
  const navigation = useAppNavigation();
  const [appearanceSettings] = usePersistedStore(appearanceStore);
  return (
    <Screen kind="tab" title="Settings">
      <SyncSection />
      <Section title="Notebook">
        <ListCard>
          <ListRow
            icon={PaintBoardIcon}
            title="Appearance"
            caption={describeAppearance(appearanceSettings)}
            onPress={() => navigation.navigate('Appearance')}
          />
          <ResearchLinksSettingsRow />
          <LabelsSettingsRow />
          <DuplicateBooksSettingsRow />
        </ListCard>
      </Section>
      <Section title="Your data">
        <ListCard>
          <ListRow
            icon={FileImportIcon}
            title="Import"
            onPress={() => navigation.navigate('Import')}
          />
          <ExportCsvSettingsRow />
          <ExportMarkdownSettingsRow />
          <ListRow
            icon={FolderOpenIcon}
            title="Back up and restore"
            onPress={() => navigation.navigate('Backup')}
          />
          <RecentlyDeletedSettingsRow />
        </ListCard>
      </Section>
      <CoverSettingsSection />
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
