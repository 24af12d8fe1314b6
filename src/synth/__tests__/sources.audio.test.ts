import {
  convertToDecibels,
  getCorrelation,
  getPeak,
  getRms,
} from '../../../test/audioEngine/analysis';
import { computeSpectrum } from '../../../test/audioEngine/spectrum';
import {
  createHarnessFactory,
  findSoundingNotes,
  isSilent,
  measureLevel,
  measurePartial,
  measurePitch,
} from '../../../test/support/synthHarness';
import { MAX_BEND } from '../../midi/constants';
import { createNoteOn, createPitchBend } from '../../midi/messages';
import { convertPitchToFrequency } from '../../midi/pitch';
import { GENERIC_PROFILE } from '../../midiRouting/DeviceInput';
import { VOICE_LEVEL } from '../voices/Voice';

const createHarness = createHarnessFactory();

const A3 = 57;
const A3_HZ = 220;

async function renderSources(sources, { note = A3, velocity = 127, sampleRate = 48000 } = {}) {
  const harness = await createHarness({ sources, modulation: { velocityToLevel: 0 } }, sampleRate);
  harness.send(createNoteOn(note, velocity));
  return harness.renderSettled();
}

function measureHarmonicRatios(audio, count) {
  const fundamental = measurePartial(audio, A3_HZ);
  return Array.from({ length: count }, (_, index) =>
    Number((measurePartial(audio, A3_HZ * (index + 1)) / fundamental).toFixed(2)),
  );
}

/** Returns the power away from the harmonics, in decibels relative to the power of the harmonics. */
function measureAliasingDb(audio, fundamentalHz) {
  const { amplitudes, binWidthHz } = computeSpectrum(audio.left, audio.sampleRate);
  let harmonicPower = 0;
  let aliasPower = 0;
  amplitudes.forEach((amplitude, bin) => {
    const harmonic = (bin * binWidthHz) / fundamentalHz;
    if (Math.abs(harmonic - Math.round(harmonic)) * fundamentalHz < 12) {
      harmonicPower += amplitude ** 2;
    } else {
      aliasPower += amplitude ** 2;
    }
  });
  return 10 * Math.log10(aliasPower / harmonicPower);
}

function measureBandPowerDb(audio, minimumHz, maximumHz) {
  const { amplitudes, binWidthHz } = computeSpectrum(audio.left, audio.sampleRate);
  const band = amplitudes.subarray(minimumHz / binWidthHz, maximumHz / binWidthHz);
  return 10 * Math.log10(band.reduce((sum, amplitude) => sum + amplitude ** 2, 0));
}

describe('periodic waves', () => {
  const sawtooth = { type: 'wave', shape: 'sawtooth' };

  test.each([
    [{ type: 'wave', shape: 'sine' }, [1, 0, 0, 0, 0]],
    [{ type: 'wave', shape: 'triangle' }, [1, 0, 0.11, 0, 0.04]],
    [sawtooth, [1, 0.5, 0.33, 0.25, 0.2]],
    [{ type: 'wave', shape: 'square' }, [1, 0, 0.33, 0, 0.2]],
    [{ type: 'wave', shape: 'pulse', pulseWidth: 0.25 }, [1, 0.71, 0.33, 0, 0.2]],
    [{ type: 'harmonics', amplitudes: [0.5, 0, 1, 0.25] }, [1, 0, 2, 0.5, 0]],
  ])('%j has its harmonics', async (source, expectedRatios) => {
    expect(measureHarmonicRatios(await renderSources([source]), 5)).toEqual(expectedRatios);
  });

  test.each(['triangle', 'sawtooth', 'square', 'pulse'])(
    'a %s wave has the power of a sine',
    async shape => {
      const audio = await renderSources([{ type: 'wave', shape }]);

      expect(getRms(audio.left) / VOICE_LEVEL).toBeCloseTo(Math.SQRT1_2, 1);
    },
  );

  describe.each([44100, 48000])('at %i Hz', sampleRate => {
    test.each([36, 48, 60, 61, 72, 84, 90, 91, 96])(
      'a sawtooth on note %i aliases below -60 dB',
      async note => {
        const audio = await renderSources([sawtooth], { note, sampleRate });

        expect(measureAliasingDb(audio, convertPitchToFrequency(note))).toBeLessThan(-60);
      },
    );

    test.each([2, 24])('a sawtooth bent up %i semitones aliases below -60 dB', async bendRange => {
      const harness = await createHarness({ sources: [sawtooth] }, sampleRate);
      harness.router.setInputProfile({ ...GENERIC_PROFILE, bendRange });
      harness.send(createNoteOn(72, 127));

      harness.send(createPitchBend(MAX_BEND));

      const frequencyHz = convertPitchToFrequency(72 + (bendRange * 8191) / 8192);
      expect(measureAliasingDb(harness.renderSettled(), frequencyHz)).toBeLessThan(-60);
    });
  });

  test.each(['sawtooth', 'pulse'])('a wide bend range keeps the level of a %s', async shape => {
    const source = { type: 'wave', shape, level: 0.5, pan: -0.5 };
    const expected = await renderSources([source]);
    const harness = await createHarness({ sources: [source] });

    harness.router.setInputProfile({ ...GENERIC_PROFILE, bendRange: 24 });
    harness.send(createNoteOn(A3, 127));

    const audio = harness.renderSettled();
    expect(getRms(audio.left) / getRms(expected.left)).toBeCloseTo(1, 1);
    expect(getRms(audio.right) / getRms(expected.right)).toBeCloseTo(1, 1);
  });

  test('unison voices are detuned to both sides of the pitch', async () => {
    const unison = { voiceCount: 2, detuneCents: 100 };

    const audio = await renderSources([{ type: 'wave', shape: 'sine', unison }], { note: 69 });

    expect(findSoundingNotes(audio)).toEqual([68, 70]);
  });

  test('stereo spread puts the unison voices on opposite sides', async () => {
    const audio = await renderSources([
      { ...sawtooth, unison: { voiceCount: 2, stereoSpread: 1 } },
    ]);

    expect(Math.abs(getCorrelation(audio.left, audio.right))).toBeLessThan(0.3);
  });

  test('a layer above the audible range is silent', async () => {
    expect(isSilent(await renderSources([{ ...sawtooth, semitones: 60 }], { note: 100 }))).toBe(
      true,
    );
  });
});

describe('FM', () => {
  const fm = { type: 'fm', ratio: 3, index: 1, keyToIndex: 0 };

  test('has sidebands at the Bessel amplitudes of its index', async () => {
    const audio = await renderSources([fm]);

    expect(measurePartial(audio, A3_HZ)).toBeCloseTo(0.765, 2);
    expect(measurePartial(audio, 4 * A3_HZ)).toBeCloseTo(0.44, 2);
  });

  test('becomes a sine when its index envelope has decayed', async () => {
    const audio = await renderSources([{ ...fm, indexEnvelope: { decaySeconds: 0.1 } }]);

    expect(findSoundingNotes(audio)).toEqual([A3]);
  });

  test('has a lower index at a lower velocity', async () => {
    const audio = await renderSources([fm], { velocity: 32 });

    expect(measurePartial(audio, 4 * A3_HZ)).toBeCloseTo(0.125, 2);
  });

  test('has no DC offset at a ratio of 1', async () => {
    const { left } = await renderSources([{ ...fm, ratio: 1, index: 3 }]);

    expect(Math.abs(left.reduce((sum, sample) => sum + sample) / left.length)).toBeLessThan(2e-4);
  });

  test('limits its index on high notes, so that it does not alias', async () => {
    const audio = await renderSources([{ ...fm, ratio: 2, index: 15 }], { note: 96 });

    expect(measureAliasingDb(audio, convertPitchToFrequency(96))).toBeLessThan(-40);
  });
});

describe('noise', () => {
  test.each([
    ['white', 9],
    ['pink', 0],
    ['brown', -9],
  ])('%s noise changes by %i dB over three octaves', async (color, expectedDb) => {
    const audio = await renderSources([{ type: 'noise', color }]);

    const changeDb = measureBandPowerDb(audio, 4000, 8000) - measureBandPowerDb(audio, 500, 1000);
    expect(Math.abs(changeDb - expectedDb)).toBeLessThan(2);
  });

  test('a key-tracked layer filter gives noise the pitch of the key', async () => {
    const filter = { cutoffHz: 261.63, resonance: 1, keyToCutoff: 1 };

    const audio = await renderSources([{ type: 'noise', filter }], { note: 84 });

    expect(Math.abs(measurePitch(audio) - 84)).toBeLessThan(1);
  });
});

describe('layers', () => {
  const sine = { type: 'wave', shape: 'sine' };

  test('each layer has its own level and tuning', async () => {
    const audio = await renderSources([sine, { ...sine, level: 0.25, semitones: 19, cents: 2 }]);

    expect(measureHarmonicRatios(audio, 3)).toEqual([1, 0, 0.25]);
  });

  test('a layer with its own envelope decays while the others sustain', async () => {
    const audio = await renderSources([
      sine,
      { ...sine, semitones: 12, envelope: { decaySeconds: 0.2 } },
    ]);

    expect(findSoundingNotes(audio)).toEqual([A3]);
  });

  test('a layer has its own velocity response', async () => {
    const sources = [sine, { ...sine, semitones: 12, velocityToLevel: 1 }];

    expect(measureHarmonicRatios(await renderSources(sources, { velocity: 64 }), 2)).toEqual([
      1, 0.25,
    ]);
  });

  test('keyToLevelDb changes the level of a layer for each octave from middle C', async () => {
    const audio = await renderSources([{ ...sine, keyToLevelDb: -6 }], { note: 84 });

    expect(convertToDecibels(measureLevel(audio))).toBeCloseTo(-12, 0);
  });

  test.each([sine, { type: 'fm', index: 0 }])('pan keeps the power of %j', async source => {
    const audio = await renderSources([{ ...source, pan: -1 }]);

    expect(measureLevel(audio)).toBeCloseTo(Math.SQRT2, 1);
    expect(getPeak(audio.right)).toBeLessThan(1e-4);
  });
});
