// One test for each graph defect that patches/react-native-audio-api+*.patch fixes.
import { spawnSync } from 'node:child_process';
import fs from 'node:fs';
import type { AudioContext } from 'react-native-audio-api';
import { getLargestStep, getPeak, getRms, sliceAudio } from '../analysis';
import { createHostContext, renderQuanta, renderSeconds } from '../hostContext';
import { playConstant, playImpulse, playSine } from '../testSignals';

let context: AudioContext;

beforeEach(async () => {
  context = createHostContext();
  await context.resume();
});

afterEach(() => context.close());

function createGain(gain: number) {
  const node = context.createGain();
  node.gain.value = gain;
  return node;
}

function createDelay(delaySeconds: number) {
  const node = context.createDelay(1);
  node.delayTime.value = delaySeconds;
  return node;
}

/** Returns a convolver whose response is one echo after `delaySeconds`. */
function createEchoConvolver(delaySeconds: number) {
  const frameCount = delaySeconds * context.sampleRate;
  const response = context.createBuffer(2, frameCount, context.sampleRate);
  response.getChannelData(0)[frameCount - 1] = 1;
  const convolver = context.createConvolver();
  convolver.normalize = false;
  convolver.buffer = response;
  return convolver;
}

function runScript(name: string, env = {}) {
  return spawnSync(process.execPath, ['--import', 'tsx', require.resolve(`./scripts/${name}`)], {
    env: { ...process.env, ...env },
    encoding: 'utf8',
    timeout: 60000,
  });
}

test('two branches of one node do not corrupt each other', () => {
  const input = createGain(1);
  input.connect(createGain(0.75)).connect(context.destination);
  input.connect(createGain(0.25)).connect(context.destination);
  playConstant(context, input, 0.5);
  expect(renderQuanta(context, 2).left[200]).toBeCloseTo(0.5, 5);
});

test('a feedback cycle repeats, one quantum late each time', () => {
  const delayFrames = 6000;
  const delay = createDelay(delayFrames / context.sampleRate);
  delay.connect(createGain(0.5)).connect(delay).connect(context.destination);
  playImpulse(context, delay, 0.8);
  const { left } = renderSeconds(context, 0.5);
  expect(left[2 * delayFrames + 128]).toBeCloseTo(0.4, 4);
  expect(left[3 * delayFrames + 256]).toBeCloseTo(0.2, 4);
});

test('a moving delayTime does not click', () => {
  const delay = createDelay(0.02);
  delay.connect(context.destination);
  playSine(context, delay, { frequencyHz: 220, amplitude: 0.4 });
  delay.delayTime.setTargetAtTime(0.01, 0.1, 0.1);
  expect(getLargestStep(renderSeconds(context, 0.5).left)).toBeLessThan(0.014);
});

test.each([
  ['delay', createDelay],
  ['convolver', createEchoConvolver],
])('a note that starts during the tail of a %s keeps sounding', (_, createNode) => {
  const node = createNode(0.125);
  node.connect(context.destination);
  playSine(context, node).stop(0.05);
  renderSeconds(context, 0.1);
  playSine(context, node);
  expect(getRms(sliceAudio(renderSeconds(context, 1), 0.8).left)).toBeGreaterThan(0.15);
});

test('an oscillator that starts inside a quantum does not click', () => {
  playSine(context, context.destination, { amplitude: 0.9, startTime: 50.5 / context.sampleRate });
  expect(getLargestStep(renderQuanta(context, 8).left)).toBeLessThan(0.06);
});

const linuxTest = process.platform === 'linux' ? test : test.skip;

linuxTest('a convolver starts no threads', () => {
  const threadCount = fs.readdirSync('/proc/self/task').length;
  createEchoConvolver(0.125).connect(context.destination);
  renderQuanta(context, 1);
  expect(fs.readdirSync('/proc/self/task').length).toBeLessThanOrEqual(threadCount);
});

test('a collected modulator is unlinked from its AudioParam', () => {
  // Both variables make the allocator overwrite freed memory, so a use after free crashes.
  const result = runScript('collectModulators', { MALLOC_PERTURB_: '165', MallocScribble: '1' });
  expect(result).toMatchObject({ status: 0, stdout: '0.25\n' });
});

test('2,000 nodes can be created and set between two quanta', () => {
  expect(runScript('createManyNodes')).toMatchObject({ status: 0, stdout: '0.25\n' });
});

test('a context closes after 4,000 sources are collected at once', () => {
  expect(runScript('collectManySources')).toMatchObject({ status: 0, stdout: 'closed\n' });
});

test.each(['delay', 'source'])('a %s that is no longer rendered is freed', nodeType => {
  const { stdout } = runScript('measureRetainedMemory', { NODE_TYPE: nodeType });
  expect(parseFloat(stdout)).toBeLessThan(0.5);
});

test.each([
  ['biquad', () => context.createBiquadFilter()],
  ['shaper', () => Object.assign(context.createWaveShaper(), { curve: Float32Array.of(-1, 1) })],
])('a %s recovers from a NaN sample', (_, createNode) => {
  const node = createNode();
  node.connect(context.destination);
  playConstant(context, node, 0.5);
  playImpulse(context, node, NaN);
  expect(getPeak(sliceAudio(renderSeconds(context, 0.2), 0.1).left)).toBeCloseTo(0.5, 3);
});

test('an AudioParam that is not rendered keeps the last of 200 values', () => {
  const gain = createGain(0);
  for (let step = 1; step <= 200; step++) {
    gain.gain.setTargetAtTime(step / 200, context.currentTime, 0.001);
    renderQuanta(context, 1);
  }
  gain.connect(context.destination);
  playConstant(context, gain, 0.5);
  expect(renderSeconds(context, 0.05).left.at(-1)).toBeCloseTo(0.5, 4);
});

test('a low-pass filter does not overshoot when its cutoff drops', () => {
  const filter = context.createBiquadFilter();
  filter.frequency.value = 10000;
  filter.frequency.setValueAtTime(40, 0.05);
  filter.connect(context.destination);
  playSine(context, filter, { frequencyHz: 3000, amplitude: 0.2 });
  expect(getPeak(renderSeconds(context, 0.2).left)).toBeLessThan(0.3);
});
