import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';

import type { LongTask } from '@/domain/longTask';

import { LIBRARY_THING } from '../sources/libraryThing';
import { readLibraryThingJson } from '../sources/libraryThingJson';
import { ENTRY_SEPARATOR } from './clippings/entries';
import { parseMetadataLine } from './clippings/metadataLine';
import { parseClippings } from './clippings/parseClippings';
import { ImportFileError } from './ImportFileError';
import type { ParsedFile, ParseOptions } from './ParsedFile';
import { parseTable } from './table/parseTable';
import { readDelimitedTable } from './table/readDelimitedTable';
import { chooseFallbackSource, findTableHeader } from './table/tableHeader';

/** The format is detected from this many characters. */
const DETECTION_LENGTH = 20_000;

/** Files that readers choose by mistake, recognised by how they start. */
const UNSUPPORTED_FORMATS = [
  {
    pattern: /^PK\p{Cc}{2}/u,
    explanation:
      'This is a spreadsheet or a zip file. Save a spreadsheet as CSV first. To bring back an Endleaf backup, use Back up and restore in Settings.',
  },
  {
    pattern: /^\s*<(?:!doctype|html|\?xml)/i,
    explanation:
      'This is a web page or an XML file. Choose a CSV export, or My Clippings.txt from a Kindle.',
  },
  {
    pattern: /^(?:\{\\rtf|%PDF)/,
    explanation: 'This is a formatted document. Choose the export itself, as plain text.',
  },
  {
    pattern: /^Type\W+Book\W+Authors\W+ISBN\W+Text\W/,
    explanation:
      'This looks like a CSV from Endleaf, which is meant for spreadsheets. To move your notes and quotes, use Back up and restore in Settings.',
  },
];

const EXPLANATIONS = {
  empty: 'This file is empty.',
  binary: 'This is not a text file. Choose the export itself, or save it again as UTF-8.',
  kindleLanguage:
    'This looks like Kindle clippings, in a language or form that Endleaf cannot read.',
  noTitleColumn: 'This file has no title column, and it is not a Kindle clippings file.',
  noRows: 'This file has column names but no books.',
};

function decodeText(bytes: Uint8Array): string {
  return legacyHookDecode(bytes).replaceAll('\r\n', '\n').replaceAll('\r', '\n');
}

function isBinary(text: string): boolean {
  return text.includes('\0');
}

function explainUnknownFormat(start: string): string {
  if (start.trim() === '') return EXPLANATIONS.empty;
  if (isBinary(start)) return EXPLANATIONS.binary;
  if (start.includes(`\n${ENTRY_SEPARATOR}\n`)) return EXPLANATIONS.kindleLanguage;
  return EXPLANATIONS.noTitleColumn;
}

/** Detects the source from the content. Throws ImportFileError when there is none. */
export async function parseImportFile(
  bytes: Uint8Array,
  options: ParseOptions = {},
  task: LongTask = {},
): Promise<ParsedFile> {
  const text = decodeText(bytes);
  const start = text.slice(0, DETECTION_LENGTH);
  const unsupportedFormat = UNSUPPORTED_FORMATS.find(({ pattern }) => pattern.test(start));
  if (unsupportedFormat) throw new ImportFileError(unsupportedFormat.explanation);

  const lines = start.split('\n');
  const header = findTableHeader(lines);
  // A highlight can be the word "title", and a review can quote a clipping.
  if (!header?.source && lines.some(parseMetadataLine)) return parseClippings(text, task);
  if (!header?.source && /^\s*[{[]/.test(start)) {
    return parseTable(await readLibraryThingJson(text, task), LIBRARY_THING, options, task);
  }
  // The SQL in Calibre's metadata.db has lines that pass for a header.
  if (!header || lines.slice(0, header.lineIndex + 1).some(isBinary)) {
    throw new ImportFileError(explainUnknownFormat(start));
  }

  const table = await readDelimitedTable(text, header, task);
  if (table.rows.length === 0) throw new ImportFileError(EXPLANATIONS.noRows, 'Nothing to import');
  const source = header.source ?? chooseFallbackSource(header, options.selectedSource);
  return parseTable(table, source, options, task);
}
