import Delete02Icon from '@hugeicons/core-free-icons/Delete02Icon';
import type { ReactElement } from 'react';

import { ListRow } from '@/components/layout/ListRow';
import { useAppNavigation } from '@/navigation/useAppNavigation';

export function RecentlyDeletedSettingsRow(): ReactElement {
  const navigation = useAppNavigation();
  return (
    <ListRow
      icon={Delete02Icon}
      title="Recently deleted"
      onPress={() => navigation.navigate('RecentlyDeleted')}
    />
  );
}
