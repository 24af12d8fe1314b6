import { findOnsetFrame, getLargestStep, sliceAudio } from '../../../test/audioEngine/analysis';
import {
  buildSound,
  createHarnessFactory,
  findSoundingNotes,
  isSilent,
  measureLevel,
  measurePitch,
} from '../../../test/support/synthHarness';
import { createNoteOn, createPitchBend } from '../../midi/messages';
import { VOICE_LEVEL } from '../voices/Voice';

const createHarness = createHarnessFactory();

const SAMPLED_SOUND = {
  sources: [{ type: 'sample', sampleSetId: 'test' }],
  modulation: { velocityToLevel: 0 },
};

/** Returns a zone of 0.2 s of a sine at `frequencyHz`, whose last 0.1 s loops. */
function buildZone({ context }, frequencyHz, overrides = {}) {
  const { sampleRate } = context;
  const samples = new Float32Array(0.2 * sampleRate).map((_, frame) =>
    Math.sin((2 * Math.PI * frequencyHz * frame) / sampleRate),
  );
  const buffer = context.createBuffer(1, samples.length, sampleRate);
  buffer.copyToChannel(samples, 0);
  const ranges = { lowNote: 0, highNote: 127, lowVelocity: 1, highVelocity: 127 };
  const loop = { startSeconds: 0.1, endSeconds: 0.2 };
  return { rootNote: 69, ...ranges, loop, buffer, ...overrides };
}

async function createSampledHarness(zoneDescriptions, sampleRate = 48000) {
  const harness = await createHarness({}, sampleRate);
  const zones = zoneDescriptions.map(([frequencyHz, overrides]) =>
    buildZone(harness.engine, frequencyHz, overrides),
  );
  harness.router.selectSound(buildSound(SAMPLED_SOUND, zones));
  return harness;
}

test.each([40, 72, 100])('transposes a sample from its root to note %i', async note => {
  const harness = await createSampledHarness([[440]]);

  harness.send(createNoteOn(note, 100));

  expect(Math.abs(measurePitch(harness.render(1)) - note)).toBeLessThan(0.01);
});

test.each([44100, 48000])('sustains a loop without a click at %i Hz', async sampleRate => {
  const harness = await createSampledHarness([[440]], sampleRate);

  harness.send(createNoteOn(69, 100));

  const audio = harness.renderSettled();
  expect(measureLevel(sliceAudio(audio, 0.4))).toBeCloseTo(1, 2);
  expect(getLargestStep(audio.left)).toBeLessThan(
    (1.02 * VOICE_LEVEL * 2 * Math.PI * 440) / sampleRate,
  );
});

test('plays the start of a sample before its loop', async () => {
  const harness = await createHarness();
  const zone = buildZone(harness.engine, 440);
  zone.buffer.copyToChannel(new Float32Array(zone.buffer.length / 2), 0);
  harness.router.selectSound(buildSound(SAMPLED_SOUND, [zone]));

  harness.send(createNoteOn(69, 100));

  expect(findOnsetFrame(harness.render(0.2).left)).toBeCloseTo(0.1 * 48000, -1);
});

test('ends a sample without a loop', async () => {
  const harness = await createSampledHarness([[440, { loop: null }]]);

  harness.send(createNoteOn(69, 100));

  expect(measureLevel(harness.render(0.2))).toBeCloseTo(1, 1);
  expect(isSilent(harness.renderSettled())).toBe(true);
});

test('chooses the zone by key', async () => {
  const harness = await createSampledHarness([
    [440, { highNote: 69 }],
    [880, { lowNote: 70 }],
  ]);

  harness.send(createNoteOn(69, 100), createNoteOn(70, 100));

  expect(findSoundingNotes(harness.renderSettled())).toEqual([69, 82]);
});

test('chooses the zone by velocity', async () => {
  const harness = await createSampledHarness([
    [440, { highVelocity: 80 }],
    [880, { lowVelocity: 81 }],
  ]);

  harness.send(createNoteOn(60, 80), createNoteOn(62, 81));

  expect(findSoundingNotes(harness.renderSettled())).toEqual([60, 74]);
});

test('plays the nearest zone for a key outside every zone', async () => {
  const harness = await createSampledHarness([
    [880, { lowNote: 50, highNote: 59 }],
    [440, { lowNote: 60, highNote: 69 }],
  ]);

  harness.send(createNoteOn(76, 100));

  expect(findSoundingNotes(harness.renderSettled())).toEqual([76]);
});

test('bends a sample', async () => {
  const harness = await createSampledHarness([[440]]);

  harness.send(createNoteOn(69, 100), createPitchBend(0));

  expect(measurePitch(harness.renderSettled())).toBeCloseTo(67, 2);
});

test('is silent without zones', async () => {
  const harness = await createSampledHarness([]);

  harness.send(createNoteOn(69, 100));

  expect(isSilent(harness.render(0.2))).toBe(true);
});
