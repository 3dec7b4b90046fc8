import { z } from 'zod';

import type { ResearchLinkFields } from '@/database/researchLinkRepository';
import { describeLengthLimit } from '@/domain/formatting';

import { createCatalogTemplate, type CatalogSystem } from './catalogSystems';
import { TEMPLATE_ERROR_MESSAGES } from './linkMessages';
import { findTemplateError, MAX_TEMPLATE_LENGTH } from './linkTemplate';

export const MAX_NAME_LENGTH = 40;

// A browser's address bar percent-encodes the braces.
const TYPED_PLACEHOLDER_PATTERN = /(?:\{|%7B)(title|author|isbn)(?:\}|%7D)/gi;

/** With a `system`, `address` is a page of that catalogue; otherwise it is the template itself. */
export function convertToTemplate(
  address: string,
  system: CatalogSystem | undefined,
): string | null {
  const trimmedAddress = address.trim();
  if (system) return createCatalogTemplate(system, trimmedAddress);
  return trimmedAddress.replace(
    TYPED_PLACEHOLDER_PATTERN,
    (_match, name: string) => `{${name.toLowerCase()}}`,
  );
}

export interface LinkFormInput {
  name: string;
  address: string;
}

export function createLinkFormSchema(
  system: CatalogSystem | undefined,
): z.ZodType<ResearchLinkFields, LinkFormInput> {
  const nameSchema = z
    .string()
    .trim()
    .min(1, 'Enter a name')
    .max(MAX_NAME_LENGTH, describeLengthLimit(MAX_NAME_LENGTH));
  const templateSchema = z
    .string('Paste the whole address of a search in the catalogue')
    .superRefine((template, context) => {
      const error = findTemplateError(template);
      if (error) context.addIssue(TEMPLATE_ERROR_MESSAGES[error]);
    });
  const addressSchema = z
    .string()
    .trim()
    .min(1, 'Enter an address')
    .max(MAX_TEMPLATE_LENGTH, TEMPLATE_ERROR_MESSAGES.tooLong)
    .transform((address) => convertToTemplate(address, system))
    .pipe(templateSchema);

  return z
    .object({ name: nameSchema, address: addressSchema })
    .transform(({ name, address }) => ({ name, template: address }));
}
