import { RECORDS_MIGRATION } from './001-records';
import { LABELS_MIGRATION } from './002-labels';
import { SEARCH_INDEX_MIGRATION } from './003-searchIndex';
import { EMBEDDINGS_MIGRATION } from './004-embeddings';
import { IMPORT_JOBS_MIGRATION } from './005-importJobs';

/** Entry n takes the schema to version n + 1. Append only: a released migration never changes. */
export const MIGRATIONS: readonly string[] = [
  RECORDS_MIGRATION,
  LABELS_MIGRATION,
  SEARCH_INDEX_MIGRATION,
  EMBEDDINGS_MIGRATION,
  IMPORT_JOBS_MIGRATION,
];
