const MODULUS = 2_147_483_647;
const MULTIPLIER = 48_271;

/** Returns a pseudorandom integer from `minimum` to `maximum`, inclusive. */
export type GetRandomInteger = (minimum: number, maximum: number) => number;

/** A Lehmer generator, so the same positive `seed` gives the same data on every engine. */
export function createRandomGenerator(seed: number): GetRandomInteger {
  let state = seed % MODULUS;
  return (minimum, maximum) => {
    state = (state * MULTIPLIER) % MODULUS;
    return minimum + (state % (maximum - minimum + 1));
  };
}
