import { readFileSync } from 'node:fs';
import Papa from 'papaparse';
import { z } from 'zod';

import type { Edition } from '@/database/bookIndex';
import { parseIsbn } from '@/domain/isbn';
import { trimToNull } from '@/domain/text';

export const EDITIONS_FILE_NAME = 'editions.csv';

/** The attribution that the licences of editions.csv require. */
export const EDITIONS_CREDIT =
  'Book data adapted from goodbooks-10k by Zygmunt Zając (https://github.com/zygmuntz/goodbooks-10k) and Next-Read by MadhavPande (https://github.com/MadhavPande/Next-Read), both CC BY-SA 4.0; from Open Library (https://openlibrary.org), CC0; and from Somnath Saha, “Literary Awards and Book Reception Dataset”, CS598 Foundations of Data Curation (Fall 2025), University of Illinois, CC BY 4.0 (https://creativecommons.org/licenses/by/4.0/). The records were selected, cleaned, merged and re-tagged. The adapted data is offered without warranty under CC BY-SA 4.0 (https://creativecommons.org/licenses/by-sa/4.0/).';

const optionalIntegerSchema = z
  .string()
  .regex(/^(-?\d+)?$/)
  .transform((text) => (text === '' ? null : Number(text)));

const editionRowSchema = z.object({
  isbn13: z.string().refine((text) => parseIsbn(text)?.isbn13 === text, 'Invalid ISBN-13'),
  title: z.string().min(1),
  authors: z.string().transform((text) => text.split('|').filter((author) => author !== '')),
  year: optionalIntegerSchema,
  publisher: z.string().transform(trimToNull),
  pages: optionalIntegerSchema,
});

/** Throws an error that names the first invalid row. */
export function readEditions(filePath: string): Edition[] {
  const { data: rows } = Papa.parse(readFileSync(filePath, 'utf8'), {
    header: true,
    delimiter: ',',
    skipEmptyLines: true,
  });
  return rows.map((row, index) => {
    const { data, error } = editionRowSchema.safeParse(row);
    if (error) throw new Error(`${filePath}, row ${index + 1}:\n${z.prettifyError(error)}`);
    return data;
  });
}
