import { getPackageId, loadLicenseIndex } from '@/features/settings/licenseIndex';
import { buildBook, buildCrossRef, buildNote, buildQuote } from '@test/builders';
import { SAMPLE_LINKS } from '@test/sampleLinks';

const book = buildBook({ status: 'read', rating: 4, tags: ['fantasy'], themes: ['exile'] });
const otherEdition = buildBook({ title: 'The Salt Road: A Novel', tags: ['poetry'] });
// The tag filter has a sheet only from three tags.
const quoteTags = ['memory', 'salt', 'trade'];
const quote = buildQuote({ bookId: book.id, text: 'Salt keeps.', tags: quoteTags });
const [licensedPackage] = loadLicenseIndex().packages;
const bookId = book.id;
const otherBookId = otherEdition.id;

export const RECORDS = [
  book,
  otherEdition,
  buildBook({ title: 'Low Tide', tags: ['fantasy'] }),
  quote,
  buildNote({ bookId }),
  buildNote({ bookId, text: 'A deleted note', deleted: true, deletionReason: 'user' }),
  buildCrossRef({ fromBookId: bookId, toBookId: otherBookId }),
];

interface RouteCase {
  params?: object;
  /** Text that appears once the screen has loaded its data. */
  loadedText: string | RegExp;
  /** For each sheet or dialog, the buttons to press to open it. */
  overlays?: (string | RegExp)[][];
}

/** One entry for each tab and each stack route. */
export const ROUTE_CASES: Record<string, RouteCase> = {
  Library: {
    loadedText: /^All/,
    overlays: [
      ['Add to your library'],
      ['Sort and filter'],
      ['Select books', 'Select all', 'Add a tag or theme'],
    ],
  },
  Search: { loadedText: /Salt keeps/ },
  Recommendations: { loadedText: 'Get recommendations', overlays: [['Adjust what is sent']] },
  Settings: { loadedText: '2 enabled', overlays: [['Export CSV']] },
  BookDetail: {
    params: { bookId },
    loadedText: /A note|Salt keeps/,
    overlays: [['More actions'], ['More actions', 'Delete book'], [/^Status/]],
  },
  BookForm: { params: { bookId }, loadedText: 'Imogen Harte' },
  CrossRefPicker: { params: { bookId }, loadedText: 'Low Tide' },
  CrossRefEditor: { params: { bookId, otherBookId }, loadedText: otherEdition.title },
  AnnotationDetail: {
    params: { type: 'quote', annotationId: quote.id },
    loadedText: /Salt keeps/,
    overlays: [['Share quote']],
  },
  AnnotationEditor: { params: { type: 'quote', bookId }, loadedText: 'Scan from page' },
  QuoteBookPicker: { loadedText: 'Low Tide' },
  QuoteScan: { params: { bookId }, loadedText: /page/ },
  QuoteImage: { params: { quoteId: quote.id }, loadedText: 'Share image' },
  SharedItem: { params: { payload: SAMPLE_LINKS.quote.split('#')[1] }, loadedText: 'Save quote' },
  ScanIsbn: { loadedText: 'Torch off', overlays: [['Type the ISBN instead']] },
  Import: { loadedText: 'Goodreads' },
  Passages: {
    params: { collection: 'quotes' },
    loadedText: /Salt keeps/,
    overlays: [[/^Filter by book/], ['Filter by tags']],
  },
  AllMatches: { params: { type: 'book', query: 'salt' }, loadedText: 'The Salt Road' },
  BookSearch: { params: { bookId }, loadedText: 'The Salt Road' },
  Labels: {
    loadedText: 'fantasy',
    overlays: [[/^fantasy,/], [/^fantasy,/, 'Rename'], [/^fantasy,/, 'Merge into another tag']],
  },
  DuplicateBooks: { loadedText: otherEdition.title },
  MergePicker: { params: { bookId }, loadedText: 'Low Tide' },
  MergeBooks: { params: { bookId, otherBookId }, loadedText: otherEdition.title },
  ResearchLinks: { loadedText: 'WorldCat', overlays: [['More actions for WorldCat']] },
  ResearchLinkPresets: { loadedText: 'Any other site', overlays: [[/^Your library’s catalogue/]] },
  ResearchLinkEditor: { params: {}, loadedText: 'Save' },
  RecentlyDeleted: {
    loadedText: 'A deleted note',
    overlays: [[/^A deleted note/], ['Delete all']],
  },
  Backup: { loadedText: 'Back up now' },
  Appearance: { loadedText: 'Dark' },
  About: { loadedText: 'Licences' },
  Credits: { loadedText: /WordNet/ },
  Licenses: { loadedText: licensedPackage.name },
  LicenseText: { params: { packageId: getPackageId(licensedPackage) }, loadedText: /copyright/i },
};
