// The patch's fast paths, compared sample by sample with the Web Audio formulas.
import type { AudioContext } from 'react-native-audio-api';
import { getPeak } from '../analysis';
import { createHostContext, renderQuanta, renderSeconds } from '../hostContext';
import { playConstant, playImpulse } from '../testSignals';

const SAMPLE_RATE = 48000;

let context: AudioContext;

beforeEach(async () => {
  context = createHostContext(SAMPLE_RATE);
  await context.resume();
});

afterEach(() => context.close());

function getLargestError(samples: Float32Array, getExpected: (frame: number) => number) {
  return getPeak(samples.map((sample, frame) => sample - getExpected(frame)));
}

function playRampBuffer(frameCount: number, playbackRate: number) {
  const buffer = context.createBuffer(1, frameCount, SAMPLE_RATE);
  buffer.getChannelData(0).set(new Float32Array(frameCount).map((_, frame) => frame / frameCount));
  const source = context.createBufferSource();
  source.buffer = buffer;
  source.playbackRate.value = playbackRate;
  source.connect(context.destination);
  source.start();
  return source;
}

test('setTargetAtTime follows its curve across a second event inside a quantum', () => {
  const { offset } = playConstant(context, context.destination, 0);
  offset.setTargetAtTime(0.9, 0.001, 0.02);
  offset.setTargetAtTime(0.1, 0.05, 0.03);
  const getAttack = (time: number) => 0.9 * (1 - Math.exp(-Math.max(0, time - 0.001) / 0.02));
  const getExpected = (frame: number) => {
    const time = frame / SAMPLE_RATE;
    return time < 0.05
      ? getAttack(time)
      : 0.1 + (getAttack(0.05) - 0.1) * Math.exp(-(time - 0.05) / 0.03);
  };
  expect(getLargestError(renderSeconds(context, 1).left, getExpected)).toBeLessThan(1e-6);
});

test('a linear ramp follows its line, then holds', () => {
  playConstant(context, context.destination, 0).offset.linearRampToValueAtTime(0.5, 0.01);
  const getExpected = (frame: number) => 0.5 * Math.min(1, frame / 480);
  expect(getLargestError(renderQuanta(context, 8).left, getExpected)).toBeLessThan(1e-6);
});

test('an event is refused during a value curve, until the curve is cancelled', () => {
  const { gain } = context.createGain();
  gain.setValueCurveAtTime(Float32Array.of(0, 1), 1, 1);
  expect(() => gain.setValueAtTime(0, 1.5)).toThrow('conflicts with an existing curve');
  gain.cancelScheduledValues(0);
  expect(() => gain.setValueAtTime(0, 1.5)).not.toThrow();
});

test('a decay to 0 arrives exactly, without denormals', () => {
  playConstant(context, context.destination, 0.5).offset.setTargetAtTime(0, 0, 0.01);
  expect(renderSeconds(context, 0.3).left.at(-1)).toBe(0);
});

test.each([0.375, 1.25, 3.5])('a loop at rate %d interpolates across its end', playbackRate => {
  playRampBuffer(100, playbackRate).loop = true;
  const getExpected = (frame: number) => {
    const position = (frame * playbackRate) % 100;
    return position <= 99 ? position / 100 : 0.99 * (100 - position);
  };
  expect(getLargestError(renderQuanta(context, 8).left, getExpected)).toBeLessThan(1e-6);
});

test.each([1, 0.5])('a loop at rate %d plays the frames before loopStart once', playbackRate => {
  const loop = { loop: true, loopStart: 60 / SAMPLE_RATE, loopEnd: 80 / SAMPLE_RATE };
  Object.assign(playRampBuffer(100, playbackRate), loop);
  const { left } = renderQuanta(context, 2);
  const samples = [0, 30, 79, 80, 100].map(position => left[position / playbackRate]);
  expect(samples).toEqual([0, 0.3, 0.79, 0.6, 0.6].map(Math.fround));
});

test('a loop wraps when one step is longer than the loop', () => {
  // playbackRate has a low limit, so seven octaves of detune make the step 224 frames.
  const source = playRampBuffer(100, 1.75);
  source.loop = true;
  source.detune.value = 8400;
  const getExpected = (frame: number) => ((frame * 224) % 100) / 100;
  expect(getLargestError(renderQuanta(context, 8).left, getExpected)).toBeLessThan(1e-6);
});

test('a loop point in seconds lands on its frame', () => {
  // In floating point, 27 / 48000 * 48000 is just below 27.
  Object.assign(playRampBuffer(100, 1), { loop: true, loopEnd: 27 / SAMPLE_RATE });
  expect(renderQuanta(context, 1).left.indexOf(0, 1)).toBe(27);
});

test('a buffer without a loop is silent after its end', () => {
  playRampBuffer(100, 0.5);
  const getExpected = (frame: number) => (frame < 200 ? frame / 200 : 0);
  expect(getLargestError(renderQuanta(context, 4).left, getExpected)).toBeLessThan(1e-6);
});

test('a biquad filters each channel by its difference equation', () => {
  const filter = context.createBiquadFilter();
  filter.frequency.value = SAMPLE_RATE / 4;
  filter.Q.value = 20;
  const panner = context.createStereoPanner();
  panner.pan.value = 1;
  panner.connect(filter).connect(context.destination);
  playConstant(context, panner, 0);
  playImpulse(context, panner, 0.25);
  // At a quarter of the sample rate with a linear Q of 10: b = [0.5, 1, 0.5], a = [1.05, 0, 0.95].
  const expected: number[] = [];
  for (let frame = 0; frame < 256; frame++) {
    expected.push((([0.25, 0.5, 0.25][frame] ?? 0) - 0.95 * (expected[frame - 2] ?? 0)) / 1.05);
  }
  const { left, right } = renderQuanta(context, 2);
  expect(getLargestError(right, frame => expected[frame])).toBeLessThan(1e-6);
  expect(getPeak(left)).toBeLessThan(1e-6);
});

test('a moving pan changes its gains on every frame', () => {
  const panner = context.createStereoPanner();
  panner.pan.linearRampToValueAtTime(1, 0.01);
  panner.connect(context.destination);
  playConstant(context, panner, 0.4);
  const getExpected = (frame: number) => 0.4 * Math.cos((Math.min(1, frame / 480) * Math.PI) / 2);
  expect(getLargestError(renderQuanta(context, 8).left, getExpected)).toBeLessThan(1e-6);
});

test('a constant fractional delay interpolates across the end of its ring buffer', () => {
  const delay = context.createDelay(0.005);
  delay.delayTime.value = 239.25 / SAMPLE_RATE;
  delay.connect(context.destination);
  playConstant(context, delay, 0).offset.linearRampToValueAtTime(1, 2048 / SAMPLE_RATE);
  const getExpected = (frame: number) => Math.max(0, frame - 239.25) / 2048;
  expect(getLargestError(renderQuanta(context, 16).left, getExpected)).toBeLessThan(1e-6);
});
