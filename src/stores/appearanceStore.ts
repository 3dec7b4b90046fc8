import { z } from 'zod';

import { definePersistedStore } from './persistedStore';

const appearanceSchema = z.object({
  appearance: z.enum(['system', 'light', 'dark']),
  /** Multiplies the system's font scale. */
  textScale: z.number().min(0.5).max(3),
});

export type AppearanceSettings = z.infer<typeof appearanceSchema>;

export const appearanceStore = definePersistedStore('appearance', appearanceSchema, {
  appearance: 'system',
  textScale: 1,
});
