import { collapseWhitespace } from '@/domain/text';

const MAX_EXCERPT_WORD_COUNT = 10;

function formatExcerpt(text: string): string {
  const words = collapseWhitespace(text.replace(/["“”]/g, '')).split(' ');
  if (words.length <= MAX_EXCERPT_WORD_COUNT) return `“${words.join(' ')}”`;
  return `“${words
    .slice(0, MAX_EXCERPT_WORD_COUNT)
    .join(' ')
    .replace(/[.,;:]$/, '')}…”`;
}

/** The comment of a cross-reference, which records the two passages that led to it. */
export function formatLinkComment(firstText: string, secondText: string): string {
  return `${formatExcerpt(firstText)} and ${formatExcerpt(secondText)}`;
}
