import { z } from 'zod';

import { definePersistedStore } from '@/stores/persistedStore';

const syncSettingsSchema = z.object({
  enabled: z.boolean(),
  lastSyncAt: z.number().nullable(),
  /** The directory that the reader chose instead of the platform's default storage. */
  directory: z.object({ uri: z.string(), name: z.string() }).nullable(),
});

export type SyncSettings = z.infer<typeof syncSettingsSchema>;

export const syncSettingsStore = definePersistedStore('sync', syncSettingsSchema, {
  enabled: true,
  lastSyncAt: null,
  directory: null,
});
