import type { UseQueryResult } from '@tanstack/react-query';
import { z } from 'zod';

import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { definePersistedStore, usePersistedStore } from '@/stores/persistedStore';
import { showUndoToast } from '@/stores/toasts';

import { listLikelyPairs, type BookPair } from '../likelyPairs';

const dismissedPairStore = definePersistedStore(
  'dismissedPairs',
  z.object({ pairKeys: z.array(z.string()) }),
  { pairKeys: [] },
);

export function createPairKey([first, second]: BookPair): string {
  return `${first.id}:${second.id}`;
}

interface LikelyPairs {
  query: UseQueryResult;
  pairs: BookPair[];
  dismissPair: (pair: BookPair) => void;
}

export function useLikelyPairs(): LikelyPairs {
  const query = useDatabaseQuery(['likelyPairs'], listLikelyPairs);
  const [{ pairKeys }, updateStore] = usePersistedStore(dismissedPairStore);
  const dismissedKeys = new Set(pairKeys);

  return {
    query,
    pairs: (query.data ?? []).filter((pair) => !dismissedKeys.has(createPairKey(pair))),
    dismissPair(pair) {
      updateStore({ pairKeys: [...pairKeys, createPairKey(pair)] });
      showUndoToast('Kept as two books', () => updateStore({ pairKeys }));
    },
  };
}
