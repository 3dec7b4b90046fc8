import { z } from 'zod';

export const PLACEHOLDERS = ['{title}', '{author}', '{isbn}'] as const;
export const MAX_TEMPLATE_LENGTH = 2000;

export type Placeholder = (typeof PLACEHOLDERS)[number];
export type TemplateError =
  | 'tooLong'
  | 'unsupportedScheme'
  | 'placeholderInHost'
  | 'invalidUrl'
  | 'unknownPlaceholder'
  | 'noPlaceholder';

const AUTHORITY_PATTERN = /^https?:\/\/([^/?#]*)/i;
// URL parsers drop tabs and line breaks, and read a backslash as a slash.
const AMBIGUOUS_CHARACTER_PATTERN = /[\t\n\r\\]/;
const BRACE_PATTERN = /[{}]/;

const webUrlSchema = z.url({ protocol: /^https?$/ });

export function isWebUrl(text: string): boolean {
  return webUrlSchema.safeParse(text).success;
}

export function listPlaceholders(template: string): Placeholder[] {
  return PLACEHOLDERS.filter((placeholder) => template.includes(placeholder));
}

/** `getReplacement` must not return braces, or its result could be read as a placeholder. */
export function replacePlaceholders(
  template: string,
  getReplacement: (placeholder: Placeholder) => string,
): string {
  let text = template;
  for (const placeholder of PLACEHOLDERS) {
    text = text.replaceAll(placeholder, () => getReplacement(placeholder));
  }
  return text;
}

/** Returns null for an http or https URL with a fixed host and only known placeholders. */
export function findTemplateError(template: string): TemplateError | null {
  if (template.length > MAX_TEMPLATE_LENGTH) return 'tooLong';

  const authority = AUTHORITY_PATTERN.exec(template)?.[1];
  if (authority === undefined) return 'unsupportedScheme';
  if (BRACE_PATTERN.test(authority)) return 'placeholderInHost';
  // A user name before "@" can make one host look like another.
  if (authority === '' || authority.includes('@')) return 'invalidUrl';

  const sampleUrl = replacePlaceholders(template, () => 'value');
  if (AMBIGUOUS_CHARACTER_PATTERN.test(sampleUrl) || !isWebUrl(sampleUrl)) return 'invalidUrl';
  if (BRACE_PATTERN.test(sampleUrl)) return 'unknownPlaceholder';
  return sampleUrl === template ? 'noPlaceholder' : null;
}
