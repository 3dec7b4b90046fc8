import { createBookIdentity, type DuplicateCandidate } from '../duplicates';

const SUBTITLE_PATTERN = /(?::|;| or,).*$/;
const LEADING_ARTICLE_PATTERN = /^(?:the|an?) /;

/** The duplicate rule's title key without subtitle, leading article or spaces. */
export function createMainTitleKey(title: string): string {
  const mainTitle = title.replace(SUBTITLE_PATTERN, '') || title;
  const { titleKey } = createBookIdentity({ title: mainTitle, authors: [], isbn13: null });
  return titleKey.replace(LEADING_ARTICLE_PATTERN, '').replaceAll(' ', '');
}

/** Equal for all editions of one work, which differ in ISBN and often in subtitle. */
export function createWorkKey(book: DuplicateCandidate): string {
  return `${createMainTitleKey(book.title)} ${createBookIdentity(book).surnameKey}`;
}
