import { useAction, type Action } from '@/hooks/useAction';
import { useServices } from '@/services/useServices';
import { showToast } from '@/stores/toasts';

import type { ResolvedLink } from '../resolveLink';

/** Opens `link` in the in-app browser, when it is ready and the device is online. */
export function useOpenLink(link: ResolvedLink): Action {
  const { networkMonitor, openWebPage } = useServices();
  return useAction(async () => {
    if (link.kind !== 'ready') return;
    if (networkMonitor.isOnline()) await openWebPage(link.url);
    else showToast({ message: 'Research links need a connection', tone: 'info' });
  }, 'That page could not be opened. Try again.');
}
