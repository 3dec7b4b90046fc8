import { z } from 'zod';

import { isSameValue } from '@/domain/changedFields';
import {
  chipsInputSchema,
  createChipsInput,
  findChipsError,
  resolveChipsInput,
} from '@/domain/chipsInput';
import { describeLengthLimit } from '@/domain/formatting';
import { quoteSchema, type Annotation, type AnnotationType, type Quote } from '@/domain/records';
import { trimToNull } from '@/domain/text';

export const MAX_LENGTHS = { text: 100_000, location: 200, comment: 100_000 } as const;

/** What an editor edits: the annotation with annotationId, or a new one for the book. */
export interface EditorTarget {
  type: AnnotationType;
  bookId: string;
  annotationId?: string;
}

/** The editor's fields as typed. A note ignores comment, favorite and origin. */
const annotationInputSchema = z.object({
  text: z.string(),
  location: z.string(),
  tags: chipsInputSchema,
  comment: z.string(),
  favorite: z.boolean(),
  origin: quoteSchema.shape.origin,
});

/** initialInput is what the editor opened with; comparing the two shows what the reader changed. */
export const annotationDraftSchema = z.object({
  initialInput: annotationInputSchema,
  input: annotationInputSchema,
});

export type AnnotationInput = z.infer<typeof annotationInputSchema>;
export type AnnotationDraft = z.infer<typeof annotationDraftSchema>;
export type AnnotationFields = Pick<Quote, keyof AnnotationInput>;
export type AnnotationErrors = Partial<Record<keyof AnnotationInput, string>>;

export function createAnnotationDraft(annotation: Annotation | null): AnnotationDraft {
  const quote = annotation?.type === 'quote' ? annotation : null;
  const input = {
    text: annotation?.text ?? '',
    location: annotation?.location ?? '',
    tags: createChipsInput(annotation?.tags),
    comment: quote?.comment ?? '',
    favorite: quote?.favorite ?? false,
    origin: quote?.origin ?? 'typed',
  };
  return { initialInput: input, input };
}

/** Returns null when the result equals what the editor opened with. */
export function changeDraft(
  draft: AnnotationDraft,
  changes: Partial<AnnotationInput>,
): AnnotationDraft | null {
  const input = { ...draft.input, ...changes };
  // A quote whose scanned text was erased no longer has the origin "ocr".
  if (input.text === '') input.origin = draft.initialInput.origin;
  return isSameValue(input, draft.initialInput) ? null : { ...draft, input };
}

export function convertToAnnotationFields(input: AnnotationInput): AnnotationFields {
  return {
    ...input,
    text: input.text.trim(),
    location: trimToNull(input.location),
    tags: resolveChipsInput(input.tags),
    comment: trimToNull(input.comment),
  };
}

export function validateAnnotationInput(
  type: AnnotationType,
  input: AnnotationInput,
): AnnotationErrors {
  const errors: AnnotationErrors = {};
  for (const name of ['text', 'location', 'comment'] as const) {
    if (input[name].length > MAX_LENGTHS[name])
      errors[name] = describeLengthLimit(MAX_LENGTHS[name]);
  }
  const tagsError = findChipsError(input.tags);
  if (tagsError) errors.tags = tagsError;
  if (input.text.trim() === '') errors.text = `Enter the text of the ${type}`;
  return errors;
}
