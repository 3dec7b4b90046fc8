import { processItems, type LongTask } from '@/domain/longTask';

import { parseMetadataLine, type ClippingMetadata } from './metadataLine';

export const ENTRY_SEPARATOR = '==========';

/** The title of a sideloaded book can contain a line break. */
const MAX_HEADER_LINE_COUNT = 2;

/** The lines between two separators, from the first that is not blank. */
export interface EntryLines {
  lineNumber: number;
  lines: string[];
}

export interface ClippingEntry {
  lineNumber: number;
  headerLine: string;
  metadata: ClippingMetadata;
  text: string;
}

export async function splitEntries(text: string, task: LongTask): Promise<EntryLines[]> {
  const entries: EntryLines[] = [];
  let entry: EntryLines | null = null;
  let lineNumber = 0;
  // A Kindle writes a byte order mark before many entries, and NUL bytes after a power loss.
  const lines = text.replaceAll('\uFEFF', '').replaceAll('\0', '').split('\n');

  function startEntry(line: string): void {
    entry = line.trim() === '' ? null : { lineNumber, lines: [line] };
    if (entry) entries.push(entry);
  }

  /** Where two files were joined, the next header can follow the separator on its line. */
  function isSeparator(line: string, nextLine = ''): boolean {
    if (!line.startsWith(ENTRY_SEPARATOR)) return false;
    return line.trimEnd() === ENTRY_SEPARATOR || parseMetadataLine(nextLine) !== null;
  }

  await processItems(lines, task, (line) => {
    lineNumber += 1;
    if (isSeparator(line, lines[lineNumber])) startEntry(line.slice(ENTRY_SEPARATOR.length));
    else if (entry) entry.lines.push(line);
    else startEntry(line);
  });
  return entries;
}

/** Returns null unless a metadata line follows the header. */
export function parseEntry({ lineNumber, lines }: EntryLines): ClippingEntry | null {
  for (let index = 1; index <= MAX_HEADER_LINE_COUNT; index += 1) {
    const metadata = parseMetadataLine(lines[index] ?? '');
    if (!metadata) continue;
    const headerLine = lines.slice(0, index).join(' ');
    const text = lines.slice(index + 1).join('\n');
    return { lineNumber, headerLine, metadata, text: text.trim() };
  }
  return null;
}
