import Link01Icon from '@hugeicons/core-free-icons/Link01Icon';
import type { ReactElement } from 'react';

import { ListRow } from '@/components/layout/ListRow';
import { useAppNavigation } from '@/navigation/useAppNavigation';

import { useResearchLinks } from '../hooks/useResearchLinks';

export function ResearchLinksSettingsRow(): ReactElement {
  const navigation = useAppNavigation();
  const enabledCount = useResearchLinks().data?.filter((link) => link.enabled).length;
  return (
    <ListRow
      icon={Link01Icon}
      title="Research links"
      caption={
        enabledCount === undefined ? 'Shown on every book' : `${enabledCount || 'None'} enabled`
      }
      onPress={() => navigation.navigate('ResearchLinks')}
    />
  );
}
