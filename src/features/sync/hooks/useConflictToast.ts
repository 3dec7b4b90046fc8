import { useEffect } from 'react';

import { useAppNavigation } from '@/navigation/useAppNavigation';
import { showToast } from '@/stores/toasts';

import { useSyncController } from './useSyncController';

/** Tells the reader when a conflict has moved something to Recently deleted. */
export function useConflictToast(): void {
  const navigation = useAppNavigation();
  const { conflictRunCountStore } = useSyncController();
  useEffect(
    () =>
      conflictRunCountStore.subscribe(() =>
        showToast({
          message: 'Changed on two devices. Check Recently deleted.',
          tone: 'info',
          action: { label: 'View', onPress: () => navigation.navigate('RecentlyDeleted') },
        }),
      ),
    [conflictRunCountStore, navigation],
  );
}
