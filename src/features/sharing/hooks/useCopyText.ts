import { useAction, type Action } from '@/hooks/useAction';
import { useServices } from '@/services/useServices';
import { showToast } from '@/stores/toasts';

export function useCopyText(successMessage: string): Action<[string]> {
  const { copyText } = useServices();
  return useAction(async (text: string) => {
    await copyText(text);
    showToast({ message: successMessage });
  }, 'That could not be copied. Try again.');
}
