import { convertToIsbn13 } from '@/domain/isbn';
import { normalizeLabels } from '@/domain/labels';
import { createBookContent, createNoteContent, createQuoteContent } from '@/domain/recordContent';
import { READING_STATUSES, type Annotation, type Book, type RecordContent } from '@/domain/records';

import { createSeededRandom, type SeededRandom } from './seededRandom';

export interface LibrarySize {
  bookCount: number;
  annotationCount: number;
}

export interface GeneratedLibrary {
  books: RecordContent<Book>[];
  annotations: RecordContent<Annotation>[];
}

export const SMALL_LIBRARY: LibrarySize = { bookCount: 500, annotationCount: 5000 };
export const LARGE_LIBRARY: LibrarySize = { bookCount: 5000, annotationCount: 50_000 };

const COMMON_WORDS =
  `the of and to a in that it is was he she for not with as you we but they his her
  all be at by from one what there when no time life world love day man woman house night heart mind
  water light death power truth child war letter river garden silence memory king city friend road sea
  winter money work fear hope mother father story language island justice grief freedom courage habit
  stranger mountain promise hunger patience science empire machine music forest prayer market window`.split(
    /\s+/,
  );
const SYLLABLES = `an ar bel bra cor da del é en fal for gan hal im is jo ka len lo mar mi nor ö ol
  pen pra qui ran ré sa sol ster tan tho ul ven vi wen yar zel`.split(/\s+/);
const TAGS = `fiction history philosophy poetry science memoir essays fantasy crime travel politics
  nature classics biography economics psychology art religion humour sci-fi`.split(/\s+/);
const THEMES = 'power solitude memory grief love exile ambition family faith freedom'.split(' ');

const VOCABULARY_SIZE = 30_000;
const FIRST_TIMESTAMP = Date.UTC(2016, 0, 1);
const LAST_TIMESTAMP = Date.UTC(2026, 0, 1);

function repeatCall<Item>(count: number, createItem: () => Item): Item[] {
  return Array.from({ length: count }, createItem);
}

function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

function generateWord(random: SeededRandom): string {
  return repeatCall(random.nextInteger(2, 3), () => random.pickItem(SYLLABLES)).join('');
}

function generateKeys(random: SeededRandom): { id: string; createdAt: number } {
  return {
    id: 'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx'.replace(/x/g, () =>
      random.nextInteger(0, 15).toString(16),
    ),
    createdAt: random.nextInteger(FIRST_TIMESTAMP, LAST_TIMESTAMP),
  };
}

/** Generates a library whose word frequencies follow Zipf's law, as those of real prose do. */
export function generateLibrary(size: LibrarySize, seed = 1): GeneratedLibrary {
  const random = createSeededRandom(seed);
  const vocabulary = [...COMMON_WORDS, ...repeatCall(VOCABULARY_SIZE, () => generateWord(random))];
  const pickWord = () => vocabulary[Math.floor(vocabulary.length ** random.nextFloat()) - 1];
  const generateText = (minWordCount: number, maxWordCount: number) =>
    capitalizeText(repeatCall(random.nextInteger(minWordCount, maxWordCount), pickWord).join(' '));
  const pickLabels = (labels: string[], maxCount: number) =>
    normalizeLabels(repeatCall(random.nextInteger(0, maxCount), () => random.pickItem(labels)));

  const books = Array.from({ length: size.bookCount }, (_, index) =>
    createBookContent({
      ...generateKeys(random),
      title: `${generateText(1, 3)} ${capitalizeText(generateWord(random))}`,
      authors: [repeatCall(2, () => capitalizeText(generateWord(random))).join(' ')],
      isbn13: random.nextFloat() < 0.7 ? convertToIsbn13(String(100_000_000 + index * 7)) : null,
      year: random.nextInteger(1800, 2025),
      pages: random.nextInteger(80, 900),
      status: random.pickItem(READING_STATUSES),
      rating: random.nextInteger(0, 5) || null,
      tags: pickLabels(TAGS, 4),
      themes: pickLabels(THEMES, 2),
      source: 'manual',
    }),
  );

  const annotations = repeatCall(size.annotationCount, () => {
    const fields = {
      ...generateKeys(random),
      bookId: random.pickItem(books).id,
      text: `${generateText(8, 60)}.`,
      location: String(random.nextInteger(1, 600)),
      tags: random.nextFloat() < 0.3 ? pickLabels(THEMES, 2) : [],
    };
    return random.nextFloat() < 0.25
      ? createNoteContent(fields)
      : createQuoteContent({
          ...fields,
          origin: 'typed',
          comment: random.nextFloat() < 0.1 ? generateText(4, 16) : null,
          favorite: random.nextFloat() < 0.05,
        });
  });

  return { books, annotations };
}
