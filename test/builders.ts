import { randomUUID } from 'node:crypto';

import {
  createBookContent,
  createCrossRefContent,
  createNoteContent,
  createQuoteContent,
  createResearchLinkContent,
} from '@/domain/recordContent';
import type { Book, CrossRef, Note, Quote, ResearchLink } from '@/domain/records';

const CREATED_AT = Date.UTC(2024, 2, 12, 12);
const VERSION = { updatedAt: CREATED_AT, updatedBy: 'device-a', versionVector: { 'device-a': 1 } };

function createKeys() {
  return { id: randomUUID(), createdAt: CREATED_AT };
}

export function buildBook(overrides: Partial<Book> = {}): Book {
  const content = createBookContent({
    ...createKeys(),
    title: 'The Salt Road',
    authors: ['Imogen Harte'],
    source: 'manual',
  });
  return { ...content, ...VERSION, ...overrides };
}

export function buildNote(overrides: Partial<Note> & Pick<Note, 'bookId'>): Note {
  return { ...VERSION, ...createNoteContent({ ...createKeys(), text: 'A note', ...overrides }) };
}

export function buildQuote(overrides: Partial<Quote> & Pick<Quote, 'bookId'>): Quote {
  return {
    ...VERSION,
    ...createQuoteContent({ ...createKeys(), text: 'A quote', origin: 'typed', ...overrides }),
  };
}

export function buildCrossRef(
  overrides: Partial<CrossRef> & Pick<CrossRef, 'fromBookId' | 'toBookId'>,
): CrossRef {
  return { ...VERSION, ...createCrossRefContent({ ...createKeys(), ...overrides }) };
}

export function buildResearchLink(overrides: Partial<ResearchLink> = {}): ResearchLink {
  const content = createResearchLinkContent({
    ...createKeys(),
    name: 'Town library',
    template: 'https://library.example/search?q={title}',
    order: 2,
  });
  return { ...content, ...VERSION, ...overrides };
}
