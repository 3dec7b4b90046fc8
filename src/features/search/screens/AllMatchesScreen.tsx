import type { ReactElement } from 'react';

import { Screen } from '@/components/layout/Screen';
import type { ScreenProps } from '@/navigation/routes';

import { MatchList } from '../components/MatchList';
import { NoMatchesState } from '../components/NoMatchesState';
import { createMatchQuery } from '../keywordSearch';
import { GROUP_NAMES } from '../resultGroups';

/** Every matching book or cross-reference. Notes and quotes open in PassagesScreen instead. */
export function AllMatchesScreen({ route }: ScreenProps<'AllMatches'>): ReactElement {
  const { type, query } = route.params;
  return (
    <Screen title={`${GROUP_NAMES[type].title} with “${query}”`} isScrollable={false}>
      <MatchList query={createMatchQuery(type, query)} noMatchesState={<NoMatchesState />} />
    </Screen>
  );
}
