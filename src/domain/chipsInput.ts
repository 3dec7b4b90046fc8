import { z } from 'zod';

import { normalizeLabels } from './labels';

/** The value of a chips field. pendingText is typed but not yet a chip; saving includes it. */
export const chipsInputSchema = z.object({ items: z.array(z.string()), pendingText: z.string() });

export type ChipsInput = z.infer<typeof chipsInputSchema>;

export function createChipsInput(items: readonly string[] = []): ChipsInput {
  return { items: normalizeLabels(items), pendingText: '' };
}

export function resolveChipsInput({ items, pendingText }: ChipsInput): string[] {
  return normalizeLabels([...items, pendingText]);
}
