import {
  concatenateAudio,
  getLargestStep,
  getPeak,
  getRms,
  sliceAudio,
} from '../../../test/audioEngine/analysis';
import {
  buildSound,
  createHarnessFactory,
  isSilent,
  measureLevel,
  measurePitch,
} from '../../../test/support/synthHarness';
import { LIMITER_KNEE } from '../../audio/masterBus';
import { createNoteOff, createNoteOn } from '../../midi/messages';
import { getFilterMagnitude } from '../filterResponse';

const createHarness = createHarnessFactory();

const SAWTOOTH = [{ type: 'wave', shape: 'sawtooth' }];

async function renderNote(options, note = 69, velocity = 127, seconds = 1) {
  const harness = await createHarness(options);
  harness.send(createNoteOn(note, velocity));
  return harness.render(seconds);
}

describe('the filter', () => {
  test.each([
    ['lowpass', 220],
    ['highpass', 880],
    ['bandpass', 1000],
  ])('a %s at %i Hz has the response that the editor draws', async (type, cutoffHz) => {
    const filter = { type, cutoffHz, resonance: 0 };

    const audio = sliceAudio(await renderNote({ filter }), 0.3);

    expect(measureLevel(audio)).toBeCloseTo(getFilterMagnitude(filter, 440), 2);
  });

  test('resonance raises the cutoff frequency above the pass band', async () => {
    const filter = { cutoffHz: 440, resonance: 1 };

    const atCutoff = measureLevel(sliceAudio(await renderNote({ filter }, 69), 0.5));
    const passBand = measureLevel(sliceAudio(await renderNote({ filter }, 21), 0.5));

    expect(atCutoff / passBand).toBeCloseTo(12, 0);
  });

  describe('when its type is edited under a held note', () => {
    const highpass = { type: 'highpass', cutoffHz: 220, resonance: 0 };

    async function renderEdit() {
      const harness = await createHarness({ filter: { cutoffHz: 220 } });
      harness.send(createNoteOn(45, 127));
      const before = harness.render(0.3);
      harness.router.updateSettings(buildSound({ filter: highpass }).engineParams);
      return { before, after: harness.render(0.4) };
    }

    test('does not click', async () => {
      const { before, after } = await renderEdit();

      expect(getLargestStep(concatenateAudio([before, after]).left)).toBeLessThan(
        1.5 * getLargestStep(before.left),
      );
    });

    test('takes the new response', async () => {
      const { after } = await renderEdit();

      expect(measureLevel(sliceAudio(after, 0.1))).toBeCloseTo(
        getFilterMagnitude(highpass, 110),
        2,
      );
    });
  });

  describe.each([44100, 48000])('at %i Hz', sampleRate => {
    const settings = ['lowpass', 'highpass', 'bandpass'].flatMap(type =>
      [20, 1000, 20000].flatMap(cutoffHz =>
        [0, 1].map(resonance => ({ type, cutoffHz, resonance })),
      ),
    );
    const extremeModulation = {
      filterEnvelope: { amountOctaves: 8, decaySeconds: 0.05 },
      keyToCutoff: 1.5,
      lfo: { shape: 'square', rateHz: 40, cutoffOctaves: 4 },
    };

    test.each([
      ['without modulation', {}],
      ['under extreme modulation', extremeModulation],
    ])('is stable at every corner of its range %s', async (_, modulation) => {
      const harness = await createHarness({}, sampleRate);

      for (const filter of settings) {
        harness.router.selectSound(buildSound({ sources: SAWTOOTH, filter, modulation }));
        harness.send(createNoteOn(24, 127), createNoteOn(96, 127));
        const peak = getPeak(harness.render(1).left);
        harness.send(createNoteOff(24), createNoteOff(96));
        harness.render(2);

        expect({ filter, isBounded: peak < LIMITER_KNEE }).toEqual({ filter, isBounded: true });
        expect(isSilent(harness.render(0.05))).toBe(true);
      }
    });

    test('is stable while edits jump between the corners of its range', async () => {
      const harness = await createHarness({ sources: SAWTOOTH }, sampleRate);
      harness.send(createNoteOn(48, 127));

      const parts = [...settings, ...[...settings].reverse()].map(filter => {
        harness.router.updateSettings(buildSound({ filter }).engineParams);
        return harness.render(0.05);
      });

      expect(getPeak(concatenateAudio(parts).left)).toBeLessThan(LIMITER_KNEE);
    });
  });

  test.each([
    ['shared', {}],
    ['per-voice', { keyToCutoff: 1 }],
  ])('a %s filter ends at the last of many edits on a held note', async (_, modulation) => {
    const harness = await createHarness({ modulation });
    harness.send(createNoteOn(60, 127));
    harness.render(0.1);

    for (let cutoffHz = 1130; cutoffHz >= 130; cutoffHz--) {
      harness.router.updateSettings(buildSound({ filter: { cutoffHz } }).engineParams);
    }

    const expected = getFilterMagnitude({ type: 'lowpass', cutoffHz: 130, resonance: 0 }, 261.63);
    expect(measureLevel(harness.renderSettled())).toBeCloseTo(expected, 2);
  });

  test('the envelope opens it and then closes it', async () => {
    const modulation = { filterEnvelope: { amountOctaves: 5, decaySeconds: 0.6 } };

    const audio = await renderNote({ filter: { cutoffHz: 110 }, modulation });

    expect(measureLevel(sliceAudio(audio, 0, 0.03))).toBeGreaterThan(0.95);
    expect(measureLevel(sliceAudio(audio, 0.8))).toBeCloseTo(1 / 16, 2);
  });

  test('full key tracking moves the cutoff with the key', async () => {
    const options = { filter: { cutoffHz: 261.63 }, modulation: { keyToCutoff: 1 } };

    const audio = sliceAudio(await renderNote(options, 84), 0.3);

    expect(measureLevel(audio)).toBeCloseTo(Math.SQRT1_2, 2);
  });

  test('a low velocity lowers the cutoff', async () => {
    const modulation = { velocityToLevel: 0, velocityToCutoffOctaves: 4 };

    const audio = await renderNote({ filter: { cutoffHz: 1740 }, modulation }, 69, 64);

    expect(measureLevel(sliceAudio(audio, 0.3))).toBeCloseTo(Math.SQRT1_2, 2);
  });
});

test('the pitch envelope starts away from the note and returns to it', async () => {
  const pitchEnvelope = { semitones: 12, decaySeconds: 2 };

  const audio = await renderNote({ modulation: { pitchEnvelope } }, 69, 127, 3);

  expect(measurePitch(sliceAudio(audio, 0, 0.02))).toBeGreaterThan(80);
  expect(measurePitch(sliceAudio(audio, 2.5))).toBeCloseTo(69, 2);
});

test('keyToPan moves high notes to the right', async () => {
  const audio = await renderNote({ modulation: { keyToPan: 0.5 } }, 96);

  expect(getRms(audio.right)).toBeGreaterThan(2 * getRms(audio.left));
});

describe('the LFO', () => {
  // A square at 1 Hz is high for the first half second and low for the second.
  async function renderHalfCycles(depths, options = {}) {
    const lfo = { shape: 'square', rateHz: 1, ...depths };
    const audio = await renderNote({ modulation: { lfo }, ...options });
    return [sliceAudio(audio, 0.1, 0.4), sliceAudio(audio, 0.6, 0.9)];
  }

  test('moves the pitch', async () => {
    const [high, low] = await renderHalfCycles({ pitchCents: 100 });

    expect(measurePitch(high)).toBeCloseTo(70, 2);
    expect(measurePitch(low)).toBeCloseTo(68, 2);
  });

  test('moves the cutoff', async () => {
    const [high, low] = await renderHalfCycles({ cutoffOctaves: 1 }, { filter: { cutoffHz: 220 } });

    expect(measureLevel(high)).toBeCloseTo(Math.SQRT1_2, 2);
    expect(measureLevel(low)).toBeCloseTo(1 / 16, 2);
  });

  test('moves the amplitude', async () => {
    const [high, low] = await renderHalfCycles({ amplitudeDepth: 0.6 });

    expect(measureLevel(high)).toBeCloseTo(1, 2);
    expect(measureLevel(low)).toBeCloseTo(0.4, 2);
  });

  test('moves the pan', async () => {
    const [high, low] = await renderHalfCycles({ panDepth: 1 });

    expect(getRms(high.right)).toBeGreaterThan(100 * getRms(high.left));
    expect(getRms(low.left)).toBeGreaterThan(100 * getRms(low.right));
  });

  test('waits for its delay', async () => {
    const [high, low] = await renderHalfCycles({ pitchCents: 100, delaySeconds: 0.4 });

    expect(measurePitch(high)).toBeCloseTo(69, 2);
    expect(measurePitch(low)).toBeLessThan(68.4);
  });

  test('waits for its delay again after every key has been released', async () => {
    const lfo = { shape: 'square', rateHz: 0.1, pitchCents: 100, delaySeconds: 0.5 };
    const harness = await createHarness({ modulation: { lfo } });
    harness.send(createNoteOn(60, 127));
    harness.render(2);

    harness.send(createNoteOff(60), createNoteOn(72, 127));

    expect(measurePitch(sliceAudio(harness.render(0.5), 0.2))).toBeCloseTo(72, 2);
  });
});
