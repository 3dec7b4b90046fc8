import type { Transaction } from '@/database/Database';

import { useAction, type Action } from './useAction';
import { useDatabase } from './useDatabase';

/** An Action that runs `write` in one transaction, then passes its result to `onCommitted`. */
export function useWriteAction<Arguments extends unknown[], Result>(
  write: (transaction: Transaction, ...args: Arguments) => Promise<Result>,
  onCommitted?: (result: Result) => void,
): Action<Arguments> {
  const database = useDatabase();
  return useAction(async (...args: Arguments) => {
    const result = await database.runTransaction((transaction) => write(transaction, ...args));
    onCommitted?.(result);
  });
}
