import {
  concatenateAudio,
  convertToDecibels,
  findOnsetFrame,
  getLargestStep,
  getPeak,
  sliceAudio,
} from '../../../test/audioEngine/analysis';
import { measureFrequency } from '../../../test/audioEngine/spectrum';
import {
  buildSound,
  createHarnessFactory,
  findSoundingNotes,
  isSilent,
  measureLevel,
  measurePitch,
} from '../../../test/support/synthHarness';
import { LIMITER_KNEE } from '../../audio/masterBus';
import { createNoteOff, createNoteOn } from '../../midi/messages';
import { VOICE_LEVEL } from '../voices/Voice';

const createHarness = createHarnessFactory();

describe.each([44100, 48000])('at %i Hz', sampleRate => {
  test('a note sounds within 256 frames of its packet', async () => {
    const harness = await createHarness({}, sampleRate);

    harness.decoder.decodePacket(Uint8Array.of(0x80, 0x80, 0x90, 69, 100));

    const onsetFrame = findOnsetFrame(harness.render(0.1).left);
    expect(onsetFrame).toBeGreaterThanOrEqual(0);
    expect(onsetFrame).toBeLessThan(256);
  });

  test.each([21, 45, 69, 90, 108])('note %i is within 1 cent of its pitch', async note => {
    const harness = await createHarness({}, sampleRate);

    harness.send(createNoteOn(note, 100));

    expect(Math.abs(measurePitch(harness.render(2)) - note)).toBeLessThan(0.01);
  });
});

test('the A4 reference tunes the synth', async () => {
  const harness = await createHarness();

  harness.router.setReferencePitch(415);
  harness.send(createNoteOn(69, 100));

  expect(measureFrequency(harness.renderSettled().left, 48000)).toBeCloseTo(415, 1);
});

test("a six-note chord at full velocity stays below the limiter's knee", async () => {
  const harness = await createHarness();

  harness.send(...[48, 55, 60, 64, 67, 72].map(note => createNoteOn(note, 127)));

  const peak = getPeak(harness.render(3).left);
  expect(peak).toBeGreaterThan(0.5);
  expect(peak).toBeLessThan(LIMITER_KNEE);
});

test('half velocity lowers the level by the default curve', async () => {
  const harness = await createHarness();

  harness.send(createNoteOn(69, 64));

  expect(measureLevel(harness.renderSettled())).toBeCloseTo((64 / 127) ** 1.4, 2);
});

test('the output level scales the sound', async () => {
  const harness = await createHarness({ level: 2 });

  harness.send(createNoteOn(69, 127));

  expect(measureLevel(harness.renderSettled())).toBeCloseTo(2, 2);
});

describe('the amplitude envelope', () => {
  test('reaches its peak at the end of the attack', async () => {
    const harness = await createHarness({ envelope: { attackSeconds: 0.4 } });

    harness.send(createNoteOn(81, 127));

    const audio = harness.render(0.5);
    expect(measureLevel(sliceAudio(audio, 0, 0.2))).toBeLessThan(0.7);
    expect(measureLevel(sliceAudio(audio, 0.39, 0.41))).toBeCloseTo(1, 2);
  });

  test('decays to the sustain level', async () => {
    const harness = await createHarness({ envelope: { decaySeconds: 0.2, sustainLevel: 0.4 } });

    harness.send(createNoteOn(69, 127));

    expect(measureLevel(harness.renderSettled())).toBeCloseTo(0.4, 2);
  });

  test('falls by 60 dB in the release time', async () => {
    const harness = await createHarness({ envelope: { releaseSeconds: 0.5 } });
    harness.send(createNoteOn(81, 127));
    harness.render(0.1);

    harness.send(createNoteOff(81));

    const level = measureLevel(sliceAudio(harness.render(0.6), 0.5));
    expect(convertToDecibels(level)).toBeCloseTo(-60, 0);
  });

  test('releases from the middle of the attack without a click', async () => {
    const harness = await createHarness({ envelope: { attackSeconds: 1 } });
    harness.send(createNoteOn(45, 127));
    const attack = harness.render(0.3);

    harness.send(createNoteOff(45));

    const audio = concatenateAudio([attack, harness.render(1.5)]);
    expect(getLargestStep(audio.left)).toBeLessThan(1.1 * getLargestStep(attack.left));
    expect(isSilent(sliceAudio(audio, 0.6))).toBe(true);
  });

  test('decays faster on higher keys with keyToDecay', async () => {
    const harness = await createHarness({
      envelope: { decaySeconds: 2, sustainLevel: 0 },
      modulation: { keyToDecay: 1 },
    });

    harness.send(createNoteOn(84, 127));

    const level = measureLevel(sliceAudio(harness.render(0.6), 0.505));
    expect(convertToDecibels(level)).toBeCloseTo(-60, 0);
  });

  test('sounds a note that ends in the packet that starts it', async () => {
    const harness = await createHarness();

    harness.send(createNoteOn(69, 127), createNoteOff(69));

    expect(measureLevel(harness.render(0.3))).toBeCloseTo(1, 1);
    expect(isSilent(harness.render(0.1))).toBe(true);
  });

  test('follows an edit of the sustain level on a held note', async () => {
    const harness = await createHarness();
    harness.send(createNoteOn(69, 127));
    harness.render(0.1);

    harness.router.updateSettings(buildSound({ envelope: { sustainLevel: 0.3 } }).engineParams);

    expect(measureLevel(harness.renderSettled())).toBeCloseTo(0.3, 2);
  });
});

describe('polyphony', () => {
  const notes = Array.from({ length: 16 }, (_, index) => 50 + 2 * index);

  test('steals the oldest voice when a 17th note starts', async () => {
    const harness = await createHarness({ level: 0.25 });
    harness.send(...notes.map(note => createNoteOn(note, 127)));
    harness.render(0.1);

    harness.send(createNoteOn(90, 127));

    expect(findSoundingNotes(harness.renderSettled())).toEqual([...notes.slice(1), 90]);
  });

  test('steals a released voice before an older held one', async () => {
    const harness = await createHarness({ level: 0.25, envelope: { releaseSeconds: 10 } });
    harness.send(...notes.map(note => createNoteOn(note, 127)), createNoteOff(80));
    harness.render(0.1);

    harness.send(createNoteOn(90, 127));

    expect(findSoundingNotes(harness.renderSettled())).toEqual([...notes.slice(0, -1), 90]);
  });

  test('steals without a click', async () => {
    const harness = await createHarness({ modulation: { velocityToLevel: 1 } });
    harness.send(createNoteOn(45, 127), ...notes.slice(1).map(note => createNoteOn(note, 1)));
    // 110 Hz is at its crest here, where a cut would be the largest step.
    const before = harness.renderQuanta(35);

    harness.send(createNoteOn(90, 1));

    const after = harness.render(0.1);
    expect(Math.abs(before.left[before.left.length - 1])).toBeGreaterThan(0.9 * VOICE_LEVEL);
    expect(getLargestStep(concatenateAudio([before, after]).left)).toBeLessThan(
      1.5 * getLargestStep(before.left),
    );
    expect(measureLevel(sliceAudio(after, 0.03))).toBeLessThan(0.01);
  });
});
