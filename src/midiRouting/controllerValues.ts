import { BEND_CENTER, DEFAULT_BEND_RANGE } from '../midi/constants';
import { CENTS_PER_SEMITONE, convertBendToSemitones } from '../midi/pitch';
import type { Expression } from '../synth/ExpressionSource';

const MAX_VIBRATO_CENTS = 50;
const BREATH_EXPONENT = 1.5;
const PRESSURE_CUTOFF_OCTAVES = 1;
/** The change at each end of CC74. */
const TIMBRE_CUTOFF_OCTAVES = 2;
/** A keyboard's aftertouch rests at zero, so it only adds level. */
const CHANNEL_PRESSURE_LEVELS = { minimum: 1, maximum: 1.25 };
const MPE_PRESSURE_LEVELS = { minimum: 0.35, maximum: 1.25 };

/** The continuous controllers of one channel, from 0 to 1. Null means that none has been received. */
export interface ControllerValues {
  /** 14 bits. */
  bend: number;
  /** Semitones. */
  bendRange: number;
  modulation: number;
  volume: number;
  expression: number | null;
  breath: number | null;
  pressure: number | null;
  /** CC74, from -1 to 1. */
  timbre: number;
}

export function createControllerValues(): ControllerValues {
  return {
    bend: BEND_CENTER,
    bendRange: DEFAULT_BEND_RANGE,
    modulation: 0,
    volume: 1,
    expression: null,
    breath: null,
    pressure: null,
    timbre: 0,
  };
}

function getBendSemitones({ bend, bendRange }: ControllerValues): number {
  return convertBendToSemitones(bend, bendRange);
}

/**
 * Converts a channel's controllers to the synth's units. For an MPE note, `values` is its member
 * channel and `manager` is the manager channel of its zone.
 */
export function computeExpression(
  values: ControllerValues,
  manager: ControllerValues | null,
  smoothingSeconds: number,
): Expression {
  const breath = values.breath ?? manager?.breath ?? null;
  const expression = values.expression ?? manager?.expression ?? null;
  const pressure = values.pressure ?? manager?.pressure ?? null;
  // Wind controllers send breath, expression and pressure together, so only one sets the level.
  let dynamicLevel = 1;
  if (breath !== null) {
    dynamicLevel = breath ** BREATH_EXPONENT;
  } else if (manager !== null && values.pressure !== null) {
    const { minimum, maximum } = MPE_PRESSURE_LEVELS;
    // The manager's expression pedal is a separate control from the pressure of one finger.
    dynamicLevel =
      (minimum + (maximum - minimum) * values.pressure) * (manager.expression ?? 1) ** 2;
  } else if (expression !== null) {
    dynamicLevel = expression ** 2;
  } else if (pressure !== null) {
    const { minimum, maximum } = CHANNEL_PRESSURE_LEVELS;
    dynamicLevel = minimum + (maximum - minimum) * pressure;
  }
  const pressureOctaves = breath === null ? (pressure ?? 0) * PRESSURE_CUTOFF_OCTAVES : 0;
  const bendSemitones = getBendSemitones(values) + (manager ? getBendSemitones(manager) : 0);
  return {
    bendCents: bendSemitones * CENTS_PER_SEMITONE,
    bendRangeSemitones: values.bendRange + (manager?.bendRange ?? 0),
    smoothingSeconds,
    vibratoCents: Math.max(values.modulation, manager?.modulation ?? 0) * MAX_VIBRATO_CENTS,
    level: (values.volume * (manager?.volume ?? 1)) ** 2 * dynamicLevel,
    breath: breath ?? 1,
    cutoffOctaves:
      (values.timbre + (manager?.timbre ?? 0)) * TIMBRE_CUTOFF_OCTAVES + pressureOctaves,
  };
}
