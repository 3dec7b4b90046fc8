import { useRef, useState } from 'react';

import { useServices } from '@/services/useServices';
import { showToast } from '@/stores/toasts';

const SAVE_FAILURE_MESSAGE = 'That change could not be saved. Try again.';

export interface Action<Arguments extends unknown[] = []> {
  /** Does nothing while an earlier call is running. */
  run: (...args: Arguments) => void;
  isRunning: boolean;
}

/** Wraps what a control does. A failure is reported, and shown as `failureMessage`. */
export function useAction<Arguments extends unknown[]>(
  perform: (...args: Arguments) => Promise<unknown>,
  failureMessage = SAVE_FAILURE_MESSAGE,
): Action<Arguments> {
  const { crashReporter } = useServices();
  const [isRunning, setIsRunning] = useState(false);
  // State changes only on the next render, which is too late for the second tap of a double tap.
  const isRunningRef = useRef(false);

  async function runAction(args: Arguments): Promise<void> {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsRunning(true);
    try {
      await perform(...args);
    } catch (error) {
      crashReporter.reportError(error);
      showToast({ message: failureMessage, tone: 'error' });
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  }

  return { run: (...args) => void runAction(args), isRunning };
}
