import type { RefObject } from 'react';
import type { View } from 'react-native';

import { useAction, type Action } from '@/hooks/useAction';
import { useServices } from '@/services/useServices';

export function useShareImage(cardRef: RefObject<View | null>): Action {
  const { viewCapturer, shareSheet } = useServices();
  return useAction(async () => {
    if (!cardRef.current) throw new Error('cardRef is not attached to a mounted view');
    const bytes = await viewCapturer.capturePng(cardRef.current);
    await shareSheet.shareFile({ name: 'endleaf-quote.png', mimeType: 'image/png', bytes });
  }, 'The image could not be shared. Try again.');
}
