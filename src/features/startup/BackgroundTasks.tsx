import { useSyncSchedule } from '@/features/sync/hooks/useSyncSchedule';

/** Work that runs on every screen. It renders nothing, so its state changes re-render nothing. */
export function BackgroundTasks(): null {
  useSyncSchedule();
  return null;
}
