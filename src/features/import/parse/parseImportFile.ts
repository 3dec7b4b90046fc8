import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';

import type { ImportTask } from '../ImportTask';
import { LIBRARY_THING } from '../sources/libraryThing';
import { readLibraryThingJson } from '../sources/libraryThingJson';
import { ENTRY_SEPARATOR } from './clippings/entries';
import { parseMetadataLine } from './clippings/metadataLine';
import { parseClippings } from './clippings/parseClippings';
import { ImportFileError } from './ImportFileError';
import type { ParsedFile, ParseOptions } from './ParsedFile';
import { parseTable } from './table/parseTable';
import { readDelimitedTable } from './table/readDelimitedTable';
import { hasColumn } from './table/Table';
import { chooseFallbackSource, findTableHeader, type TableHeader } from './table/tableHeader';

/** The format is detected from this many characters. */
const DETECTION_LENGTH = 20_000;
const ZIP_SIGNATURE = 'PK\x03\x04';
const OWN_EXPORT_COLUMN_SETS = [
  ['status', 'themes'],
  ['text', 'location'],
];

const EXPLANATIONS = {
  empty: 'This file is empty.',
  zip: 'This is a spreadsheet or a zip file. Save a spreadsheet as CSV first. To bring back an Endleaf backup, use Restore in Settings.',
  binary: 'This is not a text file. Choose the export itself, or save it again as UTF-8.',
  kindleLanguage:
    'This looks like Kindle clippings, in a language or form that Endleaf cannot read.',
  noTitleColumn: 'This file has no title column, and it is not a Kindle clippings file.',
  noRows: 'This file has column names but no books.',
  ownExport:
    'This looks like a CSV from Endleaf, which is meant for spreadsheets. To move your library, use Back up and Restore in Settings.',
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

function isOwnExport({ columnNames, source }: TableHeader): boolean {
  return (
    source === null &&
    OWN_EXPORT_COLUMN_SETS.some((columns) =>
      columns.every((column) => hasColumn(columnNames, column)),
    )
  );
}

/** Detects the source from the content. Throws ImportFileError when there is none. */
export async function parseImportFile(
  bytes: Uint8Array,
  options: ParseOptions = {},
  task: ImportTask = {},
): Promise<ParsedFile> {
  const text = decodeText(bytes);
  const start = text.slice(0, DETECTION_LENGTH);
  if (start.startsWith(ZIP_SIGNATURE)) throw new ImportFileError(EXPLANATIONS.zip);

  const lines = start.split('\n');
  const header = findTableHeader(lines);
  // A highlight can be the word "title", and a review can quote a clipping.
  if (!header?.source && lines.some(parseMetadataLine)) return parseClippings(text, task);
  if (!header?.source && /^\s*[{[]/.test(start)) {
    return parseTable(await readLibraryThingJson(text, task), LIBRARY_THING, options, task);
  }
  if (!header) throw new ImportFileError(explainUnknownFormat(start));
  if (isOwnExport(header)) throw new ImportFileError(EXPLANATIONS.ownExport);

  const table = await readDelimitedTable(text, header, task);
  if (table.rows.length === 0) throw new ImportFileError(EXPLANATIONS.noRows, 'Nothing to import');
  const source = header.source ?? chooseFallbackSource(header, options.selectedSource);
  return parseTable(table, source, options, task);
}
