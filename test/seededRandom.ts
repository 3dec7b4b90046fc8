export interface SeededRandom {
  /** Uniform in [0, 1). */
  nextFloat(): number;
  /** Uniform in [min, max], both inclusive. */
  nextInteger(min: number, max: number): number;
  pickItem<Item>(items: readonly Item[]): Item;
}

const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 48271;
const SEED_SCRAMBLER = 0x9e3779b1;

/** The Park–Miller generator: one `seed` always gives the same sequence. */
export function createSeededRandom(seed: number): SeededRandom {
  let state = ((Math.imul(seed + 1, SEED_SCRAMBLER) >>> 0) % (MODULUS - 1)) + 1;

  function nextFloat(): number {
    state = (state * MULTIPLIER) % MODULUS;
    return (state - 1) / (MODULUS - 1);
  }

  function nextInteger(min: number, max: number): number {
    return min + Math.floor(nextFloat() * (max - min + 1));
  }

  function pickItem<Item>(items: readonly Item[]): Item {
    const item = items[nextInteger(0, items.length - 1)];
    if (item === undefined) throw new Error('pickItem requires at least one item');
    return item;
  }

  return { nextFloat, nextInteger, pickItem };
}
