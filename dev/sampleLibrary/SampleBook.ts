import type { Book } from '@/domain/records';

export interface CoverArt {
  motif: 'hills' | 'waves' | 'orbits' | 'arches' | 'leaves' | 'skyline';
  /** Background, two illustration colours, and lettering. */
  palette: [string, string, string, string];
}

export interface SamplePassage {
  text: string;
  location?: string;
  tags?: string[];
}

export interface SampleBook
  extends
    Pick<Book, 'title' | 'authors' | 'year' | 'pages' | 'status' | 'tags' | 'themes'>,
    Partial<Pick<Book, 'rating' | 'publisher'>> {
  /** Without it the book shows a generated cover. */
  art?: CoverArt;
  notes?: SamplePassage[];
  quotes?: (SamplePassage & { comment?: string; favorite?: boolean })[];
  links?: { title: string; comment: string }[];
}
