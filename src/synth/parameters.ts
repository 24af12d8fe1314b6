export type ParameterUnit =
  | 'seconds'
  | 'hertz'
  | 'ratio'
  | 'decibels'
  | 'cents'
  | 'semitones'
  | 'factor';

export interface ParameterDefinition {
  readonly minimum: number;
  readonly maximum: number;
  readonly defaultValue: number;
  readonly unit: ParameterUnit;
}

function defineParameter(
  minimum: number,
  maximum: number,
  defaultValue: number,
  unit: ParameterUnit,
): ParameterDefinition {
  return { minimum, maximum, defaultValue, unit };
}

/** The range, default and unit of every numeric sound parameter. A `ratio` is shown as a percentage. */
export const PARAMETERS = {
  envelope: {
    attackSeconds: defineParameter(0.001, 10, 0.005, 'seconds'),
    decaySeconds: defineParameter(0.005, 30, 0.3, 'seconds'),
    sustainLevel: defineParameter(0, 1, 1, 'ratio'),
    releaseSeconds: defineParameter(0.005, 10, 0.15, 'seconds'),
  },
  filter: {
    cutoffHz: defineParameter(20, 20000, 20000, 'hertz'),
    resonance: defineParameter(0, 1, 0, 'factor'),
  },
  groove: {
    swing: defineParameter(0, 0.6, 0, 'ratio'),
  },
  voice: {
    glideSeconds: defineParameter(0, 2, 0, 'seconds'),
  },
  effect: {
    wet: defineParameter(0, 1, 0.3, 'ratio'),
  },
  reverb: {
    decaySeconds: defineParameter(0.3, 12, 2, 'seconds'),
    dampingHz: defineParameter(1000, 16000, 6000, 'hertz'),
    preDelaySeconds: defineParameter(0, 0.2, 0.015, 'seconds'),
  },
  delay: {
    timeSeconds: defineParameter(0.02, 1.5, 0.35, 'seconds'),
    feedback: defineParameter(0, 0.9, 0.35, 'ratio'),
    toneHz: defineParameter(500, 16000, 4000, 'hertz'),
  },
  chorus: {
    rateHz: defineParameter(0.05, 8, 0.8, 'hertz'),
    depth: defineParameter(0, 1, 0.5, 'ratio'),
  },
  distortion: {
    drive: defineParameter(0, 1, 0.4, 'ratio'),
    toneHz: defineParameter(500, 16000, 6000, 'hertz'),
  },
  compressor: {
    thresholdDb: defineParameter(-50, 0, -24, 'decibels'),
    ratio: defineParameter(1, 20, 4, 'factor'),
    makeupDb: defineParameter(0, 18, 0, 'decibels'),
  },
  slot: {
    volume: defineParameter(0, 1, 1, 'ratio'),
    transpose: defineParameter(-24, 24, 0, 'semitones'),
  },
} as const;
