import type { LFO_SHAPES } from './engineParams';
import { createRandomGenerator } from './random';

export type LfoShape = (typeof LFO_SHAPES)[number];

/** Short, so that interpolation between frames softens the edges of the stepped shapes. */
export const LFO_CYCLE_LENGTH = 64;
const RANDOM_STEP_COUNT = 61;
const RANDOM_SEED = 0x5eed1f0;

const SHAPE_FUNCTIONS: Record<Exclude<LfoShape, 'random'>, (phase: number) => number> = {
  sine: phase => Math.sin(2 * Math.PI * phase),
  triangle: phase => Math.asin(Math.sin(2 * Math.PI * phase)) / (Math.PI / 2),
  square: phase => (phase < 0.5 ? 1 : -1),
  rampUp: phase => 2 * phase - 1,
  rampDown: phase => 1 - 2 * phase,
};

/** Returns a loop from -1 to 1. `random` holds a new value for each cycle. */
export function createLfoTable(shape: LfoShape): Float32Array<ArrayBuffer> {
  if (shape !== 'random') {
    return new Float32Array(LFO_CYCLE_LENGTH).map((_, index) =>
      SHAPE_FUNCTIONS[shape](index / LFO_CYCLE_LENGTH),
    );
  }
  const getRandom = createRandomGenerator(RANDOM_SEED);
  const table = new Float32Array(RANDOM_STEP_COUNT * LFO_CYCLE_LENGTH);
  for (let startIndex = 0; startIndex < table.length; startIndex += LFO_CYCLE_LENGTH) {
    table.fill(2 * getRandom() - 1, startIndex, startIndex + LFO_CYCLE_LENGTH);
  }
  return table;
}
