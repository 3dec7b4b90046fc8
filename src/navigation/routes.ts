import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { LookupResult } from '@/domain/bookMeta';
import type { AnnotationType } from '@/domain/records';

export type TabParamList = {
  Library: undefined;
  Search: undefined;
  Recommendations: undefined;
  Settings: undefined;
};

export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;

  BookDetail: { bookId: string };
  /** Edits the book with bookId, confirms a scan that is not stored yet, or adds a book. */
  BookForm: { bookId?: string; scan?: { isbn13: string; result: LookupResult } };
  ScanIsbn: undefined;
  CrossRefPicker: { bookId: string };
  CrossRefEditor: { bookId: string; otherBookId: string; crossRefId?: string };

  AnnotationDetail: { type: AnnotationType; annotationId: string };
  /** Edits the note or quote with annotationId, or adds one to the book. */
  AnnotationEditor: { type: AnnotationType; bookId: string; annotationId?: string };
  QuoteBookPicker: undefined;
  QuoteScan: { bookId: string };

  Passages: {
    collection: 'quotes' | 'notes' | 'favorites';
    query?: string;
    bookId?: string;
    tag?: string;
  };
  AllMatches: { type: 'book' | 'crossRef'; query: string };
  BookSearch: { bookId: string };

  Labels: undefined;
  DuplicateBooks: undefined;
  MergePicker: { bookId: string };
  MergeBooks: { bookId: string; otherBookId: string };

  /** payload is the fragment of a share link. */
  SharedItem: { payload: string };
  QuoteImage: { quoteId: string };

  Import: undefined;
  Backup: undefined;
  RecentlyDeleted: undefined;

  ResearchLinks: undefined;
  ResearchLinkPresets: undefined;
  /** Edits the link with linkId, or adds one, for the catalog system with systemId if given. */
  ResearchLinkEditor: { linkId?: string; systemId?: string };

  Appearance: undefined;
  About: undefined;
  Credits: undefined;
  Licenses: undefined;
  LicenseText: { packageId: string };
};

export type ScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;
