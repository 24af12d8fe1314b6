export type ParameterUnit =
  | 'seconds'
  | 'hertz'
  | 'ratio'
  | 'decibels'
  | 'cents'
  | 'semitones'
  | 'octaves'
  | 'count'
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
  output: {
    level: defineParameter(0, 16, 1, 'factor'),
  },
  source: {
    level: defineParameter(0, 2, 1, 'factor'),
    semitones: defineParameter(-36, 60, 0, 'semitones'),
    cents: defineParameter(-100, 100, 0, 'cents'),
    pan: defineParameter(-1, 1, 0, 'factor'),
    velocityToLevel: defineParameter(0, 1, 0, 'ratio'),
    keyToLevelDb: defineParameter(-12, 12, 0, 'decibels'),
  },
  sourceEnvelope: {
    attackSeconds: defineParameter(0.001, 10, 0.001, 'seconds'),
    decaySeconds: defineParameter(0.005, 30, 0.5, 'seconds'),
    sustainLevel: defineParameter(0, 1, 0, 'ratio'),
  },
  sourceFilter: {
    cutoffHz: defineParameter(20, 20000, 2000, 'hertz'),
    resonance: defineParameter(0, 1, 0, 'factor'),
    keyToCutoff: defineParameter(0, 1, 0, 'ratio'),
  },
  wave: {
    pulseWidth: defineParameter(0.03, 0.5, 0.25, 'ratio'),
  },
  harmonic: {
    amplitude: defineParameter(0, 1, 0, 'ratio'),
  },
  unison: {
    voiceCount: defineParameter(1, 7, 1, 'count'),
    detuneCents: defineParameter(0, 100, 12, 'cents'),
    stereoSpread: defineParameter(0, 1, 0, 'ratio'),
  },
  fm: {
    ratio: defineParameter(0.125, 24, 1, 'factor'),
    index: defineParameter(0, 20, 1, 'factor'),
    velocityToIndex: defineParameter(0, 1, 0.5, 'ratio'),
    keyToIndex: defineParameter(0, 2, 0.3, 'factor'),
  },
  drumPiece: {
    level: defineParameter(0, 2, 1, 'factor'),
    frequencyHz: defineParameter(25, 8000, 200, 'hertz'),
    sweepSemitones: defineParameter(-48, 60, 0, 'semitones'),
    sweepSeconds: defineParameter(0.005, 2, 0.1, 'seconds'),
    toneLevel: defineParameter(0, 1, 0, 'ratio'),
    toneDecaySeconds: defineParameter(0.005, 6, 0.2, 'seconds'),
    overtoneRatio: defineParameter(0.5, 12, 1.59, 'factor'),
    overtoneLevel: defineParameter(0, 1, 0, 'ratio'),
    drive: defineParameter(0, 1, 0, 'ratio'),
    noiseLevel: defineParameter(0, 2, 0, 'factor'),
    metalLevel: defineParameter(0, 2, 0, 'factor'),
    metalSemitones: defineParameter(-24, 24, 0, 'semitones'),
    noiseAttackSeconds: defineParameter(0.001, 1, 0.001, 'seconds'),
    noiseDecaySeconds: defineParameter(0.005, 6, 0.2, 'seconds'),
    noiseCutoffHz: defineParameter(20, 20000, 3000, 'hertz'),
    noiseResonance: defineParameter(0, 1, 0, 'factor'),
    burstCount: defineParameter(1, 8, 1, 'count'),
  },
  tracking: {
    velocityToLevel: defineParameter(0, 1, 0.7, 'ratio'),
    velocityToCutoffOctaves: defineParameter(0, 8, 0, 'octaves'),
    keyToCutoff: defineParameter(0, 1.5, 0, 'ratio'),
    keyToDecay: defineParameter(0, 2, 0, 'factor'),
    keyToPan: defineParameter(-1, 1, 0, 'factor'),
    breathToCutoffOctaves: defineParameter(0, 6, 2, 'octaves'),
  },
  filterEnvelope: {
    amountOctaves: defineParameter(-8, 8, 2, 'octaves'),
    attackSeconds: defineParameter(0.001, 10, 0.001, 'seconds'),
    decaySeconds: defineParameter(0.005, 30, 0.5, 'seconds'),
    sustainLevel: defineParameter(0, 1, 0, 'ratio'),
  },
  pitchEnvelope: {
    semitones: defineParameter(-48, 48, 0, 'semitones'),
    decaySeconds: defineParameter(0.005, 30, 0.1, 'seconds'),
  },
  lfo: {
    rateHz: defineParameter(0.02, 40, 5, 'hertz'),
    delaySeconds: defineParameter(0, 5, 0, 'seconds'),
    pitchCents: defineParameter(0, 2400, 0, 'cents'),
    cutoffOctaves: defineParameter(0, 4, 0, 'octaves'),
    amplitudeDepth: defineParameter(0, 1, 0, 'ratio'),
    panDepth: defineParameter(0, 1, 0, 'ratio'),
  },
  slot: {
    volume: defineParameter(0, 1, 1, 'ratio'),
    transpose: defineParameter(-24, 24, 0, 'semitones'),
  },
} as const;
