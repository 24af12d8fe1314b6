import { clamp } from './clamp';

export interface ValueRange {
  readonly minimum: number;
  readonly maximum: number;
  /** A logarithmic scale whose minimum is 0 is cubic instead, because log(0) is undefined. */
  readonly scale?: 'linear' | 'logarithmic';
  /** Rounds values to multiples of `step`. Without it, values keep three significant digits. */
  readonly step?: number;
  /** Keeps to values such as 360, 500 and 1,200, which a finger can hit on a range of several decades. */
  readonly hasRoundSteps?: boolean;
}

const SIGNIFICANT_DIGIT_COUNT = 3;
const ACCESSIBILITY_STEP_COUNT = 20;

function clampToRange(value: number, { minimum, maximum }: ValueRange): number {
  return clamp(value, minimum, maximum);
}

/** Returns the position of a slider or controller, from 0 to 1. */
export function convertValueToPosition(value: number, range: ValueRange): number {
  const { minimum, maximum, scale } = range;
  const clampedValue = clampToRange(value, range);
  const fraction = (clampedValue - minimum) / (maximum - minimum);
  if (scale !== 'logarithmic') {
    return fraction;
  }
  return minimum > 0
    ? Math.log(clampedValue / minimum) / Math.log(maximum / minimum)
    : Math.cbrt(fraction);
}

function interpolateValue(position: number, { minimum, maximum, scale }: ValueRange): number {
  if (scale !== 'logarithmic') {
    return minimum + position * (maximum - minimum);
  }
  return minimum > 0 ? minimum * (maximum / minimum) ** position : maximum * position ** 3;
}

/** Returns a step of 1, 2 or 5 times a power of ten, between 5 and 13 percent of `value`. */
function getRoundStep(value: number): number {
  const decade = 10 ** Math.floor(Math.log10(value));
  if (value < 2 * decade) {
    return 0.1 * decade;
  }
  return (value < 4 * decade ? 0.2 : 0.5) * decade;
}

function roundValue(value: number, range: ValueRange): number {
  const step = range.hasRoundSteps ? getRoundStep(value) : range.step;
  const roundedValue = step
    ? (Math.round(value / step) * step).toFixed(6)
    : value.toPrecision(SIGNIFICANT_DIGIT_COUNT);
  return clampToRange(Number(roundedValue), range);
}

export function convertPositionToValue(position: number, range: ValueRange): number {
  return roundValue(interpolateValue(position, range), range);
}

/** Returns the value after one screen-reader increment (`direction` 1) or decrement (-1). */
export function getAdjacentValue(value: number, direction: 1 | -1, range: ValueRange): number {
  if (range.step && range.step >= 1) {
    return roundValue(value + direction * range.step, range);
  }
  const position = convertValueToPosition(value, range) + direction / ACCESSIBILITY_STEP_COUNT;
  return convertPositionToValue(position, range);
}
