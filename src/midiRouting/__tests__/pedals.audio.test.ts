import { concatenateAudio, getLargestStep, sliceAudio } from '../../../test/audioEngine/analysis';
import {
  createHarnessFactory,
  findSoundingNotes,
  isSilent,
  measureLevel,
} from '../../../test/support/synthHarness';
import {
  CC_ALL_NOTES_OFF,
  CC_ALL_SOUND_OFF,
  CC_RESET_ALL_CONTROLLERS,
  CC_SOSTENUTO,
  CC_SUSTAIN,
} from '../../midi/constants';
import { createControlChange, createNoteOff, createNoteOn } from '../../midi/messages';

const createHarness = createHarnessFactory();

const SUSTAIN_DOWN = createControlChange(CC_SUSTAIN, 64);
const SUSTAIN_UP = createControlChange(CC_SUSTAIN, 63);
const SOSTENUTO_DOWN = createControlChange(CC_SOSTENUTO, 127);
const SOSTENUTO_UP = createControlChange(CC_SOSTENUTO, 0);
const LONG_TAIL = { envelope: { releaseSeconds: 10 }, effects: [{ type: 'delay', wet: 0.5 }] };

function tapKey(key, channelIndex = 0) {
  return [createNoteOn(key, 127, channelIndex), createNoteOff(key, channelIndex)];
}

async function findNotesAfter(...messages) {
  const harness = await createHarness();
  harness.send(...messages);
  return findSoundingNotes(harness.renderSettled());
}

describe('notes', () => {
  test('note-on with velocity 0 is note-off', async () => {
    expect(await findNotesAfter(createNoteOn(60, 127), createNoteOn(60, 0))).toEqual([]);
  });

  test('a note-off on another channel leaves the note', async () => {
    expect(await findNotesAfter(createNoteOn(60, 127, 3), createNoteOff(60, 4))).toEqual([60]);
  });

  test('one note-off ends a key that was sent twice', async () => {
    expect(await findNotesAfter(createNoteOn(60, 127), ...tapKey(60))).toEqual([]);
  });

  test('clock, active sensing, SysEx and bank select make no sound', async () => {
    const messages = [[0xf8], [0xfe], [0xf2, 60, 100], [0xf0, 60, 100, 0xf7], [0xb0, 0, 100]];

    expect(await findNotesAfter(...messages)).toEqual([]);
  });

  test('the on-screen keyboard and the device hold the same key separately', async () => {
    const harness = await createHarness();
    harness.router.pressKey(60, 127);

    harness.send(...tapKey(60));

    expect(findSoundingNotes(harness.renderSettled())).toEqual([60]);
    harness.router.releaseKey(60);
    expect(isSilent(harness.renderSettled())).toBe(true);
  });
});

describe('the sustain pedal', () => {
  test('holds released keys', async () => {
    expect(await findNotesAfter(SUSTAIN_DOWN, ...tapKey(60), ...tapKey(64))).toEqual([60, 64]);
  });

  test('releases only the keys that are up', async () => {
    const messages = [SUSTAIN_DOWN, ...tapKey(60), createNoteOn(64, 127), SUSTAIN_UP];

    expect(await findNotesAfter(...messages)).toEqual([64]);
  });

  test('holds only its own channel', async () => {
    expect(await findNotesAfter(SUSTAIN_DOWN, ...tapKey(60), ...tapKey(64, 1))).toEqual([60]);
  });

  test('does not stack the voices of a repeated key', async () => {
    const harness = await createHarness();

    harness.send(SUSTAIN_DOWN, ...tapKey(60), ...tapKey(60), ...tapKey(60));

    expect(measureLevel(harness.renderSettled())).toBeCloseTo(1, 2);
  });
});

describe('the sostenuto pedal', () => {
  const latchMiddleC = [createNoteOn(60, 127), SOSTENUTO_DOWN, createNoteOff(60)];

  test('holds only the keys that were down when it was pressed', async () => {
    expect(await findNotesAfter(...latchMiddleC, ...tapKey(64))).toEqual([60]);
  });

  test('does not catch more keys as its value moves', async () => {
    const moved = createControlChange(CC_SOSTENUTO, 100);

    expect(
      await findNotesAfter(...latchMiddleC, createNoteOn(64, 127), moved, createNoteOff(64)),
    ).toEqual([60]);
  });

  test('goes on holding when the sustain pedal comes up', async () => {
    expect(await findNotesAfter(...latchMiddleC, SUSTAIN_DOWN, SUSTAIN_UP)).toEqual([60]);
  });

  test('releases its keys', async () => {
    expect(await findNotesAfter(...latchMiddleC, SOSTENUTO_UP)).toEqual([]);
  });
});

describe('channel mode messages', () => {
  const allNotesOff = createControlChange(CC_ALL_NOTES_OFF, 0);
  const allSoundOff = createControlChange(CC_ALL_SOUND_OFF, 0);

  test('CC123 releases the keys of its channel', async () => {
    const notes = [createNoteOn(60, 127), createNoteOn(64, 127, 1)];

    expect(await findNotesAfter(...notes, allNotesOff)).toEqual([64]);
  });

  test('CC123 leaves notes to the pedal', async () => {
    expect(await findNotesAfter(SUSTAIN_DOWN, createNoteOn(60, 127), allNotesOff)).toEqual([60]);
  });

  test('CC120 silences pedalled notes, releases and effect tails at once', async () => {
    const harness = await createHarness(LONG_TAIL);
    harness.send(...tapKey(64), SUSTAIN_DOWN, createNoteOn(60, 127));
    harness.render(0.5);

    harness.send(allSoundOff);

    expect(isSilent(sliceAudio(harness.render(1), 0.02))).toBe(true);
  });

  test('CC120 leaves the other channels', async () => {
    const notes = [createNoteOn(60, 127), createNoteOn(64, 127, 1)];

    expect(await findNotesAfter(...notes, allSoundOff)).toEqual([64]);
  });

  test('CC121 lifts both pedals', async () => {
    const held = [createNoteOn(60, 127), SOSTENUTO_DOWN, createNoteOff(60), SUSTAIN_DOWN];
    const reset = createControlChange(CC_RESET_ALL_CONTROLLERS, 0);

    expect(await findNotesAfter(...held, ...tapKey(64), reset)).toEqual([]);
  });
});

describe('silenceAll', () => {
  test.each([
    ['voices and tails', LONG_TAIL],
    ['an arpeggio', { ...LONG_TAIL, groove: { arpeggiatorMode: 'up', rate: '1/32' } }],
  ])('stops %s without a click', async (_, options) => {
    const harness = await createHarness(options);
    harness.send(createNoteOn(45, 127));
    const before = harness.render(0.5);

    harness.router.silenceAll();

    const after = harness.render(1);
    expect(isSilent(sliceAudio(after, 0.02))).toBe(true);
    expect(getLargestStep(concatenateAudio([before, after]).left)).toBeLessThan(
      2 * getLargestStep(before.left),
    );
  });

  test('does not bring the old tail back with the next note', async () => {
    const harness = await createHarness(LONG_TAIL);
    harness.send(createNoteOn(60, 127));
    harness.render(0.5);

    harness.router.silenceAll();
    harness.send(createNoteOn(72, 127));

    expect(findSoundingNotes(sliceAudio(harness.render(0.6), 0.03))).toEqual([72]);
  });

  test('lifts a stuck pedal', async () => {
    const harness = await createHarness();
    harness.send(SUSTAIN_DOWN);

    harness.router.silenceAll();
    harness.send(...tapKey(60));

    expect(isSilent(harness.renderSettled())).toBe(true);
  });
});
