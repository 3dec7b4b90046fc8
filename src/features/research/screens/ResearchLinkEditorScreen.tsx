import type { ReactElement } from 'react';

import { RecordFallbackScreen } from '@/components/layout/RecordFallbackScreen';
import { useFirstValue } from '@/hooks/useFirstValue';
import type { ScreenProps } from '@/navigation/routes';

import { CATALOG_SYSTEMS } from '../catalogSystems';
import { LinkForm } from '../components/LinkForm';
import { useResearchLinks } from '../hooks/useResearchLinks';

export function ResearchLinkEditorScreen({
  route,
}: ScreenProps<'ResearchLinkEditor'>): ReactElement {
  const { linkId, systemId } = route.params;
  const query = useResearchLinks();
  const link = useFirstValue(query.data?.find(({ id }) => id === linkId));

  if (linkId === undefined)
    return <LinkForm system={CATALOG_SYSTEMS.find(({ id }) => id === systemId)} />;
  return link ? <LinkForm link={link} /> : <RecordFallbackScreen query={query} recordName="link" />;
}
