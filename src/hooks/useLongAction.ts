import { useEffect, useRef, useState } from 'react';

import { TaskCancelledError, type LongTask } from '@/domain/longTask';
import { showToast } from '@/stores/toasts';

import { useAction, type Action } from './useAction';

export interface LongAction<Arguments extends unknown[] = []> extends Action<Arguments> {
  cancel: () => void;
  /** Between 0 and 1. */
  progress: number;
}

interface LongActionMessages {
  failureMessage: string;
  cancellationMessage: string;
}

/** An Action that reports progress and can be cancelled. Unmounting cancels it too. */
export function useLongAction<Arguments extends unknown[]>(
  perform: (task: LongTask, ...args: Arguments) => Promise<unknown>,
  { failureMessage, cancellationMessage }: LongActionMessages,
): LongAction<Arguments> {
  const [percent, setPercent] = useState(0);
  const abortControllerRef = useRef<AbortController | null>(null);
  useEffect(() => () => abortControllerRef.current?.abort(), []);

  const action = useAction(async (...args: Arguments) => {
    abortControllerRef.current = new AbortController();
    const task: LongTask = {
      signal: abortControllerRef.current.signal,
      onProgress: (fraction) => setPercent(Math.round(fraction * 100)),
    };
    setPercent(0);
    try {
      await perform(task, ...args);
    } catch (error) {
      if (!(error instanceof TaskCancelledError)) throw error;
      showToast({ message: cancellationMessage, tone: 'info' });
    }
  }, failureMessage);

  return { ...action, cancel: () => abortControllerRef.current?.abort(), progress: percent / 100 };
}
