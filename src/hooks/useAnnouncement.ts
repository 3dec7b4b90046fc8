import { useEffect } from 'react';

import { announceMessage } from '@/stores/announcements';

/** Has the screen reader speak `message` each time that it changes. */
export function useAnnouncement(message: string | null | undefined): void {
  useEffect(() => {
    if (message) announceMessage(message);
  }, [message]);
}
