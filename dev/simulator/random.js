const MODULUS = 2147483647;
const MULTIPLIER = 48271;
const WARM_UP_COUNT = 4;

/** Seeded Lehmer generator. The same `seed` yields the same sequence on every JavaScript engine. */
export function createRandom(seed) {
  // The quadratic term decorrelates the sequences of consecutive seeds.
  const reducedSeed = Math.abs(Math.round(seed)) % MODULUS;
  let state = ((reducedSeed * (reducedSeed % 65521) + reducedSeed * 7919 + 104729) % (MODULUS - 1)) + 1;

  function nextUnit() {
    state = (state * MULTIPLIER) % MODULUS;
    return state / MODULUS;
  }

  for (let index = 0; index < WARM_UP_COUNT; index++) nextUnit();
  return {
    nextUniform: (min, max) => min + (max - min) * nextUnit(),
    /** Approximately standard normal: a scaled sum of three uniform values. */
    nextNormal: () => 2 * (nextUnit() + nextUnit() + nextUnit() - 1.5),
  };
}
