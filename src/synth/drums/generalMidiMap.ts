import { SEMITONES_PER_OCTAVE } from '../../midi/pitch';
import type { DrumPieceName } from '../engineParams';

/** A piece of the kit, varied for one General MIDI key. */
export interface DrumKey {
  readonly piece: DrumPieceName;
  readonly semitones?: number;
  readonly decayScale?: number;
  readonly pan?: number;
  readonly chokeGroup?: string;
}

const LOWEST_KEY = 35;
const HIGHEST_KEY = 81;

// prettier-ignore
const DRUM_KEYS: Record<number, DrumKey> = {
  35: { piece: 'kick', semitones: -2, decayScale: 1.25 }, // Acoustic Bass Drum
  36: { piece: 'kick' }, // Bass Drum 1
  37: { piece: 'rim' }, // Side Stick
  38: { piece: 'snare' }, // Acoustic Snare
  39: { piece: 'clap' }, // Hand Clap
  40: { piece: 'snare', semitones: 3, decayScale: 0.8 }, // Electric Snare
  41: { piece: 'tom', semitones: -8, decayScale: 1.3, pan: 0.45 }, // Low Floor Tom
  42: { piece: 'closedHat', pan: -0.25, chokeGroup: 'hiHat' }, // Closed Hi-Hat
  43: { piece: 'tom', semitones: -4, decayScale: 1.15, pan: 0.3 }, // High Floor Tom
  44: { piece: 'closedHat', semitones: -3, decayScale: 1.3, pan: -0.25, chokeGroup: 'hiHat' }, // Pedal Hi-Hat
  45: { piece: 'tom', pan: 0.15 }, // Low Tom
  46: { piece: 'openHat', pan: -0.25, chokeGroup: 'hiHat' }, // Open Hi-Hat
  47: { piece: 'tom', semitones: 3, decayScale: 0.9 }, // Low-Mid Tom
  48: { piece: 'tom', semitones: 7, decayScale: 0.8, pan: -0.15 }, // Hi-Mid Tom
  49: { piece: 'crash', pan: -0.35 }, // Crash Cymbal 1
  50: { piece: 'tom', semitones: 10, decayScale: 0.7, pan: -0.3 }, // High Tom
  51: { piece: 'ride', pan: 0.35 }, // Ride Cymbal 1
  52: { piece: 'crash', semitones: -7, decayScale: 0.7, pan: 0.45 }, // Chinese Cymbal
  53: { piece: 'ride', semitones: -9, decayScale: 0.6, pan: 0.35 }, // Ride Bell
  54: { piece: 'tambourine', pan: 0.2 }, // Tambourine
  55: { piece: 'crash', semitones: 5, decayScale: 0.4, pan: -0.15 }, // Splash Cymbal
  56: { piece: 'cowbell', pan: 0.15 }, // Cowbell
  57: { piece: 'crash', semitones: 2, decayScale: 1.1, pan: 0.35 }, // Crash Cymbal 2
  58: { piece: 'guiro', semitones: 3, decayScale: 10, pan: -0.4 }, // Vibraslap
  59: { piece: 'ride', semitones: -2, decayScale: 1.1, pan: -0.3 }, // Ride Cymbal 2
  60: { piece: 'conga', semitones: 13, decayScale: 0.5, pan: 0.4 }, // Hi Bongo
  61: { piece: 'conga', semitones: 8, decayScale: 0.6, pan: 0.4 }, // Low Bongo
  62: { piece: 'conga', semitones: 4, decayScale: 0.3, pan: -0.3 }, // Mute Hi Conga
  63: { piece: 'conga', semitones: 3, pan: -0.3 }, // Open Hi Conga
  64: { piece: 'conga', semitones: -3, decayScale: 1.2, pan: -0.4 }, // Low Conga
  65: { piece: 'timbale', semitones: 3, pan: 0.3 }, // High Timbale
  66: { piece: 'timbale', semitones: -3, decayScale: 1.2, pan: 0.2 }, // Low Timbale
  67: { piece: 'cowbell', semitones: 10, pan: -0.35 }, // High Agogo
  68: { piece: 'cowbell', semitones: 5, pan: -0.35 }, // Low Agogo
  69: { piece: 'shaker', decayScale: 1.3, pan: -0.3 }, // Cabasa
  70: { piece: 'shaker', semitones: 4, decayScale: 0.6, pan: 0.3 }, // Maracas
  71: { piece: 'whistle', decayScale: 0.4, pan: 0.3, chokeGroup: 'whistle' }, // Short Whistle
  72: { piece: 'whistle', semitones: -2, decayScale: 2, pan: 0.3, chokeGroup: 'whistle' }, // Long Whistle
  73: { piece: 'guiro', semitones: 2, pan: 0.35, chokeGroup: 'guiro' }, // Short Guiro
  74: { piece: 'guiro', decayScale: 5, pan: 0.35, chokeGroup: 'guiro' }, // Long Guiro
  75: { piece: 'woodblock', semitones: 18, pan: -0.2 }, // Claves
  76: { piece: 'woodblock', semitones: 3, pan: 0.35 }, // Hi Wood Block
  77: { piece: 'woodblock', semitones: -2, pan: 0.35 }, // Low Wood Block
  78: { piece: 'whistle', semitones: -21, decayScale: 0.5, pan: -0.3, chokeGroup: 'cuica' }, // Mute Cuica
  79: { piece: 'whistle', semitones: -32, pan: -0.3, chokeGroup: 'cuica' }, // Open Cuica
  80: { piece: 'triangle', decayScale: 0.1, pan: -0.4, chokeGroup: 'triangle' }, // Mute Triangle
  81: { piece: 'triangle', pan: -0.4, chokeGroup: 'triangle' }, // Open Triangle
};

/** A key outside the General MIDI map moves into it by octaves, so that every key sounds. */
export function getDrumKey(key: number): DrumKey {
  const octavesBelow = Math.max(0, Math.ceil((LOWEST_KEY - key) / SEMITONES_PER_OCTAVE));
  const octavesAbove = Math.max(0, Math.ceil((key - HIGHEST_KEY) / SEMITONES_PER_OCTAVE));
  return DRUM_KEYS[key + (octavesBelow - octavesAbove) * SEMITONES_PER_OCTAVE];
}
