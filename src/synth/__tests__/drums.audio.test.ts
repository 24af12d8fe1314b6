import { getRms, sliceAudio } from '../../../test/audioEngine/analysis';
import {
  computeSpectrum,
  getSpectralCentroid,
  measureFrequency,
} from '../../../test/audioEngine/spectrum';
import {
  buildSlot,
  createHarnessFactory,
  isSilent,
  measureLevel,
  measurePartial,
  measurePitch,
} from '../../../test/support/synthHarness';
import { createNoteOff, createNoteOn } from '../../midi/messages';

const createHarness = createHarnessFactory();

const KICK = 36;
const CLAP = 39;
const CLOSED_HAT = 42;
const OPEN_HAT = 46;
const CRASH = 49;

function buildKit(pieces = {}) {
  return { sources: [{ type: 'drums', pieces }], envelope: { attackSeconds: 0.001 } };
}

async function renderHit(key, pieces = {}) {
  const harness = await createHarness(buildKit(pieces));
  harness.send(createNoteOn(key, 127));
  return harness.render(0.5);
}

test('every key sounds at a usable level, and ends without a note-off', async () => {
  const harness = await createHarness(buildKit());

  for (let key = 23; key <= 93; key++) {
    harness.send(createNoteOn(key, 127));
    const level = measureLevel(harness.render(0.1));
    harness.render(4);

    expect({ key, isUsable: level > 0.15 && level < 4 }).toEqual({ key, isUsable: true });
    expect(isSilent(harness.render(0.05))).toBe(true);
  }
});

test('the kick settles at the frequency that the kit gives it', async () => {
  const audio = await renderHit(KICK, { kick: { frequencyHz: 70, toneDecaySeconds: 3 } });

  expect(measureFrequency(sliceAudio(audio, 0.15).left, 48000)).toBeCloseTo(70, 0);
});

test('the hi-hat is above 6 kHz', async () => {
  const { left } = await renderHit(OPEN_HAT);

  expect(getSpectralCentroid(computeSpectrum(left, 48000))).toBeGreaterThan(6000);
});

test('the toms rise in pitch', async () => {
  const pitches = [];
  for (const key of [41, 43, 45, 47, 48, 50]) {
    pitches.push(measurePitch(await renderHit(key)));
  }

  expect(pitches.slice(1).every((pitch, index) => pitch > pitches[index] + 2)).toBe(true);
});

test('drive adds harmonics', async () => {
  const kick = { frequencyHz: 100, sweepSemitones: 0, toneDecaySeconds: 3, noiseLevel: 0 };

  const clean = await renderHit(KICK, { kick });
  const driven = await renderHit(KICK, { kick: { ...kick, drive: 1 } });

  expect(measurePartial(driven, 300)).toBeGreaterThan(100 * measurePartial(clean, 300));
});

test('the clap repeats in bursts', async () => {
  const audio = await renderHit(CLAP);

  expect(getRms(sliceAudio(audio, 0.012, 0.016).left)).toBeGreaterThan(
    2 * getRms(sliceAudio(audio, 0.008, 0.012).left),
  );
});

test('a note-off does not cut a cymbal', async () => {
  const harness = await createHarness(buildKit());

  harness.send(createNoteOn(CRASH, 127), createNoteOff(CRASH));

  expect(measureLevel(harness.renderSettled())).toBeGreaterThan(0.1);
});

test.each([
  [CLOSED_HAT, true],
  [CLAP, false],
])('key %i chokes the open hi-hat: %s', async (key, isChoked) => {
  const harness = await createHarness(buildKit({ openHat: { noiseDecaySeconds: 4 } }));
  harness.send(createNoteOn(OPEN_HAT, 127));
  harness.render(0.1);

  harness.send(createNoteOn(key, 127));

  expect(isSilent(harness.renderSettled())).toBe(isChoked);
});

test("a slot's transpose tunes the kit and keeps its note map", async () => {
  const harness = await createHarness();
  const kit = buildKit({ kick: { frequencyHz: 50, toneDecaySeconds: 3 } });
  harness.router.loadSlots([buildSlot(kit, { transpose: 12 })], 0);

  harness.send(createNoteOn(KICK, 127));

  expect(measureFrequency(harness.renderSettled().left, 48000)).toBeCloseTo(100, 0);
});
