import { formatISO } from 'date-fns/formatISO';

/** Returns the local date as yyyy-MM-dd, which spreadsheets read alike in every locale. */
export function formatIsoDate(timestamp: number): string {
  return formatISO(timestamp, { representation: 'date' });
}

/** For example "endleaf-books-2026-03-04.csv". */
export function createDatedFileName(subject: string, extension: string): string {
  return `endleaf-${subject}-${formatIsoDate(Date.now())}.${extension}`;
}
