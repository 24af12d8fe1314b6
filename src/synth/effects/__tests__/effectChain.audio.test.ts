import { getPeak, getRms, sliceAudio } from '../../../../test/audioEngine/analysis';
import type { RenderedAudio } from '../../../../test/audioEngine/hostContext';
import { PARAMETERS } from '../../parameters';
import { EFFECT_TYPES } from '../../soundSettings';
import { createTestChain, type EffectInput } from './effectTestSupport';

const LOW_TONE = { frequencyHz: 110, amplitude: 0.05 };
/** A step of 2 % of LOW_TONE's amplitude exceeds this; the tone itself reaches 0.00001. */
const CLICK_THRESHOLD = 0.001;

/** Returns the largest second difference, which a click raises far more than a low tone does. */
function getLargestKink({ left }: RenderedAudio) {
  return getPeak(
    left.subarray(2).map((sample, index) => sample - 2 * left[index + 1] + left[index]),
  );
}

/** Returns the audio around a change of effects during a held tone. */
async function renderChange(initialEffects: EffectInput[], nextEffects: EffectInput[]) {
  const { playSine, render, update } = await createTestChain(initialEffects);
  playSine(LOW_TONE);
  render(1.6);
  update(nextEffects);
  return render(1.8);
}

const PARAMETER_CHANGES = EFFECT_TYPES.flatMap(type =>
  Object.entries(PARAMETERS[type]).flatMap(([name, { minimum, maximum }]) => [
    { type, name, from: minimum, to: maximum },
    { type, name, from: maximum, to: minimum },
  ]),
);

test.each(PARAMETER_CHANGES)(
  '$type $name jumps from $from to $to without a click',
  async ({ type, name, from, to }) => {
    const audio = await renderChange(
      [{ type, wet: 1, params: { [name]: from } }],
      [{ type, wet: 1, params: { [name]: to } }],
    );
    expect(getLargestKink(audio)).toBeLessThan(CLICK_THRESHOLD);
  },
);

describe.each(EFFECT_TYPES)('%s', type => {
  test.each([
    ['is added', [], [{ type, wet: 1 }]],
    ['is removed', [{ type, wet: 1 }], []],
    ['goes from dry to wet', [{ type, wet: 0 }], [{ type, wet: 1 }]],
    ['goes from wet to dry', [{ type, wet: 1 }], [{ type, wet: 0 }]],
  ])('%s without a click', async (_, initialEffects, nextEffects) => {
    const audio = await renderChange(initialEffects, nextEffects);
    expect(getLargestKink(audio)).toBeLessThan(CLICK_THRESHOLD);
  });

  test('passes the input unchanged at wet 0', async () => {
    const { playImpulse, render } = await createTestChain([{ type, wet: 0 }]);
    playImpulse();
    const { left } = render(0.5);
    expect([left[0], getPeak(left.subarray(1))]).toEqual([0.5, 0]);
  });

  test('is silent after its reported tail', async () => {
    const { chain, playSine, render } = await createTestChain([{ type, wet: 1 }]);
    playSine().stop(0.5);
    render(0.5 + chain.getTailSeconds());
    expect(getPeak(render(0.5).left)).toBeLessThan(1e-4);
  });
});

const compressor: EffectInput = { type: 'compressor', wet: 1, params: { thresholdDb: -40 } };
const distortion: EffectInput = { type: 'distortion', wet: 1, params: { drive: 0.6 } };

test('applies effects in their order', async () => {
  const compressedLast = await renderChange([compressor, distortion], [distortion, compressor]);
  const distortedLast = await renderChange([distortion, compressor], [compressor, distortion]);
  expect(getRms(sliceAudio(compressedLast, 1).left)).toBeLessThan(
    getRms(sliceAudio(distortedLast, 1).left) / 2,
  );
});

test('reorders effects without a click', async () => {
  const reverb: EffectInput = { type: 'reverb' };
  const audio = await renderChange([reverb, compressor], [compressor, reverb]);
  expect(getLargestKink(audio)).toBeLessThan(CLICK_THRESHOLD);
});

test('keeps the last of 20,000 values that arrive between two quanta', async () => {
  const { playSine, render, update } = await createTestChain([{ type: 'compressor', wet: 1 }]);
  playSine({ amplitude: 0.01 });
  for (let step = 1; step <= 20000; step++) {
    update([{ type: 'compressor', wet: 1, params: { makeupDb: (12 * step) / 20000 } }]);
  }
  expect(getPeak(sliceAudio(render(0.4), 0.3).left)).toBeCloseTo(0.01 * 10 ** (12 / 20), 4);
});

test('does not resume an old tail when wet rises from 0', async () => {
  const { playSine, render, update } = await createTestChain([{ type: 'reverb', wet: 1 }]);
  playSine().stop(0.5);
  render(0.5);
  update([{ type: 'reverb', wet: 0 }]);
  render(4);
  update([{ type: 'reverb', wet: 1 }]);
  expect(getPeak(render(0.5).left)).toBeLessThan(1e-4);
});

test('ends on the last of many changes of order', async () => {
  const { playSine, render, update } = await createTestChain([]);
  playSine({ amplitude: 0.25 });
  for (let step = 0; step < 1000; step++) {
    update([{ type: EFFECT_TYPES[step % EFFECT_TYPES.length], wet: 1 }]);
  }
  update([]);
  expect(getPeak(sliceAudio(render(0.5), 0.4).left)).toBeCloseTo(0.25, 3);
});

test('ends on the last delay time of a drag', async () => {
  const { playImpulse, render, update } = await createTestChain([{ type: 'delay', wet: 1 }]);
  for (const timeSeconds of [0.3, 0.25, 0.2, 0.125]) {
    update([{ type: 'delay', wet: 1, params: { timeSeconds, feedback: 0 } }]);
    render(0.01);
  }
  render(0.3);
  playImpulse();
  const audio = render(0.4);
  expect(getPeak(sliceAudio(audio, 0.125, 0.126).left)).toBe(getPeak(audio.left));
});

test('dispose silences long tails, also during a crossfade', async () => {
  const { chain, playSine, render, update } = await createTestChain([
    { type: 'delay', wet: 0.5, params: { feedback: 0.9 } },
    { type: 'reverb', wet: 0.5, params: { decaySeconds: 12 } },
  ]);
  playSine().stop(0.5);
  render(1);
  update([{ type: 'chorus' }]);
  chain.dispose();
  expect(getPeak(render(0.3).left)).toBe(0);
});
