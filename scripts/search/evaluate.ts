import { evaluateSearch } from './evaluateSearch';
import { readDocuments, readQueries } from './evaluationFiles';

const USAGE = 'Usage: npm run --silent search:evaluate -- DOCUMENTS.json QUERIES.json';

async function printMetrics([documentsPath, queriesPath]: string[]): Promise<void> {
  if (!documentsPath || !queriesPath) throw new Error(USAGE);
  const metrics = await evaluateSearch(readDocuments(documentsPath), readQueries(queriesPath));
  console.log(
    JSON.stringify(metrics, (_key, value) =>
      typeof value === 'number' ? Number(value.toFixed(4)) : value,
    ),
  );
}

printMetrics(process.argv.slice(2)).catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
});
