import { z } from 'zod';

import { DESCRIPTOR_KEYS } from './descriptors';

export const MAX_DESCRIPTOR_COUNT = 12;
export const MAX_RECOMMENDED_BOOK_COUNT = 40;

export const descriptorKeySchema = z.enum(DESCRIPTOR_KEYS);

const weightedDescriptorSchema = z.strictObject({
  key: descriptorKeySchema,
  weight: z.number().positive(),
});

/** The body of `POST /recommendations`. It is strict, so it has no field for free text. */
export const recommendationRequestSchema = z.strictObject({
  descriptors: z.array(weightedDescriptorSchema).min(1).max(MAX_DESCRIPTOR_COUNT),
});

export const recommendedBookSchema = z.object({
  isbn13: z.string().regex(/^97[89]\d{10}$/),
  title: z.string().trim().min(1).max(500),
  authors: z.array(z.string().trim().min(1).max(200)).max(20),
  /** Year of first publication; negative for BC. */
  year: z.number().int().nullable(),
});

export const recommendationReplySchema = z.object({
  books: z.array(recommendedBookSchema).max(MAX_RECOMMENDED_BOOK_COUNT),
});

export type WeightedDescriptor = z.infer<typeof weightedDescriptorSchema>;
export type RecommendationRequest = z.infer<typeof recommendationRequestSchema>;
export type RecommendedBook = z.infer<typeof recommendedBookSchema>;
export type RecommendationReply = z.infer<typeof recommendationReplySchema>;
