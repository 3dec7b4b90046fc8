import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { announceMessage } from '@/stores/announcements';

const ANNOUNCEMENT_DELAY_MS = 700;

/** Announces `message` once typing has paused, so that it does not interrupt the key echo. */
export function useResultAnnouncement(message: string | null): void {
  const navigation = useNavigation();
  useEffect(() => {
    const timer = setTimeout(() => {
      if (message && navigation.isFocused()) announceMessage(message);
    }, ANNOUNCEMENT_DELAY_MS);
    return () => clearTimeout(timer);
  }, [message, navigation]);
}
