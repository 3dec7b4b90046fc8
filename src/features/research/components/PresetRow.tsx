import Add01Icon from '@hugeicons/core-free-icons/Add01Icon';
import Tick02Icon from '@hugeicons/core-free-icons/Tick02Icon';
import type { ReactElement } from 'react';

import { Icon } from '@/components/Icon';
import { ListRow } from '@/components/layout/ListRow';
import { addResearchLink, listResearchLinks } from '@/database/researchLinkRepository';
import type { ResearchLink } from '@/domain/records';
import { useWriteAction } from '@/hooks/useWriteAction';
import { showToast } from '@/stores/toasts';

import { useResearchLinks } from '../hooks/useResearchLinks';
import type { LinkPreset } from '../linkPresets';

function hasPreset(links: readonly ResearchLink[], preset: LinkPreset): boolean {
  return links.some((link) => link.template === preset.template);
}

export function PresetRow({ preset }: { preset: LinkPreset }): ReactElement {
  const { data: links = [] } = useResearchLinks();
  const addPreset = useWriteAction(
    async (transaction) => {
      // A second tap can arrive before `links` has reloaded.
      if (hasPreset(await listResearchLinks(transaction), preset)) return;
      await addResearchLink(transaction, preset);
    },
    () => showToast({ message: `${preset.name} added` }),
  );

  if (hasPreset(links, preset)) {
    return (
      <ListRow
        title={preset.name}
        caption="In your links"
        trailing={<Icon source={Tick02Icon} color="success" />}
      />
    );
  }
  return (
    <ListRow
      title={preset.name}
      caption={preset.description}
      trailing={<Icon source={Add01Icon} color="accent" />}
      onPress={addPreset.run}
    />
  );
}
