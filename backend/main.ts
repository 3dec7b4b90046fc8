import { createApp } from './createApp';
import { loadCatalog } from './loadCatalog';
import { parseConfig } from './parseConfig';
import { startServer } from './startServer';

async function runBackend(): Promise<void> {
  const config = parseConfig(process.env);
  const catalog = loadCatalog(config.bookDataDirectory);
  const server = await startServer(createApp(catalog, config), config);

  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.once(signal, () => void server.close());
  }
  console.log(`Serving ${catalog.length} books on port ${server.port}`);
}

runBackend().catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
});
