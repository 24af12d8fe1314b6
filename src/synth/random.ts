/** Returns a seeded generator of numbers from 0 up to 1, so that a render is reproducible. */
export function createRandomGenerator(seed: number): () => number {
  let state = seed;
  return () => {
    // Marsaglia's xorshift32.
    state ^= state << 13;
    state ^= state >>> 17;
    state ^= state << 5;
    return (state >>> 0) / 2 ** 32;
  };
}
