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

export function splitEntries(text: string): EntryLines[] {
  const entries: EntryLines[] = [];
  let entry: EntryLines | null = null;
  // A Kindle writes a byte order mark before many entries, and NUL bytes after a power loss.
  const lines = text.replaceAll('\uFEFF', '').replaceAll('\0', '').split('\n');
  lines.forEach((line, index) => {
    const trimmedLine = line.trimEnd();
    if (trimmedLine === ENTRY_SEPARATOR) {
      entry = null;
    } else if (entry) {
      entry.lines.push(line);
    } else if (trimmedLine !== '') {
      entry = { lineNumber: index + 1, lines: [line] };
      entries.push(entry);
    }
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
