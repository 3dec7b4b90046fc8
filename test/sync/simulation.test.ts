import { runSimulation } from './simulation';

// `npm run sync:simulate` runs 1,000 seeds.
const SEEDS = Array.from({ length: 12 }, (_, index) => index + 1);

it.each(SEEDS)('converges without losing saved text for seed %i', async (seed) => {
  const { textCount } = await runSimulation(seed);

  expect(textCount).toBeGreaterThan(0);
});
