import { useSyncSchedule } from '@/features/sync/hooks/useSyncSchedule';

/** App-wide work that needs no navigation. TabNavigator runs the work that does. */
export function BackgroundTasks(): null {
  useSyncSchedule();
  return null;
}
