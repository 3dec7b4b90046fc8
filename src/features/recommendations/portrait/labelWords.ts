import { foldText } from '@/domain/text';

function createWordSet(words: string): ReadonlySet<string> {
  return new Set(words.split(/\s+/));
}

const ARTICLES = createWordSet('a an the');

/** Words that leave the topic unchanged: "books about dogs" is "dogs". */
const GENERIC_WORDS =
  createWordSet(`about adult all already and at author authors book books by century
  collection fiction first for from general genre good i in it lit literature me my new not novel
  novels of on popular read reads stories stuff to with writer writers you`);

/** Words about a copy's status, format, source or rating, which say nothing of its content. */
const HOUSEKEEPING_WORDS = createWordSet(`abandoned amazon arc arcs audible audio audiobook
  audiobooks best bookclub bookshelf borrow borrowed bought box buy calibre challenge club copies
  copy currently default dnf donated done downloaded dropped ebook ebooks edition editions epub
  fav fave faves favorite favorites favourite favourites favs finish finished freebie freebies
  gift gifts giveaway giveaways goodreads hardback hardcover have hold ibooks import imported
  interested kindle kobo lendable lent libby library liked list listened loan loaned loans loved
  maybe mine misc must need netgalley next nook other overdrive own owned paperback paperbacks
  paused pdf physical pile priority purchased queue reading recommendations recommended recs
  reread rereads review reviewed scanned sequels series shelf shelved shelves signed standalone
  standalones tbr toread trilogies trilogy unfinished unread unsorted want wishlist`);

const HOUSEKEEPING_PHRASES = [
  '[1-5] stars?',
  '20\\d\\d',
  '(?:borrowed|gifts?|lent|loaned|recommended) (?:by|for|from|to) .+',
  '(?:to|re) reads?',
  'book group',
  'e books?',
  'for (?:class|fun|school|work)',
  'gave up',
  'guilty pleasures?',
  'in english',
  'new york times',
  'on deck',
  'read (?:again|as|in)',
  'stand alones?',
  'to get',
];
const HOUSEKEEPING_PHRASE_PATTERN = new RegExp(`\\b(?:${HOUSEKEEPING_PHRASES.join('|')})\\b`, 'g');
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
