import { formatList, formatNumber } from '@/domain/formatting';

import {
  findTemplateError,
  listPlaceholders,
  MAX_TEMPLATE_LENGTH,
  type Placeholder,
  type TemplateError,
} from './linkTemplate';
import type { ResolvedLink } from './resolveLink';

export const FIELD_NAMES: Record<Placeholder, string> = {
  '{title}': 'title',
  '{author}': 'author',
  '{isbn}': 'ISBN',
};

export const TEMPLATE_ERROR_MESSAGES: Record<TemplateError, string> = {
  tooLong: `Use at most ${formatNumber(MAX_TEMPLATE_LENGTH)} characters`,
  unsupportedScheme: 'Start the address with https:// or http://',
  placeholderInHost: 'Put placeholders after the site’s name and a slash',
  invalidUrl: 'Not a valid web address',
  unknownPlaceholder: 'Only {title}, {author} and {isbn} can be filled in',
  noPlaceholder: 'Add {title}, {author} or {isbn} where the search words go',
};

export function describeTemplate(template: string): string {
  if (findTemplateError(template) !== null) return 'Address needs correcting';
  return `By ${formatList(listPlaceholders(template).map((placeholder) => FIELD_NAMES[placeholder]))}`;
}

/** Returns null when the link can be opened. */
export function getDisabledReason(linkName: string, link: ResolvedLink): string | null {
  switch (link.kind) {
    case 'ready':
      return null;
    case 'invalidTemplate':
      return `${linkName} has an address that needs correcting.`;
    case 'missingFields': {
      const fieldNames = link.placeholders.map((placeholder) => FIELD_NAMES[placeholder]);
      return `${linkName} needs this book’s ${formatList(fieldNames)}.`;
    }
  }
}
