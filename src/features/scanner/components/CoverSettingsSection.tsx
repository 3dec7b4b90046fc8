import Image01Icon from '@hugeicons/core-free-icons/Image01Icon';
import type { ReactElement } from 'react';

import { Switch } from '@/components/controls/Switch';
import { ListCard } from '@/components/layout/Card';
import { ListRow } from '@/components/layout/ListRow';
import { Section } from '@/components/layout/Section';
import { cancelCoverRequests } from '@/database/lookupRepository';
import { useWriteAction } from '@/hooks/useWriteAction';
import { useServices } from '@/services/useServices';
import { usePersistedStore } from '@/stores/persistedStore';

import { FetchCoversCard } from './FetchCoversCard';
import { coverSettingsStore } from '../coverSettingsStore';

const SWITCH_LABEL = 'Always fetch covers';

/** Empty in a build without a provider. */
export function CoverSettingsSection(): ReactElement | null {
  const [{ fetchesAllCovers }, setCoverSettings] = usePersistedStore(coverSettingsStore);
  const cancelRequests = useWriteAction(cancelCoverRequests);
  if (useServices().lookupProviders.length === 0) return null;

  function changeConsent(isGranted: boolean): void {
    setCoverSettings({ fetchesAllCovers: isGranted });
    if (!isGranted) cancelRequests.run();
  }

  return (
    <Section title="Covers">
      <ListCard>
        <ListRow
          icon={Image01Icon}
          title={SWITCH_LABEL}
          caption="Sends the ISBN of every book that has no cover"
          trailing={
            <Switch label={SWITCH_LABEL} value={fetchesAllCovers} onChange={changeConsent} />
          }
        />
      </ListCard>
      <FetchCoversCard />
    </Section>
  );
}
