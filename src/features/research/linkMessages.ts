import { groupByKey } from '@/domain/collections';
import { describeLengthLimit, formatList } from '@/domain/formatting';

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
  tooLong: describeLengthLimit(MAX_TEMPLATE_LENGTH),
  unsupportedScheme: 'Start the address with https:// or http://',
  placeholderInHost: 'Put placeholders after the site’s name and a slash',
  invalidUrl: 'Not a valid web address',
  unknownPlaceholder: 'Only {title}, {author} and {isbn} can be filled in',
  noPlaceholder: 'Add {title}, {author} or {isbn} where the search words go',
};

function formatFieldNames(placeholders: readonly Placeholder[]): string {
  return formatList(placeholders.map((placeholder) => FIELD_NAMES[placeholder]));
}

export function describeTemplate(template: string): string {
  if (findTemplateError(template) !== null) return 'Needs a valid address';
  return `By ${formatFieldNames(listPlaceholders(template))}`;
}

export interface NamedLink {
  name: string;
  link: ResolvedLink;
}

function describeRequirement(link: ResolvedLink): string {
  if (link.kind !== 'missingFields') return 'a valid address';
  return `this book’s ${formatFieldNames(link.placeholders)}`;
}

/** Explains the links that cannot be opened. Links with the same reason share one sentence. */
export function listDisabledReasons(links: readonly NamedLink[]): string[] {
  const disabledLinks = links.filter(({ link }) => link.kind !== 'ready');
  const groups = groupByKey(disabledLinks, ({ link }) => describeRequirement(link));
  return [...groups].map(([requirement, group]) => {
    const names = formatList(group.map(({ name }) => name));
    return `${names} ${group.length === 1 ? 'needs' : 'need'} ${requirement}.`;
  });
}
