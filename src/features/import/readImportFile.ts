import type { LongTask } from '@/domain/longTask';
import type { PickedDocument } from '@/services/DocumentPicker';

import { ImportFileError } from './parse/ImportFileError';
import type { ParseOptions } from './parse/ParsedFile';
import { parseImportFile } from './parse/parseImportFile';
import { assignImportIds, type ImportFile } from './plan/importIds';

const MAX_IMPORT_MEGABYTES = 50;
export const MAX_IMPORT_BYTES = MAX_IMPORT_MEGABYTES * 1024 * 1024;

/** The first step of the pipeline. Throws ImportFileError for a file that is refused. */
export async function readImportFile(
  document: PickedDocument,
  options: ParseOptions = {},
  task: LongTask = {},
): Promise<ImportFile> {
  if (document.byteCount > MAX_IMPORT_BYTES) {
    throw new ImportFileError(
      `The limit is ${MAX_IMPORT_MEGABYTES} MB. Split the file and import each part.`,
      'That file is too large to import',
    );
  }
  return assignImportIds(await parseImportFile(await document.readBytes(), options, task), task);
}
