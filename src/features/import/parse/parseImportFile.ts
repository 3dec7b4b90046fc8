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
const ZIP_SIGNATURE = 'PK\x03\x04';
const OWN_NOTES_EXPORT_PATTERN = /^Type\W+Book\W+Authors\W+ISBN\W+Text\W/;

const EXPLANATIONS = {
  empty: 'This file is empty.',
  zip: 'This is a spreadsheet or a zip file. Save a spreadsheet as CSV first. To bring back an Endleaf backup, use Restore in Settings.',
  binary: 'This is not a text file. Choose the export itself, or save it again as UTF-8.',
  kindleLanguage:
    'This looks like Kindle clippings, in a language or form that Endleaf cannot read.',
  noTitleColumn: 'This file has no title column, and it is not a Kindle clippings file.',
  noRows: 'This file has column names but no books.',
  ownNotesExport:
    'This looks like a CSV from Endleaf, which is meant for spreadsheets. To move your notes and quotes, use Back up and Restore in Settings.',
};

function decodeText(bytes: Uint8Array): string {
  return legacyHookDecode(bytes).replaceAll('\r\n', '\n').replaceAll('\r', '\n');
}

function explainUnknownFormat(start: string): string {
  if (start.trim() === '') return EXPLANATIONS.empty;
  if (start.includes('\0') || start.startsWith('%PDF')) return EXPLANATIONS.binary;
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
  if (start.startsWith(ZIP_SIGNATURE)) throw new ImportFileError(EXPLANATIONS.zip);
  if (OWN_NOTES_EXPORT_PATTERN.test(start)) throw new ImportFileError(EXPLANATIONS.ownNotesExport);

  const lines = start.split('\n');
  const header = findTableHeader(lines);
  // A highlight can be the word "title", and a review can quote a clipping.
  if (!header?.source && lines.some(parseMetadataLine)) return parseClippings(text, task);
  if (!header?.source && /^\s*[{[]/.test(start)) {
    return parseTable(await readLibraryThingJson(text, task), LIBRARY_THING, options, task);
  }
  if (!header) throw new ImportFileError(explainUnknownFormat(start));

  const table = await readDelimitedTable(text, header, task);
  if (table.rows.length === 0) throw new ImportFileError(EXPLANATIONS.noRows, 'Nothing to import');
  const source = header.source ?? chooseFallbackSource(header, options.selectedSource);
  return parseTable(table, source, options, task);
}
