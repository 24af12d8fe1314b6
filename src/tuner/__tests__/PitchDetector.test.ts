import {
  ALL_NOTES,
  createRandom,
  detectFrames,
  detectFrequency,
  FALLING_AMPLITUDES,
  getErrorCents,
  getNoteFrequency,
  mixSamples,
  sampleGaussian,
  synthesizeTone,
  type ToneOptions,
} from '../../../test/tuner/syntheticTones';
import { FRAME_INTERVAL_SECONDS, PitchDetector } from '../PitchDetector';

const SAMPLE_RATE = 48000;
/** Every fifth semitone, from B0 to C8. */
const SAMPLED_NOTES = ALL_NOTES.filter((_, index) => index % 5 === 0);

function measureLargestError(options: Partial<ToneOptions>): number {
  const random = createRandom(3);
  const errors = SAMPLED_NOTES.map(note => {
    const frequencyHz = getNoteFrequency(note + (random() - 0.5) * 0.9);
    const samples = synthesizeTone({ frequencyHz, durationSeconds: 0.32, random, ...options });
    return getErrorCents(detectFrequency(samples, options.sampleRate), frequencyHz);
  });
  return Math.max(...errors);
}

function concatenateSamples(first: Float32Array, second: Float32Array): Float32Array {
  return Float32Array.from([...first, ...second]);
}

describe('accuracy from B0 to C8', () => {
  test.each([
    ['a clean tone', {}, 0.5],
    ['a tone at 20 dB SNR', { snrDb: 20 }, 1],
    ['a tone at 10 dB SNR', { snrDb: 10 }, 4],
    ['a sine', { amplitudes: [1] }, 0.1],
    ['a weak fundamental', { amplitudes: [0.05, 1, 0.4, 0.3, 0.2] }, 1],
    ['a missing fundamental', { amplitudes: [0, ...FALLING_AMPLITUDES.slice(1)] }, 1],
    ['the first partial of a stiff string', { inharmonicity: 1e-3 }, 1],
  ])('reads %s', (_, options, toleranceCents) => {
    expect(measureLargestError(options)).toBeLessThan(toleranceCents);
  });
});

describe('difficult timbres', () => {
  test('reads a bass note whose harmonics lie in separate groups', () => {
    const orders = [3, 4, 5, 12, 13, 14, 15, 23, 24, 26, 27, 28];
    const amplitudes = Array.from({ length: 28 }, (_, index) => Number(orders.includes(index + 1)));

    expect(detectFrequency(synthesizeTone({ frequencyHz: 55, amplitudes }))).toBeCloseTo(55, 1);
  });

  test('ignores weak partials halfway between the harmonics of a reed', () => {
    const amplitudes = [0, 0.07, 0.03, 1, 0.16, 0.07, 0, 0.09, 0.02, 0.04];

    expect(detectFrequency(synthesizeTone({ frequencyHz: 104, amplitudes }))).toBeCloseTo(208, 0);
  });

  test('reads a treble note above a loud low thump', () => {
    const note = synthesizeTone({ frequencyHz: 2637, amplitudes: [1] });
    const thump = synthesizeTone({ frequencyHz: 150, amplitudes: [1, 1, 1], inharmonicity: 0.1 });

    expect(detectFrequency(mixSamples(note, thump))).toBeCloseTo(2637, 0);
  });
});

test.each([8000, 16000, 22050, 44100, 48000, 96000])('reads 445 Hz at a rate of %i', sampleRate => {
  const samples = synthesizeTone({ frequencyHz: 445, sampleRate });

  expect(detectFrequency(samples, sampleRate)).toBeCloseTo(445, 2);
});

test('rejects a sample rate that it cannot analyse', () => {
  expect(() => new PitchDetector(0, () => {})).toThrow(
    'sampleRate must be between 8000 and 384000, got 0',
  );
});

test('gives the same readings for any block length', () => {
  const samples = synthesizeTone({ frequencyHz: 196, snrDb: 20 });
  const readings = [];
  const detector = new PitchDetector(SAMPLE_RATE, frequencyHz => readings.push(frequencyHz));

  for (let offset = 0; offset < samples.length; offset += 331) {
    detector.processSamples(samples.subarray(offset, offset + 331));
  }

  expect(readings).toEqual(detectFrames(samples));
});

describe('no reading', () => {
  test('reads a tone just above −50 dBFS', () => {
    expect(detectFrequency(synthesizeTone({ frequencyHz: 440, levelDbfs: -49 }))).toBeCloseTo(440);
  });

  test('ignores a tone just below −50 dBFS', () => {
    expect(detectFrequency(synthesizeTone({ frequencyHz: 440, levelDbfs: -51 }))).toBeNull();
  });

  test('does not count a DC offset as level', () => {
    const samples = synthesizeTone({ frequencyHz: 440, levelDbfs: -60 });

    expect(detectFrequency(samples.map(sample => sample + 0.1))).toBeNull();
  });

  test('ignores a tone above the range', () => {
    expect(detectFrequency(synthesizeTone({ frequencyHz: 7000, amplitudes: [1] }))).toBeNull();
  });

  test.each([
    ['white noise', 0],
    ['rumble', 0.999],
  ])('never reads a note in %s', (_, feedback) => {
    const random = createRandom(5);
    let sample = 0;
    const noise = new Float32Array(10 * SAMPLE_RATE).map(
      () => (sample = feedback * sample + 0.02 * sampleGaussian(random)),
    );

    expect(detectFrames(noise).filter(Boolean)).toEqual([]);
  });

  test.each([
    ['a major triad', [60, 64, 67]],
    ['a minor triad', [57, 60, 64]],
    ['a dominant seventh chord', [55, 59, 62, 65]],
  ])('reads no note in %s', (_, notes) => {
    const tones = notes.map(note => synthesizeTone({ frequencyHz: getNoteFrequency(note) }));

    expect(detectFrequency(mixSamples(...tones))).toBeNull();
  });

  test('clears the reading when the note ends', () => {
    const silence = new Float32Array(0.08 * SAMPLE_RATE);

    expect(
      detectFrequency(concatenateSamples(synthesizeTone({ frequencyHz: 440 }), silence)),
    ).toBeNull();
  });

  test('recovers from a sample that is not a number', () => {
    const samples = synthesizeTone({ frequencyHz: 440, durationSeconds: 0.6 });
    samples[1000] = NaN;

    expect(detectFrequency(samples)).toBeCloseTo(440);
  });
});

describe('response', () => {
  test.each([
    ['a fifth up', 220, 330],
    ['an octave up', 220, 440],
    ['a semitone down', 440, 415.3],
    ['20 cents up', 440, 445],
    ['down to B0', 82.4, 30.87],
    ['up to C8', 110, 4186],
  ])('settles within 1 cent 250 ms after a change %s', (_, fromHz, toHz) => {
    // Each duration puts the change at a different point in a frame.
    const errors = [0.4, 0.41, 0.42, 0.43].map(durationSeconds => {
      const first = synthesizeTone({ frequencyHz: fromHz, durationSeconds });
      const second = synthesizeTone({ frequencyHz: toHz, durationSeconds: 0.25 });
      return getErrorCents(detectFrequency(concatenateSamples(first, second)), toHz);
    });

    expect(Math.max(...errors)).toBeLessThan(1);
  });

  test('stays within half a cent on a held note in noise', () => {
    const samples = synthesizeTone({ frequencyHz: 110, durationSeconds: 2, snrDb: 20 });

    const heldReadings = detectFrames(samples).slice(0.24 / FRAME_INTERVAL_SECONDS);

    expect(Math.max(...heldReadings.map(actualHz => getErrorCents(actualHz, 110)))).toBeLessThan(
      0.5,
    );
  });

  test('reads the centre of a vibrato of ±25 cents', () => {
    let phase = 0;
    const samples = new Float32Array(2 * SAMPLE_RATE).map((_, index) => {
      const cents = 25 * Math.sin((2 * Math.PI * 5.5 * index) / SAMPLE_RATE);
      phase += (2 * Math.PI * 440 * 2 ** (cents / 1200)) / SAMPLE_RATE;
      return 0.2 * Math.sin(phase) + 0.1 * Math.sin(2 * phase);
    });

    const heldReadings = detectFrames(samples).slice(0.4 / FRAME_INTERVAL_SECONDS);

    expect(Math.max(...heldReadings.map(actualHz => getErrorCents(actualHz, 440)))).toBeLessThan(5);
  });
});
