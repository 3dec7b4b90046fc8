import { useAction, type Action } from '@/hooks/useAction';
import { useServices } from '@/services/useServices';

import type { SharedItem } from '../link/sharedItem';
import { createShareUrl } from '../link/shareUrl';
import { formatShareMessage } from '../shareMessages';

export function useShareLink(): Action<[SharedItem]> {
  const { links, shareSheet } = useServices();
  return useAction(
    (item: SharedItem) =>
      shareSheet.shareText(formatShareMessage(item, createShareUrl(item, links.baseUrl))),
    'That could not be shared. Try again.',
  );
}
