import { z } from 'zod';

import { definePersistedStore } from '@/stores/persistedStore';

/** fetchesAllCovers is standing consent to send the ISBN of every book that lacks a cover. */
export const coverSettingsStore = definePersistedStore(
  'coverSettings',
  z.object({ fetchesAllCovers: z.boolean() }),
  { fetchesAllCovers: false },
);
