import {
  convertToDecibels,
  findOnsetFrame,
  getCents,
  getCorrelation,
  getPeak,
  getRms,
  sliceAudio,
} from '../../../../test/audioEngine/analysis';
import type { RenderedAudio } from '../../../../test/audioEngine/hostContext';
import {
  computeSpectrum,
  getAmplitudeAt,
  getSpectralCentroid,
  measureFrequency,
} from '../../../../test/audioEngine/spectrum';
import { createTestChain, type EffectInput } from './effectTestSupport';

async function renderImpulseResponse(effect: EffectInput, seconds: number, sampleRate?: number) {
  const { playImpulse, render } = await createTestChain([effect], sampleRate);
  playImpulse();
  return render(seconds);
}

async function renderSteadySine(effect: EffectInput, amplitude: number, seconds = 0.5) {
  const { playSine, render } = await createTestChain([effect]);
  playSine({ amplitude });
  render(0.3);
  return render(seconds);
}

function getLevelDb(audio: RenderedAudio, startSeconds: number, endSeconds: number) {
  return convertToDecibels(getRms(sliceAudio(audio, startSeconds, endSeconds).left));
}

function getBrightness({ left, sampleRate }: RenderedAudio) {
  return getSpectralCentroid(computeSpectrum(left, sampleRate));
}

describe('reverb', () => {
  const createReverb = (params = {}): EffectInput => ({ type: 'reverb', wet: 1, params });

  test.each([
    [1, 44100],
    [2, 48000],
    [12, 48000],
  ])('falls 60 dB in a decay of %d s at %d Hz', async (decaySeconds, sampleRate) => {
    const { playSine, render } = await createTestChain(
      [createReverb({ decaySeconds })],
      sampleRate,
    );
    // A short tone has a wide spectrum below the damping frequency.
    playSine({ frequencyHz: 500 }).stop(0.004);
    const audio = render(decaySeconds);
    const levelDrop =
      getLevelDb(audio, 0.2 * decaySeconds, 0.4 * decaySeconds) -
      getLevelDb(audio, 0.7 * decaySeconds, 0.9 * decaySeconds);
    expect(Math.abs(levelDrop - 30)).toBeLessThan(3);
  });

  test('has uncorrelated channels', async () => {
    const { left, right } = await renderImpulseResponse(createReverb(), 2);
    expect(Math.abs(getCorrelation(left, right))).toBeLessThan(0.1);
  });

  test('has no flutter: each 20 ms of the tail is within 3 dB of the decay line', async () => {
    const audio = await renderImpulseResponse(createReverb({ decaySeconds: 6 }), 2);
    const deviations = Array.from({ length: 70 }, (_, index) => {
      const time = 0.3 + index * 0.02;
      return getLevelDb(audio, time, time + 0.02) - getLevelDb(audio, time - 0.09, time + 0.11);
    });
    expect(Math.max(...deviations.map(Math.abs))).toBeLessThan(3);
  });

  test('has no ringing: no partial of the tail is 15 dB above the mean', async () => {
    const audio = await renderImpulseResponse(createReverb({ decaySeconds: 4 }), 1.5);
    const { amplitudes, binWidthHz } = computeSpectrum(sliceAudio(audio, 1).left, audio.sampleRate);
    const band = Float32Array.from(amplitudes.subarray(100 / binWidthHz, 2500 / binWidthHz));
    expect(convertToDecibels(getPeak(band) / getRms(band))).toBeLessThan(15);
  });

  test('starts after the pre-delay', async () => {
    const audio = await renderImpulseResponse(createReverb({ preDelaySeconds: 0.1 }), 0.2);
    expect(findOnsetFrame(audio.left) / audio.sampleRate).toBeCloseTo(0.1, 2);
  });

  test('is darker with a lower damping frequency', async () => {
    const dark = await renderImpulseResponse(createReverb({ dampingHz: 1500 }), 0.6);
    const bright = await renderImpulseResponse(createReverb({ dampingHz: 12000 }), 0.6);
    expect(getBrightness(dark)).toBeLessThan(getBrightness(bright) / 3);
  });
});

describe('delay', () => {
  const createDelay = (params = {}): EffectInput => ({ type: 'delay', wet: 1, params });

  test('sounds the first echo after the delay time', async () => {
    const audio = await renderImpulseResponse(createDelay({ timeSeconds: 0.25 }), 0.3);
    expect(findOnsetFrame(audio.left)).toBe(0.25 * audio.sampleRate);
  });

  test('scales each repeat by the feedback', async () => {
    const { playSine, render } = await createTestChain([
      createDelay({ timeSeconds: 0.2, feedback: 0.5 }),
    ]);
    playSine().stop(0.1);
    const audio = render(0.6);
    expect(getLevelDb(audio, 0.42, 0.47) - getLevelDb(audio, 0.22, 0.27)).toBeCloseTo(-6.02, 1);
  });

  test('is darker with a lower tone', async () => {
    const dark = await renderImpulseResponse(createDelay({ toneHz: 500 }), 0.6);
    const bright = await renderImpulseResponse(createDelay({ toneHz: 16000 }), 0.6);
    expect(getBrightness(dark)).toBeLessThan(getBrightness(bright) / 3);
  });
});

describe('chorus', () => {
  /** Returns the left channel's pitch in cents, for each 20 ms of one second. */
  async function trackPitch(params: { rateHz: number; depth: number }) {
    const audio = await renderSteadySine({ type: 'chorus', wet: 1, params }, 0.25, 1);
    return Array.from({ length: 50 }, (_, index) => {
      const { left } = sliceAudio(audio, index * 0.02, (index + 1) * 0.02);
      return getCents(measureFrequency(left, audio.sampleRate), 440);
    });
  }

  test.each([
    [0, 0],
    [0.5, 25],
    [1, 50],
  ])('at depth %d bends the pitch by %d cents', async (depth, expectedCents) => {
    const pitches = await trackPitch({ rateHz: 2, depth });
    expect(Math.abs(Math.max(...pitches) - expectedCents)).toBeLessThan(2);
  });

  test('sweeps at the rate', async () => {
    const pitches = await trackPitch({ rateHz: 3, depth: 1 });
    const risingCrossings = pitches.filter((cents, index) => cents > 0 && pitches[index - 1] <= 0);
    expect(risingCrossings).toHaveLength(3);
  });

  test('makes a mono input stereo', async () => {
    const { left, right } = await renderSteadySine({ type: 'chorus', wet: 1 }, 0.25, 1.25);
    expect(Math.abs(getCorrelation(left, right))).toBeLessThan(0.5);
  });
});

describe('distortion', () => {
  async function measureThirdHarmonicDb(params: { drive: number; toneHz?: number }) {
    const audio = await renderSteadySine({ type: 'distortion', wet: 1, params }, 0.2);
    const spectrum = computeSpectrum(audio.left, audio.sampleRate);
    return convertToDecibels(getAmplitudeAt(spectrum, 1320) / getAmplitudeAt(spectrum, 440));
  }

  test('is nearly clean at drive 0', async () => {
    expect(await measureThirdHarmonicDb({ drive: 0 })).toBeLessThan(-45);
  });

  test('approaches a square wave at drive 1', async () => {
    expect(await measureThirdHarmonicDb({ drive: 1 })).toBeGreaterThan(-10);
  });

  test('leaves no DC offset when it clips an asymmetric wave', async () => {
    const { playSine, render } = await createTestChain([
      { type: 'distortion', wet: 1, params: { drive: 1 } },
    ]);
    // A detuned octave drifts through every phase, and so through both directions of asymmetry.
    playSine({ frequencyHz: 400, amplitude: 0.1 });
    playSine({ frequencyHz: 800.25, amplitude: 0.1 });
    render(0.8);
    const { left } = render(0.4);
    const mean = left.reduce((sum, sample) => sum + sample) / left.length;
    expect(Math.abs(mean)).toBeLessThan(0.001);
  });

  test('loses harmonics with a low tone', async () => {
    expect(await measureThirdHarmonicDb({ drive: 1, toneHz: 500 })).toBeLessThan(-22);
  });

  test.each([0, 0.5, 1])('keeps the peak level at drive %d', async drive => {
    const audio = await renderSteadySine({ type: 'distortion', wet: 1, params: { drive } }, 0.2);
    expect(getPeak(audio.left)).toBeCloseTo(0.2, 1);
  });
});

describe('compressor', () => {
  test.each([
    { inputDb: -30, thresholdDb: -24, ratio: 4, makeupDb: 0, expectedDb: -30 },
    { inputDb: -12, thresholdDb: -24, ratio: 4, makeupDb: 0, expectedDb: -21 },
    { inputDb: -12, thresholdDb: -24, ratio: 1, makeupDb: 0, expectedDb: -12 },
    { inputDb: -10, thresholdDb: -50, ratio: 20, makeupDb: 18, expectedDb: -30 },
  ])(
    'turns $inputDb dB into $expectedDb dB at $thresholdDb dB, $ratio:1 and +$makeupDb dB',
    async ({ inputDb, expectedDb, ...params }) => {
      const effect: EffectInput = { type: 'compressor', wet: 1, params };
      const audio = await renderSteadySine(effect, 10 ** (inputDb / 20));
      expect(convertToDecibels(getPeak(audio.left))).toBeCloseTo(expectedDb, 1);
    },
  );
});
