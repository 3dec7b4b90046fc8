import Add01Icon from '@hugeicons/core-free-icons/Add01Icon';
import type { ReactElement } from 'react';

import { Button } from '@/components/controls/Button';
import { EmptyState } from '@/components/feedback/EmptyState';
import { QueryFallback } from '@/components/feedback/QueryFallback';
import { Screen } from '@/components/layout/Screen';
import type { ScreenProps } from '@/navigation/routes';

import { LinkList } from '../components/LinkList';
import { useResearchLinks } from '../hooks/useResearchLinks';

export function ResearchLinksScreen({ navigation }: ScreenProps<'ResearchLinks'>): ReactElement {
  const query = useResearchLinks();
  const links = query.data ?? [];
  return (
    <Screen
      title="Research links"
      isScrollable={links.length === 0}
      footer={
        <Button
          label="Add link"
          icon={Add01Icon}
          onPress={() => navigation.navigate('ResearchLinkPresets')}
        />
      }
    >
      {links.length > 0 ? (
        <LinkList storedLinks={links} />
      ) : (
        <QueryFallback query={query}>
          <EmptyState
            illustration="search"
            title="No research links"
            message="Add your library or a reference site to look up any book with one tap."
          />
        </QueryFallback>
      )}
    </Screen>
  );
}
