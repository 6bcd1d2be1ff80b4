export interface Random {
  getUniform: (min: number, max: number) => number;
  /** Zero mean. */
  getNormal: (standardDeviation: number) => number;
  getBoolean: (probability: number) => boolean;
}

/** A seeded linear congruential generator with the constants of Numerical Recipes. */
export function createRandom(seed: number): Random {
  // The multiplication decorrelates the first values of consecutive seeds.
  let state = Math.imul(seed, 0x9e3779b1);

  function getFraction(): number {
    state = (Math.imul(state, 1664525) + 1013904223) >>> 0;
    return state / 2 ** 32;
  }

  return {
    getUniform: (min, max) => min + (max - min) * getFraction(),
    getNormal: (standardDeviation) =>
      standardDeviation *
      Math.sqrt(-2 * Math.log(1 - getFraction())) *
      Math.cos(2 * Math.PI * getFraction()),
    getBoolean: (probability) => getFraction() < probability,
  };
}
