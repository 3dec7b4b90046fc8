import type { ResearchLinkFields } from '@/database/researchLinkRepository';

export interface LinkPreset extends ResearchLinkFields {
  description: string;
}

/** Includes the two default links, so that a reader who deleted one can add it again. */
export const LINK_PRESETS: readonly LinkPreset[] = [
  {
    name: 'Wikipedia',
    description: 'Background on a book',
    template: 'https://en.wikipedia.org/w/index.php?search={title}%20{author}',
  },
  {
    name: 'Google Scholar',
    description: 'Criticism and citations',
    template: 'https://scholar.google.com/scholar?q=%22{title}%22%20{author}',
  },
  {
    name: 'Internet Archive',
    description: 'Scanned copies to read',
    template: 'https://archive.org/search?query=title%3A%28{title}%29+AND+creator%3A%28{author}%29',
  },
  {
    name: 'Project Gutenberg',
    description: 'Free e-books of classics',
    template: 'https://www.gutenberg.org/ebooks/search/?query={title}%20{author}',
  },
  {
    name: 'Library of Congress',
    description: 'Records and subjects',
    template: 'https://search.catalog.loc.gov/search?option=keyword&query={title}%20{author}',
  },
  {
    name: 'Book sources',
    description: 'Wikipedia’s search by ISBN',
    template: 'https://en.wikipedia.org/wiki/Special:BookSources/{isbn}',
  },
  {
    name: 'Open Library',
    description: 'Editions and subjects',
    template: 'https://openlibrary.org/search?title={title}&author={author}',
  },
  {
    name: 'WorldCat',
    description: 'Copies in libraries near you',
    template: 'https://search.worldcat.org/search?q=ti%3A{title}+au%3A{author}',
  },
];
