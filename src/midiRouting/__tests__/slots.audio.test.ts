import {
  concatenateAudio,
  findOnsetFrame,
  getLargestStep,
  getPeak,
  sliceAudio,
} from '../../../test/audioEngine/analysis';
import {
  buildSlot,
  buildSound,
  createHarnessFactory,
  findSoundingNotes,
  isSilent,
  measureLevel,
  measurePartial,
} from '../../../test/support/synthHarness';
import { CC_SUSTAIN } from '../../midi/constants';
import {
  createControlChange,
  createNoteOff,
  createNoteOn,
  createProgramChange,
} from '../../midi/messages';

const createHarness = createHarnessFactory();

const OCTAVE_UP = { sources: [{ type: 'wave', shape: 'sine', semitones: 12 }] };
const ECHO = {
  effects: [{ type: 'delay', wet: 0.5, params: { timeSeconds: 0.5, feedback: 0.9 } }],
};

/** Slot 0 transposes by 2, slot 1 is empty, and the sound of slot 2 is an octave up. */
async function createLiveHarness(
  slots = [buildSlot({}, { transpose: 2 }), null, buildSlot(OCTAVE_UP)],
) {
  const harness = await createHarness();
  harness.router.loadSlots(slots, 0);
  harness.render(0.5);
  return harness;
}

describe('switching', () => {
  async function holdPedalledChord() {
    const harness = await createLiveHarness();
    harness.send(createControlChange(CC_SUSTAIN, 127));
    harness.send(...[60, 64, 67].map(note => createNoteOn(note, 127)), createNoteOff(60));
    return harness;
  }

  test('leaves every sample of a held, pedalled chord unchanged', async () => {
    const reference = await holdPedalledChord();
    reference.render(0.2);
    const expected = reference.render(1);
    const harness = await holdPedalledChord();
    harness.render(0.2);

    harness.send(createProgramChange(2));

    const audio = harness.render(1);
    expect(findSoundingNotes(audio)).toEqual([62, 66, 69]);
    expect(getPeak(audio.left.map((sample, frame) => sample - expected.left[frame]))).toBeLessThan(
      1e-6,
    );
  });

  test('releases the old chord naturally', async () => {
    const harness = await holdPedalledChord();
    harness.send(createProgramChange(2));
    const held = harness.render(0.5);

    harness.send(createNoteOff(64), createNoteOff(67), createControlChange(CC_SUSTAIN, 0));

    const released = harness.render(0.5);
    expect(measureLevel(sliceAudio(released, 0.05))).toBeGreaterThan(0.05);
    expect(isSilent(sliceAudio(released, 0.3))).toBe(true);
    expect(getLargestStep(concatenateAudio([held, released]).left)).toBeLessThan(
      1.05 * getLargestStep(held.left),
    );
  });

  test('plays a note from the packet of the program change on the new slot', async () => {
    const harness = await createLiveHarness();

    harness.decoder.decodePacket(Uint8Array.of(0x80, 0x80, 0xc0, 2, 0x80, 0x90, 60, 127));

    const audio = harness.render(0.5);
    expect(findOnsetFrame(audio.left)).toBeLessThan(256);
    expect(findSoundingNotes(audio)).toEqual([72]);
  });

  test('fades the new slot in over 30 ms', async () => {
    const harness = await createLiveHarness([
      buildSlot(),
      buildSlot({ envelope: { attackSeconds: 0.001 } }),
    ]);

    harness.send(createProgramChange(1), createNoteOn(96, 127));

    const audio = harness.render(0.1);
    expect(measureLevel(sliceAudio(audio, 0, 0.003))).toBeLessThan(0.6);
    expect(measureLevel(sliceAudio(audio, 0.03, 0.032))).toBeCloseTo(1, 2);
  });

  test('reaches a slot before any tick has prepared it', async () => {
    const harness = await createHarness();

    harness.router.loadSlots([buildSlot(), buildSlot(OCTAVE_UP)], 0);
    harness.send(createProgramChange(1), createNoteOn(60, 127));

    expect(findSoundingNotes(harness.render(0.5))).toEqual([72]);
  });

  test("lets the old slot's effect tail ring", async () => {
    const harness = await createLiveHarness([buildSlot(ECHO), buildSlot()]);

    harness.send(createNoteOn(60, 127), createNoteOff(60), createProgramChange(1));

    expect(measureLevel(sliceAudio(harness.render(3), 2))).toBeGreaterThan(0.05);
  });

  test('keeps only the three newest tails', async () => {
    const harness = await createLiveHarness(Array.from({ length: 6 }, () => buildSlot(ECHO)));

    [60, 62, 64, 66, 68].forEach((note, index) => {
      harness.send(createNoteOn(note, 127));
      harness.render(0.4);
      harness.send(createNoteOff(note), createProgramChange(index + 1));
    });

    harness.render(0.5);
    expect(findSoundingNotes(harness.render(1))).toEqual([64, 66, 68]);
  });

  test('plays on a slot that has rung out and been disconnected', async () => {
    const harness = await createLiveHarness();
    harness.send(createNoteOn(60, 127), createNoteOff(60), createProgramChange(2));
    harness.render(1);

    harness.send(createProgramChange(0), createNoteOn(67, 127));

    expect(measurePartial(harness.renderSettled(), 440)).toBeCloseTo(1, 2);
  });

  test('shares 16 voices between the slots', async () => {
    const quiet = buildSlot({}, { volume: 0.25 });
    const harness = await createLiveHarness([quiet, quiet]);
    const notes = Array.from({ length: 16 }, (_, index) => 50 + 2 * index);

    harness.send(...notes.map(note => createNoteOn(note, 127)));
    harness.send(createProgramChange(1), createNoteOn(90, 127));

    expect(findSoundingNotes(harness.renderSettled())).toEqual([...notes.slice(1), 90]);
  });

  test('ends on the right slot after 1,001 switches between two quanta', async () => {
    const harness = await createLiveHarness();

    for (let index = 0; index < 1001; index++) {
      harness.router.selectSlot(index % 2 === 0 ? 2 : 0);
    }
    harness.send(createNoteOn(60, 127));

    expect(findSoundingNotes(harness.renderSettled())).toEqual([72]);
  });

  test.each([1, 3, 16, 127])('ignores program change %i, which has no slot', async program => {
    const harness = await createLiveHarness();

    harness.send(createProgramChange(program), createNoteOn(60, 127));

    expect(findSoundingNotes(harness.renderSettled())).toEqual([62]);
  });

  test('reports each change of slot once', async () => {
    const harness = await createLiveHarness();
    const listener = jest.fn();
    harness.router.subscribeToSlotChange(listener);

    harness.send(...[2, 2, 1].map(program => createProgramChange(program)));
    harness.router.selectSlot(0);

    expect(listener.mock.calls).toEqual([[2], [0]]);
  });

  test('starts on the first filled slot when the requested one is empty', async () => {
    const harness = await createLiveHarness([null, buildSlot(OCTAVE_UP)]);

    harness.send(createNoteOn(60, 127));

    expect(findSoundingNotes(harness.renderSettled())).toEqual([72]);
  });

  test('returns to the selected sound when the slots are unloaded', async () => {
    const harness = await createLiveHarness();
    harness.send(createNoteOn(60, 127));

    harness.router.unloadSlots();
    harness.send(createNoteOn(67, 127));

    expect(findSoundingNotes(harness.renderSettled())).toEqual([62, 67]);
  });
});

describe('selecting a sound', () => {
  test('keeps a held note on its old sound, and drops no new note', async () => {
    const harness = await createHarness();
    harness.send(createNoteOn(60, 127));

    harness.router.selectSound(buildSound(OCTAVE_UP));
    harness.send(createNoteOn(64, 127));

    expect(findSoundingNotes(harness.renderSettled())).toEqual([60, 76]);
  });

  test('null plays nothing', async () => {
    const harness = await createHarness();

    harness.router.selectSound(null);
    harness.send(createNoteOn(60, 127));

    expect(isSilent(harness.render(0.2))).toBe(true);
  });

  test('an added effect is heard on a held note', async () => {
    const harness = await createHarness();
    harness.send(createNoteOn(69, 127));
    harness.render(0.1);

    const effects = [{ type: 'distortion', wet: 1, params: { drive: 1 } }];
    harness.router.updateSettings(buildSound({ effects }).engineParams);

    expect(measurePartial(harness.renderSettled(), 3 * 440)).toBeGreaterThan(0.05);
  });
});
