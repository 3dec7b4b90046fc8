import { useEffect } from 'react';
import { Keyboard } from 'react-native';

import { useAppNavigation } from '@/navigation/useAppNavigation';
import { useServices } from '@/services/useServices';

import { findSharePayload } from '../link/shareUrl';

/** Opens each share link above the current screen, which stays mounted with its unsaved input. */
export function useIncomingLinks(): void {
  const { links } = useServices();
  const navigation = useAppNavigation();

  useEffect(() => {
    function openUrl(url: string | null): void {
      const payload = url === null ? null : findSharePayload(url);
      if (payload === null) return;
      Keyboard.dismiss();
      navigation.navigate('SharedItem', { payload });
    }

    openUrl(links.takeInitialUrl());
    return links.subscribe(openUrl);
  }, [links, navigation]);
}
