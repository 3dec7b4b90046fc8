import { z } from 'zod';

import { describeLengthLimit } from './formatting';
import { normalizeLabels } from './labels';

export const MAX_CHIP_LENGTH = 200;

/** The value of a chips field. pendingText is typed but not yet a chip; saving includes it. */
export const chipsInputSchema = z.object({ items: z.array(z.string()), pendingText: z.string() });

export type ChipsInput = z.infer<typeof chipsInputSchema>;

export function createChipsInput(items: readonly string[] = []): ChipsInput {
  return { items: normalizeLabels(items), pendingText: '' };
}

export function resolveChipsInput({ items, pendingText }: ChipsInput): string[] {
  return normalizeLabels([...items, pendingText]);
}

/** Returns the message to show when an author, tag or theme exceeds MAX_CHIP_LENGTH. */
export function findChipsError(input: ChipsInput): string | undefined {
  const isTooLong = resolveChipsInput(input).some((item) => item.length > MAX_CHIP_LENGTH);
  return isTooLong ? describeLengthLimit(MAX_CHIP_LENGTH) : undefined;
}

/** Validates a chips field of a form, and converts it to its items. */
export const chipItemsSchema = chipsInputSchema
  .refine((input) => findChipsError(input) === undefined)
  .transform(resolveChipsInput);
