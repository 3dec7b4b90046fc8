import { useState, type ReactElement } from 'react';

import { EmptyState } from '@/components/feedback/EmptyState';
import { SearchField } from '@/components/fields/SearchField';
import { ListRow } from '@/components/layout/ListRow';
import { RowDivider } from '@/components/layout/RowDivider';
import { Screen } from '@/components/layout/Screen';
import { ScreenList } from '@/components/layout/ScreenList';
import { joinDetails } from '@/domain/formatting';
import { filterByName } from '@/domain/text';
import type { ScreenProps } from '@/navigation/routes';

import { getPackageId, loadLicenseIndex } from '../licenseIndex';

export function LicensesScreen({ navigation }: ScreenProps<'Licenses'>): ReactElement {
  const [query, setQuery] = useState('');
  const packages = filterByName(loadLicenseIndex().packages, query);

  return (
    <Screen
      title="Licences"
      isScrollable={false}
      toolbar={
        <SearchField
          label="Search licences"
          placeholder="Name"
          value={query}
          onChangeText={setQuery}
        />
      }
    >
      <ScreenList
        data={packages}
        keyExtractor={getPackageId}
        ItemSeparatorComponent={RowDivider}
        ListEmptyComponent={
          <EmptyState illustration="search" title="No matches" message="Try part of the name." />
        }
        renderItem={({ item }) => (
          <ListRow
            title={item.name}
            caption={joinDetails([item.version, item.license])}
            onPress={() => navigation.navigate('LicenseText', { packageId: getPackageId(item) })}
          />
        )}
      />
    </Screen>
  );
}
