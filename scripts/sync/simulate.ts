import { parseArgs } from 'node:util';
import { z } from 'zod';

import { runSimulation, type SimulationSummary } from '@test/sync/simulation';

const argumentsSchema = z.object({
  first: z.coerce.number().int().nonnegative().default(1),
  count: z.coerce.number().int().positive().default(1000),
});

async function runSeeds(): Promise<void> {
  const { values } = parseArgs({
    options: { first: { type: 'string' }, count: { type: 'string' } },
  });
  const { first, count } = argumentsSchema.parse(values);
  const summaries: SimulationSummary[] = [];

  for (let seed = first; seed < first + count; seed += 1) {
    try {
      summaries.push(await runSimulation(seed));
    } catch (error) {
      console.error(`Seed ${seed} failed: ${String(error)}`);
      process.exitCode = 1;
    }
  }

  const sumField = (field: keyof SimulationSummary): number =>
    summaries.reduce((total, summary) => total + summary[field], 0);
  console.log(`${summaries.length} of ${count} seeds passed`);
  console.log(`Saved texts found again: ${sumField('textCount')}`);
  console.log(`Conflict copies: ${sumField('conflictCopyCount')}`);
  console.log(`Purged texts absent from the cloud: ${sumField('purgedTextCount')}`);
}

void runSeeds();
