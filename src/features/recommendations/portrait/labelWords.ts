import { foldText } from '@/domain/text';

export function createWordSet(words: string): ReadonlySet<string> {
  return new Set(words.split(/\s+/));
}

const ARTICLES = createWordSet('a an the');

/** Words that leave the topic unchanged: "books about dogs" is "dogs". */
const GENERIC_WORDS =
  createWordSet(`about adult all already and at author authors book books by century
  collection fiction first for from general genre good i in it lit literature me my new not novel
  novels of on popular read reader readers reads stories stuff to with writer writers you`);

/** Words about a copy's status, format, length, source, rating or prizes, which say nothing of its content. */
const NON_TOPIC_WORDS = createWordSet(`abandoned amazon arc arcs audible audio audiobook
  audiobooks award awards best bestseller bestsellers bookclub bookshelf borrow borrowed bought
  box buy calibre challenge club copies copy currently default digital dnf donated
  done downloaded dropped ebook ebooks edition editions epub fav fave faves favorite favorites
  favourite favourites favs finalist finalists finish finished freebie freebies fun gift gifts
  giveaway giveaways goodreads grade hardback hardcover have hold ibooks import imported
  interested kindle kobo lendable lent libby library liked list listened loan loaned loans long
  longlist longlisted loved maybe medal mine misc must need netgalley next nominee nominees nook
  other overdrive own owned paperback paperbacks paused pdf physical picks pile pov print
  priority prize prizes purchased queue quick reading recommend recommendations recommended recs
  reread rereads review reviewed scanned sequels series shelf shelved shelves short shortlist
  shortlisted signed someday standalone standalones tbr toread trilogies trilogy unfinished
  unread unsorted want watched winner winners winning wishlist`);

const NON_TOPIC_PHRASES = [
  '[1-5] stars?',
  '20\\d\\d',
  '(?:borrowed|gifts?|lent|loaned|recommended) (?:by|for|from|to) .+',
  '(?:to|re) reads?',
  'all time',
  'book group',
  '(?:childhood|school) (?:books|favou?rites|reads)',
  'cover love',
  'e books?',
  'free books',
  '(?:for|from|read (?:at|in)) (?:class|college|(?:high )?school|uni|university|work)',
  'gave up',
  'guilty pleasures?',
  'i (?:love|hate)d?',
  '(?:read )?in (?:english|french|german|italian|japanese|russian|spanish)',
  'male authors?',
  'my childhood',
  'new york times',
  'on deck',
  'read (?:again|as .+|in)',
  'stand alones?',
  'to (?:get|sell|trade)',
  'trade paperbacks?',
];
const NON_TOPIC_PHRASE_PATTERN = new RegExp(`\\b(?:${NON_TOPIC_PHRASES.join('|')})\\b`, 'g');
const NUMBER_PATTERN = /^\d+$/;

/** Splits `label` into words without case, accents, punctuation or articles. */
export function splitLabelWords(label: string): string[] {
  const text = foldText(label).replace(/['’]/g, '').replaceAll('&', ' and ');
  return (text.match(/[\p{L}\p{M}\p{N}]+/gu) ?? []).filter((word) => !ARTICLES.has(word));
}

export function removeGenericWords(words: readonly string[]): string[] {
  return words.filter((word) => !GENERIC_WORDS.has(word));
}

export function removeNonTopicPhrases(words: readonly string[]): string[] {
  return words.join(' ').replace(NON_TOPIC_PHRASE_PATTERN, '').split(' ').filter(Boolean);
}

/** Removes both the phrases and the single words. */
export function removeNonTopicWords(words: readonly string[]): string[] {
  return removeNonTopicPhrases(words).filter((word) => !NON_TOPIC_WORDS.has(word));
}

/** True for a label such as "to-read", "2023" or "borrowed from Sam". */
export function isNonTopicLabel(label: string): boolean {
  const words = splitLabelWords(label);
  return (
    removeNonTopicWords(words).length < words.length ||
    removeGenericWords(words).every((word) => NUMBER_PATTERN.test(word))
  );
}
