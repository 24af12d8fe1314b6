export interface Instrument {
  name: string;
  /** The General MIDI program, from 0. */
  program: number;
  lowNote: number;
  highNote: number;
}

/**
 * Every General MIDI program that is one instrument or voice that a musician tunes, with its
 * sounding range within B0 to C8. That omits percussion, synthesisers, sections, effects, and the
 * organs whose 16-foot stops make the octave ambiguous.
 */
const INSTRUMENT_ROWS: [program: number, name: string, lowNote: number, highNote: number][] = [
  [0, 'grand piano', 23, 108],
  [1, 'bright piano', 23, 108],
  [2, 'electric grand piano', 23, 108],
  [3, 'honky-tonk piano', 23, 108],
  [4, 'electric piano 1', 28, 100],
  [5, 'electric piano 2', 28, 100],
  [6, 'harpsichord', 29, 89],
  [7, 'clavinet', 29, 88],
  [15, 'dulcimer', 50, 88],
  [20, 'reed organ', 36, 96],
  [21, 'accordion', 53, 93],
  [22, 'harmonica', 60, 96],
  [23, 'bandoneon', 53, 93],
  [24, 'nylon guitar', 40, 83],
  [25, 'steel guitar', 40, 84],
  [26, 'jazz guitar', 40, 86],
  [27, 'clean guitar', 40, 86],
  [28, 'muted guitar', 40, 86],
  [29, 'overdriven guitar', 40, 86],
  [30, 'distorted guitar', 40, 86],
  [32, 'acoustic bass', 28, 60],
  [33, 'fingered bass', 23, 67],
  [34, 'picked bass', 23, 67],
  [35, 'fretless bass', 23, 67],
  [36, 'slap bass 1', 23, 67],
  [37, 'slap bass 2', 23, 67],
  [40, 'violin', 55, 100],
  [41, 'viola', 48, 88],
  [42, 'cello', 36, 81],
  [43, 'double bass', 28, 67],
  [46, 'harp', 24, 103],
  [52, 'voice aah', 40, 84],
  [53, 'voice ooh', 40, 84],
  [56, 'trumpet', 52, 84],
  [57, 'trombone', 40, 77],
  [58, 'tuba', 26, 65],
  [59, 'muted trumpet', 52, 82],
  [60, 'French horn', 35, 77],
  [64, 'soprano saxophone', 56, 88],
  [65, 'alto saxophone', 49, 81],
  [66, 'tenor saxophone', 44, 76],
  [67, 'baritone saxophone', 36, 69],
  [68, 'oboe', 58, 91],
  [69, 'English horn', 52, 81],
  [70, 'bassoon', 34, 75],
  [71, 'clarinet', 50, 94],
  [72, 'piccolo', 74, 108],
  [73, 'flute', 60, 96],
  [74, 'recorder', 65, 98],
  [75, 'pan flute', 60, 96],
  [76, 'blown bottle', 60, 84],
  [77, 'shakuhachi', 62, 88],
  [78, 'whistle', 74, 98],
  [79, 'ocarina', 60, 89],
  [104, 'sitar', 48, 77],
  [105, 'banjo', 48, 84],
  [106, 'shamisen', 48, 79],
  [107, 'koto', 50, 84],
  [108, 'kalimba', 60, 88],
  [109, 'bagpipe', 67, 81],
  [110, 'fiddle', 55, 93],
  [111, 'shehnai', 57, 81],
];

export const INSTRUMENTS: Instrument[] = INSTRUMENT_ROWS.map(
  ([program, name, lowNote, highNote]) => ({ name, program, lowNote, highNote }),
);
