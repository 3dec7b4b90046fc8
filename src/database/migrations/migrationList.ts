import { RECORDS_MIGRATION } from './001-records';
import { LABELS_MIGRATION } from './002-labels';
import { SEARCH_INDEX_MIGRATION } from './003-searchIndex';
import { EMBEDDINGS_MIGRATION } from './004-embeddings';
import { IMPORT_JOBS_MIGRATION } from './005-importJobs';
import { QUOTE_VIEWS_MIGRATION } from './006-quoteViews';
import { SYNC_MIGRATION } from './007-sync';
import { CROSS_REF_SEARCH_MIGRATION } from './008-crossRefSearch';
import { LOOKUPS_MIGRATION } from './009-lookups';

/** Entry n takes the schema to version n + 1. Append only: a released migration never changes. */
export const MIGRATIONS: readonly string[] = [
  RECORDS_MIGRATION,
  LABELS_MIGRATION,
  SEARCH_INDEX_MIGRATION,
  EMBEDDINGS_MIGRATION,
  IMPORT_JOBS_MIGRATION,
  QUOTE_VIEWS_MIGRATION,
  SYNC_MIGRATION,
  CROSS_REF_SEARCH_MIGRATION,
  LOOKUPS_MIGRATION,
];
