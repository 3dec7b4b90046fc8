import { foldText } from '@/domain/text';

function createWordSet(words: string): ReadonlySet<string> {
  return new Set(words.split(/\s+/));
}

const ARTICLES = createWordSet('a an the');

/** Words that leave the topic unchanged: "books about dogs" is "dogs". */
const GENERIC_WORDS = createWordSet(`about author authors book books fiction genre lit literature my
  novel novels read reads stories writer writers`);

/** Words about a copy's status, format, source or rating, which say nothing of its content. */
const HOUSEKEEPING_WORDS = createWordSet(`abandoned arc arcs audible audio audiobook audiobooks best
  bookclub bookshelf borrow borrowed bought box buy calibre challenge club copies copy currently
  default dnf ebook ebooks edition editions epub fav fave faves favorite favorites favourite
  favourites favs finish finished gift gifts goodreads hardback hardcover hold import imported
  kindle kobo lent libby library list loan loaned loans maybe misc next nook other own owned
  paperback paperbacks paused pdf physical pile priority purchased queue reading recommendations
  recommended recs reread rereads review reviewed series shelf shelved shelves signed standalone
  tbr toread unfinished unread unsorted wishlist`);

const HOUSEKEEPING_PHRASE_PATTERN = /\b(?:to read|re read|read in|gave up|[1-5] stars?|20\d\d)\b/g;
const NUMBER_PATTERN = /^\d+$/;

/** Splits `label` into words without case, accents, punctuation or articles. */
export function splitLabelWords(label: string): string[] {
  const text = foldText(label).replace(/['’]/g, '').replaceAll('&', ' and ');
  return (text.match(/[\p{L}\p{M}\p{N}]+/gu) ?? []).filter((word) => !ARTICLES.has(word));
}

export function removeGenericWords(words: readonly string[]): string[] {
  return words.filter((word) => !GENERIC_WORDS.has(word));
}

export function removeHousekeepingWords(words: readonly string[]): string[] {
  return words
    .join(' ')
    .replace(HOUSEKEEPING_PHRASE_PATTERN, '')
    .split(' ')
    .filter((word) => word !== '' && !HOUSEKEEPING_WORDS.has(word));
}

/** True for a label such as "to-read", "2023" or "borrowed from Sam". */
export function isHousekeepingLabel(label: string): boolean {
  const words = splitLabelWords(label);
  return (
    removeHousekeepingWords(words).length < words.length ||
    removeGenericWords(words).every((word) => NUMBER_PATTERN.test(word))
  );
}
