import { createBookIdentity, type DuplicateCandidate } from '../duplicates';
import { removeLeadingArticle } from '../sortKeys';

const SUBTITLE_PATTERN = /(?::|;| or,).*$/;

/** The duplicate rule's title key without subtitle, leading article or spaces. */
export function createMainTitleKey(title: string): string {
  const mainTitle = title.replace(SUBTITLE_PATTERN, '') || title;
  const { titleKey } = createBookIdentity({ title: mainTitle, authors: [], isbn13: null });
  return removeLeadingArticle(titleKey).replaceAll(' ', '');
}

/** Equal for all editions of one work, which differ in ISBN and often in subtitle. */
export function createWorkKey(book: DuplicateCandidate): string {
  return `${createMainTitleKey(book.title)} ${createBookIdentity(book).surnameKey}`;
}
