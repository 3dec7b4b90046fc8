import { spawn } from 'node:child_process';

import { PREVIEW_PORT, PREVIEW_URL } from './ports';
import { startLookupProvider } from './startLookupProvider';
import { startRecommendationServers } from './startRecommendationServers';
import { prepareVendorFiles } from './vendorFiles';
import { buildBookIndex } from '../../scripts/data/buildBookIndex';

function startMetro(): void {
  const metro = spawn(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'start', 'dev', '--port', String(PREVIEW_PORT)],
    {
      stdio: ['ignore', 'inherit', 'inherit'],
      env: {
        ...process.env,
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_UNSTABLE_HEADLESS: '1',
      },
    },
  );
  metro.on('exit', (exitCode) => process.exit(exitCode ?? 0));
  for (const signal of ['SIGINT', 'SIGTERM'] as const) process.on(signal, () => metro.kill(signal));
}

async function startDevServers(): Promise<void> {
  buildBookIndex();
  await prepareVendorFiles();
  process.env.EXPO_PUBLIC_DEV_RECOMMENDATIONS_URL = await startRecommendationServers();
  process.env.EXPO_PUBLIC_DEV_LOOKUP_URL = await startLookupProvider();
  startMetro();
  console.log(`\nEndleaf preview: ${PREVIEW_URL}\n`);
}

void startDevServers();
