import { saveRecords } from '@/database/writeRecords';
import { openAppDatabase } from '@/features/startup/openAppDatabase';
import type { Services } from '@/services/Services';
import { generateLibrary, LARGE_LIBRARY } from '@test/generatedLibrary';

import { showPreviewMessage } from './previewMessage';
import { createSampleRecords } from './sampleLibrary/createSampleRecords';

const COMMAND_PARAMETER = 'library';
const STARTUP_COMMANDS = ['sample', 'large', 'reset'] as const;

/** A change to the stored library that runs before the app starts, given as ?library=. */
export type StartupCommand = (typeof STARTUP_COMMANDS)[number];

export function reloadWithCommand(command: StartupCommand): void {
  const url = new URL(location.href);
  url.searchParams.set(COMMAND_PARAMETER, command);
  location.replace(url);
}

/** Reads the command and removes it from the URL, so that a reload does not repeat it. */
export function takeStartupCommand(): StartupCommand | undefined {
  const url = new URL(location.href);
  const value = url.searchParams.get(COMMAND_PARAMETER);
  url.searchParams.delete(COMMAND_PARAMETER);
  history.replaceState(null, '', url);
  return STARTUP_COMMANDS.find((command) => command === value);
}

export async function loadStartupLibrary(
  command: StartupCommand | undefined,
  services: Services,
): Promise<void> {
  if (command !== 'sample' && command !== 'large') return;
  showPreviewMessage('Loading the library…');
  const records =
    command === 'sample'
      ? await createSampleRecords(services.fileSystem)
      : Object.values(generateLibrary(LARGE_LIBRARY)).flat();
  const database = await openAppDatabase(services);
  await database.runTransaction((transaction) => saveRecords(transaction, records, 'reader'));
}
